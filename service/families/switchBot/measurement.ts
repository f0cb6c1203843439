import type { Measurement } from "@/types/sensor/measurement.types";

/** Decodes the three fields that adverts and the log share. */
export function decodeMeasurement(
  degreesByte: number,
  tenths: number,
  humidityByte: number,
): Measurement {
  const magnitude = (degreesByte & 0x7f) * 100 + tenths * 10;
  // The sign bit is set for positive values.
  const temperature = degreesByte & 0x80 ? magnitude : 0 - magnitude;
  const humidity = (humidityByte & 0x7f) * 100;
  const isBlank = magnitude === 0 && humidity === 0;
  return {
    temperature: isBlank || tenths > 9 ? null : temperature,
    humidity: isBlank ? null : humidity,
  };
}
