import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, readMacAddress } from "@/utils/binary/bytes";

const SERVICE_UUID = expandUuid("fdcd");
const HEADER_LENGTH = 8;
const MEASUREMENT_TAG = 0x01;
const BATTERY_TAG = 0x02;

export const qingpingFamily: Family = {
  id: "qingping",
  brand: "Qingping",
  decodePacket({ serviceData }) {
    const data = serviceData[SERVICE_UUID];
    if (!data || data.byteLength < HEADER_LENGTH) return null;

    const fields: AdvertFields = { address: readMacAddress(data, 2, true) };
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
