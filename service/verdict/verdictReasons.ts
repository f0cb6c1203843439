import { MAX_STEP_SECONDS } from "@/constants/history";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { NOTABLE_REASON_TYPES } from "@/constants/places";
import { readEntriesById } from "@/service/database/places/logbook.queries";
import { readNotedSpans } from "@/service/database/places/notedSpan.queries";
import { getLastChangeTime } from "@/service/logbook/lastChangeTime";
import { readUnreviewedSpans } from "@/service/logbook/logbookLoss";
import { describeNoteSubject } from "@/service/notes/noteSubject";
import { readRefinedPlaceBuckets } from "@/service/placeHistory/placeBuckets";
import { readPlaceEvidence } from "@/service/placeHistory/placeEvidence";
import { filterInUse } from "@/service/placeHistory/placeUse";
import { isUnverifiedSource } from "@/service/placeHistory/unverifiedSource";
import { getCoveredSpans } from "@/service/statistics/coveredSpans";
import type { TimeSpan } from "@/types/history/record.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { Verdict, VerdictReason } from "@/types/place/verdict.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { listSourceSpans } from "@/utils/place/sourceSpans";
import {
  clipSpans,
  sortSpans,
  subtractSpans,
  unionSpans,
} from "@/utils/time/spanSet";
import { intersectSpans, isFutureTime } from "@/utils/time/timeSpan";
import { findDividedRanges } from "./dividedRanges";
import { findUnrecordedTime } from "./unknownTime";

/** Reads the buckets in use that stand in the span. In each, a quantity is known throughout or not at all. */
export async function readUniformBuckets(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  quantities: Quantity[],
): Promise<Bucket[]> {
  const buckets = await readRefinedPlaceBuckets(
    sql,
    place,
    { from: span.from - MAX_STEP_SECONDS, to: span.to },
    (bucket) =>
      bucket.innerGapCount > 0 ||
      quantities.some(
        (quantity) =>
          bucket[quantity].count > 0 &&
          bucket[quantity].count < bucket.recordCount,
      ),
  );
  return filterInUse(place.state, buckets).filter(
    (bucket) => bucket.endAt > span.from,
  );
}

function findUnjudgedTime(
  { limitPeriods }: PlaceState,
  span: TimeSpan,
  buckets: Bucket[],
  quantity: Quantity,
): VerdictReason[] {
  const limitedSpans = unionSpans(
    limitPeriods.filter(
      ({ kind }) => LIMIT_DEFINITIONS[kind].quantity === quantity,
    ),
  );
  const emptySpans = getCoveredSpans(
    buckets.filter((bucket) => bucket[quantity].count === 0),
  );
  return [
    ...subtractSpans([span], limitedSpans).map((part) => ({
      ...part,
      quantity,
      type: "noLimit" as const,
    })),
    ...clipSpans(emptySpans, span).map((part) => ({
      ...part,
      quantity,
      type: "missingValues" as const,
    })),
  ];
}

function findUnverifiedTime(
  { state, sources }: PlaceHistory,
  span: TimeSpan,
): VerdictReason[] {
  return clipSpans(sources, span)
    .filter((source) => isUnverifiedSource(state, source))
    .map(({ from, to }) => ({ from, to, type: "unverifiedFile" }));
}

async function attachNotes(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
  reasons: VerdictReason[],
): Promise<Verdict["reasons"]> {
  if (reasons.length === 0) return [];
  const targets = (await readNotedSpans(sql, state.id, span)).filter(
    ({ entryId }) => !state.withdrawnIds.includes(entryId),
  );
  const notes = await readEntriesById<"note">(
    sql,
    state.id,
    targets.map(({ entryId }) => entryId),
  );
  const sourceSpans = listSourceSpans(state);
  return reasons.map((reason) => {
    if (!NOTABLE_REASON_TYPES.includes(reason.type))
      return { ...reason, notes: [] };
    const { kind } = describeNoteSubject(reason);
    // A correction can put another source's gap at a noted time.
    const isInPlace = (sensorId: number | null) =>
      sourceSpans.some(
        (source) =>
          source.sensorId === sensorId && intersectSpans(source, reason),
      );
    const matches = targets.filter(
      (target) =>
        target.kind === kind &&
        intersectSpans(target, reason) &&
        (kind === "noSensor" || isInPlace(target.sensorId)),
    );
    return {
      ...reason,
      notes: notes.filter((note) =>
        matches.some(({ entryId }) => entryId === note.id),
      ),
    };
  });
}

/** Lists the time in use that lacks a reading, a limit, a verified time or its logbook. */
export async function readVerdictReasons(
  sql: SqlConnection,
  place: PlaceHistory,
  span: TimeSpan,
  buckets: Bucket[],
  judgedQuantities: Quantity[],
): Promise<Verdict["reasons"]> {
  const { state } = place;
  const { uncertainSpans, setAsideSpans } = await readPlaceEvidence(
    sql,
    state,
    span,
  );
  const lostSpans = clipSpans(await readUnreviewedSpans(sql, state), span);
  const reasons: VerdictReason[] = [
    ...(await findUnrecordedTime(
      sql,
      place,
      subtractSpans([span], state.notInUseSpans),
      buckets,
    )),
    ...judgedQuantities.flatMap((quantity) =>
      findUnjudgedTime(state, span, buckets, quantity),
    ),
    ...uncertainSpans.map((part) => ({
      ...part,
      type: "uncertainTime" as const,
    })),
    ...setAsideSpans.map((part) => ({ ...part, type: "setAside" as const })),
    ...findUnverifiedTime(place, span),
    ...(await findDividedRanges(sql, place, span, buckets)),
    ...unionSpans(lostSpans).map((part) => ({
      ...part,
      type: "logbookLost" as const,
    })),
  ];
  // A change that was saved under a wrong date may have been made at any earlier time.
  if (isFutureTime(getLastChangeTime(state)))
    reasons.push({ from: span.from, to: span.to, type: "futureChange" });
  return attachNotes(
    sql,
    state,
    span,
    sortSpans(subtractSpans(reasons, state.notInUseSpans)),
  );
}
