import { sort } from "d3-array";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppSelector } from "@/store/appStore";
import {
  selectPlaceLabels,
  selectSensorLabels,
  selectSites,
} from "@/store/placeSelectors";
import type { Choice } from "@/types/common/choice.types";
import { sortByName } from "@/utils/sensor/sensorLookup";

/** Lists the places by id, those of `preferredSite` first, each with its sensor. Standby places are left out. */
export function usePlaceChoices(preferredSite?: string): Choice[] {
  const { t } = useLocalization();
  const sites = useAppSelector(selectSites);
  const placeLabels = useAppSelector(selectPlaceLabels);
  const sensorLabels = useAppSelector(selectSensorLabels);
  return sort(sites, ({ name }) => name !== preferredSite)
    .flatMap(({ places }) => sortByName(places))
    .map(({ id, name, site, sensorId }) => {
      const occupant =
        sensorId === null
          ? t("place.status.noSensor")
          : t("placeChange.occupant", { sensor: sensorLabels.get(sensorId) });
      return {
        id,
        label: placeLabels.get(id) ?? name,
        hint:
          sites.length > 1
            ? `${site || t("site.unnamed")} · ${occupant}`
            : occupant,
      };
    });
}
