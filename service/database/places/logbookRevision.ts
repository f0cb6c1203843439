// One counter serves all connections, since a sliced read reaches a database through a connection of its own.
let revision = 0;

/** A logbook state that was read at one revision is valid until the next. */
export function getLogbookRevision(): number {
  return revision;
}

/** Call whenever entry rows may have changed: after writing them, after a rollback and on opening a database. */
export function advanceLogbookRevision(): void {
  revision++;
}
