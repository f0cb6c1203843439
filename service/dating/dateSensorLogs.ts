import { group, max, sort } from "d3-array";
import type { RunEstimate } from "@/types/history/dating.types";
import type { DatedRun, LogPoint, SensorLog } from "@/types/history/log.types";
import type { Pausable } from "@/utils/async/pausable";
import { markContradictedLogs } from "./clocklessContradictions";
import { dateLog } from "./dateLog";
import { LOG_STRIDE } from "./findJump";
import { listStamps } from "./outline";
import { resolveOverlaps } from "./resolveOverlaps";

/** Moves a point to its log's part of the shared axis. A negated `logIndex` moves it back. */
function addLogStride<Point extends LogPoint>(point: Point, logIndex: number) {
  if (logIndex === 0) return point;
  return { ...point, position: point.position + logIndex * LOG_STRIDE };
}

function getLogIndex({ first }: RunEstimate): number {
  return Math.floor(first.position / LOG_STRIDE + 0.5);
}

/** Logs of one clock are dated together, on one axis of positions. A log without a clock stands alone. */
function* estimateRuns(logs: SensorLog[]): Pausable<RunEstimate[]> {
  const indexesByClock = group(logs.keys(), (index) => {
    const { numbering, powerLoss } = logs[index].traits;
    return numbering === "seconds" ? index : powerLoss;
  });
  let runs: RunEstimate[] = [];
  for (const indexes of indexesByClock.values()) {
    const stamps = indexes.flatMap((index) =>
      listStamps(logs[index].segments).map((stamp) =>
        addLogStride(stamp, index),
      ),
    );
    const readings = indexes.flatMap((index) =>
      logs[index].readings.map((reading) => addLogStride(reading, index)),
    );
    yield;
    runs = runs.concat(
      yield* dateLog(stamps, readings, logs[indexes[0]].traits),
    );
  }
  return sort(runs, (run) => run.first.position);
}

function applyLogTraits(log: SensorLog, index: number, runs: RunEstimate[]) {
  const { readings, traits, startPosition, landmarks } = log;
  const { rangeSeconds = 0 } = traits;
  const checked = readings.filter((reading) => reading.hasFailedCheck !== null);
  const checkedEnd =
    checked.findLast((reading) => !reading.hasFailedCheck)?.position ??
    -Infinity;
  const hasFailedCheck = checked.at(-1)?.hasFailedCheck;
  const isFirstDownload = index === 0 && landmarks.length === 0;
  const lacksStart = traits.numbering === "index" && startPosition === null;
  for (const run of runs) {
    // Records that arrive newest first may repeat earlier ones, or follow a jump.
    if (lacksStart && !isFirstDownload)
      run.doubt ??= { cause: "unfinishedDownload", seconds: null };
    if (hasFailedCheck && run.first.position >= checkedEnd)
      run.doubt = { cause: "failedCheck", seconds: null };
    // A range is stored at the start of its interval.
    run.span &&= {
      from: run.span.from - rangeSeconds,
      to: run.span.to - rangeSeconds,
    };
  }
}

/** A reading whose download was cut before its first record has no known place among the other logs' records. */
function hasKnownOrder(log: SensorLog, index: number, logs: SensorLog[]) {
  if (log.segments.length > 0) return true;
  const [{ sequence, position }] = log.readings;
  const wasSensorEmpty = log.startPosition === position;
  return (
    (wasSensorEmpty || log.landmarks.length > 0) &&
    logs
      .slice(0, index)
      .every(
        ({ readings }) => readings[readings.length - 1].sequence < sequence,
      )
  );
}

/** Dates all logs of a sensor, given oldest first. Returns the runs of each log by its id. */
export function* dateSensorLogs(
  allLogs: SensorLog[],
): Pausable<Map<number, DatedRun[]>> {
  const logs = allLogs.filter(hasKnownOrder);
  const estimates = yield* estimateRuns(logs);
  yield;
  const estimatesByLog = group(estimates, getLogIndex);
  markContradictedLogs(logs, estimatesByLog);
  for (const [index, runs] of estimatesByLog)
    applyLogTraits(logs[index], index, runs);

  const readings = logs.flatMap((log) => log.readings);
  const latestTime = max(readings, ({ phoneTime }) => phoneTime) ?? 0;
  const runsByLog = group(resolveOverlaps(estimates, latestTime), getLogIndex);
  yield;
  return new Map(
    Array.from(runsByLog, ([index, runs]) => [
      logs[index].id,
      runs.map((run) => ({
        ...run,
        first: addLogStride(run.first, -index),
        last: addLogStride(run.last, -index),
      })),
    ]),
  );
}
