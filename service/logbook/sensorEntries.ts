import { ALL_TIME } from "@/constants/time";
import {
  deleteEntries,
  insertEntries,
  readOwnPlaceEntries,
} from "@/service/database/places/logbook.queries";
import {
  deleteTargetPage,
  reassignPlaceTargets,
  reassignSensorTargets,
} from "@/service/database/places/noteTarget.queries";
import {
  markPlaceChanged,
  markPlacesChanged,
} from "@/service/database/places/placeOverview.queries";
import { readSensorIds } from "@/service/database/sensors/sensor.queries";
import { createSingleStep } from "@/service/jobs/createSingleStep";
import type { SensorScope } from "@/types/backup/section.types";
import type { JobStep } from "@/types/common/job.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { getOwnPlaceId, parseOwnPlaceId } from "@/utils/place/placeId";
import { remapLossSensorIds } from "./logbookLoss";
import { changeEntries, readLogbookState } from "./logbookStore";
import {
  hasSharedPlace,
  mapSensorIds,
  refersToSensor,
} from "./sensorReferences";

/** Reads the entries of a sensor's own places, and those of other places that name it. */
async function readSensorEntries(sql: SqlConnection, sensorId: number) {
  const ownEntries = await readOwnPlaceEntries(sql, sensorId);
  const otherEntries = (await readLogbookState(sql)).entries.filter(
    (entry) =>
      refersToSensor(entry, sensorId) &&
      parseOwnPlaceId(entry.placeId)?.sensorId !== sensorId,
  );
  return {
    entries: [...ownEntries, ...otherEntries],
    ownPlaceIds: new Set(ownEntries.map(({ placeId }) => placeId)),
  };
}

/** Their withdrawals stay, so that an entry which a backup brings back is still withdrawn. */
async function removeEntries(
  sql: SqlConnection,
  entries: Parameters<typeof deleteEntries>[1],
): Promise<void> {
  if (entries.length === 0) return;
  await changeEntries(sql, () => deleteEntries(sql, entries));
  await markPlacesChanged(
    sql,
    entries.map((entry) => entry.placeId),
  );
}

/** Makes the entries of `sourceId`, and its own places, those of `targetId`. */
export async function mergeSensorEntries(
  sql: SqlConnection,
  targetId: number,
  sourceId: number,
): Promise<void> {
  const getSensorId = (sensorId: number) =>
    sensorId === sourceId ? targetId : sensorId;
  const { entries, ownPlaceIds } = await readSensorEntries(sql, sourceId);
  await remapLossSensorIds(sql, getSensorId);
  await reassignSensorTargets(sql, sourceId, targetId);
  for (const placeId of ownPlaceIds) {
    const newPlaceId = mapSensorIds({ placeId }, getSensorId).placeId;
    await reassignPlaceTargets(sql, placeId, newPlaceId);
    await markPlaceChanged(sql, newPlaceId, [ALL_TIME]);
  }
  await changeEntries(sql, async () => {
    await deleteEntries(sql, entries);
    await insertEntries(
      sql,
      entries.map((entry) => mapSensorIds(entry, getSensorId)),
    );
  });
}

/** Deletes the notes of a device whose records are its place's whole history. Any other place keeps its notes. */
export const deleteNotesStep: JobStep<SensorScope, null> = {
  async runSlice(sql, { sensorId }) {
    if (hasSharedPlace(await readLogbookState(sql), sensorId)) return null;
    const emptyNotes = await deleteTargetPage(sql, sensorId);
    if (!emptyNotes) return null;
    await removeEntries(sql, emptyNotes);
    return { cursor: null, fraction: 0 };
  },
};

/** Deletes a device's own places, or the entry that imported a file. */
export const deleteEntriesStep = createSingleStep<SensorScope>(
  async (sql, { sensorId }) => {
    const { entries, ownPlaceIds } = await readSensorEntries(sql, sensorId);
    for (const placeId of ownPlaceIds)
      await reassignPlaceTargets(sql, placeId, null);
    await removeEntries(sql, entries);
  },
);

/** Has everything that is derived for places worked out again. */
export async function markAllPlacesStale(sql: SqlConnection): Promise<void> {
  const homeIds = (await readSensorIds(sql, "device")).map((sensorId) =>
    getOwnPlaceId(sensorId),
  );
  for (const placeId of [
    ...homeIds,
    ...(await readLogbookState(sql)).places.keys(),
  ])
    await markPlaceChanged(sql, placeId, [ALL_TIME]);
}
