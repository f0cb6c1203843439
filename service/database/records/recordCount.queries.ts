import { DAY_SECONDS } from "@/constants/time";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { floorTime } from "@/utils/time/timeSpan";
import { SUMMARY_RECORD_COUNT } from "./summary.queries";

const RECORDS_BETWEEN = "record WHERE sensor_id = ?1 AND timestamp BETWEEN";

/** Counts the records of a span, whole days by their summaries, and finds the span of those records. */
export async function countRecords(
  sql: SqlConnection,
  sensorId: number,
  { from, to }: TimeSpan,
) {
  const daysStart = Math.min(
    floorTime(from, DAY_SECONDS) + DAY_SECONDS,
    to + 1,
  );
  const daysEnd = Math.max(floorTime(to, DAY_SECONDS), daysStart);
  const [{ recordCount, ...span }] = await sql.queryRows<
    TimeSpan & { recordCount: number }
  >(
    `SELECT (SELECT min(timestamp) FROM ${RECORDS_BETWEEN} ?2 AND ?5) AS "from",
       (SELECT max(timestamp) FROM ${RECORDS_BETWEEN} ?2 AND ?5) AS "to",
       (SELECT count(*) FROM ${RECORDS_BETWEEN} ?2 AND ?3 - 1) + (SELECT count(*) FROM ${RECORDS_BETWEEN} ?4 AND ?5) +
       (SELECT ifnull(sum(${SUMMARY_RECORD_COUNT}), 0) FROM summary
        WHERE sensor_id = ?1 AND bucket_seconds = ${DAY_SECONDS} AND start_at BETWEEN ?3 AND ?4 - 1) AS recordCount`,
    [sensorId, from, daysStart, daysEnd, to],
  );
  return { recordCount, span: recordCount > 0 ? span : null };
}
