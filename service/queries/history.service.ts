import { readExcursions } from "@/service/database/excursion.queries";
import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import { attachNotes } from "@/service/excursions/attachNotes";
import { storeNotes } from "@/service/excursions/storeNotes";
import { readSetAsidePage } from "@/service/log/setAsideRecords";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import {
  readHistoryView,
  readNearestRecord,
} from "@/service/statistics/historyView";
import { readDayStatistics } from "@/service/statistics/statistics";
import type {
  ExcursionRange,
  NoteContent,
} from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Database } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";

/** The read access to stored history that screens use, and the writing of notes. */
export function createHistoryService(
  database: Database,
  registry: SensorRegistry,
) {
  return {
    readView: (sensorId: number, span: TimeSpan, columnCount: number) =>
      database.runRead(async (sql) =>
        readHistoryView(
          sql,
          await readHistoryInfo(sql, sensorId),
          span,
          columnCount,
        ),
      ),

    readDays: (sensorId: number, span: TimeSpan) =>
      database.runRead(async (sql) =>
        readDayStatistics(sql, await readHistoryInfo(sql, sensorId), span),
      ),

    readNearestRecord: (sensorId: number, span: TimeSpan, time: UnixSeconds) =>
      database.runRead((sql) => readNearestRecord(sql, sensorId, span, time)),

    /** Returns the excursions that overlap the span, newest first. */
    readExcursions: (sensorId: number, span: TimeSpan, maxCount?: number) =>
      database.runRead(async (sql) =>
        attachNotes(
          sql,
          sensorId,
          await readExcursions(sql, sensorId, span, maxCount),
        ),
      ),

    readSetAsideRecords: (sensorId: number, maxCount: number) =>
      database.runRead((sql) => readSetAsidePage(sql, sensorId, 0, maxCount)),

    /** Adds the same note to each excursion. */
    addNote(
      sensorId: number,
      excursions: ExcursionRange[],
      content: NoteContent,
    ): Promise<void> {
      const createdAt = getCurrentTime();
      const notes = excursions.map(({ kind, firstAt, lastAt }) => ({
        ...content,
        kind,
        firstAt,
        lastAt,
        createdAt,
      }));
      return registry.updateHistory(sensorId, (sql) =>
        storeNotes(sql, sensorId, notes),
      );
    },
  };
}
