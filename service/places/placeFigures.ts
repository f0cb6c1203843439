import { max, min, sum } from "d3-array";
import { DEFAULT_STEP_SECONDS } from "@/constants/history";
import { ALL_TIME } from "@/constants/time";
import { hasStatedEntry } from "@/service/database/places/placeEntry.queries";
import {
  readPlaceTotals,
  type PlaceTotals,
} from "@/service/database/places/placeFigures.queries";
import {
  listSources,
  readPlaceHistories,
} from "@/service/placeHistory/placeSources";
import { countSourceRecords } from "@/service/placeHistory/placeStatistics";
import type {
  PlaceFigures,
  PlaceId,
  RecordFigures,
} from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { roundProgress } from "@/utils/async/progress";
import { mergeAllSpans } from "@/utils/time/timeSpan";

type SourceFigures = Omit<RecordFigures, "lastCheckedAt">;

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

async function computeRecordFigures(
  sql: SqlConnection,
  place: PlaceHistory,
): Promise<SourceFigures> {
  const parts = [];
  for (const source of listSources(place, ALL_TIME)) {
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
    hasOnlyEntries:
      parts.length === 0 && (await hasStatedEntry(sql, place.state)),
  };
}

function addTotals(
  figures: SourceFigures,
  { staleFrom, ...totals }: PlaceTotals,
): PlaceFigures {
  if (staleFrom === null)
    return { ...figures, ...totals, refreshProgress: null };
  const { span } = figures;
  const fraction = span
    ? (staleFrom - span.from) / (span.to + 1 - span.from)
    : 0;
  return {
    ...figures,
    ...totals,
    refreshProgress: roundProgress(Math.max(0, fraction)),
  };
}

/** Reads many places with a few queries. The records of those in `unchanged` are not counted again. */
export async function readPlaceFigures(
  sql: SqlConnection,
  states: PlaceState[],
  unchanged: ReadonlyMap<PlaceId, SourceFigures>,
): Promise<Map<PlaceId, PlaceFigures>> {
  const changedStates = states.filter(({ id }) => !unchanged.has(id));
  const recordFigures = Object.fromEntries(unchanged);
  for (const place of await readPlaceHistories(sql, changedStates, ALL_TIME))
    recordFigures[place.state.id] = await computeRecordFigures(sql, place);
  const totals = await readPlaceTotals(sql, states);
  return new Map(
    states.map(({ id }, index) => [
      id,
      addTotals(recordFigures[id], totals[index]),
    ]),
  );
}
