import { group } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import {
  readAdjacentRecords,
  readMeasurements,
  upsertRecords,
} from "@/service/database/record.queries";
import { writeSensorColumn } from "@/service/database/sensor.queries";
import { updateStepHistogram } from "@/service/database/stepHistogram.queries";
import { refreshExcursions } from "@/service/excursions/refreshExcursions";
import type {
  HistoryInfo,
  HistoryRecord,
  TimeSpan,
} from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import {
  floorTime,
  getEnclosingSpan,
  intersectSpans,
  mergeSpans,
} from "@/utils/time/timeSpan";
import { REBUILD_WINDOW_SECONDS, rebuildSummaries } from "./rebuildSummaries";
import { computeSpacing, countSteps, shouldAdoptSpacing } from "./spacing";

/** Reads the stored timestamps within a span, with the adjacent one on each side. */
async function readSurroundingTimestamps(
  sql: SqlConnection,
  history: HistoryInfo,
  span: TimeSpan,
): Promise<UnixSeconds[]> {
  const { previous, next } = await readAdjacentRecords(
    sql,
    history.sensorId,
    span,
  );
  const overlap = history.span && intersectSpans(span, history.span);
  const timestamps = overlap
    ? (await readMeasurements(sql, history.sensorId, overlap)).timestamps
    : [];
  if (previous) timestamps.unshift(previous.timestamp);
  if (next) timestamps.push(next.timestamp);
  return timestamps;
}

/**
 * Writes records, given in time order, and updates everything that is derived from them:
 * the cached history info, the spacing, the summaries and the excursions.
 */
export async function writeRecords(
  sql: SqlConnection,
  storedHistory: HistoryInfo,
  records: HistoryRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { sensorId } = storedHistory;
  const history = { ...storedHistory };
  const stepDeltas = new Map<number, number>();
  let changedSpans: TimeSpan[] = [];

  const windows = group(records, ({ timestamp }) =>
    floorTime(timestamp - records[0].timestamp, REBUILD_WINDOW_SECONDS),
  );
  for (const windowRecords of windows.values()) {
    const timestamps = windowRecords.map((record) => record.timestamp);
    const span = getEnclosingSpan(timestamps);
    const oldTimestamps = await readSurroundingTimestamps(sql, history, span);
    const newTimestamps = [...new Set(oldTimestamps.concat(timestamps))].sort(
      (first, second) => first - second,
    );
    await upsertRecords(sql, sensorId, windowRecords);

    countSteps(stepDeltas, oldTimestamps, -1);
    countSteps(stepDeltas, newTimestamps, 1);
    history.recordCount += newTimestamps.length - oldTimestamps.length;
    history.span = mergeSpans(history.span, span);
    // The duration of the preceding record changes too.
    changedSpans.push({ from: newTimestamps[0], to: span.to });
  }

  const spacing = computeSpacing(
    await updateStepHistogram(sql, sensorId, stepDeltas),
  );
  if (shouldAdoptSpacing(history, spacing, storedHistory.recordCount)) {
    Object.assign(history, spacing);
    changedSpans = [history.span ?? ALL_TIME];
  }
  await writeSensorColumn(sql, sensorId, "history_info", history);
  for (const span of changedSpans) await rebuildSummaries(sql, history, span);
  for (const span of changedSpans) await refreshExcursions(sql, sensorId, span);
}
