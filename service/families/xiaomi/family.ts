import { ENCRYPTED_READING } from "@/service/families/shared/advertFields";
import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, readMacAddress, sliceView } from "@/utils/binary/bytes";
import { LYWSD03MMC, MODELS_BY_PRODUCT_ID } from "./models";

const SERVICE_UUID = expandUuid("fe95");
const FLAGS = {
  encrypted: 0x08,
  address: 0x10,
  capability: 0x20,
  objects: 0x40,
  mesh: 0x80,
};

function decodeObject(objectId: number, value: DataView): AdvertFields | null {
  const size = value.byteLength;
  if (objectId === 0x1004 && size === 2)
    return { temperature: value.getInt16(0, true) * 10 };
  if (objectId === 0x1006 && size === 2)
    return { humidity: value.getUint16(0, true) * 10 };
  if (objectId === 0x100a && size === 1)
    return { batteryPercent: value.getUint8(0) };
  if (objectId === 0x100d && size === 4) {
    return {
      temperature: value.getInt16(0, true) * 10,
      humidity: value.getUint16(2, true) * 10,
    };
  }
  return null;
}

function decodeObjects(data: DataView): AdvertFields {
  const fields: AdvertFields = {};
  for (let offset = 0; offset + 3 <= data.byteLength;) {
    const end = offset + 3 + data.getUint8(offset + 2);
    if (end > data.byteLength) break;
    Object.assign(
      fields,
      decodeObject(
        data.getUint16(offset, true),
        sliceView(data, offset + 3, end),
      ),
    );
    offset = end;
  }
  return fields;
}

/** Decodes what follows the header and the address. */
function decodeBody(body: DataView, control: number): AdvertFields {
  if (control & FLAGS.encrypted) return ENCRYPTED_READING;
  if (!(control & FLAGS.objects) || body.byteLength === 0) return {};
  if (!(control & FLAGS.capability)) return decodeObjects(body);
  return decodeObjects(sliceView(body, body.getUint8(0) & 0x20 ? 2 : 1));
}

export const xiaomiFamily: Family = {
  id: "xiaomi",
  brand: "Xiaomi",
  decodePacket({ serviceData }) {
    const data = serviceData[SERVICE_UUID];
    if (!data || data.byteLength < 5) return null;
    const control = data.getUint16(0, true);
    const model = MODELS_BY_PRODUCT_ID[data.getUint16(2, true)];
    const version = control >> 12;
    const hasAddress = (control & FLAGS.address) !== 0;
    const bodyOffset = hasAddress ? 11 : 5;
    if (
      !model ||
      version < 2 ||
      control & FLAGS.mesh ||
      bodyOffset > data.byteLength
    )
      return null;
    return {
      model,
      address: hasAddress ? readMacAddress(data, 5, true) : undefined,
      // Its factory firmware sends packets without objects between the rare encrypted ones.
      isEncrypted: model === LYWSD03MMC && !(control & FLAGS.objects),
      ...decodeBody(sliceView(data, bodyOffset), control),
    };
  },
};
