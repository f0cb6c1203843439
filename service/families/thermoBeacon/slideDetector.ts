import type { Measurement } from "@/types/sensor/measurement.types";

function areSamplesEqual(first: Measurement, second?: Measurement): boolean {
  return (
    first.temperature === second?.temperature &&
    first.humidity === second.humidity
  );
}

/**
 * A full log may renumber its samples in mid-transfer, which would skip one. The returned function takes each
 * page in turn, and reads an earlier one again: a page whose samples differ cannot look the same after a slide.
 */
export function createSlideDetector(
  readPage: (firstIndex: number) => Promise<Measurement[]>,
) {
  let reference: { firstIndex: number; samples: Measurement[] } | undefined;
  return async (
    firstIndex: number,
    samples: Measurement[],
  ): Promise<boolean> => {
    if (reference) {
      const reread = await readPage(reference.firstIndex);
      if (
        !reference.samples.every((sample, index) =>
          areSamplesEqual(sample, reread[index]),
        )
      )
        return true;
    }
    const isFlat = samples.every((sample) =>
      areSamplesEqual(sample, samples[0]),
    );
    if (!reference || !isFlat) reference = { firstIndex, samples };
    return false;
  };
}
