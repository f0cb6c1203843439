import type {
  Hundredths,
  Quantity,
  TemperatureUnit,
} from "@/types/sensor/measurement.types";

/** Rounds half away from zero. Never returns negative zero. */
export function roundToInteger(value: number): number {
  return value < 0 ? 0 - Math.round(-value) : Math.round(value) + 0;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Converts hundredths of °C to hundredths of `unit`, without rounding. */
export function convertFromCelsius(
  celsius: number,
  unit: TemperatureUnit,
): number {
  return unit === "C" ? celsius : (celsius * 9) / 5 + 3200;
}

/** Inverts `convertToCelsius` for every tenth of °F: 40.0 °F is stored as 4.44 °C, which is exactly 39.992 °F. */
export function convertToDisplayUnit(
  quantity: Quantity,
  value: number,
  unit: TemperatureUnit,
): number {
  if (quantity !== "temperature" || unit === "C") return value;
  const fahrenheit = convertFromCelsius(value, unit);
  const nearestTenth = roundToInteger(fahrenheit / 10) * 10;
  return convertToCelsius(nearestTenth, unit) === roundToInteger(value)
    ? nearestTenth
    : fahrenheit;
}

/** Converts hundredths of `unit` to whole hundredths of °C. */
export function convertToCelsius(
  value: Hundredths,
  unit: TemperatureUnit,
): Hundredths {
  return unit === "C" ? value : roundToInteger(((value - 3200) * 5) / 9);
}
