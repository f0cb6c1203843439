import { bisector } from "d3-array";
import { PENDING_DOUBT } from "@/constants/history";
import { dateSensorLogs } from "@/service/dating/dateSensorLogs";
import { getLastStamp } from "@/service/dating/outline";
import type {
  DatedRun,
  DatingPlan,
  LogPoint,
  Segment,
  SensorLog,
} from "@/types/history/log.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import type { Pausable } from "@/utils/async/pausable";

const startBisector = bisector((run: DatedRun) => run.first.position);
const endBisector = bisector((run: DatedRun) => run.last.position);

type RunEnds = Pick<DatedRun, "first" | "last" | "span">;

function computeClockRate({ first, last, span }: RunEnds): number {
  const duration = last.sensorTime - first.sensorTime;
  return duration > 0 ? (span.to - span.from) / duration : 1;
}

export function createStampConverter(run: RunEnds) {
  const rate = computeClockRate(run);
  return (stamp: number): UnixSeconds =>
    run.span.from + Math.round((stamp - run.first.sensorTime) * rate);
}

/** Two runs give the same key when they date the stamps from `firstStamp` to `lastStamp` alike. */
export function computeDatingKey(
  run: DatedRun,
  firstStamp: number,
  lastStamp: number,
): string {
  const times = run.isSetAside
    ? ["setAside", run.span.from, run.span.to]
    : [
        computeClockRate(run),
        ...[firstStamp, lastStamp].map(createStampConverter(run)),
      ];
  return [...times, run.doubt?.cause, run.doubt?.seconds].join();
}

/** Planned runs are stored relative to their segment, whose positions a later join may change. */
function moveRuns(runs: DatedRun[], segment: Segment, direction: 1 | -1) {
  const movePoint = ({ position, sensorTime }: LogPoint) => ({
    position: position + direction * segment.firstPosition,
    sensorTime: sensorTime + direction * segment.firstStamp,
  });
  return runs.map((run) => ({
    ...run,
    first: movePoint(run.first),
    last: movePoint(run.last),
  }));
}

export function getPlannedRuns(segment: Segment): DatedRun[] {
  return moveRuns(segment.plannedRuns ?? [], segment, 1);
}

function addSegmentToPlan(
  plan: DatingPlan,
  segment: Segment,
  runs: DatedRun[],
): void {
  const { id, datingKey, firstStamp, state } = segment;
  const getKey = (run: DatedRun) =>
    computeDatingKey(run, firstStamp, getLastStamp(segment));
  const run = runs.length === 1 ? runs[0] : null;
  if (run && datingKey === getKey(run)) return;
  if (
    run &&
    state === "dated" &&
    datingKey === getKey({ ...run, doubt: PENDING_DOUBT })
  )
    plan.confirmations.push({ id, datingKey: getKey(run), doubt: run.doubt });
  else plan.changes.push({ id, runs: moveRuns(runs, segment, -1) });
}

/** Dates a sensor's logs, and lists the segments that are not yet stored that way. */
export function* planDating(logs: SensorLog[]): Pausable<DatingPlan> {
  const runsByLog = yield* dateSensorLogs(logs);
  const plan: DatingPlan = { changes: [], confirmations: [] };
  for (const segment of logs.flatMap((log) => log.segments)) {
    const logRuns = runsByLog.get(segment.logId) ?? [];
    const runs = logRuns.slice(
      endBisector.left(logRuns, segment.firstPosition),
      startBisector.right(logRuns, segment.lastPosition),
    );
    addSegmentToPlan(plan, segment, runs);
    yield;
  }
  return plan;
}
