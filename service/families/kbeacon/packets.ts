// Packet framing as in KKM's KBeacon class. Integers are big-endian.
import { buildBytes, sliceBytes } from "@/utils/binary/bytes";

export const POSITIONS = { first: 0, middle: 1, last: 2, whole: 3 };

/** The high nibble of a packet's first byte, for requests and for response data. */
export const CHANNEL_IDS = {
  binary: { request: 0, data: 5 },
  json: { request: 2, data: 3 },
};

export type MessageFormat = keyof typeof CHANNEL_IDS;

type Packet =
  | { type: "status"; offset: number; statusCode: number; data: Uint8Array }
  | { type: "fragment"; offset: number; position: number; data: Uint8Array };

const RECEIPT_WINDOW = 1000;

export function parsePacket(
  value: DataView,
  format: MessageFormat,
): Packet | undefined {
  if (value.byteLength < 3) return undefined;
  const channelId = value.getUint8(0) >> 4;
  const offset = value.getUint16(1);
  if (channelId === CHANNEL_IDS[format].data) {
    return {
      type: "fragment",
      offset,
      position: value.getUint8(0) & 0x0f,
      data: sliceBytes(value, 3),
    };
  }
  if (channelId !== CHANNEL_IDS[format].request || value.byteLength < 7)
    return undefined;
  return {
    type: "status",
    offset,
    statusCode: value.getUint16(5),
    data: sliceBytes(value, 7),
  };
}

export function encodeRequestFragment(
  format: MessageFormat,
  message: Uint8Array,
  offset: number,
  mtu: number,
): Uint8Array {
  const data = message.subarray(offset, offset + mtu - 6);
  const isLast = offset + data.length >= message.length;
  const positionAtStart = isLast ? POSITIONS.whole : POSITIONS.first;
  const positionAfterStart = isLast ? POSITIONS.last : POSITIONS.middle;
  const header =
    (CHANNEL_IDS[format].request << 4) |
    (offset === 0 ? positionAtStart : positionAfterStart);
  return Uint8Array.of(header, offset >> 8, offset & 0xff, ...data);
}

export function encodeReceipt(
  format: MessageFormat,
  receivedLength: number,
  isAccepted: boolean,
): Uint8Array {
  return buildBytes(7, (view) => {
    view.setUint8(0, (CHANNEL_IDS[format].data << 4) | POSITIONS.whole);
    view.setUint16(1, receivedLength);
    view.setUint16(3, RECEIPT_WINDOW);
    view.setUint16(5, isAccepted ? 0 : 1);
  });
}
