// Simulated firmware has its own encoders: sharing the app's would let one mistake cancel itself.

export function encodeBigEndian(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_byte, index) =>
      (Math.round(value) >> (8 * (byteCount - 1 - index))) & 0xff,
  );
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
