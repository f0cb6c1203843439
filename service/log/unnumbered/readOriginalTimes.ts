import { readSegmentRecords } from "@/service/log/segmentRecords";
import { createStampConverter } from "@/service/log/storing/planDating";
import type { Segment } from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { compareWithUnnumbered } from "./compareWithUnnumbered";

/** Reads the position of each record of a duplicate segment, and the time of the unnumbered record that it copies. */
export async function readOriginalTimes(sql: SqlConnection, segment: Segment) {
  const records = await readSegmentRecords(sql, segment);
  const convertStamp = createStampConverter({
    first: records[0],
    last: records[records.length - 1],
    span: segment.span,
  });
  const copies = records.map((record) => {
    const timestamp = convertStamp(record.sensorTime);
    return { ...record, timestamp, clockShift: timestamp - record.sensorTime };
  });
  const { originals } = await compareWithUnnumbered(
    sql,
    segment.sensorId,
    copies,
    { hasClock: segment.numbering !== "seconds", doubtSeconds: Infinity },
  );
  return {
    timestamps: copies.map((copy) => originals.get(copy)?.timestamp),
    positions: copies.map(({ position }) => position),
  };
}
