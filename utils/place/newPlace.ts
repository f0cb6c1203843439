import type { PlaceChange } from "@/types/place/change.types";
import type { NewPlace } from "@/types/place/place.types";

/** Returns the place that a change creates, or null. */
export function getNewPlace(change: PlaceChange): NewPlace | null {
  return change.type === "move" && typeof change.destination === "object"
    ? change.destination
    : null;
}
