import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, readMacAddress } from "@/utils/binary/bytes";
import { defineModel } from "./shared/advertFields";

const SERVICE_UUID = expandUuid("fdcd");
const HEADER_LENGTH = 8;
const MEASUREMENT_TAG = 0x01;
const BATTERY_TAG = 0x02;

// prettier-ignore
const MODEL_NAMES: Partial<Record<number, string>> = {
  0x01: "CGG1", 0x07: "CGG1", 0x16: "CGG1", 0x09: "CGP1W", 0x0c: "CGD1",
  0x0e: "CGDN1", 0x24: "CGDN1", 0x0f: "CGM1", 0x10: "CGDK2", 0x15: "CGF1W",
  0x18: "CGP23W", 0x1e: "CGC1", 0x33: "CGP22C", 0x5d: "CGP22C", 0x4f: "CGG3",
};

export const qingpingFamily: Family = {
  id: "qingping",
  brand: "Qingping",
  decodePacket({ serviceData }) {
    const data = serviceData[SERVICE_UUID];
    if (!data || data.byteLength < HEADER_LENGTH) return null;

    const fields: AdvertFields = {
      address: readMacAddress(data, 2, true),
      model: defineModel(MODEL_NAMES[data.getUint8(1)] ?? null),
    };
    for (let offset = HEADER_LENGTH; offset + 2 <= data.byteLength;) {
      const tag = data.getUint8(offset);
      const size = data.getUint8(offset + 1);
      const valueOffset = offset + 2;
      if (valueOffset + size > data.byteLength) break;
      if (tag === MEASUREMENT_TAG && size === 4) {
        fields.temperature = data.getInt16(valueOffset, true) * 10;
        fields.humidity = data.getUint16(valueOffset + 2, true) * 10;
      } else if (tag === BATTERY_TAG && size === 1) {
        fields.batteryPercent = data.getUint8(valueOffset) & 0x7f;
      }
      offset = valueOffset + size;
    }
    return fields;
  },
};
