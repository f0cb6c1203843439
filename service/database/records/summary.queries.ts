import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { queryValue } from "@/service/database/sqlHelpers";
import type { TimeSpan } from "@/types/history/record.types";
import type {
  Bucket,
  QuantityAggregate,
} from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { floorTime } from "@/utils/time/timeSpan";

// A summary is stored as comma-separated numbers, with times relative to the bucket's start.
// A whole range then loads as one flat JSON array.
const HEADER_FIELD_COUNT = 9;
const QUANTITY_FIELD_COUNT = 7;
const KINETIC_SIGNIFICANT_DIGITS = 9;
const NO_NEXT_RECORD = -1;

/** An SQL expression over a row of `summary` that gives its `recordCount`. */
export const SUMMARY_RECORD_COUNT = "('[' || data || ']') ->> 3";

const SPAN_FILTER =
  "sensor_id = ? AND bucket_seconds = ? AND start_at BETWEEN ? AND ?";

function encodeQuantity(
  {
    count,
    min,
    minAt,
    max,
    maxAt,
    weightSeconds,
    weightedSum,
  }: QuantityAggregate,
  startAt: UnixSeconds,
) {
  return [
    count,
    min,
    minAt - startAt,
    max,
    maxAt - startAt,
    weightSeconds,
    weightedSum,
  ];
}

function decodeQuantity(
  fields: number[],
  offset: number,
  startAt: UnixSeconds,
): QuantityAggregate {
  return {
    count: fields[offset],
    min: fields[offset + 1],
    minAt: fields[offset + 2] + startAt,
    max: fields[offset + 3],
    maxAt: fields[offset + 4] + startAt,
    weightSeconds: fields[offset + 5],
    weightedSum: fields[offset + 6],
  };
}

/** Rounds buckets, in place, to the precision with which they are stored. */
export function roundBuckets(buckets: Bucket[]): Bucket[] {
  for (const bucket of buckets)
    bucket.kineticSum = Number(
      bucket.kineticSum.toPrecision(KINETIC_SIGNIFICANT_DIGITS),
    );
  return buckets;
}

function encodeBucket(bucket: Bucket, startAt: UnixSeconds): string {
  return [
    bucket.firstAt - startAt,
    bucket.lastAt - startAt,
    bucket.nextAt === null ? NO_NEXT_RECORD : bucket.nextAt - startAt,
    bucket.recordCount,
    bucket.innerGapCount,
    bucket.kineticSum,
    bucket.endAt - bucket.lastAt,
    bucket.rangeCount,
    ...encodeQuantity(bucket.temperature, startAt),
    ...encodeQuantity(bucket.humidity, startAt),
  ].join();
}

function decodeBucket(fields: number[], offset: number): Bucket {
  const startAt = fields[offset];
  const lastAt = fields[offset + 2] + startAt;
  return {
    firstAt: fields[offset + 1] + startAt,
    lastAt,
    nextAt:
      fields[offset + 3] === NO_NEXT_RECORD
        ? null
        : fields[offset + 3] + startAt,
    recordCount: fields[offset + 4],
    innerGapCount: fields[offset + 5],
    kineticSum: fields[offset + 6],
    endAt: fields[offset + 7] + lastAt,
    rangeCount: fields[offset + 8],
    temperature: decodeQuantity(fields, offset + HEADER_FIELD_COUNT, startAt),
    humidity: decodeQuantity(
      fields,
      offset + HEADER_FIELD_COUNT + QUANTITY_FIELD_COUNT,
      startAt,
    ),
  };
}

/** Reads the summaries that start within the span, in time order. */
export async function readSummaries(
  sql: SqlConnection,
  sensorId: number,
  bucketSeconds: number,
  { from, to }: TimeSpan,
): Promise<Bucket[]> {
  const text = await queryValue<string | null>(
    sql,
    `SELECT group_concat(start_at || ',' || data) FROM (
       SELECT start_at, data FROM summary WHERE ${SPAN_FILTER} ORDER BY start_at)`,
    [sensorId, bucketSeconds, from, to],
  );
  const fields: number[] = JSON.parse(`[${text ?? ""}]`);
  const buckets: Bucket[] = [];
  for (
    let offset = 0;
    offset < fields.length;
    offset += HEADER_FIELD_COUNT + 2 * QUANTITY_FIELD_COUNT
  ) {
    buckets.push(decodeBucket(fields, offset));
  }
  return buckets;
}

/** Deletes the summaries that start at or before `time`. */
export async function deleteSummariesUntil(
  sql: SqlConnection,
  sensorId: number,
  time: UnixSeconds,
): Promise<void> {
  await sql.runStatement(
    `DELETE FROM summary WHERE sensor_id = ? AND bucket_seconds IN (${HOUR_SECONDS}, ${DAY_SECONDS}) AND start_at <= ?`,
    [sensorId, time],
  );
}

/** Deletes the summaries that start within the span. */
export async function deleteSummaries(
  sql: SqlConnection,
  sensorId: number,
  bucketSeconds: number,
  { from, to }: TimeSpan,
): Promise<void> {
  await sql.runStatement(`DELETE FROM summary WHERE ${SPAN_FILTER}`, [
    sensorId,
    bucketSeconds,
    from,
    to,
  ]);
}

/** `buckets` must have passed through `roundBuckets`. */
export async function insertSummaries(
  sql: SqlConnection,
  sensorId: number,
  bucketSeconds: number,
  buckets: Bucket[],
): Promise<void> {
  const dataByStart = buckets.map((bucket) => {
    const startAt = floorTime(bucket.firstAt, bucketSeconds);
    return `"${startAt}":"${encodeBucket(bucket, startAt)}"`;
  });
  // Unlike an array of rows, an object is parsed only once.
  await sql.runStatement(
    "INSERT INTO summary (sensor_id, bucket_seconds, start_at, data) SELECT ?, ?, key, value FROM json_each(?)",
    [sensorId, bucketSeconds, `{${dataByStart.join()}}`],
  );
}
