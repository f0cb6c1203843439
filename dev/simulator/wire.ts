// Simulated firmware has its own encoders: sharing the app's would let one mistake cancel itself.

export function encodeBigEndian(value: number, byteCount: number): number[] {
  const bytes = [];
  for (let shift = 8 * (byteCount - 1); shift >= 0; shift -= 8)
    bytes.push((Math.round(value) >> shift) & 0xff);
  return bytes;
}

export function encodeLittleEndian(value: number, byteCount: number): number[] {
  return encodeBigEndian(value, byteCount).reverse();
}

export function getDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

export function buildStandardUuid(shortUuid: number): string {
  return `${shortUuid.toString(16).padStart(8, "0")}-0000-1000-8000-00805f9b34fb`;
}

/** Builds the Device Information service from values keyed by 16-bit UUID. */
export function buildInformationService(values: Record<number, Uint8Array>) {
  const characteristics = Object.entries(values).map(([uuid, value]) => [
    buildStandardUuid(Number(uuid)),
    { handleRead: () => value },
  ]);
  return { [buildStandardUuid(0x180a)]: Object.fromEntries(characteristics) };
}
