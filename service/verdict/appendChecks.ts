import { writeShownBefore } from "@/service/database/places/check.queries";
import { appendEntries, readPlaceState } from "@/service/logbook/logbookStore";
import type { PlaceCheck } from "@/types/place/check.types";
import type { LogbookEntry } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { findCheckStart } from "./checkFigures";

/** Stores signed checks, with the time before which the next ones need not search for unshown exceedances. */
export async function appendChecks(
  sql: SqlConnection,
  checks: PlaceCheck[],
  initials: string,
): Promise<LogbookEntry[]> {
  // The start of a check's figures is not used, since a write may have followed them.
  const startsByPlace = new Map<PlaceId, UnixSeconds>();
  for (const { placeId } of checks) {
    const start = await findCheckStart(sql, await readPlaceState(sql, placeId));
    if (start) startsByPlace.set(placeId, start.from);
  }
  const entries = await appendEntries(
    sql,
    checks.map((check) => ({ ...check, type: "check" })),
    { initials },
  );
  for (const [placeId, from] of startsByPlace)
    await writeShownBefore(sql, placeId, from);
  return entries;
}
