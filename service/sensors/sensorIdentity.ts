import { HOUR_SECONDS } from "@/constants/time";
import {
  insertSensor,
  readSensorRows,
  type SensorRow,
} from "@/service/database/sensors/sensor.queries";
import {
  assignSensorKeys,
  readKeyOwners,
} from "@/service/database/sensors/sensorKey.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { draftDefaultSite } from "@/service/logbook/draftDefaultSite";
import { appendEntries } from "@/service/logbook/logbookStore";
import type { SqlConnection } from "@/types/platform/database.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";
import { getOwnPlaceId } from "@/utils/place/placeId";
import { isAddressKey, isPlaceholderKey } from "@/utils/sensor/sensorKeys";
import { mergeSensors } from "./mergeSensors";

type ProfileSeed = Pick<SensorProfile, "deviceId" | "familyId" | "deviceName"> &
  Partial<SensorProfile>;

interface Identity extends ProfileSeed {
  keys: string[];
}

function findAddress({ deviceId, keys }: Identity): string | undefined {
  return [deviceId, ...keys].find(isAddressKey);
}

/** Different addresses prove two devices. So do two Bluetooth ids that this phone received side by side. */
function areDifferentDevices(first: Identity, second: Identity): boolean {
  const firstAddress = findAddress(first);
  const secondAddress = findAddress(second);
  if (first.deviceId === second.deviceId) return false;
  if (firstAddress && secondAddress) return firstAddress !== secondAddress;
  if (first.isFromBackup || second.isFromBackup) return false;
  if (!first.lastSeenAt || !second.lastSeenAt) return false;
  return Math.abs(first.lastSeenAt - second.lastSeenAt) < HOUR_SECONDS;
}

/** Splits the entries that share a key with `identity` into those of the same device, and the rest. */
function classifyEntries(identity: Identity, entries: SensorRow[]) {
  const matches = entries.filter(({ keys }) =>
    keys.includes(identity.deviceId),
  );
  const conflicts: SensorRow[] = [];
  for (const entry of entries.filter((other) => !matches.includes(other))) {
    const isContradicted = [identity, ...matches].some((known) =>
      areDifferentDevices(known, entry),
    );
    (isContradicted ? conflicts : matches).push(entry);
  }
  matches.sort((first, second) => first.id - second.id);
  return { matches, conflicts };
}

async function createDevice(
  sql: SqlConnection,
  seed: ProfileSeed,
): Promise<number> {
  const sensorId = await insertSensor(sql, "device");
  await updateSensorProfile(sql, sensorId, seed);
  // A restored sensor's site is among the backup's entries.
  if (!seed.isFromBackup)
    await appendEntries(
      sql,
      await draftDefaultSite(sql, getOwnPlaceId(sensorId)),
    );
  return sensorId;
}

/**
 * Resolves to the id of the sensor that `givenKeys` identify, creating it from `seed` if needed.
 * Entries that share a key are merged into the oldest, unless something contradicts it.
 */
export async function resolveSensorId(
  sql: SqlConnection,
  givenKeys: string[],
  seed: ProfileSeed,
): Promise<number> {
  const keys = givenKeys.filter(
    (key) => key === seed.deviceId || !isPlaceholderKey(key),
  );
  // A sensor's own Bluetooth id is never ambiguous.
  const owners = (await readKeyOwners(sql, keys)).filter(
    ({ key, sensorId }) => sensorId !== null || key !== seed.deviceId,
  );
  const ownerIds = new Set(owners.flatMap(({ sensorId }) => sensorId ?? []));
  const newKeys = keys.filter((key) => owners.every((row) => row.key !== key));
  if (ownerIds.size === 1 && newKeys.length === 0) return [...ownerIds][0];

  const { matches, conflicts } = classifyEntries(
    { ...seed, keys },
    await readSensorRows(sql, [...ownerIds]),
  );
  const sensorId = matches.at(0)?.id ?? (await createDevice(sql, seed));
  for (const duplicate of matches.slice(1))
    await mergeSensors(sql, sensorId, duplicate);
  await assignSensorKeys(sql, sensorId, newKeys);

  const ambiguousKeys = conflicts.flatMap((entry) =>
    entry.keys.filter((key) => keys.includes(key) && key !== entry.deviceId),
  );
  await assignSensorKeys(sql, null, ambiguousKeys);
  return sensorId;
}
