import { hexToBytes } from "@noble/hashes/utils.js";
import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, hasBytes } from "@/utils/binary/bytes";
import { convertSht3xTicks } from "./sensirion/measurement";
import { defineModel } from "./shared/advertFields";

const SERVICE_UUIDS = [expandUuid("f525"), expandUuid("f51c")];
const IBEACON_PREFIX = hexToBytes("4c000215ebefd08370a247c89837e7b5634df525");

function decodeFields(
  data: DataView,
  ticksOffset: number,
  batteryOffset: number,
): AdvertFields {
  return {
    ...convertSht3xTicks(
      data.getUint16(ticksOffset),
      data.getUint16(ticksOffset + 2),
    ),
    batteryPercent: data.getUint8(batteryOffset),
  };
}

export const jaaleeFamily: Family = {
  id: "jaalee",
  brand: "Jaalee",
  defaultModel: defineModel("JHT"),
  decodePacket({ manufacturerData, serviceData }) {
    for (const uuid of SERVICE_UUIDS) {
      const data = serviceData[uuid];
      if (data?.byteLength === 11 || data?.byteLength === 12)
        return decodeFields(data, data.byteLength - 4, 0);
    }
    const isIBeacon =
      manufacturerData.byteLength === 26 &&
      hasBytes(manufacturerData, IBEACON_PREFIX);
    return isIBeacon ? decodeFields(manufacturerData, 20, 25) : null;
  },
};
