import { bisectRight, sort } from "d3-array";
import { readReadingPositions } from "@/service/database/logs/clockReading.queries";
import { readSegmentsInRange } from "@/service/database/logs/segment.queries";
import { readSegmentRecords } from "@/service/log/segmentRecords";
import type { LogRecord, Segment } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import {
  removeSegment,
  storePendingRecords,
  uniteRecords,
} from "./writeSegments";

function containsReading(segment: Segment, sortedPositions: number[]): boolean {
  const index = bisectRight(sortedPositions, segment.firstPosition);
  return sortedPositions[index] <= segment.lastPosition;
}

function countValues(records: LogRecord[]): number {
  return (
    records.length +
    records.filter(({ temperature }) => temperature !== null).length +
    records.filter(({ humidity }) => humidity !== null).length
  );
}

/** Adds to a segment the records and values that it lacks. */
async function completeSegment(
  sql: SqlConnection,
  segment: Segment,
  records: LogRecord[],
  readingPositions: number[],
): Promise<void> {
  const stored = await readSegmentRecords(sql, segment);
  const united = uniteRecords([...stored, ...records]);
  if (countValues(united) === countValues(stored)) return;
  await removeSegment(sql, segment);
  await storePendingRecords(sql, segment, united, readingPositions);
}

/** Gives a segment's records to the segments that it overlaps, and cuts the rest at the clock readings. */
export async function separateSegment(
  sql: SqlConnection,
  segment: Segment,
): Promise<void> {
  const { logId, firstPosition, lastPosition } = segment;
  const range = { from: firstPosition, to: lastPosition + 1 };
  const others = (await readSegmentsInRange(sql, logId, range)).filter(
    ({ id }) => id !== segment.id,
  );
  const readingPositions = sort(await readReadingPositions(sql, logId));
  if (others.length === 0 && !containsReading(segment, readingPositions))
    return;

  let records = await readSegmentRecords(sql, segment);
  await removeSegment(sql, segment);
  for (const other of others) {
    const isInside = ({ position }: LogRecord) =>
      position >= other.firstPosition && position <= other.lastPosition;
    // Only a log without numbers can lack a record, or a value, inside a segment.
    if (segment.numbering === "seconds")
      await completeSegment(
        sql,
        other,
        records.filter(isInside),
        readingPositions,
      );
    records = records.filter((record) => !isInside(record));
  }
  await storePendingRecords(sql, segment, records, [
    ...readingPositions,
    ...others.map((other) => other.firstPosition),
  ]);
}
