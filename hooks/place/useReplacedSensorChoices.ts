import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppSelector } from "@/store/appStore";
import { selectPlace, selectPlaceLabels } from "@/store/placeSelectors";
import type { Choice } from "@/types/common/choice.types";
import type { OwnPlaceKind } from "@/types/place/logbook.types";
import { getOwnPlaceId } from "@/utils/place/placeId";

type Destination = OwnPlaceKind | "swap";

/** Lists where a replaced sensor can go. Its home is offered only while no sensor is there. */
export function useReplacedSensorChoices(
  sensorId: number | null,
  requested: Destination,
) {
  const { t } = useLocalization();
  const freeHomeLabel = useAppSelector((state) => {
    const home =
      sensorId === null
        ? undefined
        : selectPlace(state, getOwnPlaceId(sensorId));
    return home?.sensorId === null
      ? selectPlaceLabels(state).get(home.id)
      : undefined;
  });
  const choices: Choice[] = [
    {
      id: "standby",
      label: t("place.status.standby"),
      hint: t("placeChange.standbyHint"),
    },
    {
      id: "swap",
      label: t("placeChange.replacedSensor.swap"),
      hint: t("placeChange.replacedSensor.swapHint"),
    },
  ];
  if (freeHomeLabel)
    choices.unshift({
      id: "home",
      label: t("placeChange.replacedSensor.home", { place: freeHomeLabel }),
    });
  const value: Destination =
    requested === "home" && !freeHomeLabel ? "standby" : requested;
  return { label: t("placeChange.replacedSensor.title"), choices, value };
}
