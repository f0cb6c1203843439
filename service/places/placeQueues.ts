import { getSensorQueue } from "@/service/database/job.queries";
import { listSourceIds } from "@/service/logbook/sensorReferences";
import type { PlaceId } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";

export function getPlaceQueue(placeId: PlaceId): string {
  return `place:${placeId}`;
}

/** Lists the queues whose jobs can change the place's records or notes. */
export function listQueues(state: PlaceState): string[] {
  return [...listSourceIds(state).map(getSensorQueue), getPlaceQueue(state.id)];
}
