import { bisectRight, min } from "d3-array";
import { RECORD_PAGE_SIZE } from "@/constants/history";
import { readRecordPage } from "@/service/database/records/record.queries";
import type { PlaceSource } from "@/types/place/source.types";
import type { Database } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { findCaveat, type CaveatSpans } from "./csvCaveats";
import type { CsvEncoder } from "./csvEncoder";

const MIN_PAGE_SIZE = 1000;

interface RowBatch {
  timestamps: UnixSeconds[];
  rows: string[];
}

export interface CsvSource extends PlaceSource {
  placeName: string;
  caveats?: CaveatSpans[];
}

/** Buffers one page of a source's encoded rows. */
function createRowCursor(
  database: Database,
  { placeName, caveats = [], kind, sensor, history, ...span }: CsvSource,
  encoder: CsvEncoder,
  pageSize: number,
) {
  const encodeRow = encoder.createRowEncoder({
    name: placeName,
    deviceId: kind === "file" ? sensor.deviceName : sensor.deviceId,
  });
  let buffer: RowBatch = { timestamps: [], rows: [] };
  let nextFrom = span.from;
  return {
    getLastTimestamp: () => buffer.timestamps.at(-1),

    async fillBuffer(): Promise<void> {
      if (!history.span || buffer.rows.length > 0 || nextFrom > span.to) return;
      const { timestamps, temperatures, humidities, batteryPercents, highs } =
        await database.runRead((sql) =>
          readRecordPage(
            sql,
            history.sensorId,
            { from: nextFrom, to: span.to },
            pageSize,
          ),
        );
      const rows = timestamps.map((timestamp, index) =>
        encodeRow(
          timestamp,
          temperatures[index],
          humidities[index],
          batteryPercents[index],
          highs?.[index],
          findCaveat(caveats, timestamp),
        ),
      );
      buffer = { timestamps, rows };
      nextFrom = (timestamps.at(-1) ?? span.to) + 1;
    },

    takeRows(maxTimestamp: UnixSeconds): RowBatch {
      const rowCount = bisectRight(buffer.timestamps, maxTimestamp);
      return {
        timestamps: buffer.timestamps.splice(0, rowCount),
        rows: buffer.rows.splice(0, rowCount),
      };
    },
  };
}

function mergeBatches(batches: RowBatch[]): string[] {
  if (batches.length === 1) return batches[0].rows;
  return batches
    .flatMap(({ timestamps, rows }) =>
      rows.map((row, index) => ({ row, timestamp: timestamps[index] })),
    )
    .sort((first, second) => first.timestamp - second.timestamp)
    .map(({ row }) => row);
}

/** Streams the rows of one or more sources in time order. Memory holds one page per source. */
export async function streamCsvRows(
  database: Database,
  sources: CsvSource[],
  encoder: CsvEncoder,
  handleRows: (rows: string[]) => void,
): Promise<void> {
  const pageSize = Math.max(
    MIN_PAGE_SIZE,
    Math.floor(RECORD_PAGE_SIZE / sources.length),
  );
  const cursors = sources.map((source) =>
    createRowCursor(database, source, encoder, pageSize),
  );
  for (;;) {
    for (const cursor of cursors) await cursor.fillBuffer();
    // No unread row of any sensor can be earlier than this.
    const maxTimestamp = min(cursors, (cursor) => cursor.getLastTimestamp());
    if (maxTimestamp === undefined) return;
    handleRows(
      mergeBatches(
        cursors
          .map((cursor) => cursor.takeRows(maxTimestamp))
          .filter(({ rows }) => rows.length > 0),
      ),
    );
  }
}
