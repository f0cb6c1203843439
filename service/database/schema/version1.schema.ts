/** Released, so it is never edited. */
export const VERSION_1_SCHEMA = `
  CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE sensor (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    profile TEXT NOT NULL,
    history_info TEXT,
    checkpoint TEXT,
    clock_observations TEXT
  );

  CREATE TABLE sensor_key (key TEXT PRIMARY KEY, sensor_id INTEGER NOT NULL) WITHOUT ROWID;
  CREATE INDEX sensor_key_by_sensor ON sensor_key (sensor_id);

  CREATE TABLE record (
    sensor_id INTEGER NOT NULL,
    timestamp INTEGER NOT NULL,
    temperature INTEGER,
    humidity INTEGER,
    battery_percent INTEGER,
    clock_shift INTEGER NOT NULL,
    PRIMARY KEY (sensor_id, timestamp)
  ) WITHOUT ROWID;

  CREATE TABLE excluded_record (
    sensor_id INTEGER NOT NULL,
    sensor_time INTEGER NOT NULL,
    temperature INTEGER,
    humidity INTEGER,
    battery_percent INTEGER,
    clock_shift INTEGER NOT NULL,
    reason TEXT NOT NULL
  );
  CREATE UNIQUE INDEX excluded_record_identity
    ON excluded_record (sensor_id, sensor_time, ifnull(temperature, ''), ifnull(humidity, ''));

  CREATE TABLE pending_record (
    arrival_index INTEGER PRIMARY KEY,
    sensor_id INTEGER NOT NULL,
    sensor_time INTEGER NOT NULL,
    temperature INTEGER,
    humidity INTEGER,
    battery_percent INTEGER,
    known_shift INTEGER
  );
  CREATE UNIQUE INDEX pending_record_identity
    ON pending_record (sensor_id, sensor_time, ifnull(temperature, ''), ifnull(humidity, ''));

  CREATE TABLE limit_change (
    sensor_id INTEGER NOT NULL,
    recorded_at_ms INTEGER NOT NULL,
    effective_from INTEGER NOT NULL,
    temperature_low INTEGER,
    temperature_high INTEGER,
    humidity_low INTEGER,
    humidity_high INTEGER,
    source TEXT NOT NULL,
    backdate_reason TEXT,
    PRIMARY KEY (sensor_id, recorded_at_ms)
  ) WITHOUT ROWID;

  CREATE TABLE note (
    sensor_id INTEGER NOT NULL,
    kind TEXT NOT NULL,
    last_at INTEGER NOT NULL,
    first_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    initials TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (sensor_id, kind, last_at, first_at, created_at, initials, text)
  ) WITHOUT ROWID;

  -- The remaining tables are derived from those above.

  CREATE TABLE summary (
    sensor_id INTEGER NOT NULL,
    bucket_seconds INTEGER NOT NULL,
    start_at INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (sensor_id, bucket_seconds, start_at)
  ) WITHOUT ROWID;

  CREATE TABLE step_histogram (
    sensor_id INTEGER NOT NULL,
    step_seconds INTEGER NOT NULL,
    step_count INTEGER NOT NULL,
    PRIMARY KEY (sensor_id, step_seconds)
  ) WITHOUT ROWID;

  CREATE TABLE clock_correction (
    sensor_id INTEGER NOT NULL,
    clock_shift INTEGER NOT NULL,
    first_at INTEGER NOT NULL,
    last_at INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (sensor_id, clock_shift)
  ) WITHOUT ROWID;

  CREATE TABLE excursion (
    sensor_id INTEGER NOT NULL,
    last_at INTEGER NOT NULL,
    kind TEXT NOT NULL,
    first_at INTEGER NOT NULL,
    end_at INTEGER NOT NULL,
    limit_value INTEGER NOT NULL,
    peak_value INTEGER NOT NULL,
    peak_at INTEGER NOT NULL,
    reading_count INTEGER NOT NULL,
    is_open INTEGER NOT NULL,
    has_note INTEGER NOT NULL,
    PRIMARY KEY (sensor_id, last_at, kind)
  ) WITHOUT ROWID;
  `;
