// Sources: emericg/WatchFlower and rnlgreen/thermobeacon. Integers are little-endian.
import type { Hundredths, Measurement } from "@/types/sensor/measurement.types";
import { buildBytes } from "@/utils/binary/bytes";
import { roundToInteger } from "@/utils/number/rounding";

const OPCODES = { count: 0x01, page: 0x07 };
const PAGE_HEADER_LENGTH = 6;

export const LOG_INTERVAL_SECONDS = 600;
/** More would not fit a 20-byte notification. */
export const SAMPLES_PER_PAGE = 3;
export const COUNT_REQUEST = Uint8Array.of(OPCODES.count, 0, 0, 0, 0);

export function convertSixteenths(sixteenths: number): Hundredths {
  return roundToInteger((sixteenths * 100) / 16);
}

export function parseCount(value: DataView): number | undefined {
  if (value.byteLength < 3 || value.getUint8(0) !== OPCODES.count)
    return undefined;
  return value.getUint16(1, true);
}

export function encodePageRequest(firstIndex: number): Uint8Array {
  return buildBytes(PAGE_HEADER_LENGTH, (view) => {
    view.setUint8(0, OPCODES.page);
    view.setUint32(1, firstIndex, true);
    view.setUint8(5, SAMPLES_PER_PAGE);
  });
}

/** A page holds all its temperatures, then all its humidities. */
export function parsePage(value: DataView) {
  if (
    value.byteLength < PAGE_HEADER_LENGTH ||
    value.getUint8(0) !== OPCODES.page
  )
    return undefined;
  const sampleCount = value.getUint8(5);
  const humidityOffset = PAGE_HEADER_LENGTH + 2 * sampleCount;
  if (sampleCount === 0 || value.byteLength < humidityOffset + 2 * sampleCount)
    return undefined;
  const samples = Array.from(
    { length: sampleCount },
    (_sample, index): Measurement => ({
      temperature: convertSixteenths(
        value.getInt16(PAGE_HEADER_LENGTH + 2 * index, true),
      ),
      humidity: convertSixteenths(
        value.getUint16(humidityOffset + 2 * index, true),
      ),
    }),
  );
  return { firstIndex: value.getUint32(1, true), samples };
}
