import { least } from "d3-array";
import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import type { ChartCursor } from "@/types/history/chart.types";
import type { HistoryRecord } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getRecordMidpoint } from "@/utils/time/recordSpan";

function estimateStepSeconds(
  { columns }: HistoryView,
  { timestamp }: HistoryRecord,
): number {
  const readings = columns.find(
    ({ firstAt, endAt }) => firstAt <= timestamp && timestamp < endAt,
  )?.temperature;
  return readings?.count
    ? readings.weightSeconds / readings.count
    : DEFAULT_STEP_SECONDS;
}

/**
 * Puts the cursor on the record that is closest to `time`. Another place's nearest record
 * is left out when it lies more than its logging interval away, as across a gap.
 */
export function alignCursorRecords(
  records: (HistoryRecord | null)[],
  views: HistoryView[],
  time: UnixSeconds,
): ChartCursor | null {
  const cursorTime = least(
    records.filter((record) => record !== null).map(getRecordMidpoint),
    (midpoint) => Math.abs(midpoint - time),
  );
  if (cursorTime === undefined) return null;
  return {
    time: cursorTime,
    records: records.map((record, index) => {
      const isAtCursor =
        record &&
        Math.abs(getRecordMidpoint(record) - cursorTime) <=
          estimateStepSeconds(views[index], record);
      return isAtCursor ? record : null;
    }),
  };
}
