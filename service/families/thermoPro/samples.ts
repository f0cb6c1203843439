import type { Measurement } from "@/types/sensor/measurement.types";
import { hasBytes } from "@/utils/binary/bytes";

export const SAMPLE_LENGTH = 3;
const LIVE_READING_LENGTH = 7;
const LIVE_READING_PREFIX = [0xc2, 0x00, 0x00];

/** Null is a minute without a reading. */
export type Sample = Measurement | null;

/** Only the humidity marks an empty sample: the temperature bytes `FF FF` also mean −0.1 °C. */
export function decodeSamples(data: DataView): Sample[] {
  const samples: Sample[] = [];
  for (
    let offset = 0;
    offset + SAMPLE_LENGTH <= data.byteLength;
    offset += SAMPLE_LENGTH
  ) {
    const percent = data.getUint8(offset + 2);
    samples.push(
      percent > 100
        ? null
        : {
            temperature: data.getInt16(offset, true) * 10,
            humidity: percent * 100,
          },
    );
  }
  return samples;
}

/** Live readings arrive unasked, also during a transfer. */
export function isLiveReading(value: DataView): boolean {
  return (
    value.byteLength === LIVE_READING_LENGTH &&
    hasBytes(value, LIVE_READING_PREFIX)
  );
}
