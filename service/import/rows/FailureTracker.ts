import { bisectLeft, groups, min, sort } from "d3-array";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { computePercentile, computeSteps } from "@/utils/number/percentile";

/** The logging interval is estimated from this many steps on each side. */
const NEARBY_STEP_COUNT = 25;
/** Below the median, because missing readings lengthen steps. */
const INTERVAL_PERCENTILE = 0.25;
/** In intervals. An event between two consecutive readings is at most 0.5 from one of them. */
const MIN_MISSING_DISTANCE = 0.75;
/** Rows without a value that the next batch evaluates again, as it may hold their other neighbour. */
const CARRIED_ROW_COUNT = 100;

interface ValuelessRow {
  time: UnixSeconds;
  /** False when the row could also be an event or another channel's reading. */
  isFailure: boolean;
}

function enclosesTime(
  ascendingTimes: UnixSeconds[],
  time: UnixSeconds,
): boolean {
  return (
    time > ascendingTimes[0] && time < ascendingTimes[ascendingTimes.length - 1]
  );
}

/** Returns the shorter of the intervals before and after `steps[index]`, or 0 when there is no other step. */
function estimateInterval(steps: number[], index: number): number {
  const sides = [
    steps.slice(Math.max(0, index - NEARBY_STEP_COUNT), index),
    steps.slice(index + 1, index + 1 + NEARBY_STEP_COUNT),
  ];
  return (
    min(sides, (side) => computePercentile(side, INTERVAL_PERCENTILE)) ?? 0
  );
}

/** The result tests whether a time lies between two of the ascending `readingTimes`, where another was due. */
function createDueCheck(readingTimes: UnixSeconds[]) {
  const steps = computeSteps(readingTimes);
  const minInterval = steps.length > 1 ? Math.min(...steps) : 0;
  return (time: UnixSeconds): boolean => {
    if (!enclosesTime(readingTimes, time)) return false;
    const nextIndex = bisectLeft(readingTimes, time);
    const distance = Math.min(
      time - readingTimes[nextIndex - 1],
      readingTimes[nextIndex] - time,
    );
    // The first comparison only saves the estimate for most events.
    return (
      distance > MIN_MISSING_DISTANCE * minInterval &&
      distance > MIN_MISSING_DISTANCE * estimateInterval(steps, nextIndex - 1)
    );
  };
}

/** Decides, batch by batch, which of a channel's rows without a value are failed readings. */
export class FailureTracker {
  private pendingRows: ValuelessRow[] = [];
  private carriedRows: ValuelessRow[] = [];
  private carriedReadingTimes: UnixSeconds[] = [];

  get pendingCount(): number {
    return this.pendingRows.length;
  }

  addFailure(time: UnixSeconds): void {
    this.pendingRows.push({ time, isFailure: true });
  }

  /** The row counts as a failure only if a reading was due at its time. */
  addEmptyRow(time: UnixSeconds): void {
    this.pendingRows.push({ time, isFailure: false });
  }

  /** Takes a batch's ascending reading times. Returns the first and last time of each run of failures. */
  takeFailedTimes(batchTimes: UnixSeconds[]): UnixSeconds[] {
    const rows = this.carriedRows.concat(this.pendingRows);
    const knownTimes = this.carriedReadingTimes.concat(batchTimes);
    this.carriedRows = this.pendingRows
      .filter(({ time }) => !enclosesTime(batchTimes, time))
      .slice(-CARRIED_ROW_COUNT);
    this.pendingRows = [];
    // The next batch is earlier or later, depending on the file's order.
    this.carriedReadingTimes = [
      ...batchTimes.slice(0, NEARBY_STEP_COUNT),
      ...batchTimes.slice(-NEARBY_STEP_COUNT),
    ];
    if (rows.length === 0) return [];

    const readingTimeSet = new Set(knownTimes);
    const readingTimes = sort(readingTimeSet);
    const isDue = createDueCheck(readingTimes);
    const failedTimes = rows
      .filter(({ time, isFailure }) =>
        isFailure ? !readingTimeSet.has(time) : isDue(time),
      )
      .map(({ time }) => time);
    const runs = groups(failedTimes, (time) => bisectLeft(readingTimes, time));
    return sort(
      new Set(
        runs.flatMap(([, times]) => [Math.min(...times), Math.max(...times)]),
      ),
    );
  }
}
