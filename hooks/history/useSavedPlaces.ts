import { useState } from "react";
import { useAppSelector } from "@/store/appStore";
import { selectSavedPlaces, selectSavedSites } from "@/store/placeSelectors";
import { selectStoredSensors } from "@/store/selectors";
import type { Place } from "@/types/place/place.types";
import { matchesSearch } from "@/utils/sensor/search";

/** Filters the saved places by search text and by site. A null `site` means all. */
export function useSavedPlaces() {
  const savedPlaces = useAppSelector(selectSavedPlaces);
  const sites = useAppSelector(selectSavedSites);
  const [query, setQuery] = useState("");
  // Only a search needs the sensors, which change more often than the places.
  const sensors = useAppSelector((state) =>
    query === "" ? null : selectStoredSensors(state),
  );
  const [chosenSite, setSite] = useState<string | null>(null);
  const hasSeveralSites = sites.length > 1;
  // A site ends with its last place.
  const site = hasSeveralSites
    ? sites.find(({ name }) => name === chosenSite)
    : undefined;

  function matchesQuery(place: Place): boolean {
    const sensor = sensors?.find(({ id }) => id === place.sensorId);
    return matchesSearch(
      query,
      [place.name, place.site, sensor?.name ?? ""],
      sensor?.keys,
    );
  }

  const sitePlaces = site?.places ?? savedPlaces;
  return {
    places: query === "" ? sitePlaces : sitePlaces.filter(matchesQuery),
    savedCount: savedPlaces.length,
    siteNames: sites.map(({ name }) => name),
    hasSeveralSites,
    site: site?.name ?? null,
    setSite,
    query,
    setQuery,
  };
}
