// Frames: https://github.com/kkmhogen/android_kbeaconlib2, KBAdvPackage
import { defineModel } from "@/service/families/shared/advertFields";
import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import {
  expandUuid,
  hasBytes,
  readMacAddress,
  sliceView,
} from "@/utils/binary/bytes";
import { decodeFixedPoint, decodeMeasurement } from "./measurement";

const FRAME_SERVICE_UUID = expandUuid("feaa");
const BATTERY_SERVICE_UUID = expandUuid("2080");
const COMPANY_ID = [0x53, 0x0a];
const FRAME_TYPES = { sensor: 0x21, system: 0x22 };
const FIELD_FLAGS = { voltage: 0x01, temperature: 0x02, humidity: 0x04 };

function decodeSensorFrame(frame: DataView): AdvertFields | null {
  const mask = frame.getUint16(1);
  const hasVoltage = (mask & FIELD_FLAGS.voltage) !== 0;
  const hasTemperature = (mask & FIELD_FLAGS.temperature) !== 0;
  const hasHumidity = (mask & FIELD_FLAGS.humidity) !== 0;
  const fieldCount = [hasVoltage, hasTemperature, hasHumidity].filter(
    Boolean,
  ).length;
  if (frame.byteLength < 3 + fieldCount * 2) return null;

  const battery = hasVoltage ? { batteryMillivolts: frame.getUint16(3) } : {};
  const offset = hasVoltage ? 5 : 3;
  if (hasTemperature && hasHumidity)
    return { ...battery, ...decodeMeasurement(frame, offset) };
  if (hasTemperature)
    return { ...battery, temperature: decodeFixedPoint(frame, offset) };
  if (!hasHumidity) return battery;
  const humidity = decodeFixedPoint(frame, offset);
  return { ...battery, humidity: humidity < 0 ? null : humidity };
}

function decodeFrame(frame: DataView | undefined): AdvertFields | null {
  if (!frame || frame.byteLength < 3) return null;
  if (frame.getUint8(0) === FRAME_TYPES.sensor) return decodeSensorFrame(frame);
  if (frame.getUint8(0) !== FRAME_TYPES.system || frame.byteLength < 11)
    return null;
  return {
    batteryPercent: frame.getUint8(2),
    address: readMacAddress(frame, 3),
  };
}

export const kbeaconFamily: Family = {
  id: "kkm",
  brand: "KKM KBeacon",
  defaultModel: defineModel(null, "kbeacon"),
  decodePacket({ manufacturerData, serviceData }) {
    const serviceFields = decodeFrame(serviceData[FRAME_SERVICE_UUID]);
    const manufacturerFields = hasBytes(manufacturerData, COMPANY_ID)
      ? decodeFrame(sliceView(manufacturerData, 2))
      : null;
    const batteryData = serviceData[BATTERY_SERVICE_UUID];
    const batteryFields = batteryData?.byteLength
      ? { batteryPercent: Math.min(100, batteryData.getUint8(0)) }
      : null;
    if (!serviceFields && !manufacturerFields && !batteryFields) return null;
    return { ...manufacturerFields, ...serviceFields, ...batteryFields };
  },
};
