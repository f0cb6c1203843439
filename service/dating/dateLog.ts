import { pairs, sort } from "d3-array";
import type {
  RunEstimate,
  Stamp,
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { ClockReading, LogTraits, Run } from "@/types/history/log.types";
import type { Pausable } from "@/utils/async/pausable";
import { buildTimeline } from "./buildTimeline";
import { isClockSet, isWithinTolerance, shiftRun } from "./clockRules";
import { dateBeforeReadings } from "./dateBeforeReadings";
import { dateBetweenReadings } from "./dateBetweenReadings";
import { selectReadings } from "./selectReadings";

function rejectRun({ first, last }: Run): RunEstimate {
  const doubt = { cause: "invalidStamp", seconds: null } as const;
  return { first, last, span: null, doubt };
}

/** Only reading error can put a record after the request that fetched it. */
function dateAfterReadings(
  timeline: TimelineEntry[],
  reading: TimelineReading,
): RunEstimate[] {
  return timeline
    .slice(reading.index + 1)
    .map((run) =>
      isWithinTolerance(run.last.sensorTime - reading.sensorTime)
        ? { ...run, span: shiftRun(run, reading.shift), doubt: reading.doubt }
        : rejectRun(run),
    );
}

/**
 * Dates a log from its stamps, its clock readings (at least one) and its declared behaviour.
 * Returns its runs in order of position. docs/architecture.md defines the terms and works through an example.
 *
 * 1. `buildTimeline` cuts the log into runs, at each jump in the stamps and at each reading.
 * 2. `selectReadings` drops the readings of a wrong phone, and gives the others their shifts.
 * 3. `dateBetweenReadings` verifies the runs between two readings if their jumps equal the change of offset.
 * 4. `dateBeforeReadings` carries the first reading's shift backward, with a doubt from the first jump on.
 *
 * A `yield` only lets the caller pause, and has no effect on the result.
 */
export function* dateLog(
  stamps: Stamp[],
  allReadings: ClockReading[],
  traits: LogTraits,
): Pausable<RunEstimate[]> {
  const { powerLoss } = traits;
  const { timeline, outliers } = yield* buildTimeline(
    stamps,
    allReadings,
    traits,
  );
  const readings = yield* selectReadings(timeline, powerLoss);
  const [first, last] = [readings[0], readings[readings.length - 1]];

  const between = [];
  for (const pair of pairs(readings)) {
    between.push(dateBetweenReadings(timeline, pair, powerLoss));
    yield;
  }
  const shift = between.at(0)?.startShift ?? first.shift;
  const before = dateBeforeReadings(timeline, { ...first, shift }, powerLoss);
  const after = dateAfterReadings(timeline, last);

  const runs = [
    ...before,
    ...between.flatMap((span) => span.runs),
    ...after,
    ...outliers.map((point) => rejectRun({ first: point, last: point })),
  ].map((run) =>
    run.span && !isClockSet(run.span.from) ? rejectRun(run) : run,
  );
  return sort(runs, (run) => run.first.position);
}
