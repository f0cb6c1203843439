import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import type { SensorModel } from "@/types/sensor/model.types";
import { readUnsignedLittleEndian, sliceView } from "@/utils/binary/bytes";
import { clampValue, roundToInteger } from "@/utils/number/rounding";
import { defineModel } from "./shared/advertFields";

const HT1_SERVICE_UUID = "ef090000-11d6-42ba-93b8-9dd7ec090aa9";
const SECOND_GENERATION_SERVICE_UUID = "ef090000-11d6-42ba-93b8-9dd7ec090ab0";
const PAGES = { htpXw: 0x00, htW: 0x04, tcX: 0x08 };
/** The format reaches 1,800 °C, but a stored temperature must fit 16 bits. */
const THERMOCOUPLE: SensorModel = {
  ...defineModel("TC.x"),
  temperatureRange: [-20_000, 32_700],
};

function decodeHt1(data: DataView): AdvertFields | null {
  const packed = data.getUint32(0, true);
  if (((packed >> 26) & 0x1f) !== 1) return null;
  const humidityTicks = packed & 0xfff;
  const temperatureTicks = (packed >> 12) & 0x3fff;
  return {
    temperature: roundToInteger((17_572 * temperatureTicks) / 16_384 - 4685),
    humidity: clampValue(
      roundToInteger((12_500 * humidityTicks) / 4096 - 600),
      0,
      10_000,
    ),
    model: defineModel("HT1"),
  };
}

/** The payload is a mixed-radix number whose digits count steps of 0.0025. */
function decodeMixedRadix(
  payload: number,
  temperatureRadix: number,
): AdvertFields {
  return {
    temperature: roundToInteger((payload % temperatureRadix) / 4 - 4000),
    humidity: roundToInteger(
      (Math.floor(payload / temperatureRadix) % 40_001) / 4,
    ),
  };
}

function decodeSecondGeneration(data: DataView): AdvertFields | null {
  const page = data.getUint8(0);
  const payload = readUnsignedLittleEndian(sliceView(data, 1));
  if (page === PAGES.htpXw && data.byteLength === 7)
    return {
      ...decodeMixedRadix(payload, 72_001),
      model: defineModel("HTP.xw"),
    };
  if (page === PAGES.htW && data.byteLength === 5)
    return { ...decodeMixedRadix(payload, 66_001), model: defineModel("HT.w") };
  if (page === PAGES.tcX && data.byteLength <= 5) {
    return {
      temperature: roundToInteger(((payload % 32_001) * 100) / 16 - 20_000),
      model: THERMOCOUPLE,
    };
  }
  return null;
}

export const sensorPushFamily: Family = {
  id: "sensorpush",
  brand: "SensorPush",
  decodePacket({ manufacturerData: data, serviceUuids }) {
    if (data.byteLength < 4) return null;
    if (serviceUuids.includes(HT1_SERVICE_UUID)) return decodeHt1(data);
    return serviceUuids.includes(SECOND_GENERATION_SERVICE_UUID)
      ? decodeSecondGeneration(data)
      : null;
  },
};
