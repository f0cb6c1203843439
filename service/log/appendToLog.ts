// Downloads, restores and merges all add to a sensor's logs through this file.
import {
  insertReadings,
  locateReading,
  readLatestSequence,
} from "@/service/database/logs/clockReading.queries";
import {
  insertLog,
  readLogRow,
  updateLog,
} from "@/service/database/logs/log.queries";
import { findNewestPendingSegment } from "@/service/database/logs/segment.queries";
import { DEFAULT_PRECISION_SECONDS } from "@/service/dating/clockRules";
import { storeAtProvisionalTimes } from "@/service/log/storing/provisionalDating";
import {
  removeSegment,
  storePendingRecords,
  uniteRecords,
  type SegmentOrigin,
} from "@/service/log/storing/writeSegments";
import type {
  ClockReading,
  LogPoint,
  LogRecord,
  LogTraits,
  ReadingReference,
} from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { LogState } from "@/types/sensor/history.types";
import { AppError } from "@/utils/async/appError";
import { movePoint } from "./logPoints";
import { mergeCheckpoints, type Checkpoint } from "./receivedRanges";
import { scheduleReconciliation } from "./reconcileLogsJob";
import { readSegmentRecords } from "./segmentRecords";

/** A slow transfer extends its last segment up to this size, so that it leaves few. */
const MIN_SEGMENT_SIZE = 1000;

interface NewLog {
  traits: LogTraits;
  landmarks: LogPoint[];
  readings: Omit<ClockReading, "phoneTime">[];
}

interface LogAddition extends Partial<Checkpoint> {
  /** A stored reading, which names the log and relates the addition's positions to its own. */
  reference: ReadingReference;
  readings?: NewLog["readings"];
  records?: LogRecord[];
  /** True for the records of a download. */
  isNew?: boolean;
}

/** The sensor's queue joins the log to any other that it overlaps. */
export async function createLog(
  sql: SqlConnection,
  sensorId: number,
  { traits, landmarks, readings }: NewLog,
): Promise<void> {
  const logId = await insertLog(sql, sensorId, traits, landmarks);
  await insertReadings(sql, logId, readings);
  await scheduleReconciliation(sql, sensorId);
}

/** Stores a clock reading as the start of a new log. */
export async function storeClockReading(
  sql: SqlConnection,
  sensorId: number,
  log: Omit<NewLog, "readings">,
  state: LogState & { readAtMs: number },
): Promise<ReadingReference> {
  let id = Math.floor(state.readAtMs);
  while (await locateReading(sql, sensorId, id)) id++;
  const reading = {
    id,
    sequence: Math.max(id, (await readLatestSequence(sql, sensorId)) + 1),
    sensorTime: state.sensorTime,
    position: state.endPosition,
    sensorPosition: state.endPosition,
    precisionSeconds: state.precisionSeconds ?? DEFAULT_PRECISION_SECONDS,
    precedesRestart: state.precedesRestart ?? false,
    hasFailedCheck: null,
  };
  await createLog(sql, sensorId, { ...log, readings: [reading] });
  return { readingId: id, position: reading.position };
}

/** Removes the log's last segment if it is still pending and small, and resolves to its records. */
async function reopenLastSegment(
  sql: SqlConnection,
  { logId, isNew }: SegmentOrigin,
): Promise<LogRecord[]> {
  const segment = isNew ? await findNewestPendingSegment(sql) : undefined;
  const canExtend =
    segment?.logId === logId &&
    segment.isNew &&
    segment.recordCount < MIN_SEGMENT_SIZE;
  if (!canExtend) return [];
  const records = await readSegmentRecords(sql, segment);
  await removeSegment(sql, segment);
  return records;
}

/** Stores readings, or records together with the checkpoint that covers them. The sensor's queue dates them. */
export async function appendToLog(
  sql: SqlConnection,
  sensorId: number,
  {
    reference,
    readings = [],
    records = [],
    startPosition = null,
    receivedRanges = [],
    isNew = false,
  }: LogAddition,
): Promise<void> {
  const reading = await locateReading(sql, sensorId, reference.readingId);
  if (!reading)
    throw new AppError(
      "unexpected",
      `No log has readingId=${reference.readingId}`,
    );
  const log = await readLogRow(sql, reading.logId);
  const { numbering } = log.traits;
  const offset = reading.position - reference.position;
  const movePoints = <Point extends LogPoint>(points: Point[]) =>
    offset === 0
      ? points
      : points.map((point) => movePoint(point, offset, numbering));

  const checkpoint = mergeCheckpoints(
    log,
    { startPosition, receivedRanges },
    offset,
  );
  await updateLog(sql, { ...log, ...checkpoint, hasChanged: true });
  await insertReadings(sql, log.id, movePoints(readings));
  await scheduleReconciliation(sql, sensorId);
  if (records.length === 0) return;

  const origin = { sensorId, logId: log.id, numbering, isNew };
  const reopened = await reopenLastSegment(sql, origin);
  const united = uniteRecords(reopened.concat(movePoints(records)));
  const isStored =
    united.length >= MIN_SEGMENT_SIZE &&
    (await storeAtProvisionalTimes(sql, {
      log,
      reading,
      origin,
      records: united,
    }));
  if (!isStored) await storePendingRecords(sql, origin, united);
}
