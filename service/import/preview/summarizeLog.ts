import { greatest, sum } from "d3-array";
import { BatchCache } from "@/service/import/BatchCache";
import { batchCaches, scanLogFile } from "@/service/import/readLogFile";
import { createRefusal } from "@/service/import/refusal";
import { mergeSkippedRows } from "@/service/import/rows/SkipCounter";
import type { TaskControl } from "@/types/common/task.types";
import type {
  GroupColumn,
  LogChannel,
  SkippedRows,
} from "@/types/import/logFile.types";
import type { ReadPlan } from "@/types/import/logPreview.types";
import type { InputFile } from "@/types/platform/services.types";
import { ChannelSummary } from "./ChannelSummary";

/** A few such rows are damage. Many mean that the file is misunderstood, so the rest cannot be trusted. */
const SUSPICIOUS_CAUSES = [
  "extraCells",
  "unreadableTime",
  "unreadableValue",
  "conflict",
  "overlap",
] as const;
const MAX_SUSPICIOUS_FRACTION = 0.25;
const ALWAYS_TOLERATED_ROW_COUNT = 3;
/** These explain a refusal only when no reading is left. */
const LOGGER_FAULT_CAUSES = [
  "clockUnset",
  "futureTime",
  "impossibleValue",
] as const;

interface LogSummary {
  channels: LogChannel[];
  /** Of the whole file, including the channels that have no record. A cause can occur more than once. */
  skipped: SkippedRows[];
  groupColumn: GroupColumn | null;
  /** Those of the plan that the rows confirm. */
  headingIndexes: number[];
  isZoneUsed: boolean;
  isZoneDoubtful: boolean;
}

export async function summarizeLog(
  file: InputFile,
  plan: ReadPlan,
  control: TaskControl,
): Promise<LogSummary> {
  const summaries = new Map<string, ChannelSummary>();
  const cache = new BatchCache();
  const reader = await scanLogFile(file, plan, control, (batch) => {
    cache.addBatch(batch);
    if (batch.columns.timestamps.length === 0) return;
    const summary = summaries.get(batch.channelId) ?? new ChannelSummary();
    summaries.set(batch.channelId, summary);
    summary.addColumns(batch.columns);
  });
  batchCaches.set(plan, cache);

  const buffers = reader.devices.listBuffers();
  const sharedSkips = reader.skips.listSkippedRows();
  // A device without a reading has no preview of its own.
  const emptyDeviceSkips = reader.devices
    .listDevices()
    .filter((device) => device.buffers.every(({ rowCount }) => rowCount === 0))
    .flatMap((device) => device.buffers[0].skips.listSkippedRows());
  return {
    channels: buffers.flatMap((buffer) => {
      const summary = summaries.get(buffer.identity.id);
      if (!summary) return [];
      return {
        ...buffer.identity,
        ...summary.getFigures(),
        rowCount: buffer.rowCount,
        invalidHumidityCount: buffer.invalidHumidityCount,
        skipped: mergeSkippedRows([
          ...sharedSkips,
          ...emptyDeviceSkips,
          ...buffer.skips.listSkippedRows(),
        ]),
      };
    }),
    skipped: [
      ...sharedSkips,
      ...buffers.flatMap(({ skips }) => skips.listSkippedRows()),
    ],
    groupColumn: reader.devices.findGroupColumn(),
    headingIndexes: reader.headings.listConfirmedIndexes(),
    isZoneUsed: reader.isZoneUsed,
    isZoneDoubtful: reader.isZoneDoubtful,
  };
}

/** Throws a refusal when no reading is left, or when too many rows were not understood. */
export function assertReadable({ channels, skipped }: LogSummary): void {
  const rowCount = sum(channels, (channel) => channel.rowCount);
  const causes =
    rowCount > 0
      ? SUSPICIOUS_CAUSES
      : [...SUSPICIOUS_CAUSES, ...LOGGER_FAULT_CAUSES];
  const merged = mergeSkippedRows(skipped);
  const totals = causes.flatMap((cause) => {
    const entry = merged.find((each) => each.cause === cause);
    return entry ? { ...entry, cause } : [];
  });
  const worst = greatest(totals, ({ count }) => count);
  const toleratedCount =
    rowCount > 0
      ? Math.max(ALWAYS_TOLERATED_ROW_COUNT, rowCount * MAX_SUSPICIOUS_FRACTION)
      : 0;
  if (worst && worst.count > toleratedCount)
    throw createRefusal(
      worst.cause,
      worst.lines[0],
      `skippedCount=${worst.count} is too high for rowCount=${rowCount}`,
    );
  if (rowCount === 0)
    throw createRefusal("noReadings", null, "No row has a temperature");
}
