// A report goes to one customer, and must not carry the names of another's site or places.
import { formatModel } from "@/service/families/familyRegistry";
import { filterEntries } from "@/service/logbook/entryOrder";
import { getPlaceState } from "@/service/logbook/logbookState";
import { getSensorPlacements } from "@/service/logbook/placements";
import type { Localization } from "@/types/common/localization.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { Place } from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { parseOwnPlaceId } from "@/utils/place/placeId";

/** Lists every site that the place has been in, under each name that the site had. */
function listSiteNames({ id, site }: Place, logbook: LogbookState): string[] {
  const entries = filterEntries(getPlaceState(logbook, id).entries, "site");
  const names = [site, ...entries.map((entry) => entry.site)];
  // A sensor's own place starts in the default site, which has no entry while it is unnamed.
  return parseOwnPlaceId(id) && !entries.at(0)?.isDefault
    ? [...names, ""]
    : names;
}

/** Sensors are named after their places, so one that has ever been in another site is called by its model. */
export function redactSensorNames(
  sensors: StoredSensor[],
  places: Place[],
  site: string,
  logbook: LogbookState,
): StoredSensor[] {
  const otherPlaceIds = new Set(
    places
      .filter(
        (place) =>
          !place.isStandby &&
          listSiteNames(place, logbook).some((name) => name !== site),
      )
      .map(({ id }) => id),
  );
  return sensors.map((sensor) =>
    getSensorPlacements(logbook, sensor.id).some(({ placeId }) =>
      otherPlaceIds.has(placeId),
    )
      ? { ...sensor, name: formatModel(sensor.familyId, sensor.modelName) }
      : sensor,
  );
}

/** Hides a place's earlier site. An earlier name of this site counts too, since it may be the previous customer's. */
export function redactSiteName(
  item: LogbookItem,
  site: string,
  { t }: Localization,
): LogbookItem {
  const { entry } = item;
  return entry.type === "site" && entry.site !== site
    ? { ...item, entry: { ...entry, site: t("report.logbook.redactedSite") } }
    : item;
}
