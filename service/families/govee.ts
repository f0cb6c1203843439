import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { encodeUtf8, hasBytes, sliceView } from "@/utils/binary/bytes";

const IBEACON_LENGTH = 25;
const IBEACON_PREFIX = [0x4c, 0x00, 0x02, 0x15, ...encodeUtf8("INTELLI_ROCKS")];
const H5112_CHANNELS: Partial<Record<number, number>> = { 0x41: 1, 0x82: 2 };

/** iOS appends the iBeacon of the scan response to the reading. */
function removeIBeaconSuffix(data: DataView): DataView {
  const suffixOffset = data.byteLength - IBEACON_LENGTH;
  return suffixOffset > 0 && hasBytes(data, IBEACON_PREFIX, suffixOffset)
    ? sliceView(data, 0, suffixOffset)
    : data;
}

/** `digits` is tenths of °C times 1000, plus tenths of %. */
function decodeDecimalDigits(
  digits: number,
  isNegative: boolean,
): AdvertFields | null {
  const magnitude = Math.floor(digits / 1000) * 10;
  const temperature = isNegative ? 0 - magnitude : magnitude;
  if (temperature < -4000 || temperature > 10_000) return null;
  return { temperature, humidity: (digits % 1000) * 10 };
}

function decodePackedMeasurement(
  data: DataView,
  offset: number,
): AdvertFields | null {
  const packed = data.getUint32(offset) >>> 8;
  return decodeDecimalDigits(packed & 0x7fffff, packed > 0x7fffff);
}

function decodePackedField(
  data: DataView,
  offset: number,
): AdvertFields | null {
  const status = data.getUint8(offset + 3);
  const hasSensorFault = status >= 0x80;
  const measurement = decodePackedMeasurement(data, offset);
  return measurement && !hasSensorFault
    ? { ...measurement, batteryPercent: status }
    : null;
}

function decodePlainField(data: DataView, offset: number): AdvertFields {
  return {
    temperature: data.getInt16(offset, true),
    humidity: data.getUint16(offset + 2, true),
    batteryPercent: data.getUint8(offset + 4),
  };
}

/** Company id 0x0001 is shared with unrelated devices, so the name selects the layout. */
function decodeByModelName(data: DataView, name: string): AdvertFields | null {
  const length = data.byteLength;
  if (length === 8 && name.includes("H5106")) {
    const packed = data.getUint32(4);
    return decodeDecimalDigits(
      Math.floor((packed & 0x7fffffff) / 1000),
      packed > 0x7fffffff,
    );
  }
  if (length === 8 && /H510[0-58]|H5110|H517[47]|GV5179/.test(name))
    return decodePackedField(data, 4);
  if (length === 10 && /(GV|H)5112/.test(name)) {
    const channel = H5112_CHANNELS[data.getUint8(9)];
    const fields = decodePackedField(data, 4);
    if (!channel || !fields) return null;
    return {
      ...fields,
      channel,
      humidity: channel === 1 ? fields.humidity : null,
    };
  }
  if (length === 10 && /(GV|H)5140/.test(name)) {
    return data.getUint8(9) === 0 ? decodePackedMeasurement(data, 4) : null;
  }
  if (length === 10 && /(GV|H)5108/.test(name))
    return decodePackedField(data, 4);
  if (length === 11 && /[BH]5178/.test(name)) {
    const channel = data.getUint8(4) + 1;
    const fields = decodePackedField(data, 5);
    return fields && channel <= 2 ? { ...fields, channel } : null;
  }
  return null;
}

export const goveeFamily: Family = {
  id: "govee",
  brand: "Govee",
  decodePacket({ manufacturerData, name }) {
    const data = removeIBeaconSuffix(manufacturerData);
    const length = data.byteLength;
    if (hasBytes(data, [0x88, 0xec])) {
      if (length === 8) return decodePackedField(data, 3);
      return length === 9 || length === 11 ? decodePlainField(data, 3) : null;
    }
    if (hasBytes(data, [0x01, 0x88]) && length === 11)
      return decodePlainField(data, 6);
    return hasBytes(data, [0x01, 0x00]) ? decodeByModelName(data, name) : null;
  },
};
