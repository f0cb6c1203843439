import type { PlaceState } from "@/types/place/placeState.types";
import { parseOwnPlaceId } from "@/utils/place/placeId";
import { filterEntries } from "./entryOrder";

function selectLatest<Entry extends { isInherited: boolean }>(
  entries: Entry[],
) {
  return entries.findLast((entry) => !entry.isInherited) ?? entries.at(0);
}

/** Returns null for an own place that still bears its sensor's name. */
export function findStatedName({
  id,
  entries,
  activeEntries,
}: PlaceState): string | null {
  const entry = selectLatest(filterEntries(activeEntries, "name"));
  if (entry || parseOwnPlaceId(id)) return entry?.name ?? null;
  // A created place has no sensor to fall back on when its first name is withdrawn.
  return filterEntries(entries, "name").at(0)?.name ?? null;
}

export function findSiteEntry({ activeEntries }: PlaceState) {
  return selectLatest(filterEntries(activeEntries, "site"));
}

/** Returns the site that new places join. It has no name while two phones' defaults disagree. */
export function findDefaultSite(places: PlaceState[]): string {
  const sites = new Set(
    places
      .map(findSiteEntry)
      .flatMap((entry) => (entry?.isDefault ? entry.site : [])),
  );
  return sites.size === 1 ? [...sites][0] : "";
}

/** Naming a standby place makes it an ordinary one. */
export function isStandbyPlace({ id, activeEntries }: PlaceState): boolean {
  const isNamed = filterEntries(activeEntries, "name").some(
    (entry) => !entry.isInherited,
  );
  return (parseOwnPlaceId(id)?.index ?? 0) > 0 && !isNamed;
}
