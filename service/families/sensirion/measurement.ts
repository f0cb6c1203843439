import type { Measurement } from "@/types/sensor/measurement.types";
import { clampValue, roundToInteger } from "@/utils/number/rounding";

const MAX_TICKS = 65_535;

export type TickConverter = (
  temperatureTicks: number,
  humidityTicks: number,
) => Measurement;

function convertTemperatureTicks(ticks: number): number {
  return roundToInteger((17_500 * ticks) / MAX_TICKS - 4500);
}

/** Applies the transfer functions of Sensirion's SHT3x chip. */
export const convertSht3xTicks: TickConverter = (
  temperatureTicks,
  humidityTicks,
) => ({
  temperature: convertTemperatureTicks(temperatureTicks),
  humidity: roundToInteger((10_000 * humidityTicks) / MAX_TICKS),
});

/** Applies the transfer functions of Sensirion's SHT4x chip. */
export const convertSht4xTicks: TickConverter = (
  temperatureTicks,
  humidityTicks,
) => ({
  temperature: convertTemperatureTicks(temperatureTicks),
  humidity: clampValue(
    roundToInteger((12_500 * humidityTicks) / MAX_TICKS - 600),
    0,
    10_000,
  ),
});
