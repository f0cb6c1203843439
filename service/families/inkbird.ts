import type { AdvertFields, AdvertPacket } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, hasBytes, sliceBytes } from "@/utils/binary/bytes";
import { convertToCelsius } from "@/utils/number/rounding";
import { defineModel } from "./shared/advertFields";

const SERVICE_UUID = expandUuid("fff0");
const IAM_T2_PREFIX = [0x54, 0x32, 0x00, 0x62];

function computeModbusCrc(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++)
      crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return crc;
}

/** IBS-TH1, IBS-TH2 and IBS-P01B. */
function decodeShortLayout({
  manufacturerData: data,
  name,
  serviceUuids,
}: AdvertPacket): AdvertFields | null {
  const isRecognized =
    /^[st]ps$/i.test(name) ||
    (serviceUuids.includes(SERVICE_UUID) &&
      computeModbusCrc(sliceBytes(data, 0, 5)) === data.getUint16(5, true));
  if (!isRecognized) return null;
  const humidity = data.getUint16(2, true);
  return {
    temperature: data.getInt16(0, true),
    humidity: humidity === 0 || humidity === 0xffff ? null : humidity,
    batteryPercent: data.getUint8(7),
    model: defineModel("IBS series"),
  };
}

/** ITH-11-B, ITH-13-B, ITH-21-B and IBS-P02B. */
function decodeLongLayout({
  manufacturerData: data,
  name,
  serviceUuids,
}: AdvertPacket): AdvertFields | null {
  const isNamedByModel = /^(ITH-(11|13|21)-B|IBS-P02B)$/i.test(name);
  const isRecognized =
    isNamedByModel ||
    (serviceUuids.includes(SERVICE_UUID) &&
      hasBytes(data, [0x49, 0x24]) &&
      hasBytes(data, [0, 0, 0], 15));
  if (!isRecognized) return null;
  const humidity = data.getUint16(8, true) * 10;
  return {
    temperature: data.getInt16(6, true) * 10,
    humidity: humidity === 0 ? null : humidity,
    batteryPercent: data.getUint8(10),
    model: defineModel(isNamedByModel ? name.toUpperCase() : null),
  };
}

export const inkbirdFamily: Family = {
  id: "inkbird",
  brand: "Inkbird",
  decodePacket(packet) {
    const data = packet.manufacturerData;
    if (data.byteLength === 9) return decodeShortLayout(packet);
    if (data.byteLength === 18) return decodeLongLayout(packet);
    if (data.byteLength !== 17 || !hasBytes(data, IAM_T2_PREFIX)) return null;
    const unit = data.getUint8(9) & 0x02 ? "F" : "C";
    return {
      temperature: convertToCelsius(data.getInt16(10) * 10, unit),
      humidity: data.getUint16(12) * 10,
      model: defineModel("IAM-T2"),
    };
  },
};
