// Formats: https://github.com/pvvx/ATC_MiThermometer
import {
  defineModel,
  ENCRYPTED_READING,
} from "@/service/families/shared/advertFields";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, readMacAddress } from "@/utils/binary/bytes";

const SERVICE_UUID = expandUuid("181a");
const ATC1441_LENGTH = 13;
const CUSTOM_LENGTH = 15;
const ENCRYPTED_LENGTHS = [8, 11];

export const pvvxFamily: Family = {
  id: "atc",
  brand: "pvvx/ATC",
  defaultModel: defineModel(null, "pvvx"),
  decodePacket({ serviceData }) {
    const data = serviceData[SERVICE_UUID];
    if (!data) return null;
    if (ENCRYPTED_LENGTHS.includes(data.byteLength)) return ENCRYPTED_READING;
    if (data.byteLength === ATC1441_LENGTH) {
      return {
        address: readMacAddress(data, 0),
        temperature: data.getInt16(6) * 10,
        humidity: data.getUint8(8) * 100,
        batteryPercent: data.getUint8(9),
        batteryMillivolts: data.getUint16(10),
      };
    }
    if (data.byteLength !== CUSTOM_LENGTH) return null;
    // The threshold flags are not alarms: factory settings set them below 20.45 °C.
    return {
      address: readMacAddress(data, 0, true),
      temperature: data.getInt16(6, true),
      humidity: data.getUint16(8, true),
      batteryMillivolts: data.getUint16(10, true),
      batteryPercent: data.getUint8(12),
    };
  },
};
