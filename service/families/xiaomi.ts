import type { AdvertFields } from "@/types/sensor/advert.types";
import type { Family } from "@/types/sensor/family.types";
import { expandUuid, readMacAddress, sliceView } from "@/utils/binary/bytes";
import { pvvxDriver } from "./pvvx/driver";

const SERVICE_UUID = expandUuid("fe95");
const FLAGS = {
  encrypted: 0x08,
  address: 0x10,
  capability: 0x20,
  objects: 0x40,
  mesh: 0x80,
};

/** Plant sensors send the same temperature object, so products are allowlisted. */
const PRODUCT_IDS = [
  0x01aa, 0x045b, 0x16e4, 0x2542, 0x055b, 0x0347, 0x0b48, 0x066f, 0x0576,
  0x0c3c, 0x06d3, 0x0387, 0x02df, 0x78db,
];
/** Its factory firmware encrypts, so a plain packet comes from replacement firmware. */
const LYWSD03MMC_PRODUCT_ID = 0x055b;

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

export const xiaomiFamily: Family = {
  id: "xiaomi",
  brand: "Xiaomi",
  driver: pvvxDriver,
  decodePacket({ serviceData }) {
    const data = serviceData[SERVICE_UUID];
    if (!data || data.byteLength < 5) return null;
    const control = data.getUint16(0, true);
    const productId = data.getUint16(2, true);
    const version = control >> 12;
    if (
      version < 2 ||
      control & (FLAGS.encrypted | FLAGS.mesh) ||
      !(control & FLAGS.objects)
    )
      return null;
    if (!PRODUCT_IDS.includes(productId)) return null;

    let offset = control & FLAGS.address ? 11 : 5;
    if (offset >= data.byteLength) return null;
    if (control & FLAGS.capability)
      offset += data.getUint8(offset) & 0x20 ? 2 : 1;
    return {
      ...decodeObjects(sliceView(data, offset)),
      address:
        control & FLAGS.address ? readMacAddress(data, 5, true) : undefined,
      isBroadcastOnly: productId !== LYWSD03MMC_PRODUCT_ID,
    };
  },
};
