import { sort } from "d3-array";
import {
  moveLogContents,
  readLogs,
  updateLog,
} from "@/service/database/logs/log.queries";
import { movePoint, selectLandmarks } from "@/service/log/logPoints";
import {
  getLatestReading,
  isLogComplete,
  mergeCheckpoints,
} from "@/service/log/receivedRanges";
import type { LogPoint, SensorLog } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { alignByElapsedTime } from "./alignByElapsedTime";
import { alignByStamps } from "./alignByStamps";
import { alignByValues } from "./alignByValues";
import type { LogPair } from "./compareOverlap";
import { LogReader } from "./LogReader";

/** Searching by values reads whole logs, so it is tried only on those that were read most recently. */
const MAX_SEARCHED_LOG_COUNT = 4;

type Aligner = (pair: LogPair) => Promise<number | null>;

function getSequence(log: SensorLog): number {
  return getLatestReading(log).sequence;
}

/** A log from a backup shares readings with the log that it was copied from. */
async function alignByReadings({ earlier, later }: LogPair) {
  const positionsById = new Map(
    earlier.log.readings.map(({ id, position }) => [id, position]),
  );
  for (const { id, position } of later.log.readings.toReversed()) {
    const earlierPosition = positionsById.get(id);
    if (earlierPosition !== undefined) return earlierPosition - position;
  }
  return null;
}

interface Join {
  target: SensorLog;
  source: SensorLog;
  /** Converts the positions of `source` to those of `target`. */
  offset: number;
}

async function mergeLogs(
  sql: SqlConnection,
  { target, source, offset }: Join,
): Promise<void> {
  const convertPoint = (point: LogPoint) =>
    movePoint(point, offset, source.traits.numbering);
  await moveLogContents(
    sql,
    source.id,
    target.id,
    convertPoint({ position: 0, sensorTime: 0 }),
  );
  await updateLog(sql, {
    ...target,
    ...mergeCheckpoints(target, source, offset),
    landmarks: selectLandmarks([
      ...source.landmarks.map(convertPoint),
      ...target.landmarks,
    ]),
    hasChanged: true,
  });
}

/** Lists the comparisons to try for a log, the most reliable first. */
function listComparisons(log: SensorLog, logs: SensorLog[]) {
  const { numbering, powerLoss } = log.traits;
  const others = sort(logs, (other) => -getSequence(other)).filter(
    (other) =>
      other !== log &&
      other.traits.numbering === numbering &&
      other.traits.powerLoss === powerLoss,
  );
  const pairWith = (align: Aligner, candidates = others) =>
    candidates.map((other) => ({ align, other }));
  if (numbering !== "seconds")
    return [...pairWith(alignByReadings), ...pairWith(alignByStamps)];
  const searched = others
    .filter(({ segments }) => segments.length > 0)
    .slice(0, MAX_SEARCHED_LOG_COUNT);
  return [
    ...pairWith(alignByReadings),
    ...pairWith(alignByElapsedTime),
    ...pairWith(alignByValues, searched),
  ];
}

/** Finds one of `logs`, which are in order of age, that overlaps `log`. */
async function findJoin(
  sql: SqlConnection,
  log: SensorLog,
  logs: SensorLog[],
): Promise<Join | null> {
  const reader = new LogReader(sql, log);
  const settledSequences = logs
    .filter((each) => !each.hasChanged && isLogComplete(each))
    .map(getSequence);

  for (const { align, other } of listComparisons(log, logs)) {
    // Both phones of a swap must compare in the same direction, and keep the same log's positions.
    const [earlier, later] = sort(
      [reader, new LogReader(sql, other)],
      (each) => getSequence(each.log),
      (each) => getLatestReading(each.log).id,
    );
    const [from, to] = [earlier, later].map((each) => getSequence(each.log));
    const hasLogBetween = settledSequences.some(
      (each) => from < each && each < to,
    );
    const offset = await align({ earlier, later, hasLogBetween });
    if (offset === null) continue;
    return logs.indexOf(earlier.log) < logs.indexOf(later.log)
      ? { target: earlier.log, source: later.log, offset }
      : { target: later.log, source: earlier.log, offset: -offset };
  }
  return null;
}

/** A restored copy has given its records to the original, so it must join that before it is compared with any other. */
function findCopiedLog(logs: SensorLog[]): SensorLog | undefined {
  const oldestOwners = new Map(
    logs
      .toReversed()
      .flatMap((log) => log.readings.map(({ id }) => [id, log] as const)),
  );
  return logs.find(
    (log) =>
      log.hasChanged &&
      log.readings.some(({ id }) => oldestOwners.get(id) !== log),
  );
}

/** Joins one changed log to a log that it overlaps, if there is any. Resolves to false when no changed log remains. */
export async function joinChangedLog(
  sql: SqlConnection,
  sensorId: number,
): Promise<boolean> {
  const logs = await readLogs(sql, sensorId);
  const log =
    findCopiedLog(logs) ?? logs.findLast(({ hasChanged }) => hasChanged);
  if (!log) return false;
  const join = await findJoin(sql, log, logs);
  if (join) {
    await mergeLogs(sql, join);
    return true;
  }
  await updateLog(sql, { ...log, hasChanged: false });
  return logs.some((other) => other !== log && other.hasChanged);
}
