import { range } from "d3-array";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { LogRow } from "@/dev/simulator/scenario";

/** Maps a Unix time to °C and %. It is deterministic, so a log is the same after a page reload. */
type Climate = (time: number) => [celsius: number, humidity: number];

function computeWave(time: number, periodSeconds: number): number {
  return Math.sin((2 * Math.PI * time) / periodSeconds);
}

/** Returns a pseudo-random value from −1 to 1. */
function computeNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Rises from 0 to 1 over `riseSeconds`, then decays exponentially. */
function computePulse(
  elapsedSeconds: number,
  riseSeconds: number,
  decaySeconds: number,
): number {
  if (elapsedSeconds < 0) return 0;
  return elapsedSeconds < riseSeconds
    ? elapsedSeconds / riseSeconds
    : Math.exp((riseSeconds - elapsedSeconds) / decaySeconds);
}

/** A compressor cycle, and a defrost every twelve hours. */
export const computeFreezerClimate: Climate = (time) => {
  const defrostPeriod = 12 * HOUR_SECONDS;
  const defrost =
    computePulse(
      time % defrostPeriod,
      20 * MINUTE_SECONDS,
      25 * MINUTE_SECONDS,
    ) *
    (1 + 0.15 * computeNoise(Math.floor(time / defrostPeriod)));
  const cycle =
    0.5 * computeWave(time, 53 * MINUTE_SECONDS) +
    0.3 * computeWave(time, 4.3 * DAY_SECONDS);
  return [
    -20.8 + cycle + 3.8 * defrost + 0.08 * computeNoise(time),
    58 + 2 * cycle + 14 * defrost,
  ];
};

/** The door is left open every five days, and once more from `doorOpenedAt`. */
export function createFridgeClimate(doorOpenedAt = Infinity): Climate {
  return (time) => {
    const recurringPulse = computePulse(
      (time - 14 * HOUR_SECONDS) % (5 * DAY_SECONDS),
      80 * MINUTE_SECONDS,
      50 * MINUTE_SECONDS,
    );
    const door = Math.max(
      recurringPulse,
      computePulse(time - doorOpenedAt, 50 * MINUTE_SECONDS, HOUR_SECONDS),
    );
    const cycle =
      0.3 * computeWave(time, 71 * MINUTE_SECONDS) +
      0.45 * computeWave(time, DAY_SECONDS);
    return [
      4.6 + cycle + 6.2 * door + 0.06 * computeNoise(time),
      47 + 3 * cycle + 22 * door,
    ];
  };
}

/** A daily cycle on top of slow weather. */
export function createRoomClimate(
  meanCelsius: number,
  swingCelsius: number,
  meanHumidity: number,
): Climate {
  return (time) => {
    const daily = computeWave(time - 9 * HOUR_SECONDS, DAY_SECONDS);
    const weather = computeWave(time, 9.3 * DAY_SECONDS);
    return [
      meanCelsius +
        swingCelsius * (daily + 0.6 * weather) +
        0.06 * computeNoise(time),
      meanHumidity - 3 * daily + 5 * weather + 0.3 * computeNoise(time + 1),
    ];
  };
}

function sampleClimate(climate: Climate, time: number): LogRow {
  const [celsius, humidity] = climate(time).map(
    (value) => Math.round(value * 100) / 100,
  );
  return [time, celsius, humidity];
}

/** Generates `recordCount` rows on a fixed grid that ends at or before `endTime`. */
export function generateLog(
  climate: Climate,
  endTime: number,
  recordCount: number,
  stepSeconds: number,
): LogRow[] {
  const firstTime =
    endTime - (endTime % stepSeconds) - (recordCount - 1) * stepSeconds;
  return Array.from({ length: recordCount }, (_row, index) =>
    sampleClimate(climate, firstTime + index * stepSeconds),
  );
}

/** Gives the lowest and then the highest values of the hour that ends at each time. */
export function createHourlyExtremes(climate: Climate) {
  return (time: number): [number, number, number, number] => {
    const samples = range(time - HOUR_SECONDS, time, 5 * MINUTE_SECONDS).map(
      climate,
    );
    const temperatures = samples.map(([celsius]) => celsius);
    const humidities = samples.map(([, humidity]) => humidity);
    return [
      Math.min(...temperatures),
      Math.min(...humidities),
      Math.max(...temperatures),
      Math.max(...humidities),
    ];
  };
}
