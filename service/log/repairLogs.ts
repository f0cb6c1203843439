// The logs of a salvaged database are repaired in slices, in the order of the exported functions.
import { readLogReadings } from "@/service/database/logs/log.queries";
import {
  deleteSegment,
  findSegment,
} from "@/service/database/logs/segment.queries";
import { getOffset, isWithinTolerance } from "@/service/dating/clockRules";
import type { Segment } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { scheduleReconciliation } from "./reconcileLogsJob";
import { withdrawSegment } from "./storing/writeSegments";

const SEGMENT_PAGE_SIZE = 10;

const IN_SPAN = "sensor_id = ?1 AND timestamp BETWEEN ?2 AND ?3";
const WITHOUT_SEGMENT = `${IN_SPAN} AND ifnull((
  SELECT first_at > timestamp FROM segment
  WHERE sensor_id = ?1 AND state = 'dated' AND last_at >= timestamp ORDER BY last_at LIMIT 1), true)`;
const WITH_LOST_SEGMENT = `${WITHOUT_SEGMENT} AND NOT EXISTS (
  SELECT 1 FROM unnumbered_span
  WHERE sensor_id = ?1 AND clock_shift = record.clock_shift AND timestamp BETWEEN first_at AND last_at)`;
const WITHOUT_HIGH = `${IN_SPAN} AND NOT EXISTS (
  SELECT 1 FROM record_high WHERE sensor_id = ?1 AND timestamp = record.timestamp)`;

interface SegmentCondition extends TimeSpan {
  id: number;
  sensorId: number;
  state: Segment["state"];
  isUncertain: number;
  holdsRanges: number;
  isWhole: number;
}

function deleteRows(
  sql: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<number> {
  return sql.runStatement(`DELETE FROM record WHERE ${filter}`, parameters);
}

async function setRowsAside(
  sql: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<void> {
  await sql.runStatement(
    `INSERT OR IGNORE INTO excluded_record SELECT sensor_id, timestamp - clock_shift, temperature, humidity,
       battery_percent, clock_shift, 'undatable', ?4 FROM record WHERE ${filter}`,
    [...parameters, getCurrentTime()],
  );
  await deleteRows(sql, filter, parameters);
}

async function markRowsUnnumbered(
  sql: SqlConnection,
  filter: string,
  parameters: SqlValue[],
): Promise<void> {
  await sql.runStatement(
    `INSERT INTO unnumbered_span SELECT sensor_id, clock_shift, min(timestamp), max(timestamp) FROM record
     WHERE ${filter} GROUP BY clock_shift
     ON CONFLICT DO UPDATE SET first_at = min(first_at, excluded.first_at), last_at = max(last_at, excluded.last_at)`,
    parameters,
  );
}

/** True when clock readings survive, and none has an offset or a failed check. */
async function hasReliableClock(
  sql: SqlConnection,
  sensorId: number,
): Promise<boolean> {
  const logs = await readLogReadings(sql, sensorId);
  const results = logs.flatMap(({ traits, readings }) =>
    readings.map(
      (reading) =>
        !reading.hasFailedCheck &&
        (traits.numbering === "seconds" ||
          isWithinTolerance(getOffset(reading))),
    ),
  );
  return results.length > 0 && results.every(Boolean);
}

/** A device's rows without a segment become unnumbered. If a lost one may have marked them as uncertain, they are set aside. */
export async function repairOrphanRecords(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
  hasLostSegments: boolean,
): Promise<void> {
  const parameters = [sensorId, from, to];
  if (hasLostSegments && !(await hasReliableClock(sql, sensorId)))
    await setRowsAside(sql, WITH_LOST_SEGMENT, parameters);
  await markRowsUnnumbered(sql, WITHOUT_SEGMENT, parameters);
}

/** Removes a segment that is not whole. Its remaining rows become unnumbered, or are set aside if they were uncertain. */
async function repairSegment(
  sql: SqlConnection,
  segment: SegmentCondition,
): Promise<void> {
  const parameters = [segment.sensorId, segment.from, segment.to];
  const isDated = segment.state === "dated";
  // An interval's lowest values must not pass for all of it.
  const deletedCount =
    isDated && segment.holdsRanges
      ? await deleteRows(sql, WITHOUT_HIGH, parameters)
      : 0;
  if (segment.isWhole && deletedCount === 0) return;
  await deleteSegment(sql, segment.id);
  if (!isDated) return;
  if (segment.isUncertain) await setRowsAside(sql, IN_SPAN, parameters);
  else await markRowsUnnumbered(sql, IN_SPAN, parameters);
}

/** Has copies of unnumbered records dated again, so that they replace any that were lost. */
async function withdrawCopies(
  sql: SqlConnection,
  segmentId: number,
): Promise<void> {
  const segment = await findSegment(sql, segmentId);
  if (!segment) return;
  await withdrawSegment(sql, segment);
  await scheduleReconciliation(sql, segment.sensorId);
}

/** Repairs a page of the segments after `previousId`. Resolves to the last one's id, or to null when there is none. */
export async function repairSegmentPage(
  sql: SqlConnection,
  previousId: number,
): Promise<number | null> {
  const segments = await sql.queryRows<SegmentCondition>(
    `SELECT id, sensor_id AS sensorId, first_at AS "from", last_at AS "to",
       state, doubt_cause IS NOT NULL AS isUncertain,
       EXISTS (SELECT 1 FROM log WHERE id = log_id AND range_seconds > 0) AS holdsRanges,
       EXISTS (SELECT 1 FROM clock_reading JOIN log ON log.id = log_id WHERE log_id = segment.log_id) AND iif(
         state = 'dated',
         record_count = (SELECT count(*) FROM record WHERE sensor_id = segment.sensor_id AND timestamp BETWEEN first_at AND last_at),
         EXISTS (SELECT 1 FROM segment_payload WHERE segment_id = segment.id)) AS isWhole
     FROM segment WHERE id > ? ORDER BY id LIMIT ${SEGMENT_PAGE_SIZE}`,
    [previousId],
  );
  for (const segment of segments) {
    if (segment.isWhole && segment.state === "duplicate")
      await withdrawCopies(sql, segment.id);
    else await repairSegment(sql, segment);
  }
  return segments.at(-1)?.id ?? null;
}

/** Deletes the rows whose log or segment is gone, and has the next download ask for everything. */
export async function resetCheckpoints(sql: SqlConnection): Promise<void> {
  await sql.executeScript(`
    DELETE FROM log WHERE id NOT IN (SELECT log_id FROM clock_reading);
    DELETE FROM clock_reading WHERE log_id NOT IN (SELECT id FROM log);
    DELETE FROM segment_payload WHERE segment_id NOT IN (SELECT id FROM segment);
    UPDATE log SET start_position = NULL, received_ranges = '[]';
    UPDATE sensor SET last_download_at = NULL;
  `);
}
