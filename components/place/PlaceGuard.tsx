import type { ReactNode } from "react";
import { usePlace } from "@/hooks/place/usePlace";
import type { Place, PlaceId } from "@/types/place/place.types";
import { MissingPlaceScreen } from "./MissingPlaceScreen";

interface PlaceGuardProps {
  placeId: PlaceId;
  children(place: Place): ReactNode;
}

/** Renders a screen for as long as its place exists. */
export function PlaceGuard({ placeId, children }: PlaceGuardProps) {
  const place = usePlace(placeId);
  return place ? children(place) : <MissingPlaceScreen />;
}
