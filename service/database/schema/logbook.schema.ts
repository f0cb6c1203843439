export const LOGBOOK_SCHEMA = `
  CREATE TABLE logbook_entry (
    place_id TEXT NOT NULL,
    id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    type TEXT NOT NULL,
    entered_at INTEGER NOT NULL,
    -- The whole entry, as JSON.
    content TEXT NOT NULL,
    UNIQUE (place_id, id)
  );
  CREATE INDEX logbook_entry_by_sequence ON logbook_entry (sequence);
  CREATE INDEX logbook_entry_by_type ON logbook_entry (type, place_id, entered_at);
  CREATE INDEX logbook_check_by_sequence ON logbook_entry (place_id, type, sequence, id) WHERE type = 'check';

  CREATE TABLE note_target (
    place_id TEXT NOT NULL,
    entry_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    limit_value INTEGER,
    peak_value INTEGER,
    summed_seconds INTEGER,
    noted_from INTEGER NOT NULL,
    length_seconds INTEGER NOT NULL,
    sensor_id INTEGER REFERENCES sensor ON DELETE SET NULL,
    anchor TEXT,
    -- 'noted_from', moved with the anchor's record.
    from_at INTEGER NOT NULL,
    -- True while the anchor's record has no time.
    is_unresolved INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX note_target_identity
    ON note_target (place_id, entry_id, noted_from, kind, ifnull(limit_value, ''), summed_seconds IS NULL);
  CREATE INDEX note_target_by_time ON note_target (place_id, from_at);
  CREATE INDEX note_target_by_length ON note_target (place_id, length_seconds);
  CREATE INDEX note_target_by_sensor ON note_target (sensor_id, from_at);
  CREATE INDEX note_target_unresolved ON note_target (sensor_id, anchor ->> 'readingId', anchor ->> 'distance')
    WHERE is_unresolved;

  -- What recoveries lost and restores have yet to bring, as JSON. They are no settings, so that damage to them counts as a new loss.
  CREATE TABLE logbook_loss (content TEXT NOT NULL);
  CREATE TABLE unfinished_restore (content TEXT NOT NULL);

  -- The remaining tables are derived from entries and records.

  CREATE TABLE limit_run (
    place_id TEXT NOT NULL,
    first_at INTEGER NOT NULL,
    kind TEXT NOT NULL,
    role TEXT NOT NULL,
    last_at INTEGER NOT NULL,
    end_at INTEGER NOT NULL,
    limit_value INTEGER NOT NULL,
    delay_seconds INTEGER NOT NULL,
    peak_value INTEGER NOT NULL,
    peak_at INTEGER NOT NULL,
    reading_count INTEGER NOT NULL,
    duration_seconds INTEGER NOT NULL,
    run_count INTEGER NOT NULL,
    needs_note INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (place_id, first_at, kind, role)
  ) WITHOUT ROWID;
  CREATE INDEX limit_run_by_length ON limit_run (place_id, end_at - first_at);
  CREATE INDEX limit_run_unnoted ON limit_run (place_id) WHERE needs_note;

  -- The buckets of each UTC day in which a place changes its source or its use.
  CREATE TABLE boundary_day (
    place_id TEXT NOT NULL,
    start_at INTEGER NOT NULL,
    buckets TEXT NOT NULL,
    PRIMARY KEY (place_id, start_at)
  );

  CREATE TABLE place_overview (
    place_id TEXT PRIMARY KEY,
    -- The figures that lists show, as JSON.
    figures TEXT,
    -- The spans whose derived rows are out of date, as JSON.
    stale_spans TEXT NOT NULL DEFAULT '[]',
    is_unpublished INTEGER NOT NULL DEFAULT 1,
    -- Signed checks have shown every exceedance before this time.
    shown_before INTEGER NOT NULL DEFAULT 0,
    -- The place's runs with 'needs_note', which no new run has.
    unnoted_count INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE TRIGGER note_flag_changed AFTER UPDATE OF needs_note ON limit_run WHEN new.needs_note != old.needs_note
  BEGIN
    UPDATE place_overview SET unnoted_count = unnoted_count + new.needs_note - old.needs_note WHERE place_id = new.place_id;
  END;
  CREATE TRIGGER unnoted_run_deleted AFTER DELETE ON limit_run WHEN old.needs_note
  BEGIN
    UPDATE place_overview SET unnoted_count = unnoted_count - 1 WHERE place_id = old.place_id;
  END;
`;
