import { max } from "d3-array";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import type { SqlConnection } from "@/types/platform/database.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";
import { unionSpans } from "@/utils/time/spanSet";
import { isFutureTime } from "@/utils/time/timeSpan";

type Profile = Partial<SensorProfile>;

/** A merge never takes a sensor out of the round, nor puts back one that this phone's user took out. */
function mergeMembership(preferred: Profile, other: Profile): boolean | null {
  const isRemoved =
    preferred.isRoundMember === false &&
    (!preferred.isFromBackup || other.isRoundMember === false);
  if (isRemoved) return false;
  return preferred.isRoundMember || other.isRoundMember || null;
}

/** The later rename applies, whichever phone made it. Returns no field when neither is later. */
function selectLaterRename(first: Profile, second: Profile): Profile {
  const differenceMs = (first.renamedAtMs ?? 0) - (second.renamedAtMs ?? 0);
  if (differenceMs === 0) return {};
  const [renamed, other] = differenceMs > 0 ? [first, second] : [second, first];
  const { customName, deviceName, renamedAtMs = 0 } = renamed;
  // A later advert carries the sensor's present name, whoever gave it.
  const isSeenSinceRename = (other.lastSeenAt ?? 0) * 1000 > renamedAtMs;
  return {
    customName,
    renamedAtMs,
    ...(customName === null && !isSeenSinceRename && { deviceName }),
  };
}

/** This phone's profile takes priority over a restored one. Otherwise the more recently seen one does. */
export async function mergeProfile(
  sql: SqlConnection,
  targetId: number,
  source: Profile,
): Promise<void> {
  const [target] = await readSensorRows(sql, [targetId]);
  const prefersSource =
    source.isFromBackup === target.isFromBackup
      ? (source.lastSeenAt ?? 0) > (target.lastSeenAt ?? 0)
      : target.isFromBackup;
  const [preferred, other] = prefersSource
    ? [source, target]
    : [target, source];
  const knownValues = Object.entries(preferred).filter(
    ([, value]) => value !== null,
  );
  // A phone that has spot readings and keeps no more has made its choice.
  const hasDeclinedReadings =
    source.isFromBackup && target.spotHistory !== null;
  await updateSensorProfile(sql, targetId, {
    ...other,
    ...Object.fromEntries(knownValues),
    ...selectLaterRename(target, source),
    deletedSpans: unionSpans([
      ...target.deletedSpans,
      ...(source.deletedSpans ?? []),
    ]),
    isRoundMember: mergeMembership(preferred, other),
    keepsSpotReadings:
      target.keepsSpotReadings ||
      (source.keepsSpotReadings && !hasDeclinedReadings),
    lastDownloadAt: max([target, source], ({ lastDownloadAt }) =>
      isFutureTime(lastDownloadAt ?? 0) ? null : lastDownloadAt,
    ),
  });
}
