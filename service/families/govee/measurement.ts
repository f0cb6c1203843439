import { NO_READING } from "@/service/families/shared/advertFields";
import type { Measurement } from "@/types/sensor/measurement.types";

export const TEMPERATURE_RANGE = [-4000, 10_000] as const;

/** `digits` is tenths of °C times 1000, plus tenths of %. An impossible temperature invalidates both. */
export function decodeDecimalDigits(
  digits: number,
  isNegative: boolean,
): Measurement {
  const magnitude = Math.floor(digits / 1000) * 10;
  const temperature = isNegative ? 0 - magnitude : magnitude;
  if (temperature < TEMPERATURE_RANGE[0] || temperature > TEMPERATURE_RANGE[1])
    return NO_READING;
  return { temperature, humidity: (digits % 1000) * 10 };
}

/** Reads the three bytes that adverts and the log share. */
export function decodePackedMeasurement(
  data: DataView,
  offset: number,
): Measurement {
  const packed = (data.getUint16(offset) << 8) | data.getUint8(offset + 2);
  return decodeDecimalDigits(packed & 0x7fffff, packed > 0x7fffff);
}
