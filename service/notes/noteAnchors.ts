import { group } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import {
  insertTargets,
  readMovableTargets,
  updateTargetTimes,
  type StoredTarget,
} from "@/service/database/places/noteTarget.queries";
import { resolveRecordAnchors } from "@/service/log/recordAnchors";
import { readPlaceState } from "@/service/logbook/logbookStore";
import type { HistoryChange } from "@/types/history/record.types";
import type { NoteTarget } from "@/types/place/note.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { widenSpan } from "@/utils/time/spanSet";
import { refreshNoteFlags } from "./noteFlags";

type Position = Pick<StoredTarget, "currentFrom" | "isUnresolved">;

/** Moves each target by as much as its anchor's record has moved. One whose record has no time stays as written. */
async function locateTargets<Target extends NoteTarget>(
  sql: SqlConnection,
  targets: Target[],
): Promise<(Target & Position)[]> {
  const located = targets.map((target): Target & Position => ({
    ...target,
    currentFrom: target.from,
    isUnresolved: 0,
  }));
  const anchored = located.flatMap((target) =>
    target.anchor && target.sensorId !== null
      ? { target, anchor: target.anchor, sensorId: target.sensorId }
      : [],
  );
  for (const [sensorId, items] of group(anchored, (item) => item.sensorId)) {
    const times = await resolveRecordAnchors(
      sql,
      sensorId,
      items.map(({ anchor }) => anchor),
    );
    items.forEach(({ target, anchor }, index) => {
      const time = times[index];
      if (time === null) target.isUnresolved = 1;
      else target.currentFrom += time - anchor.timestamp;
    });
  }
  return located;
}

async function refreshTargetFlags(
  sql: SqlConnection,
  targets: (NoteTarget & Position)[],
): Promise<void> {
  for (const [placeId, ofPlace] of group(targets, (target) => target.placeId))
    await refreshNoteFlags(
      sql,
      await readPlaceState(sql, placeId),
      ofPlace.map(({ from, to, currentFrom }) => ({
        from: currentFrom,
        to: currentFrom + to - from,
      })),
    );
}

/** Stores targets that were written elsewhere. */
export async function mergeTargets(
  sql: SqlConnection,
  targets: NoteTarget[],
): Promise<void> {
  const located = await locateTargets(sql, targets);
  const changedCount = await insertTargets(sql, located);
  if (changedCount > 0) await refreshTargetFlags(sql, located);
}

/** Lets notes follow the records that a change has re-dated. */
export async function moveNotesWithRecords(
  sql: SqlConnection,
  change: HistoryChange,
): Promise<void> {
  // A gap's anchor is the record before it.
  const stored = await readMovableTargets(
    sql,
    change.sensorId,
    widenSpan(change, MAX_STEP_SECONDS),
  );
  const located = await locateTargets(sql, stored);
  const hasMoved = (_target: StoredTarget, index: number) =>
    located[index].currentFrom !== stored[index].currentFrom ||
    located[index].isUnresolved !== stored[index].isUnresolved;
  const moved = located.filter(hasMoved);
  if (moved.length === 0) return;
  await updateTargetTimes(sql, moved);
  await refreshTargetFlags(sql, [...stored.filter(hasMoved), ...moved]);
}
