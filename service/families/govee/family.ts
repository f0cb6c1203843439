import { NO_READING } from "@/service/families/shared/advertFields";
import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { encodeUtf8, hasBytes, sliceView } from "@/utils/binary/bytes";
import { decodeDecimalDigits, decodePackedMeasurement } from "./measurement";
import { identifyModel } from "./models";

const IBEACON_LENGTH = 25;
const IBEACON_PREFIX = [0x4c, 0x00, 0x02, 0x15, ...encodeUtf8("INTELLI_ROCKS")];
/** The H5051, H5052, H5071, H5178 and the first H5179. */
const OLDER_MODEL_LENGTH = 11;
const H5112_CHANNELS: Partial<Record<number, number>> = { 0x41: 1, 0x82: 2 };

/** iOS appends the iBeacon of the scan response to the reading. */
function removeIBeaconSuffix(data: DataView): DataView {
  const suffixOffset = data.byteLength - IBEACON_LENGTH;
  return suffixOffset > 0 && hasBytes(data, IBEACON_PREFIX, suffixOffset)
    ? sliceView(data, 0, suffixOffset)
    : data;
}

function decodePackedField(data: DataView, offset: number): AdvertFields {
  const status = data.getUint8(offset + 3);
  const hasSensorFault = status >= 0x80;
  return hasSensorFault
    ? NO_READING
    : { ...decodePackedMeasurement(data, offset), batteryPercent: status };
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
    if (!channel) return null;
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
    return channel <= 2 ? { ...fields, channel } : null;
  }
  return null;
}

function decodeFields(data: DataView, name: string): AdvertFields | null {
  const length = data.byteLength;
  if (hasBytes(data, [0x88, 0xec])) {
    if (length === 8) return decodePackedField(data, 3);
    return length === 9 || length === 11 ? decodePlainField(data, 3) : null;
  }
  if (hasBytes(data, [0x01, 0x88]) && length === 11)
    return decodePlainField(data, 6);
  return hasBytes(data, [0x01, 0x00]) ? decodeByModelName(data, name) : null;
}

export const goveeFamily: Family = {
  id: "govee",
  brand: "Govee",
  decodePacket({ manufacturerData, name }) {
    const data = removeIBeaconSuffix(manufacturerData);
    const fields = decodeFields(data, name);
    if (!fields) return null;
    const hasLoggerLayout = data.byteLength !== OLDER_MODEL_LENGTH;
    return { ...fields, model: identifyModel(name, hasLoggerLayout) };
  },
};
