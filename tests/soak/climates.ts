import { hashInteger } from "./sampler";

const pickStep = (index, stepCount) =>
  Math.floor(hashInteger(index) * stepCount);

/** °C and % by record number. Half degrees and whole percents are exact in every family's encoding. */
export const CLIMATES = {
  constant: () => [5, 50],
  /** Flat, but for a door that is opened now and then. */
  nearlyConstant: (index) => [pickStep(index, 25) === 0 ? 8.5 : 5, 50],
  /** A compressor's cycle, which repeats exactly. */
  periodic: (index) => [[4.5, 5, 5.5, 5][index % 4], 50],
  coarse: (index) => [-18.5 + pickStep(index, 3) / 2, 50],
  varied: (index) => [
    Math.round(8 * Math.sin(index / 9)) / 2 + 1,
    48 + pickStep(index, 5),
  ],
};

export function createClimate({ climateName, seed }, { logsRanges }) {
  let index = seed * 1000;
  return () => {
    const [celsius, humidity] = CLIMATES[climateName](index++);
    return logsRanges
      ? [celsius, humidity, celsius + 1.5, humidity + 3]
      : [celsius, humidity];
  };
}
