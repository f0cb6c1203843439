import { groups } from "d3-array";
import type { Place } from "@/types/place/place.types";
import { AppError } from "@/utils/async/appError";
import { sortByName } from "@/utils/sensor/sensorLookup";

/** Groups places by site, in order of name. A standby place belongs to none. */
export function listSites(
  places: Place[],
): { name: string; places: Place[] }[] {
  const sites = groups(
    places.filter((place) => !place.isStandby),
    (place) => place.site,
  );
  return sortByName(
    sites.map(([name, members]) => ({ name, places: members })),
  );
}

/** When true, adding the place's sensor to another site's round leaves the place in its own site. */
export function hasSiteHistory(place: Place): boolean {
  return (
    place.recordCount > 0 ||
    place.lastCheckedAt !== null ||
    place.hasSensorHistory
  );
}

/** A shared file must not hold another customer's places. */
export function assertSingleSite(places: Place[]): void {
  const siteCount = new Set(places.map((place) => place.site)).size;
  if (siteCount > 1)
    throw new AppError("mixedSites", `siteCount=${siteCount} exceeds 1`);
}
