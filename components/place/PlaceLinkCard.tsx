import { memo } from "react";
import { Notice } from "@/components/common/Notice";
import { AppCard } from "@/components/ui/AppCard";
import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useCalibrationWarning } from "@/hooks/place/useCalibrationWarning";
import type { Place } from "@/types/place/place.types";
import { classifyPlaceUse } from "@/utils/place/placeUse";

interface PlaceLinkCardProps {
  place: Place;
}

/** Leads from a sensor to the place that it is in. */
export const PlaceLinkCard = memo(function PlaceLinkCard({
  place,
}: PlaceLinkCardProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const calibrationWarning = useCalibrationWarning(place.calibration);
  const { status } = classifyPlaceUse(place);
  return (
    <AppCard>
      <LinkRow
        icon="notebook-outline"
        tone="neutral"
        label={t("place.open")}
        value={
          status === "inUse"
            ? place.name
            : `${place.name} · ${t(`place.status.${status}`)}`
        }
        onPress={() =>
          navigation.navigate("Place", { placeId: place.id }, { pop: true })
        }
      />
      {calibrationWarning && (
        <Notice tone="warning" message={calibrationWarning} />
      )}
    </AppCard>
  );
});
