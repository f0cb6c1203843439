import { sort, union } from "d3-array";
import { ALL_TIME } from "@/constants/time";
import {
  readLogbookLosses,
  readNewestRecordTime,
  replaceLogbookLosses,
} from "@/service/database/places/logbookLoss.queries";
import { markPlacesChanged } from "@/service/database/places/placeOverview.queries";
import { readSetting, writeSetting } from "@/service/database/setting.queries";
import type { BackupIdentity } from "@/types/backup/backup.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { EntryDraft, LogbookLoss } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { containsTime, getCurrentTime } from "@/utils/time/timeSpan";
import { filterEntries } from "./entryOrder";
import { readLogbookState, readPlaceState } from "./logbookStore";
import { listSourceIds } from "./sensorReferences";

async function writeLosses(
  sql: SqlConnection,
  losses: LogbookLoss[],
): Promise<void> {
  await replaceLogbookLosses(sql, losses);
  // Verdicts that are already shown must be read again.
  const { places } = await readLogbookState(sql);
  await markPlacesChanged(sql, [...places.keys()]);
}

/** Reads the spans of the losses that concern a sensor or a file of the place. */
export async function readLostSpans(
  sql: SqlConnection,
  state: PlaceState,
): Promise<TimeSpan[]> {
  const sourceIds = listSourceIds(state);
  return (await readLogbookLosses(sql))
    .filter(
      ({ sensorIds }) =>
        sensorIds === null ||
        sourceIds.some((sensorId) => sensorIds.includes(sensorId)),
    )
    .map(({ from, to }) => ({ from, to }));
}

/** Leaves out the losses after which someone has reviewed the place. */
export async function readUnreviewedSpans(
  sql: SqlConnection,
  state: PlaceState,
): Promise<TimeSpan[]> {
  const reviewedTimes = filterEntries(state.activeEntries, "review").flatMap(
    ({ recoveryTimes }) => recoveryTimes,
  );
  return (await readLostSpans(sql, state)).filter(
    ({ to }) => !reviewedTimes.includes(to),
  );
}

/** Resolves to null when the place needs no review. */
export async function draftReview(
  sql: SqlConnection,
  placeId: PlaceId,
): Promise<EntryDraft<"review"> | null> {
  const spans = await readUnreviewedSpans(
    sql,
    await readPlaceState(sql, placeId),
  );
  const recoveryTimes = sort(spans.map(({ to }) => to));
  return spans.length > 0 ? { type: "review", placeId, recoveryTimes } : null;
}

/** Either phone's backup holds the entries that it has got back, so the shorter span applies. */
function combineLosses(first: LogbookLoss, second: LogbookLoss): LogbookLoss {
  return {
    ...first,
    from: Math.max(first.from, second.from),
    sensorIds:
      first.sensorIds && second.sensorIds
        ? [...union(first.sensorIds, second.sensorIds)]
        : null,
  };
}

/** A loss is identified by its installation and the time of its recovery. */
export async function mergeLogbookLoss(
  sql: SqlConnection,
  loss: LogbookLoss,
): Promise<void> {
  const losses = await readLogbookLosses(sql);
  const stored = losses.find(
    ({ installationId, to }) =>
      installationId === loss.installationId && to === loss.to,
  );
  await writeLosses(sql, [
    ...losses.filter((other) => other !== stored),
    stored ? combineLosses(stored, loss) : loss,
  ]);
}

/** Nothing is known about a lost entry, so it may concern any place and any earlier time. */
export async function recordLogbookLoss(sql: SqlConnection): Promise<void> {
  // The phone's date may be behind.
  const recoveredAt = Math.max(
    getCurrentTime(),
    await readNewestRecordTime(sql),
  );
  await mergeLogbookLoss(sql, {
    from: ALL_TIME.from,
    to: recoveredAt - 1,
    installationId: await readSetting(sql, "installationId"),
    sensorIds: null,
  });
  // Later backups lack the lost entries whatever their dates, so they get a new id.
  await writeSetting(sql, "installationId", null);
}

async function updateLosses(
  sql: SqlConnection,
  updateLoss: (loss: LogbookLoss) => LogbookLoss,
): Promise<void> {
  const losses = await readLogbookLosses(sql);
  if (losses.length > 0) await writeLosses(sql, losses.map(updateLoss));
}

/** Only a backup of the installation that had the loss is known to hold its entries, up to `createdAt`. */
export function narrowLogbookLosses(
  sql: SqlConnection,
  { installationId, createdAt }: BackupIdentity,
): Promise<void> {
  return updateLosses(sql, (loss) =>
    installationId !== null &&
    installationId === loss.installationId &&
    containsTime(loss, createdAt)
      ? { ...loss, from: createdAt + 1 }
      : loss,
  );
}

export function remapLossSensorIds(
  sql: SqlConnection,
  getSensorId: (sensorId: number) => number,
): Promise<void> {
  return updateLosses(sql, (loss) => ({
    ...loss,
    sensorIds: loss.sensorIds?.map(getSensorId) ?? null,
  }));
}
