import { updateSensorProfile } from "@/service/database/sensors/sensorProfile.queries";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { Place, Relocation } from "@/types/place/place.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { isUnmonitored } from "@/utils/place/isUnmonitored";
import { isRoundMember } from "@/utils/sensor/storedRecords";

/** A sensor that is put in a place of the round joins it, so that the place stays in it. */
export async function inheritMembership(
  sql: SqlConnection,
  registry: SensorRegistry,
  placesBefore: Place[],
  relocations: Relocation[],
): Promise<void> {
  const isInRound = (place: Place) =>
    place.sensorId === null
      ? isUnmonitored(place)
      : isRoundMember(registry.getSensor(place.sensorId));
  for (const { sensorId, destinationId } of relocations) {
    const destination = placesBefore.find(({ id }) => id === destinationId);
    if (destination && isInRound(destination))
      await updateSensorProfile(sql, sensorId, { isRoundMember: true });
  }
}
