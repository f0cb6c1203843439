import { NO_LIMITS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { readPlaceState } from "@/service/logbook/logbookStore";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { Place } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { areLimitsEqual } from "@/utils/sensor/limits";
import { isRoundMember } from "@/utils/sensor/storedRecords";

/** A place with limits and no sensor counts even while the round omits it, as when it is not in use. */
export function filterRoundPlaces(
  places: Place[],
  registry: SensorRegistry,
): Place[] {
  return places.filter((place) =>
    place.sensorId === null
      ? !areLimitsEqual(place.limits, NO_LIMITS)
      : isRoundMember(registry.getSensor(place.sensorId)),
  );
}

/** Takes the round's places from before new entries. A sensor that has come into one joins the round, so that the place stays in it. */
export async function inheritMembership(
  sql: SqlConnection,
  roundPlaces: Place[],
): Promise<void> {
  for (const place of roundPlaces) {
    const { placements } = await readPlaceState(sql, place.id);
    const sensorId = placements.find(({ to }) => to === ALL_TIME.to)?.sensorId;
    if (sensorId !== undefined && sensorId !== place.sensorId)
      await updateSensorProfile(sql, sensorId, { isRoundMember: true });
  }
}
