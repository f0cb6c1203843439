import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readMeasurementBefore } from "@/service/database/records/record.queries";
import { readSummaries } from "@/service/database/records/summary.queries";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { alignSpan, floorTime, intersectSpans } from "@/utils/time/timeSpan";
import { aggregateRecords } from "./aggregateRecords";
import { CONTEXT_RECORD_COUNT } from "./readingDurations";
import { readRecordWindow } from "./recordWindow";

/** Bounds the rows that one refinement query loads. */
const MAX_BUCKETS_PER_REFINEMENT = 168;
/** Refining this many records needlessly costs about as much as a query that would skip them. */
const MAX_NEEDLESS_RECORD_COUNT = 100;

interface Resolution {
  /** The summary sizes to use, coarsest first. */
  summarySeconds: readonly number[];
  /** The bucket size for the parts that are read from records. */
  recordBucketSeconds: number;
}

export const COARSEST_RESOLUTION: Resolution = {
  summarySeconds: [DAY_SECONDS, HOUR_SECONDS],
  recordBucketSeconds: HOUR_SECONDS,
};

const RECORD_RESOLUTION: Resolution = {
  summarySeconds: [],
  recordBucketSeconds: 1,
};

const REFINEMENT_RESOLUTIONS: readonly Resolution[] = [
  COARSEST_RESOLUTION,
  { summarySeconds: [HOUR_SECONDS], recordBucketSeconds: HOUR_SECONDS },
  RECORD_RESOLUTION,
];

/** Returns the range of whole summaries that hold no record outside `span`. It may be empty. */
function getSummarizedSpan(
  span: TimeSpan,
  historySpan: TimeSpan,
  bucketSeconds: number,
): TimeSpan {
  const aligned = alignSpan(span, bucketSeconds);
  return {
    from:
      span.from === historySpan.from
        ? aligned.from
        : floorTime(span.from + bucketSeconds - 1, bucketSeconds),
    to:
      span.to === historySpan.to
        ? aligned.to
        : floorTime(span.to + 1, bucketSeconds) - 1,
  };
}

/** Returns buckets that hold exactly the records of the span: summaries inside, records at partial edges. */
export async function readBuckets(
  sql: SqlConnection,
  history: HistoryInfo,
  requestedSpan: TimeSpan,
  resolution: Resolution,
): Promise<Bucket[]> {
  const span = history.span && intersectSpans(requestedSpan, history.span);
  if (!history.span || !span) return [];

  if (resolution.summarySeconds.length === 0) {
    return aggregateRecords(
      await readRecordWindow(sql, history.sensorId, span),
      resolution.recordBucketSeconds,
      history.isSpotData,
    );
  }

  const [bucketSeconds, ...summarySeconds] = resolution.summarySeconds;
  const readFiner = (edge: TimeSpan) =>
    readBuckets(sql, history, edge, { ...resolution, summarySeconds });
  const summarized = getSummarizedSpan(span, history.span, bucketSeconds);
  if (summarized.from > summarized.to) return readFiner(span);
  const leadingBuckets = await readFiner({
    from: span.from,
    to: summarized.from - 1,
  });
  return leadingBuckets.concat(
    await readSummaries(sql, history.sensorId, bucketSeconds, summarized),
    await readFiner({ from: summarized.to + 1, to: span.to }),
  );
}

/** Reads, as a bucket of its own, the last record before `time`. It stands at `time` if its `endAt` is later. */
export async function readBucketBefore(
  sql: SqlConnection,
  history: HistoryInfo,
  time: UnixSeconds,
): Promise<Bucket | null> {
  if (!history.span || time <= history.span.from) return null;
  const [bucket] = aggregateRecords(
    await readMeasurementBefore(
      sql,
      history.sensorId,
      time,
      CONTEXT_RECORD_COUNT,
    ),
    RECORD_RESOLUTION.recordBucketSeconds,
    history.isSpotData,
  );
  return bucket;
}

type BucketPredicate = (bucket: Bucket) => boolean;

/** Returns the index ranges, with exclusive ends, that are each refined by one query. */
function findRefinementRanges(
  buckets: Bucket[],
  needsRefinement: BucketPredicate,
) {
  const ranges: { start: number; end: number }[] = [];
  let needlessCount = 0;
  buckets.forEach((bucket, index) => {
    if (bucket.recordCount === 1 || !needsRefinement(bucket)) {
      needlessCount += bucket.recordCount;
      return;
    }
    const last = ranges.at(-1);
    const extendsLast =
      last &&
      needlessCount <= MAX_NEEDLESS_RECORD_COUNT &&
      index - last.start < MAX_BUCKETS_PER_REFINEMENT;
    if (extendsLast) last.end = index + 1;
    else ranges.push({ start: index, end: index + 1 });
    needlessCount = 0;
  });
  return ranges;
}

/** Reads the span's days, with hours and then records in place of those that need refinement, and of a few between them. */
export async function readRefinedBuckets(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
  needsRefinement: BucketPredicate,
  depth = 0,
): Promise<Bucket[]> {
  const buckets = await readBuckets(
    sql,
    history,
    span,
    REFINEMENT_RESOLUTIONS[depth],
  );
  const refined: Bucket[] = [];
  let index = 0;
  for (const { start, end } of findRefinementRanges(buckets, needsRefinement)) {
    const recordSpan = {
      from: buckets[start].firstAt,
      to: buckets[end - 1].lastAt,
    };
    const finerBuckets = await readRefinedBuckets(
      sql,
      history,
      intersectSpans(alignSpan(recordSpan, HOUR_SECONDS), span) ?? recordSpan,
      needsRefinement,
      depth + 1,
    );
    for (const bucket of buckets.slice(index, start).concat(finerBuckets))
      refined.push(bucket);
    index = end;
  }
  return refined.concat(buckets.slice(index));
}
