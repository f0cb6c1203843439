// A report goes to one customer, and must not carry the names of another's site or places.
import { formatModel } from "@/service/families/familyRegistry";
import { filterEntries } from "@/service/logbook/entryOrder";
import { getPlaceState } from "@/service/logbook/logbookState";
import { findStatedName } from "@/service/logbook/placeLabels";
import { getSensorPlacements } from "@/service/logbook/placements";
import type { Localization } from "@/types/common/localization.types";
import type { PlaceReport } from "@/types/export/report.types";
import type { LogbookItem } from "@/types/place/logbookItem.types";
import type { Place } from "@/types/place/place.types";
import type { LogbookState } from "@/types/place/placeState.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { parseOwnPlaceId } from "@/utils/place/placeId";
import { listSites } from "@/utils/place/sites";

const REDACTED_NAME = "…";

/** An earlier name of the place's site counts as another site, since it may be the previous customer's. */
function hasBeenInOtherSite(
  place: Place,
  site: string,
  logbook: LogbookState,
): boolean {
  const { entries } = getPlaceState(logbook, place.id);
  const siteEntries = filterEntries(entries, "site");
  const names = [place.site, ...siteEntries.map((entry) => entry.site)];
  // A sensor's own place starts in the default site, which has no entry while it is unnamed.
  if (parseOwnPlaceId(place.id) && !siteEntries.at(0)?.isDefault)
    names.push("");
  return names.some((name) => name !== site);
}

/**
 * Sensors are named after their places, so one that has been in another site, or may be on its way to one,
 * is called by its model, unless a place of `site` now has its name.
 */
export function redactSensorNames(
  sensors: StoredSensor[],
  places: Place[],
  site: string,
  logbook: LogbookState,
): StoredSensor[] {
  const otherPlaceIds = new Set(
    places
      .filter(
        (place) => !place.isStandby && hasBeenInOtherSite(place, site, logbook),
      )
      .map(({ id }) => id),
  );
  const namesInSite = new Set(
    places
      .filter((place) => !place.isStandby && place.site === site)
      .map(({ name }) => name),
  );
  // Withdrawn moves count too, since a withdrawal does not undo a rename.
  const movedSensorIds = new Set(
    [...logbook.relocationsByEntry.values()]
      .flat()
      .map(({ sensorId }) => sensorId),
  );
  const hasOtherSite = listSites(places).some(({ name }) => name !== site);

  function mayBeNamedForOtherSite({ id }: StoredSensor): boolean {
    return (
      (movedSensorIds.has(id) && hasOtherSite) ||
      getSensorPlacements(logbook, id).some(({ placeId }) =>
        otherPlaceIds.has(placeId),
      )
    );
  }

  return sensors.map((sensor) =>
    !namesInSite.has(sensor.name) && mayBeNamedForOtherSite(sensor)
      ? { ...sensor, name: formatModel(sensor.familyId, sensor.modelName) }
      : sensor,
  );
}

/**
 * Hides the earlier sites and earlier names of a place that has been in another site.
 * It also hides the names in withdrawn entries, which may have been meant for another site's place.
 */
export function redactLogbook(
  report: PlaceReport,
  logbook: LogbookState,
  { t }: Localization,
): PlaceReport {
  const { place } = report;
  const hasChangedSite = hasBeenInOtherSite(place, place.site, logbook);
  const name = findStatedName(getPlaceState(logbook, place.id));

  function redactEntry({
    entry,
    isWithdrawn,
  }: LogbookItem): LogbookItem["entry"] {
    if (entry.type === "site" && entry.site !== place.site)
      return { ...entry, site: t("report.logbook.redactedSite") };
    if (
      entry.type === "name" &&
      entry.name !== name &&
      (hasChangedSite || isWithdrawn)
    )
      return { ...entry, name: REDACTED_NAME };
    if (entry.type === "import" && isWithdrawn)
      return { ...entry, fileName: REDACTED_NAME };
    return entry;
  }

  return {
    ...report,
    logbook: report.logbook.map((item) => ({
      ...item,
      entry: redactEntry(item),
    })),
  };
}
