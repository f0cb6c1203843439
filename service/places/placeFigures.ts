import { max, min, sum } from "d3-array";
import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import { countUnnotedExcursions } from "@/service/database/excursion.queries";
import { findLastCheck } from "@/service/database/logbook.queries";
import { hasStatedEntry } from "@/service/database/placeEntry.queries";
import { readStaleSpans } from "@/service/database/placeOverview.queries";
import {
  listSources,
  readPlaceHistory,
} from "@/service/placeHistory/placeSources";
import { countSourceRecords } from "@/service/placeHistory/placeStatistics";
import type {
  PlaceFigures,
  PlaceId,
  RecordFigures,
} from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { roundProgress } from "@/utils/async/progress";
import { mergeAllSpans } from "@/utils/time/timeSpan";

export const EMPTY_FIGURES: PlaceFigures = {
  recordCount: 0,
  span: null,
  isSpotData: false,
  stepSeconds: DEFAULT_STEP_SECONDS,
  lastCollectedAt: null,
  lastCheckedAt: null,
  hasOnlyEntries: false,
  unnotedExcursionCount: 0,
  refreshProgress: null,
};

export async function readRecordFigures(
  sql: SqlConnection,
  state: PlaceState,
): Promise<RecordFigures> {
  const parts = [];
  for (const source of listSources(
    await readPlaceHistory(sql, state, ALL_TIME),
    ALL_TIME,
  )) {
    const records = await countSourceRecords(sql, source);
    if (records.recordCount > 0) parts.push({ ...source, ...records });
  }
  const isSpotData =
    parts.length > 0 && parts.every(({ kind }) => kind === "spot");
  const collectedParts = parts.filter(
    ({ kind }) => isSpotData || kind === "file",
  );
  return {
    recordCount: sum(parts, (part) => part.recordCount),
    span: mergeAllSpans(parts.map((part) => part.span)),
    isSpotData,
    stepSeconds:
      min(parts, (part) => part.history.medianStepSeconds) ??
      DEFAULT_STEP_SECONDS,
    lastCollectedAt: max(collectedParts, (part) => part.span?.to) ?? null,
    lastCheckedAt: (await findLastCheck(sql, state))?.enteredAt ?? null,
    hasOnlyEntries: parts.length === 0 && (await hasStatedEntry(sql, state)),
  };
}

export async function addExcursionFigures(
  sql: SqlConnection,
  placeId: PlaceId,
  figures: RecordFigures,
): Promise<PlaceFigures> {
  const { span } = figures;
  const stale = (await readStaleSpans(sql, placeId)).at(0);
  if (!stale)
    return {
      ...figures,
      unnotedExcursionCount: await countUnnotedExcursions(sql, placeId),
      refreshProgress: null,
    };
  const fraction = span
    ? (stale.from - span.from) / (span.to + 1 - span.from)
    : 0;
  return {
    ...figures,
    unnotedExcursionCount: null,
    refreshProgress: roundProgress(Math.max(0, fraction)),
  };
}
