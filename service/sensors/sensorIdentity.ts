import { ALL_TIME } from "@/constants/time";
import { readLimitChanges } from "@/service/database/limit.queries";
import { readNotes } from "@/service/database/note.queries";
import {
  assignSensorKeys,
  findSensorIdsByKeys,
  insertSensor,
  readSensorColumn,
  readSensorRows,
  writeSensorColumn,
} from "@/service/database/sensor.queries";
import { deleteSensorRows } from "@/service/database/sqlHelpers";
import { storeNotes } from "@/service/excursions/storeNotes";
import { deleteHistory } from "@/service/history/deleteHistory";
import {
  importExcludedRecords,
  importLimitChanges,
  importRecords,
} from "@/service/history/importHistory";
import {
  forEachExcludedPage,
  forEachRecordPage,
} from "@/service/history/pagination";
import type {
  SqlConnection,
  SqlOperation,
} from "@/types/platform/database.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";

type ProfileSeed = Pick<SensorProfile, "deviceId" | "familyId" | "deviceName"> &
  Partial<SensorProfile>;

function createProfile(seed: ProfileSeed): SensorProfile {
  return {
    customName: null,
    firmware: null,
    settings: null,
    lacksService: false,
    isFromBackup: false,
    keepsSpotReadings: false,
    isRoundMember: null,
    lastSeenAt: null,
    battery: null,
    hasLowBatteryFlag: false,
    lastDownloadAt: null,
    unfinishedJob: null,
    failedAuthCount: 0,
    lockedUntilMs: 0,
    ...seed,
  };
}

/** Observed values come from the more recently seen profile. The target's user choices take priority. */
export async function mergeProfile(
  sql: SqlConnection,
  targetId: number,
  seed: ProfileSeed,
): Promise<void> {
  const target = await readSensorColumn(sql, targetId, "profile");
  const source = createProfile(seed);
  const isSourceNewer = (source.lastSeenAt ?? 0) > (target.lastSeenAt ?? 0);
  // Another phone's Bluetooth id must never replace the one that this phone has seen.
  const prefersSource =
    source.isFromBackup === target.isFromBackup
      ? isSourceNewer
      : target.isFromBackup;
  await writeSensorColumn(sql, targetId, "profile", {
    ...(prefersSource ? source : target),
    customName: target.customName ?? source.customName,
    isRoundMember: target.isRoundMember ?? source.isRoundMember,
    isFromBackup: target.isFromBackup && source.isFromBackup,
    keepsSpotReadings: target.keepsSpotReadings || source.keepsSpotReadings,
    lastDownloadAt:
      Math.max(target.lastDownloadAt ?? 0, source.lastDownloadAt ?? 0) || null,
  });
}

/** Moves all records, limits, notes and keys of `sourceId` to `targetId`, and removes the source. */
async function joinSensors(
  sql: SqlConnection,
  targetId: number,
  sourceId: number,
): Promise<void> {
  const [source] = await readSensorRows(sql, sourceId);
  const runRead = <Result>(operation: SqlOperation<Result>) => operation(sql);

  await mergeProfile(
    sql,
    targetId,
    await readSensorColumn(sql, sourceId, "profile"),
  );
  await importLimitChanges(
    sql,
    targetId,
    await readLimitChanges(sql, sourceId),
  );
  await storeNotes(sql, targetId, await readNotes(sql, sourceId, ALL_TIME));
  await forEachRecordPage(runRead, sourceId, (page) =>
    importRecords(sql, targetId, page, {
      familyId: source.familyId,
      isSpotData: source.history.isSpotData,
    }),
  );
  await forEachExcludedPage(runRead, sourceId, (page) =>
    importExcludedRecords(sql, targetId, page),
  );
  await assignSensorKeys(sql, targetId, source.keys);

  await deleteHistory(sql, sourceId);
  await deleteSensorRows(sql, sourceId, ["limit_change"]);
  await sql.runStatement("DELETE FROM sensor WHERE id = ?", [sourceId]);
}

/**
 * Resolves to the id of the sensor that `keys` identify, creating it from `seed` if needed.
 * Sensors that the keys show to be one device are joined into the oldest.
 */
export async function resolveSensorId(
  sql: SqlConnection,
  keys: string[],
  seed: ProfileSeed,
): Promise<number> {
  const matchingIds = await findSensorIdsByKeys(sql, keys);
  const sensorId =
    matchingIds.at(0) ?? (await insertSensor(sql, createProfile(seed)));
  for (const duplicateId of matchingIds.slice(1))
    await joinSensors(sql, sensorId, duplicateId);
  await assignSensorKeys(sql, sensorId, keys);
  return sensorId;
}
