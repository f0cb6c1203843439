import { difference } from "d3-array";
import { LIMIT_KINDS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import { filterEntries } from "@/service/logbook/entryOrder";
import {
  buildLimitPeriods,
  findLimitPeriod,
  getLatestLimits,
  getLimitStart,
  listLimitEntries,
} from "@/service/logbook/limitTimeline";
import {
  appendEntries,
  readLogbookState,
  readPlaceState,
} from "@/service/logbook/logbookStore";
import { isStandbyPlace } from "@/service/logbook/placeLabels";
import { getLatestPlaceId } from "@/service/logbook/placements";
import {
  getRecordBounds,
  readPlaceHistory,
} from "@/service/placeHistory/placeSources";
import type {
  LimitChange,
  LimitOutcome,
  SignedLimitOptions,
} from "@/types/place/change.types";
import type { EntryDraft } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type {
  LimitKind,
  Limits,
  UnixSeconds,
} from "@/types/sensor/measurement.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import type { LimitPreset } from "@/utils/validation/limitForm";

/** A phone whose date is behind must not change how stored records are judged. */
async function readUndatedStart(
  sql: SqlConnection,
  state: PlaceState,
): Promise<UnixSeconds> {
  const bounds = getRecordBounds(await readPlaceHistory(sql, state, ALL_TIME));
  return Math.max(getCurrentTime(), (bounds?.to ?? 0) + 1);
}

/** Drafts one entry for each limit whose timeline the change alters. */
async function draftAlterations(
  sql: SqlConnection,
  { placeId, limits, delays = {}, from, kinds = LIMIT_KINDS }: LimitChange,
): Promise<EntryDraft<"limit">[]> {
  const state = await readPlaceState(sql, placeId);
  const latest = getLatestLimits(state.limitPeriods);
  const timing =
    from === undefined
      ? { start: "undated" as const, from: await readUndatedStart(sql, state) }
      : { start: "dated" as const, from };
  const drafts = kinds
    .filter((kind) => kind in limits || kind in delays)
    .map((kind): EntryDraft<"limit"> => {
      const { [kind]: value = latest.limits[kind] } = limits;
      const delaySeconds =
        value === null ? 0 : (delays[kind] ?? latest.delays[kind]);
      return {
        type: "limit",
        placeId,
        kind,
        value,
        delaySeconds,
        source: "user",
        ...timing,
      };
    });

  const edited = drafts.filter(
    ({ kind, value, delaySeconds }) =>
      value !== latest.limits[kind] || delaySeconds !== latest.delays[kind],
  );
  if (edited.length > 0) return edited;
  const entries = listLimitEntries(state);
  const altering = drafts.filter(
    (draft) =>
      JSON.stringify(buildLimitPeriods([...entries, draft])) !==
      JSON.stringify(state.limitPeriods),
  );
  if (altering.length > 0 || from === undefined) return altering;
  // A backdating that alters nothing is still recorded, since it has a reason.
  const withValue = drafts.filter(({ value }) => value !== null);
  return withValue.length > 0 ? withValue : drafts;
}

/** A limit that was never set has no entry to confirm, so it gets an ordinary one that clears it and can be withdrawn. */
async function draftConfirmations(
  sql: SqlConnection,
  { placeId, delays: statedDelays = {} }: LimitChange,
  kinds: LimitKind[],
): Promise<EntryDraft<"limit">[]> {
  if (kinds.length === 0) return [];
  const state = await readPlaceState(sql, placeId);
  const { limits, delays } = getLatestLimits(state.limitPeriods);
  const entries = listLimitEntries(state);
  const from = await readUndatedStart(sql, state);
  return kinds.map((kind) => {
    const latest = entries.findLast((entry) => entry.kind === kind);
    return {
      type: "limit",
      placeId,
      kind,
      value: limits[kind],
      delaySeconds: delays[kind],
      source: "user",
      start: latest ? "confirmed" : "undated",
      from,
      confirms: latest && {
        entryId: latest.confirms?.entryId ?? latest.id,
        includesDelay: kind in statedDelays,
      },
    };
  });
}

/** Drafts one entry for each limit that the change alters or confirms. */
export async function draftLimitEntries(
  sql: SqlConnection,
  change: LimitChange,
): Promise<EntryDraft<"limit">[]> {
  const alterations = await draftAlterations(sql, change);
  const unalteredKinds = difference(
    change.confirmedKinds ?? [],
    alterations.map(({ kind }) => kind),
  );
  return [
    ...(await draftConfirmations(sql, change, [...unalteredKinds])),
    ...alterations,
  ];
}

/** Drafts the entries that give a place the values that its sensor holds. They state no delay. */
export async function draftSensorLimits(
  sql: SqlConnection,
  placeId: PlaceId,
  limits: Partial<Limits>,
): Promise<EntryDraft<"limit">[]> {
  const drafts = await draftLimitEntries(sql, { placeId, limits });
  return drafts.map((draft) => ({
    ...draft,
    source: "sensor",
    delaySeconds: 0,
  }));
}

/** A preset states both temperature limits, so that neither merges with another phone's. */
export function draftPreset(
  sql: SqlConnection,
  placeId: PlaceId,
  { temperatureLow, temperatureHigh, delaySeconds }: LimitPreset,
): Promise<EntryDraft<"limit">[]> {
  return draftLimitEntries(sql, {
    placeId,
    limits: { temperatureLow, temperatureHigh },
    delays: { temperatureLow: delaySeconds, temperatureHigh: delaySeconds },
    confirmedKinds: ["temperatureLow", "temperatureHigh"],
  });
}

export async function describeLimitChange(
  sql: SqlConnection,
  change: LimitChange,
): Promise<LimitOutcome[]> {
  const state = await readPlaceState(sql, change.placeId);
  return (await draftAlterations(sql, change)).map((draft) => {
    const from = getLimitStart(draft, listLimitEntries(state));
    return {
      kind: draft.kind,
      value: draft.value,
      from: from === ALL_TIME.from ? null : from,
      earlierValue:
        findLimitPeriod(state.limitPeriods, draft.kind, from - 1)?.value ??
        null,
    };
  });
}

/** Records limits that the user has set for the place that a sensor is in. */
export async function recordUserLimits(
  sql: SqlConnection,
  sensorId: number,
  limits: Partial<Limits>,
  options: SignedLimitOptions = {},
): Promise<void> {
  const placeId = getLatestPlaceId(await readLogbookState(sql), sensorId);
  await appendEntries(
    sql,
    await draftLimitEntries(sql, { ...options, placeId, limits }),
    options,
  );
}

/** A place that has never had a limit of the kinds in `limits` takes them from its sensor. A sensor on standby monitors nothing. */
export async function adoptSensorLimits(
  sql: SqlConnection,
  sensorId: number,
  limits: Partial<Limits>,
): Promise<void> {
  const placeId = getLatestPlaceId(await readLogbookState(sql), sensorId);
  const state = await readPlaceState(sql, placeId);
  if (
    isStandbyPlace(state) ||
    filterEntries(state.entries, "limit").some(({ kind }) => kind in limits)
  )
    return;
  const drafts = await draftSensorLimits(sql, placeId, limits);
  await appendEntries(
    sql,
    drafts.map((draft) => ({ ...draft, start: "adopted" })),
  );
}
