// `record` and `summary` keep their version 1 definitions, since a foreign key would mean rewriting them.
export const HISTORY_SCHEMA = `
  DROP TABLE step_histogram;

  -- The highest values of a record that holds an interval's range. Two null columns
  -- in 'record' would add a tenth to the size of every other history.
  CREATE TABLE record_high (
    sensor_id INTEGER NOT NULL REFERENCES sensor ON DELETE CASCADE,
    timestamp INTEGER NOT NULL,
    temperature INTEGER,
    humidity INTEGER,
    PRIMARY KEY (sensor_id, timestamp)
  ) WITHOUT ROWID;

  CREATE TABLE history_change (
    sensor_id INTEGER NOT NULL REFERENCES sensor ON DELETE CASCADE,
    from_at INTEGER NOT NULL,
    to_at INTEGER NOT NULL,
    PRIMARY KEY (sensor_id, from_at)
  ) WITHOUT ROWID;
`;
