import type { SqlConnection, SqlValue } from "@/types/platform/database.types";
import type { SensorProfile } from "@/types/sensor/sensor.types";

type ColumnType = "scalar" | "boolean" | "json";

interface FlatProfile extends Omit<SensorProfile, "battery"> {
  batteryPercent: number | null;
  isBatteryEstimate: boolean;
}

const COLUMNS_BY_FIELD: Record<keyof FlatProfile, [string, ColumnType]> = {
  deviceId: ["device_id", "scalar"],
  familyId: ["family_id", "scalar"],
  modelName: ["model_name", "scalar"],
  deviceName: ["device_name", "scalar"],
  customName: ["custom_name", "scalar"],
  renamedAtMs: ["renamed_at_ms", "scalar"],
  firmware: ["firmware", "scalar"],
  settings: ["settings", "json"],
  hasEncryptedLog: ["has_encrypted_log", "boolean"],
  lacksService: ["lacks_service", "boolean"],
  isFromBackup: ["is_from_backup", "boolean"],
  keepsSpotReadings: ["keeps_spot_readings", "boolean"],
  isRoundMember: ["is_round_member", "boolean"],
  lastSeenAt: ["last_seen_at", "scalar"],
  batteryPercent: ["battery_percent", "scalar"],
  isBatteryEstimate: ["is_battery_estimate", "boolean"],
  hasLowBatteryFlag: ["has_low_battery_flag", "boolean"],
  lastDownloadAt: ["last_download_at", "scalar"],
  unfinishedJob: ["unfinished_job", "json"],
  deletedSpans: ["deleted_spans", "json"],
  failedAuthCount: ["failed_auth_count", "scalar"],
  lockedUntilMs: ["locked_until_ms", "scalar"],
};

const COLUMNS = Object.entries(COLUMNS_BY_FIELD).map(
  ([field, [name, type]]) => ({
    field: field as keyof FlatProfile,
    name,
    type,
  }),
);

export const PROFILE_COLUMN_NAMES = COLUMNS.map(({ name }) => name).join();

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  if (value === null || type === "scalar") return value as SqlValue;
  return type === "boolean" ? Number(value) : JSON.stringify(value);
}

function decodeValue(value: SqlValue, type: ColumnType): unknown {
  if (value === null || type === "scalar") return value;
  return type === "boolean" ? value === 1 : JSON.parse(String(value));
}

/** Converts a row that has the `PROFILE_COLUMN_NAMES`. */
export function decodeProfile(row: Record<string, SqlValue>): SensorProfile {
  const { batteryPercent, isBatteryEstimate, ...profile } = Object.fromEntries(
    COLUMNS.map(({ field, name, type }) => [
      field,
      decodeValue(row[name], type),
    ]),
  ) as unknown as FlatProfile;
  const battery =
    batteryPercent === null
      ? null
      : { percent: batteryPercent, isEstimate: isBatteryEstimate };
  return { ...profile, battery };
}

export async function updateSensorProfile(
  sql: SqlConnection,
  sensorId: number,
  { battery, ...changes }: Partial<SensorProfile>,
): Promise<void> {
  const values: Partial<FlatProfile> = changes;
  if (battery !== undefined) {
    values.batteryPercent = battery?.percent ?? null;
    values.isBatteryEstimate = battery?.isEstimate ?? false;
  }
  const columns = COLUMNS.filter(({ field }) => values[field] !== undefined);
  if (columns.length === 0) return;
  await sql.runStatement(
    `UPDATE sensor SET ${columns.map(({ name }) => `${name} = ?`).join()} WHERE id = ?`,
    [
      ...columns.map(({ field, type }) => encodeValue(values[field], type)),
      sensorId,
    ],
  );
}

/** Stores a rename that outranks every one known so far, whatever the phone's date. `customName` is null when the sensor holds the name. */
export async function recordRename(
  sql: SqlConnection,
  sensorId: number,
  customName: string | null,
): Promise<void> {
  await sql.runStatement(
    "UPDATE sensor SET custom_name = ?, renamed_at_ms = max(?, renamed_at_ms + 1) WHERE id = ?",
    [customName, Date.now(), sensorId],
  );
}
