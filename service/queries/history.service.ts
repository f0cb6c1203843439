import { readExcursionTotals } from "@/service/database/places/excursion.queries";
import { createSlicedRead } from "@/service/database/slicedRead";
import {
  listExcursions,
  summarizeUnnoted,
} from "@/service/excursions/listExcursions";
import { readSetAsidePage } from "@/service/log/setAsideRecords";
import { readPlaceState } from "@/service/logbook/logbookStore";
import {
  readHistoryView,
  readNearestRecord,
  readSpanConditions,
} from "@/service/placeHistory/historyView";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import { readDayStatistics } from "@/service/placeHistory/placeStatistics";
import { readDeletableHistories } from "@/service/placeHistory/sourceSummaries";
import type { StorageContext } from "@/service/storageContext";
import { readPendingCheck } from "@/service/verdict/checkFigures";
import { readVerdict } from "@/service/verdict/readVerdict";
import type { ExcursionFilter } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceId } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { createSliceTimer } from "@/utils/async/sliceTimer";

/** Reads a place's history. The queries that judge it wait until its excursions are up to date. */
export function createHistoryService({
  database,
  placeReader,
}: StorageContext) {
  const { readRecords, readSettled } = placeReader;
  return {
    readView: (placeId: PlaceId, span: TimeSpan, columnCount: number) =>
      readRecords(placeId, span, (sql, place) =>
        readHistoryView(sql, place, span, columnCount),
      ),

    readDays: (placeId: PlaceId, span: TimeSpan) =>
      readRecords(placeId, span, (sql, place) =>
        readDayStatistics(sql, place, span),
      ),

    readNearestRecord: (placeId: PlaceId, span: TimeSpan, time: UnixSeconds) =>
      readRecords(placeId, span, (sql, place) =>
        readNearestRecord(sql, place, span, time),
      ),

    /** Reads the record at exactly `time`, with the limits and doubts of that time. */
    readRecord(placeId: PlaceId, time: UnixSeconds) {
      const span = { from: time, to: time };
      return readRecords(placeId, span, async (sql, place) => ({
        record: await readNearestRecord(sql, place, span, time),
        conditions: await readSpanConditions(sql, place, span),
      }));
    },

    readDeletableHistories: (placeId: PlaceId) =>
      database.runRead(async (sql) =>
        readDeletableHistories(sql, await readPlaceState(sql, placeId)),
      ),

    readExcursions: (
      placeId: PlaceId,
      span: TimeSpan,
      filter?: ExcursionFilter,
    ) =>
      readSettled(placeId, (sql, state) =>
        listExcursions(sql, state, span, filter),
      ),

    readExcursionTotals: (placeId: PlaceId, span: TimeSpan) =>
      readSettled(placeId, (sql) => readExcursionTotals(sql, placeId, span)),

    summarizeUnnoted: (placeId: PlaceId, span: TimeSpan) =>
      readSettled(
        placeId,
        (sql, state) => summarizeUnnoted(sql, state, span),
        createSlicedRead(database, createSliceTimer()),
      ),

    readVerdict: (placeId: PlaceId, span: TimeSpan) =>
      readSettled(placeId, async (sql, state) =>
        readVerdict(sql, await readPlaceHistory(sql, state, span), span),
      ),

    readPendingCheck: (placeId: PlaceId) =>
      readSettled(placeId, readPendingCheck),

    readSetAsideRecords: (sensorId: number, maxCount: number) =>
      database.runRead((sql) => readSetAsidePage(sql, sensorId, 0, maxCount)),
  };
}
