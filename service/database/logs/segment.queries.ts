import { ALL_TIME } from "@/constants/time";
import { queryJsonRows, queryValue } from "@/service/database/sqlHelpers";
import type {
  LogColumns,
  PositionRange,
  Segment,
} from "@/types/history/log.types";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";

// Arrays take half as long as objects to build and to parse.
const SEGMENT_JSON = `json_array(
  segment.id, segment.sensor_id, log_id, numbering, range_seconds, first_position, last_position, first_stamp, record_count,
  json(outline), state, first_at, last_at, doubt_cause, doubt_seconds, dating_key, json(planned_runs), is_new)`;

function decodeSegment(fields: unknown[]): Segment {
  const [
    id,
    sensorId,
    logId,
    numbering,
    rangeSeconds,
    firstPosition,
    lastPosition,
    firstStamp,
    recordCount,
    outline,
    state,
    from,
    to,
    cause,
    seconds,
    datingKey,
    plannedRuns,
    isNew,
  ] = fields;
  return {
    id,
    sensorId,
    logId,
    numbering,
    rangeSeconds,
    firstPosition,
    lastPosition,
    firstStamp,
    recordCount,
    outline,
    state,
    span: { from, to },
    doubt: cause === null ? null : { cause, seconds },
    datingKey,
    plannedRuns,
    isNew: isNew === 1,
  } as Segment;
}

export async function querySegments(
  sql: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<Segment[]> {
  const rows = await queryJsonRows<unknown[]>(
    sql,
    `SELECT ${SEGMENT_JSON} AS json FROM segment JOIN log ON log.id = log_id WHERE ${filter}`,
    parameters,
  );
  return rows.map(decodeSegment);
}

/** Reads the segments whose span overlaps the given one, in order of time. */
export function readSegments(
  sql: SqlConnection,
  sensorId: number,
  { from, to } = ALL_TIME,
) {
  return querySegments(
    sql,
    "segment.sensor_id = ? AND last_at >= ? AND first_at <= ? ORDER BY last_at, segment.id",
    [sensorId, from, to],
  );
}

export function readSegmentsInRange(
  sql: SqlConnection,
  logId: number,
  { from, to }: PositionRange,
) {
  return querySegments(
    sql,
    "log_id = ? AND last_position >= ? AND first_position < ? ORDER BY last_position",
    [logId, from, to],
  );
}

/** Reads the segments that no download has reported or that follow `segmentId`, in order of time. */
export function readUnreportedSegments(
  sql: SqlConnection,
  sensorId: number,
  segmentId: number,
) {
  return querySegments(
    sql,
    "segment.sensor_id = ? AND (is_new OR segment.id > ?) ORDER BY last_at, segment.id",
    [sensorId, segmentId],
  );
}

/** Reads the last `count` segments of a log, in order of position. */
export async function readLastSegments(
  sql: SqlConnection,
  logId: number,
  count: number,
) {
  const filter =
    "log_id = ? ORDER BY last_position DESC LIMIT CAST(? AS INTEGER)";
  return (await querySegments(sql, filter, [logId, count])).reverse();
}

export async function findSegment(sql: SqlConnection, segmentId: number) {
  return (await querySegments(sql, "segment.id = ?", [segmentId])).at(0);
}

/** Finds the segment that was stored last, unless it has been dated since. */
export async function findNewestPendingSegment(sql: SqlConnection) {
  const filter =
    "segment.id = (SELECT max(id) FROM segment) AND state = 'pending'";
  return (await querySegments(sql, filter, [])).at(0);
}

export async function findSegmentAfter(
  sql: SqlConnection,
  sensorId: number,
  segmentId: number,
) {
  // The unary plus keeps SQLite on the primary key.
  const filter =
    "+segment.sensor_id = ? AND segment.id > ? ORDER BY segment.id LIMIT 1";
  return (await querySegments(sql, filter, [sensorId, segmentId])).at(0);
}

/** Reads, for each time, the first dated segment that does not end before it. */
export function readSegmentsAtTimes(
  sql: SqlConnection,
  sensorId: number,
  times: number[],
) {
  return querySegments(
    sql,
    `segment.id IN (SELECT (SELECT id FROM segment WHERE sensor_id = ?1 AND last_at >= time.value AND state = 'dated'
       ORDER BY last_at LIMIT 1) FROM json_each(?2) AS time)`,
    [sensorId, JSON.stringify(times)],
  );
}

/** Finds the segments that contain a clock reading or overlap an older one, newest first, so that stored rows stay where possible. */
export function findOverlappingSegmentIds(
  sql: SqlConnection,
  sensorId: number,
) {
  // Of two segments that overlap, one ends within the other.
  return queryJsonRows<number>(
    sql,
    `SELECT max(segment.id, other.id) AS json FROM segment CROSS JOIN segment AS other USING (log_id)
     WHERE segment.sensor_id = ?1 AND other.id != segment.id
       AND other.last_position BETWEEN segment.first_position AND segment.last_position
     UNION SELECT id FROM segment CROSS JOIN clock_reading USING (log_id)
     WHERE sensor_id = ?1 AND position > first_position AND position <= last_position
     ORDER BY 1 DESC`,
    [sensorId],
  );
}

export async function insertSegment(
  sql: SqlConnection,
  segment: Omit<Segment, "id" | "rangeSeconds">,
  payload: LogColumns | null,
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO segment (sensor_id, log_id, first_position, last_position, first_stamp, record_count, state,
       first_at, last_at, doubt_cause, doubt_seconds, dating_key, is_new, planned_runs, outline)
     VALUES (?1 ->> 'sensorId', ?1 ->> 'logId', ?1 ->> 'firstPosition', ?1 ->> 'lastPosition', ?1 ->> 'firstStamp',
       ?1 ->> 'recordCount', ?1 ->> 'state', ?1 ->> '$.span.from', ?1 ->> '$.span.to', ?1 ->> '$.doubt.cause',
       ?1 ->> '$.doubt.seconds', ?1 ->> 'datingKey', ?1 ->> 'isNew', ?1 ->> 'plannedRuns', ?1 ->> 'outline')`,
    [JSON.stringify(segment)],
  );
  if (!payload) return;
  await sql.runStatement(
    "INSERT INTO segment_payload VALUES (last_insert_rowid(), ?)",
    [JSON.stringify(payload)],
  );
}

export async function readSegmentPayload(
  sql: SqlConnection,
  segmentId: number,
): Promise<LogColumns> {
  const query = "SELECT columns FROM segment_payload WHERE segment_id = ?";
  return JSON.parse(await queryValue<string>(sql, query, [segmentId]));
}

export async function deleteSegment(
  sql: SqlConnection,
  segmentId: number,
): Promise<void> {
  await sql.runStatement("DELETE FROM segment WHERE id = ?", [segmentId]);
}

export async function markSegmentsReported(
  sql: SqlConnection,
  sensorId: number,
): Promise<void> {
  await sql.runStatement(
    "UPDATE segment SET is_new = 0 WHERE sensor_id = ? AND is_new",
    [sensorId],
  );
}
