import { bytesToHex } from "@noble/hashes/utils.js";

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function sliceBytes(
  view: DataView,
  start = 0,
  end?: number,
): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).subarray(
    start,
    end,
  );
}

export function sliceView(
  view: DataView,
  start: number,
  end?: number,
): DataView {
  return createView(sliceBytes(view, start, end));
}

/** Tests whether `view` contains the `expected` bytes at `offset`. */
export function hasBytes(
  view: DataView,
  expected: ArrayLike<number>,
  offset = 0,
): boolean {
  if (offset < 0 || offset + expected.length > view.byteLength) return false;
  for (let index = 0; index < expected.length; index++) {
    if (view.getUint8(offset + index) !== expected[index]) return false;
  }
  return true;
}

/** Reads the whole view as a little-endian integer. Exact up to 53 bits. */
export function readUnsignedLittleEndian(view: DataView): number {
  return sliceBytes(view).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function buildBytes(
  byteLength: number,
  writeFields: (view: DataView) => void,
): Uint8Array {
  const bytes = new Uint8Array(byteLength);
  writeFields(createView(bytes));
  return bytes;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Uint8Array | DataView): string {
  return new TextDecoder().decode(bytes);
}

/** Formats six bytes as an upper-case MAC address, as Android reports it. */
export function readMacAddress(
  view: DataView,
  offset: number,
  littleEndian = false,
): string {
  const bytes = sliceBytes(view, offset, offset + 6).slice();
  if (littleEndian) bytes.reverse();
  return bytesToHex(bytes)
    .toUpperCase()
    .replace(/..(?!$)/g, "$&:");
}

/** Expands a 16-bit Bluetooth UUID, given as four lower-case hex digits. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
