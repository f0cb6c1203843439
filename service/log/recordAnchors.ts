import { bisectLeft, bisectRight, extent, group } from "d3-array";
import {
  locateReadings,
  readNextReading,
} from "@/service/database/logs/clockReading.queries";
import {
  readSegmentsAtTimes,
  readSegmentsInRange,
} from "@/service/database/logs/segment.queries";
import type { RecordAnchor } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { readTimesAndPositions } from "./segmentRecords";
import { readOriginalTimes } from "./unnumbered/readOriginalTimes";

const TIME_READERS = {
  dated: readTimesAndPositions,
  duplicate: readOriginalTimes,
  pending: null,
  setAside: null,
};

/** Returns a function that finds the indexes of the `values` between two inclusive bounds. */
function createRangeSearch(values: number[]) {
  const indexes = values
    .flatMap((value, index) => (Number.isNaN(value) ? [] : index))
    .sort((first, second) => values[first] - values[second]);
  const sorted = indexes.map((index) => values[index]);
  return (from: number, to: number) =>
    indexes.slice(bisectLeft(sorted, from), bisectRight(sorted, to));
}

/** Creates an anchor for the record at each of `timestamps`. */
export async function createRecordAnchors(
  sql: SqlConnection,
  sensorId: number,
  timestamps: UnixSeconds[],
): Promise<RecordAnchor[]> {
  const anchors = timestamps.map((timestamp): RecordAnchor => ({
    timestamp,
    readingId: null,
    distance: 0,
  }));
  const findIndexes = createRangeSearch(timestamps);
  for (const segment of await readSegmentsAtTimes(sql, sensorId, timestamps)) {
    const indexes = findIndexes(segment.span.from, segment.span.to);
    if (indexes.length === 0) continue;
    const rows = await readTimesAndPositions(sql, segment);
    const reading = await readNextReading(
      sql,
      segment.logId,
      segment.lastPosition,
    );
    for (const index of indexes) {
      const position =
        rows.positions[bisectLeft(rows.timestamps, timestamps[index])];
      anchors[index].readingId = reading.readingId;
      anchors[index].distance = position - reading.position;
    }
  }
  return anchors;
}

/** Resolves to the present time of each anchor's record, or to null while that record has none. */
export async function resolveRecordAnchors(
  sql: SqlConnection,
  sensorId: number,
  anchors: RecordAnchor[],
): Promise<(UnixSeconds | null)[]> {
  const times = anchors.map(({ readingId, timestamp }) =>
    readingId === null ? timestamp : null,
  );
  const readingIds = anchors.flatMap(({ readingId }) => readingId ?? []);
  const located = await locateReadings(sql, sensorId, [...new Set(readingIds)]);
  for (const [logId, readings] of group(located, (reading) => reading.logId)) {
    const readingPositions = new Map<number | null, number>(
      readings.map(({ id, position }) => [id, position]),
    );
    const positions = anchors.map(
      ({ readingId, distance }) =>
        (readingPositions.get(readingId) ?? NaN) + distance,
    );
    const findIndexes = createRangeSearch(positions);
    const [from = 0, lastPosition = 0] = extent(positions);
    const range = { from, to: lastPosition + 1 };
    for (const segment of await readSegmentsInRange(sql, logId, range)) {
      const indexes = findIndexes(segment.firstPosition, segment.lastPosition);
      const readTimes = TIME_READERS[segment.state];
      if (!readTimes || indexes.length === 0) continue;
      const rows = await readTimes(sql, segment);
      for (const index of indexes)
        times[index] =
          rows.timestamps[bisectLeft(rows.positions, positions[index])] ?? null;
    }
  }
  return times;
}
