// Format: https://bthome.io/format
import type { AdvertFields, AdvertPacket } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import {
  expandUuid,
  readUnsignedLittleEndian,
  sliceView,
} from "@/utils/binary/bytes";
import { defineModel, ENCRYPTED_READING } from "./shared/advertFields";

const VERSION_1_UUID = expandUuid("181c");
const VERSION_1_ENCRYPTED_UUID = expandUuid("181e");
const VERSION_2_UUID = expandUuid("fcd2");
const ENCRYPTED_FLAG = 0x01;
const ADDRESS_FLAG = 0x02;
/** pvvx firmware and the Shelly BLU H&T. Any other encrypted device may be a lock or a button. */
const THERMOMETER_NAME_PATTERN = /^(ATC_|SBHT-)/;

interface ObjectDefinition {
  field: "temperature" | "humidity" | "batteryPercent" | "batteryMillivolts";
  multiplier: number;
}

const OBJECT_DEFINITIONS: Partial<Record<number, ObjectDefinition>> = {
  0x01: { field: "batteryPercent", multiplier: 1 },
  0x02: { field: "temperature", multiplier: 1 },
  0x03: { field: "humidity", multiplier: 1 },
  0x0c: { field: "batteryMillivolts", multiplier: 1 },
  0x2e: { field: "humidity", multiplier: 100 },
  0x45: { field: "temperature", multiplier: 10 },
  0x57: { field: "temperature", multiplier: 100 },
  0x58: { field: "temperature", multiplier: 35 },
};

/** Hex object ids and inclusive id ranges, for value sizes of 1, 2, 3 and 4 bytes. */
const OBJECT_IDS_BY_SIZE = [
  "00 01 09 0F-11 15-2F 3A 46 57-59 60 64 65",
  "02 03 06-08 0C-0E 12-14 3C 3D 3F-41 43-45 47-4A 51 52 56 5A 5D-5F 61 F0",
  "04 05 0A 0B 42 4B F2",
  "3E 4C-50 55 5B 5C 62 63 F1",
];

function buildSizeTable(): Map<number, number> {
  const sizes = new Map<number, number>();
  OBJECT_IDS_BY_SIZE.forEach((ranges, index) => {
    for (const range of ranges.split(" ")) {
      const [firstId, lastId = firstId] = range
        .split("-")
        .map((hex) => parseInt(hex, 16));
      for (let id = firstId; id <= lastId; id++) sizes.set(id, index + 1);
    }
  });
  return sizes;
}

const FIXED_VALUE_SIZES = buildSizeTable();

function getValueSize(
  objectId: number,
  firstValueByte: number,
): number | undefined {
  if (objectId === 0x53 || objectId === 0x54) return 1 + firstValueByte;
  if (objectId === 0x3b) return 2 + (firstValueByte & 0x1f);
  return FIXED_VALUE_SIZES.get(objectId);
}

function assignField(
  fields: AdvertFields,
  objectId: number,
  value: DataView,
  isSigned: boolean,
) {
  const definition = OBJECT_DEFINITIONS[objectId];
  if (!definition || value.byteLength > 4) return;
  const unsigned = readUnsignedLittleEndian(value);
  const modulus = 256 ** value.byteLength;
  const integer =
    isSigned && unsigned >= modulus / 2 ? unsigned - modulus : unsigned;
  // A repeated quantity is another probe; the first one is used.
  fields[definition.field] ??= integer * definition.multiplier;
}

function decodeVersion2(data: DataView): AdvertFields | null {
  if (data.byteLength === 0) return null;
  const header = data.getUint8(0);
  if (header & ENCRYPTED_FLAG || header >> 5 !== 2) return null;

  const fields: AdvertFields = {};
  let offset = header & ADDRESS_FLAG ? 7 : 1;
  while (offset + 1 < data.byteLength) {
    const objectId = data.getUint8(offset);
    const size = getValueSize(objectId, data.getUint8(offset + 1));
    if (size === undefined || offset + 1 + size > data.byteLength) break;
    const isSigned = OBJECT_DEFINITIONS[objectId]?.field === "temperature";
    assignField(
      fields,
      objectId,
      sliceView(data, offset + 1, offset + 1 + size),
      isSigned,
    );
    offset += 1 + size;
  }
  return fields;
}

function decodeVersion1(data: DataView): AdvertFields {
  const fields: AdvertFields = {};
  for (let offset = 0; offset < data.byteLength;) {
    const control = data.getUint8(offset);
    const length = control & 0x1f;
    const valueType = control >> 5;
    const end = offset + 1 + length;
    if (length < 2 || end > data.byteLength) break;
    if (valueType <= 1) {
      assignField(
        fields,
        data.getUint8(offset + 1),
        sliceView(data, offset + 2, end),
        valueType === 1,
      );
    }
    offset = end;
  }
  return fields;
}

function isEncrypted(serviceData: AdvertPacket["serviceData"]): boolean {
  if (serviceData[VERSION_1_ENCRYPTED_UUID]) return true;
  const data = serviceData[VERSION_2_UUID];
  return Boolean(data?.byteLength && data.getUint8(0) & ENCRYPTED_FLAG);
}

export const bthomeFamily: Family = {
  id: "bthome",
  brand: "BTHome",
  // pvvx firmware sends BTHome by default. Only a connection tells it from other makers.
  defaultModel: defineModel(null, "pvvx"),
  decodePacket({ serviceData, name }) {
    if (isEncrypted(serviceData) && THERMOMETER_NAME_PATTERN.test(name))
      return ENCRYPTED_READING;
    const version1Data = serviceData[VERSION_1_UUID];
    const version2Data = serviceData[VERSION_2_UUID];
    if (!version1Data && !version2Data) return null;
    return {
      ...(version1Data && decodeVersion1(version1Data)),
      ...(version2Data && decodeVersion2(version2Data)),
    };
  },
};
