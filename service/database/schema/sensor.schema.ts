export const SENSOR_SCHEMA = `
  ALTER TABLE sensor RENAME TO sensor_v1;
  ALTER TABLE sensor_key RENAME TO sensor_key_v1;

  CREATE TABLE sensor (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL CHECK (kind IN ('device', 'spot', 'file', 'staged', 'removed')),
    -- The device that a row of kind 'spot' belongs to.
    owner_id INTEGER UNIQUE REFERENCES sensor ON DELETE CASCADE,
    device_id TEXT NOT NULL DEFAULT '',
    family_id TEXT NOT NULL DEFAULT '',
    device_name TEXT NOT NULL DEFAULT '',
    custom_name TEXT,
    renamed_at_ms INTEGER NOT NULL DEFAULT 0,
    model_name TEXT,
    firmware TEXT,
    settings TEXT,
    lacks_service INTEGER NOT NULL DEFAULT 0,
    has_encrypted_log INTEGER NOT NULL DEFAULT 0,
    is_from_backup INTEGER NOT NULL DEFAULT 0,
    keeps_spot_readings INTEGER NOT NULL DEFAULT 0,
    is_round_member INTEGER,
    last_seen_at INTEGER,
    battery_percent INTEGER,
    is_battery_estimate INTEGER NOT NULL DEFAULT 0,
    has_low_battery_flag INTEGER NOT NULL DEFAULT 0,
    last_download_at INTEGER,
    unfinished_job TEXT,
    -- The span set in which deleted log records stood, as JSON.
    deleted_spans TEXT NOT NULL DEFAULT '[]',
    failed_auth_count INTEGER NOT NULL DEFAULT 0,
    locked_until_ms INTEGER NOT NULL DEFAULT 0,
    -- Dropped once the migration has converted it.
    clock_observations TEXT,
    record_count INTEGER NOT NULL DEFAULT 0,
    first_record_at INTEGER,
    last_record_at INTEGER,
    median_step_seconds INTEGER,
    excluded_count INTEGER NOT NULL DEFAULT 0,
    -- Tells a recovery whether a lost segment was uncertain. Null when unknown.
    uncertain_count INTEGER DEFAULT 0
  );

  INSERT INTO sensor (id, kind) SELECT id, 'device' FROM sensor_v1;
  UPDATE sensor SET
    device_id = profile ->> 'deviceId',
    family_id = profile ->> 'familyId',
    device_name = profile ->> 'deviceName',
    custom_name = profile ->> 'customName',
    firmware = profile ->> 'firmware',
    settings = profile ->> 'settings',
    lacks_service = profile ->> 'lacksService',
    is_from_backup = profile ->> 'isFromBackup',
    keeps_spot_readings = profile ->> 'keepsSpotReadings',
    is_round_member = profile ->> 'isRoundMember',
    last_seen_at = profile ->> 'lastSeenAt',
    battery_percent = profile ->> '$.battery.percent',
    is_battery_estimate = ifnull(profile ->> '$.battery.isEstimate', 0),
    has_low_battery_flag = profile ->> 'hasLowBatteryFlag',
    last_download_at = profile ->> 'lastDownloadAt',
    unfinished_job = profile ->> 'unfinishedJob',
    failed_auth_count = profile ->> 'failedAuthCount',
    locked_until_ms = profile ->> 'lockedUntilMs',
    clock_observations = sensor_v1.clock_observations,
    record_count = ifnull(history_info ->> 'recordCount', 0),
    excluded_count = ifnull(history_info ->> 'excludedCount', 0)
  FROM sensor_v1 WHERE sensor_v1.id = sensor.id;
  INSERT INTO sensor (kind, owner_id) SELECT 'spot', id FROM sensor_v1 WHERE history_info ->> 'isSpotData';

  CREATE TABLE sensor_key (
    key TEXT PRIMARY KEY,
    -- Null once two devices have given this key, which then identifies neither.
    sensor_id INTEGER REFERENCES sensor ON DELETE CASCADE
  ) WITHOUT ROWID;
  INSERT INTO sensor_key SELECT key, sensor_id FROM sensor_key_v1 WHERE sensor_id IN (SELECT id FROM sensor_v1);

  DROP TABLE sensor_v1;
  DROP TABLE sensor_key_v1;
  CREATE INDEX sensor_key_by_sensor ON sensor_key (sensor_id);
`;
