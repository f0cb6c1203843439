import { Notice } from "@/components/common/Notice";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppSelector } from "@/store/appStore";
import {
  selectPlaceLabels,
  selectPlaces,
  selectSensorLabels,
} from "@/store/placeSelectors";
import type { ChangePreview, PlaceChange } from "@/types/place/change.types";
import { getNewPlace } from "@/utils/place/newPlace";

interface ChangeEffectsProps {
  change: PlaceChange;
  preview: ChangePreview;
}

/** Says where each sensor goes, and how many excursions come or go. */
export function ChangeEffects({
  change,
  preview: { addedCount, removedCount, relocations },
}: ChangeEffectsProps) {
  const { t } = useLocalization();
  const places = useAppSelector(selectPlaces);
  const placeLabels = useAppSelector(selectPlaceLabels);
  const sensorLabels = useAppSelector(selectSensorLabels);
  const vacatedPlaces = places.filter(
    ({ id, isStandby, recordCount }) =>
      !isStandby &&
      recordCount > 0 &&
      relocations.some(({ originId }) => originId === id) &&
      !relocations.some(({ destinationId }) => destinationId === id),
  );

  const lines: string[] = [
    ...relocations.map(({ sensorId, destinationId, isToStandby }) =>
      t(`placeChange.preview.${isToStandby ? "toStandby" : "toPlace"}`, {
        sensor: sensorLabels.get(sensorId),
        place: placeLabels.get(destinationId) ?? getNewPlace(change)?.name,
      }),
    ),
    ...vacatedPlaces.map(({ id }) =>
      t("placeChange.preview.vacated", { place: placeLabels.get(id) }),
    ),
  ];
  const changesExcursions = addedCount + removedCount > 0;
  if (addedCount > 0)
    lines.push(t("placeChange.preview.added", { count: addedCount }));
  if (removedCount > 0)
    lines.push(t("placeChange.preview.removed", { count: removedCount }));
  if (!changesExcursions) lines.push(t("placeChange.preview.unchanged"));
  return (
    <Notice
      tone={changesExcursions ? "warning" : "info"}
      message={lines.join("\n")}
    />
  );
}
