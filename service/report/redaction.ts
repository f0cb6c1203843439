// A report goes to one customer, and must not carry the names of another's site or places.
import { formatModel } from "@/service/families/familyRegistry";
import type { ReportContext } from "@/types/export/report.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { Place } from "@/types/place/place.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { getOwnPlaceId } from "@/utils/place/placeId";

function isInOtherSite(
  place: Pick<Place, "site" | "isStandby">,
  site: string,
): boolean {
  return !place.isStandby && place.site !== site;
}

/** Sensors are named after their places, so one that started or now is in another site is called by its model. */
export function redactSensorNames(
  sensors: StoredSensor[],
  places: Place[],
  site: string,
): StoredSensor[] {
  const otherPlaces = places.filter((place) => isInOtherSite(place, site));
  return sensors.map((sensor) =>
    otherPlaces.some(
      ({ id, sensorId }) =>
        id === getOwnPlaceId(sensor.id) || sensorId === sensor.id,
    )
      ? { ...sensor, name: formatModel(sensor.familyId, sensor.modelName) }
      : sensor,
  );
}

/** Hides a place's earlier site. On a phone with one site, that is only an earlier name, which stays. */
export function redactSiteName(
  item: LogbookItem,
  site: string,
  { t, places }: ReportContext,
): LogbookItem {
  const { entry } = item;
  const isOtherSite =
    entry.type === "site" &&
    entry.site !== site &&
    places.some((place) => isInOtherSite(place, site));
  return isOtherSite
    ? { ...item, entry: { ...entry, site: t("report.logbook.redactedSite") } }
    : item;
}
