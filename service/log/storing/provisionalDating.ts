import { PENDING_DOUBT } from "@/constants/history";
import { isSpanFree } from "@/service/database/logs/segmentPlan.queries";
import { getOffset, isWithinTolerance } from "@/service/dating/clockRules";
import { dateSensorLogs } from "@/service/dating/dateSensorLogs";
import type {
  ClockReading,
  LogRecord,
  SensorLog,
} from "@/types/history/log.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { computeAtOnce } from "@/utils/async/pausable";
import { storeRuns } from "./storeRuns";
import {
  buildSegment,
  splitRecords,
  type SegmentOrigin,
} from "./writeSegments";

interface ProvisionalBatch {
  log: Omit<SensorLog, "readings" | "segments">;
  reading: ClockReading;
  origin: SegmentOrigin;
  records: LogRecord[];
}

/**
 * Stores a batch, marked as pending, at the times that one reading gives it. The sensor's queue dates it like
 * any other, and usually need not write it again. Resolves to false when it has stored nothing.
 */
export async function storeAtProvisionalTimes(
  sql: SqlConnection,
  { log, reading, origin, records }: ProvisionalBatch,
): Promise<boolean> {
  // A backup has many readings, between which the drift of a wrong clock is spread.
  if (!origin.isNew && !isWithinTolerance(getOffset(reading))) return false;

  const pages = splitRecords(origin, records);
  const segments = pages.map((page, id) => ({
    ...buildSegment(origin, page),
    id,
    rangeSeconds: log.traits.rangeSeconds ?? 0,
  }));
  const runs = computeAtOnce(
    dateSensorLogs([{ ...log, readings: [reading], segments }]),
  ).get(log.id);
  if (runs?.length !== 1 || runs[0].isSetAside) return false;
  if (!(await isSpanFree(sql, origin, runs[0].span))) return false;

  const run = { ...runs[0], doubt: PENDING_DOUBT };
  await storeRuns(
    sql,
    origin.sensorId,
    pages.map((page) => ({ origin, run, page })),
  );
  return true;
}
