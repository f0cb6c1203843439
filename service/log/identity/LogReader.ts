import { extent, sort } from "d3-array";
import { computeExcess } from "@/service/dating/clockRules";
import { getStampTolerance } from "@/service/log/logSpacing";
import { readSegmentRecords } from "@/service/log/segmentRecords";
import { uniteRecords } from "@/service/log/storing/writeSegments";
import type {
  LogPoint,
  LogRecord,
  PositionRange,
  Segment,
  SensorLog,
} from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Measurement } from "@/types/sensor/measurement.types";

/** A record, or a landmark, whose values are null. */
export type KnownRecord = LogPoint & Measurement;

function getStampBounds({ firstStamp, outline }: Segment) {
  const [min = 0, max = 0] = extent(
    outline,
    ([, offset]) => firstStamp + offset,
  );
  return { min, max };
}

/** Reads a log's records for comparison with another log, loading each segment at most once. */
export class LogReader {
  private readonly recordsBySegment = new Map<Segment, LogRecord[]>();

  constructor(
    private readonly sql: SqlConnection,
    readonly log: SensorLog,
  ) {}

  /** Resolves to the records in order of position. */
  async readRange({ from, to }: PositionRange): Promise<KnownRecord[]> {
    const records = await this.loadRecords(
      (segment) => segment.lastPosition >= from && segment.firstPosition < to,
    );
    return records.filter(({ position }) => position >= from && position < to);
  }

  async findByStamp(stamp: number): Promise<KnownRecord[]> {
    const tolerance = getStampTolerance(this.log);
    const records = await this.loadRecords(
      (segment) =>
        Math.abs(computeExcess(stamp, getStampBounds(segment))) <= tolerance,
    );
    return records.filter(
      ({ sensorTime }) => Math.abs(sensorTime - stamp) <= tolerance,
    );
  }

  private async loadRecords(
    isNeeded: (segment: Segment) => boolean,
  ): Promise<KnownRecord[]> {
    const { segments, landmarks } = this.log;
    let records: LogRecord[] = [];
    for (const segment of segments.filter(isNeeded)) {
      const loaded =
        this.recordsBySegment.get(segment) ??
        (await readSegmentRecords(this.sql, segment));
      this.recordsBySegment.set(segment, loaded);
      records = records.concat(loaded);
    }
    // A log that was just joined still holds some records twice.
    records = uniteRecords(records);
    const unstored = landmarks
      .filter(({ position }) =>
        segments.every(
          (segment) =>
            position < segment.firstPosition || position > segment.lastPosition,
        ),
      )
      .map((point) => ({ ...point, temperature: null, humidity: null }));
    return unstored.length === 0
      ? records
      : sort([...records, ...unstored], (record) => record.position);
  }
}
