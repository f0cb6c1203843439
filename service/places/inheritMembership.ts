import { ALL_TIME } from "@/constants/time";
import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import { readPlaceState } from "@/service/logbook/logbookStore";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { Place } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { isUnmonitored } from "@/utils/place/isUnmonitored";
import { isRoundMember } from "@/utils/sensor/storedRecords";

export function filterRoundPlaces(
  places: Place[],
  registry: SensorRegistry,
): Place[] {
  return places.filter((place) =>
    place.sensorId === null
      ? isUnmonitored(place)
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
