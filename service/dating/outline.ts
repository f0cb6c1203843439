// An outline is the few stamps of a segment that dating needs, so that it never reads the records.
import { sort } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type { Stamp } from "@/types/history/dating.types";
import type { OutlineEntry, Segment } from "@/types/history/log.types";

/** A step is odd when it goes back, or resembles neither step beside it. Pass NaN for a step that does not exist. */
export function isOddStep(
  step: number,
  previousStep: number,
  nextStep: number,
): boolean {
  const resemblesNeighbor =
    Math.abs(step - previousStep) <= CLOCK_TOLERANCE_SECONDS ||
    Math.abs(step - nextStep) <= CLOCK_TOLERANCE_SECONDS;
  return step <= 0 || !resemblesNeighbor;
}

/** Keeps each odd step with the steps beside it, and two steps at each end. */
export function buildOutline(stamps: number[]): OutlineEntry[] {
  const count = stamps.length;
  const indexes = [0, 1, 2, count - 3, count - 2, count - 1];
  for (let index = 2; index < count - 1; index++) {
    const isOdd = isOddStep(
      stamps[index] - stamps[index - 1],
      stamps[index - 1] - stamps[index - 2],
      stamps[index + 1] - stamps[index],
    );
    if (isOdd) indexes.push(index - 2, index - 1, index, index + 1);
  }
  return sort(new Set(indexes))
    .filter((index) => index >= 0 && index < count)
    .map((index) => [index, stamps[index] - stamps[0]]);
}

/** Lists the outlined stamps of one log's segments, given in order of position. */
export function listStamps(segments: Segment[]): Stamp[] {
  return segments.flatMap((segment, segmentIndex) => {
    const { outline, firstPosition, firstStamp } = segment;
    const isIndexed = segment.numbering !== "seconds";
    const followsHole =
      segmentIndex === 0 ||
      (isIndexed &&
        segments[segmentIndex - 1].lastPosition + 1 < firstPosition);

    return outline.map(([index, stampOffset], entryIndex): Stamp => {
      const sensorTime = firstStamp + stampOffset;
      const position = isIndexed ? firstPosition + index : sensorTime;
      if (index === 0 && followsHole)
        return { position, sensorTime, follows: "hole" };
      const isNext = index === 0 || outline[entryIndex - 1][0] === index - 1;
      const follows = isNext ? "neighbor" : "regularSteps";
      return { position, sensorTime, follows };
    });
  });
}

export function getLastStamp({ firstStamp, outline }: Segment): number {
  return firstStamp + outline[outline.length - 1][1];
}
