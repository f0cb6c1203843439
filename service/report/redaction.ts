// A report goes to one customer, and must not carry the names of another's site or places.
import { formatModel } from "@/service/families/familyRegistry";
import { getSensorPlacements } from "@/service/logbook/placements";
import type { Localization } from "@/types/common/localization.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { Place } from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";

/** Sensors are named after their places, so one that has ever been in another site is called by its model. */
export function redactSensorNames(
  sensors: StoredSensor[],
  places: Place[],
  site: string,
  logbook: LogbookState,
): StoredSensor[] {
  const otherPlaceIds = new Set(
    places
      .filter((place) => !place.isStandby && place.site !== site)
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
