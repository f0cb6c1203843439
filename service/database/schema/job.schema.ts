export const MIGRATION_QUEUE = "migration";
export const MIGRATION_JOB_NAME = "migrateVersion1";

export const JOB_SCHEMA = `
  CREATE TABLE job (
    id INTEGER PRIMARY KEY,
    queue TEXT NOT NULL,
    name TEXT NOT NULL,
    input TEXT NOT NULL,
    step_index INTEGER NOT NULL DEFAULT 0,
    cursor TEXT NOT NULL DEFAULT 'null'
  );
  INSERT INTO job (queue, name, input) VALUES ('${MIGRATION_QUEUE}', '${MIGRATION_JOB_NAME}', 'null');
`;
