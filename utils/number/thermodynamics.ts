import type { Hundredths, Measurement } from "@/types/sensor/measurement.types";

const ZERO_CELSIUS_KELVIN = 273.15;
/** Activation energy divided by the gas constant. */
const ACTIVATION_KELVIN = 10_000;
/** Scales the Arrhenius term to 1 at 0 °C, which keeps stored sums short. */
const EXPONENT_AT_ZERO_CELSIUS = ACTIVATION_KELVIN / ZERO_CELSIUS_KELVIN;
/** Keeps the term finite and positive for the impossible values of a faulty probe. */
const MIN_KELVIN = 20;

const MAGNUS_COEFFICIENT = 17.62;
const MAGNUS_CELSIUS = 243.12;

export function computeArrheniusTerm(temperature: Hundredths): number {
  const kelvin = temperature / 100 + ZERO_CELSIUS_KELVIN;
  return Math.exp(
    EXPONENT_AT_ZERO_CELSIUS -
      ACTIVATION_KELVIN / (kelvin < MIN_KELVIN ? MIN_KELVIN : kelvin),
  );
}

/** Inverts `computeArrheniusTerm` for a weighted mean of terms. Returns hundredths of °C. */
export function computeMeanKineticTemperature(
  meanArrheniusTerm: number,
): number {
  const kelvin =
    ACTIVATION_KELVIN /
    (EXPONENT_AT_ZERO_CELSIUS - Math.log(meanArrheniusTerm));
  return (kelvin - ZERO_CELSIUS_KELVIN) * 100;
}

/** Applies the Magnus formula. Returns hundredths of °C, or null when an input is missing or humidity is 0. */
export function computeDewPoint({
  temperature,
  humidity,
}: Measurement): number | null {
  if (temperature === null || !humidity) return null;
  const celsius = temperature / 100;
  const gamma =
    Math.log(humidity / 10_000) +
    (MAGNUS_COEFFICIENT * celsius) / (MAGNUS_CELSIUS + celsius);
  return (100 * MAGNUS_CELSIUS * gamma) / (MAGNUS_COEFFICIENT - gamma);
}
