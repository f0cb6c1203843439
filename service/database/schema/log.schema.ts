// types/history/log.types.ts describes these columns.
export const LOG_SCHEMA = `
  CREATE TABLE log (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sensor_id INTEGER NOT NULL REFERENCES sensor ON DELETE CASCADE,
    power_loss TEXT NOT NULL,
    numbering TEXT NOT NULL,
    range_seconds INTEGER NOT NULL,
    start_position INTEGER,
    received_ranges TEXT NOT NULL DEFAULT '[]',
    landmarks TEXT NOT NULL,
    has_changed INTEGER NOT NULL DEFAULT 1
  );
  CREATE INDEX log_by_sensor ON log (sensor_id);

  CREATE TABLE clock_reading (
    log_id INTEGER NOT NULL REFERENCES log ON DELETE CASCADE,
    phone_time_ms INTEGER NOT NULL,
    sequence INTEGER NOT NULL,
    sensor_time INTEGER NOT NULL,
    position INTEGER NOT NULL,
    sensor_position INTEGER NOT NULL,
    precision_seconds INTEGER NOT NULL,
    precedes_restart INTEGER NOT NULL,
    has_failed_check INTEGER,
    PRIMARY KEY (log_id, phone_time_ms)
  ) WITHOUT ROWID;
  CREATE INDEX clock_reading_by_position ON clock_reading (log_id, position, sequence);

  CREATE TABLE segment (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sensor_id INTEGER NOT NULL REFERENCES sensor ON DELETE CASCADE,
    log_id INTEGER NOT NULL REFERENCES log ON DELETE CASCADE,
    first_position INTEGER NOT NULL,
    last_position INTEGER NOT NULL,
    first_stamp INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    state TEXT NOT NULL,
    first_at INTEGER NOT NULL,
    last_at INTEGER NOT NULL,
    doubt_cause TEXT,
    doubt_seconds INTEGER,
    dating_key TEXT,
    is_new INTEGER NOT NULL,
    -- The dating that a running job has yet to apply.
    planned_runs TEXT,
    outline TEXT NOT NULL
  );
  CREATE INDEX segment_by_time ON segment (sensor_id, last_at);
  CREATE INDEX segment_by_position ON segment (log_id, last_position);
  CREATE INDEX segment_planned ON segment (sensor_id, state != 'dated', log_id, first_position)
    WHERE planned_runs IS NOT NULL;

  -- The records of a segment that has no rows in 'record'.
  CREATE TABLE segment_payload (
    segment_id INTEGER PRIMARY KEY REFERENCES segment ON DELETE CASCADE,
    columns TEXT NOT NULL
  );

  -- The shifts of the records that no segment owns, by which those are found from their stamps.
  CREATE TABLE unnumbered_span (
    sensor_id INTEGER NOT NULL REFERENCES sensor ON DELETE CASCADE,
    clock_shift INTEGER NOT NULL,
    first_at INTEGER NOT NULL,
    last_at INTEGER NOT NULL,
    PRIMARY KEY (sensor_id, clock_shift)
  ) WITHOUT ROWID;

  ALTER TABLE excluded_record ADD COLUMN received_by INTEGER NOT NULL DEFAULT 0;
  -- The highest values of a record that holds an interval's range, as JSON.
  ALTER TABLE excluded_record ADD COLUMN high TEXT;
`;
