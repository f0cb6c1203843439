import type { Hundredths, Measurement } from "@/types/sensor/measurement.types";
import type { MeasuringRange } from "@/types/sensor/model.types";

const DEFAULT_TEMPERATURE_RANGE = [-20_000, 20_000] as const;
export const SATURATED_HUMIDITY = 10_000;

function isOutside(value: Hundredths, min: Hundredths, max: Hundredths) {
  return value < min || value > max;
}

/**
 * Replaces each value that the model cannot measure with null, and a wet probe's
 * overshoot with 100 %. Applies to adverts and logs alike.
 */
export function sanitizeMeasurement<Values extends Partial<Measurement>>(
  values: Values,
  {
    temperatureRange = DEFAULT_TEMPERATURE_RANGE,
    maxHumidity = SATURATED_HUMIDITY,
  }: MeasuringRange = {},
): Values {
  const { temperature = null, humidity = null } = values;
  // Valid input is returned as it is, because this runs for every downloaded record.
  let result = values;
  if (
    temperature !== null &&
    isOutside(temperature, temperatureRange[0], temperatureRange[1])
  )
    result = { ...result, temperature: null };
  if (humidity !== null && isOutside(humidity, 0, SATURATED_HUMIDITY)) {
    const isMeasurable = !isOutside(humidity, 0, maxHumidity);
    result = { ...result, humidity: isMeasurable ? SATURATED_HUMIDITY : null };
  }
  return result;
}
