import type { Hundredths, Measurement } from "@/types/sensor/measurement.types";
import { roundToInteger } from "@/utils/number/rounding";

/** Reads a big-endian signed 8.8 fixed-point value. */
export function decodeFixedPoint(data: DataView, offset: number): Hundredths {
  return roundToInteger((data.getInt16(offset) * 100) / 256);
}

/** Reads temperature, then humidity. */
export function decodeMeasurement(data: DataView, offset: number): Measurement {
  const temperature = decodeFixedPoint(data, offset);
  const humidityIntegerPart = data.getInt8(offset + 2);
  if (humidityIntegerPart >= 0)
    return { temperature, humidity: decodeFixedPoint(data, offset + 2) };
  // A negative humidity means "none", and extends the temperature in steps of 100 °C.
  return {
    temperature: temperature + (-1 - humidityIntegerPart) * 10_000,
    humidity: null,
  };
}
