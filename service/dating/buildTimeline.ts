import { max, pairs, sort } from "d3-array";
import { DAY_SECONDS } from "@/constants/time";
import type {
  ClockJump,
  Stamp,
  TimelineEntry,
} from "@/types/history/dating.types";
import type { ClockReading, LogTraits } from "@/types/history/log.types";
import type { Pausable } from "@/utils/async/pausable";
import { isClockSet } from "./clockRules";
import { findJump, type TimelinePoint } from "./findJump";
import { createUsualStepLookup, listSteps } from "./usualSteps";

function mergePoints(
  stamps: Stamp[],
  readings: ClockReading[],
): TimelinePoint[] {
  const readingPoints = readings.map((reading) => ({
    position: reading.position - 0.5,
    sensorTime: reading.sensorTime,
    reading,
  }));
  const recordPoints = stamps.map(({ position, sensorTime }) => ({
    position,
    sensorTime,
    reading: null,
  }));
  return sort([...readingPoints, ...recordPoints], (point) => point.position);
}

/** Finds each record that is alone in the future, or over a day out of line between two points that agree. */
function findOutliers(points: TimelinePoint[]): TimelinePoint[] {
  const latestPhoneTime = max(points, ({ reading }) => reading?.phoneTime) ?? 0;
  return points.filter(({ sensorTime, reading }, index) => {
    const next = points.at(index + 1)?.sensorTime;
    if (reading || next === undefined) return false;
    const previous = index > 0 ? points[index - 1].sensorTime : -Infinity;
    if (sensorTime > Math.max(previous, next, latestPhoneTime) + DAY_SECONDS)
      return true;
    const isOutOfLine =
      sensorTime > next + DAY_SECONDS || sensorTime < previous - DAY_SECONDS;
    return isOutOfLine && index > 0 && previous <= next;
  });
}

/**
 * A sensor can offer a record some time after stamping it. Where the records on both sides of a reading
 * follow on from each other, a reading that is later than the second is therefore no sign of a jump.
 */
function allowLateRecords(
  points: TimelinePoint[],
  getJump: (previous: TimelinePoint, next: TimelinePoint) => ClockJump | null,
): void {
  const recordIndexes = points.flatMap(({ reading }, index) =>
    reading ? [] : index,
  );
  for (const [before, after] of pairs(recordIndexes)) {
    const { sensorTime } = points[after];
    const lateReadings = points
      .slice(before + 1, after)
      .filter((point) => point.sensorTime > sensorTime);
    if (lateReadings.length === 0 || !isClockSet(sensorTime)) continue;
    const jump = getJump(points[before], points[after]);
    if (jump && jump.kind !== "gap") continue;
    for (const point of lateReadings) point.sensorTime = sensorTime;
  }
}

/** Cuts a log into runs at its jumps and readings. A record with a corrupt stamp is left out as an outlier. */
export function* buildTimeline(
  stamps: Stamp[],
  readings: ClockReading[],
  { powerLoss, numbering, rangeSeconds }: LogTraits,
): Pausable<{ timeline: TimelineEntry[]; outliers: TimelinePoint[] }> {
  const allPoints = mergePoints(stamps, readings);
  yield;
  const outliers = new Set(findOutliers(allPoints));
  const points = allPoints.filter((point) => !outliers.has(point));
  const pointsAfterOutliers = new Set(
    allPoints.filter((_point, index) => outliers.has(allPoints[index - 1])),
  );
  yield;
  const getUsualStep = createUsualStepLookup(stamps, rangeSeconds);
  yield;
  const getJump = (previous: TimelinePoint, next: TimelinePoint) =>
    findJump(previous, next, getUsualStep(next.position), powerLoss);
  allowLateRecords(points, getJump);
  yield;
  const regularPositions = new Set(
    [
      ...stamps.filter(({ follows }) => follows === "regularSteps"),
      ...listSteps(stamps).filter(({ isOdd }) => !isOdd),
    ].map(({ position }) => position),
  );

  const timeline: TimelineEntry[] = [];
  for (const [index, point] of points.entries()) {
    if (point.reading) yield;
    const { position, reading } = point;
    const previous = index > 0 ? points[index - 1] : null;
    const isRegular = regularPositions.has(position) && !previous?.reading;
    const run = timeline.at(-1);
    // A change of less than a step next to a reading shows only between the records around it.
    const earlierRun = timeline.findLast(
      (entry) => entry.jump ?? !entry.reading,
    );
    const skipsReadings =
      !reading && run?.reading && earlierRun && !earlierRun.reading;
    const jump =
      previous && !isRegular
        ? (getJump(previous, point) ??
          (skipsReadings
            ? getJump({ ...earlierRun.last, reading: null }, point)
            : null))
        : null;
    const startsEntry = reading || jump || pointsAfterOutliers.has(point);
    if (run && !run.reading && !startsEntry) run.last = point;
    else {
      // Nothing can set or restart the clock of a log without one, so its long steps are gaps.
      const clockJump = numbering === "seconds" ? null : jump;
      timeline.push({ first: point, last: point, reading, jump: clockJump });
    }
  }
  return { timeline, outliers: [...outliers] };
}
