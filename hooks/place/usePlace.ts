import { useAppSelector } from "@/store/appStore";
import { selectPlace } from "@/store/placeSelectors";
import type { PlaceId } from "@/types/place/place.types";

/** Returns undefined once the place's sensor has been forgotten or merged. */
export function usePlace(placeId: PlaceId) {
  return useAppSelector((state) => selectPlace(state, placeId));
}
