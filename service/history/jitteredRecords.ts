import { bisectCenter } from "d3-array";
import { readMeasurements } from "@/service/database/record.queries";
import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import type { HistoryInfo, HistoryRecord } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Hundredths } from "@/types/sensor/measurement.types";
import { computePercentile, computeSteps } from "@/utils/number/percentile";
import { getEnclosingSpan } from "@/utils/time/timeSpan";
import { writeRecords } from "./writeRecords";

/** Applies until two records have shown the log's spacing. */
const FALLBACK_STEP_SECONDS = 6;

function areCompatible(
  first: Hundredths | null,
  second: Hundredths | null,
): boolean {
  return first === null || second === null || first === second;
}

/** Returns the largest distance that is under half the log's spacing. */
function computeTolerance(history: HistoryInfo, timestamps: number[]): number {
  const batchStep =
    computePercentile(computeSteps(timestamps), 0.5) ?? Infinity;
  const storedStep =
    history.recordCount > 1 ? history.medianStepSeconds : Infinity;
  const stepSeconds = Math.min(batchStep, storedStep);
  return (
    Math.ceil(
      (Number.isFinite(stepSeconds) ? stepSeconds : FALLBACK_STEP_SECONDS) / 2,
    ) - 1
  );
}

/**
 * Deduplicates records whose timestamps vary between downloads. A record that matches a
 * stored one fills in that one's missing quantity. Resolves to the unmatched records.
 */
export async function mergeJitteredRecords(
  sql: SqlConnection,
  sensorId: number,
  records: HistoryRecord[],
): Promise<HistoryRecord[]> {
  if (records.length === 0) return [];
  const history = await readHistoryInfo(sql, sensorId);
  const sortedRecords = [...records].sort(
    (first, second) => first.timestamp - second.timestamp,
  );
  const timestamps = sortedRecords.map((record) => record.timestamp);
  const tolerance = computeTolerance(history, timestamps);
  const { from, to } = getEnclosingSpan(timestamps);
  const stored = await readMeasurements(sql, sensorId, {
    from: from - tolerance,
    to: to + tolerance,
  });
  if (stored.timestamps.length === 0) return sortedRecords;

  const unmatched: HistoryRecord[] = [];
  const completed: HistoryRecord[] = [];
  sortedRecords.forEach((record, recordIndex) => {
    const storedIndex = bisectCenter(stored.timestamps, record.timestamp);
    const timestamp = stored.timestamps[storedIndex];
    const temperature = stored.temperatures[storedIndex];
    const humidity = stored.humidities[storedIndex];
    // Each must be the other's nearest, so that one stored record never absorbs two.
    const isMatch =
      Math.abs(timestamp - record.timestamp) <= tolerance &&
      bisectCenter(timestamps, timestamp) === recordIndex &&
      areCompatible(temperature, record.temperature) &&
      areCompatible(humidity, record.humidity);
    const addsQuantity =
      (temperature === null && record.temperature !== null) ||
      (humidity === null && record.humidity !== null);
    if (!isMatch) unmatched.push(record);
    else if (addsQuantity) completed.push({ ...record, timestamp });
  });
  await writeRecords(sql, sensorId, completed);
  return unmatched;
}
