// Ids are derived from content, so converting the same data on two phones adds no copies.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { groups } from "d3-array";
import * as v from "valibot";
import { LIMIT_KINDS, NO_LIMITS } from "@/constants/limits";
import { filterEntries } from "@/service/logbook/entryOrder";
import {
  buildLimitPeriods,
  findLimitPeriod,
} from "@/service/logbook/limitTimeline";
import { mergeEntries, readPlaceState } from "@/service/logbook/logbookStore";
import { mergeTargets } from "@/service/notes/noteAnchors";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { NoteTarget } from "@/types/place/note.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { listDifferingKinds } from "@/utils/sensor/limits";
import { limitsSchema } from "@/utils/validation/logbookSchemas";
import {
  millisecondsSchema,
  textSchema,
  unsignedSchema,
} from "@/utils/validation/storedDataSchemas";

const ID_BYTE_COUNT = 16;

export const version1LimitChangeSchema = v.object({
  ...limitsSchema.entries,
  recordedAtMs: millisecondsSchema,
  effectiveFrom: unsignedSchema,
  source: v.picklist(["sensor", "user"]),
  backdateReason: v.nullable(textSchema),
});

export const version1NoteSchema = v.object({
  kind: v.picklist(LIMIT_KINDS),
  firstAt: unsignedSchema,
  lastAt: unsignedSchema,
  createdAt: unsignedSchema,
  initials: textSchema,
  text: textSchema,
});

export type Version1LimitChange = v.InferOutput<
  typeof version1LimitChangeSchema
>;
export type Version1Note = v.InferOutput<typeof version1NoteSchema>;

function deriveId(...content: unknown[]): string {
  return bytesToHex(
    sha256(encodeUtf8(JSON.stringify(content))).subarray(0, ID_BYTE_COUNT),
  );
}

/** A version 1 change held all four limits. Only those that it changed become entries, or all if it only backdated. */
function convertLimitChanges(
  placeId: PlaceId,
  changes: Version1LimitChange[],
): LogbookEntry[] {
  return changes.flatMap((change, index) => {
    const previous = index > 0 ? changes[index - 1] : NO_LIMITS;
    const changedKinds = listDifferingKinds(change, previous);
    const isOnlyBackdated =
      changedKinds.length === 0 && change.backdateReason !== null;
    const kinds = isOnlyBackdated
      ? LIMIT_KINDS.filter((kind) => change[kind] !== null)
      : changedKinds;
    const firstStart = change.source === "sensor" ? "adopted" : "undated";
    const start = index > 0 ? "dated" : firstStart;
    return kinds.map((kind) => ({
      type: "limit",
      placeId,
      id: deriveId(change.recordedAtMs, kind, change[kind], start),
      sequence: change.recordedAtMs,
      enteredAt: Math.floor(change.recordedAtMs / 1000),
      reason: change.backdateReason ?? undefined,
      kind,
      value: change[kind],
      delaySeconds: 0,
      from: change.effectiveFrom,
      start,
      source: change.source,
    }));
  });
}

/** Stores a sensor's limit changes, given in recorded order, and the phone's site name as entries of its home place. */
export function mergeVersion1Settings(
  sql: SqlConnection,
  sensorId: number,
  changes: Version1LimitChange[],
  site = "",
): Promise<void> {
  const placeId = getOwnPlaceId(sensorId);
  const entries = convertLimitChanges(placeId, changes);
  if (site !== "")
    entries.push({
      type: "site",
      placeId,
      id: deriveId(site),
      sequence: 0,
      enteredAt: 0,
      site,
      isDefault: true,
      isInherited: true,
    });
  return mergeEntries(sql, entries);
}

/** Notes that were written together become one entry. Each keeps the limit value that applied when it was written. */
export async function mergeVersion1Notes(
  sql: SqlConnection,
  sensorId: number,
  notes: Version1Note[],
): Promise<void> {
  const placeId = getOwnPlaceId(sensorId);
  const state = await readPlaceState(sql, placeId);
  const limitEntries = filterEntries(state.entries, "limit");
  const entries: LogbookEntry[] = [];
  const targets: NoteTarget[] = [];
  for (const [content, group] of groups(notes, (note) =>
    JSON.stringify([note.createdAt, note.initials, note.text]),
  )) {
    const [{ createdAt, initials, text }] = group;
    const id = deriveId(content);
    entries.push({
      type: "note",
      placeId,
      id,
      sequence: createdAt * 1000,
      enteredAt: createdAt,
      initials,
      text,
    });

    const knownPeriods = buildLimitPeriods(
      limitEntries.filter(({ enteredAt }) => enteredAt <= createdAt),
    );
    for (const { kind, firstAt, lastAt } of group) {
      const limitValue =
        findLimitPeriod([...knownPeriods, ...state.limitPeriods], kind, firstAt)
          ?.value ?? null;
      targets.push({
        placeId,
        entryId: id,
        kind,
        from: firstAt,
        to: lastAt,
        limitValue,
        peakValue: null,
        summedSeconds: null,
        sensorId,
        anchor: null,
      });
    }
  }
  await mergeEntries(sql, entries);
  await mergeTargets(sql, targets);
}
