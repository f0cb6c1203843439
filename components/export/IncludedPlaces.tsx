import { memo } from "react";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Place } from "@/types/place/place.types";
import { sortByName } from "@/utils/sensor/sensorLookup";

interface IncludedPlacesProps {
  /** All of one site. */
  places: Place[];
}

export const IncludedPlaces = memo(function IncludedPlaces({
  places,
}: IncludedPlacesProps) {
  const { t } = useLocalization();
  const site = places.at(0)?.site;
  const names = sortByName(places)
    .map(({ name }) => name)
    .join(" · ");
  return (
    <Column gap={2}>
      <Heading level={2}>
        {places.length === 1
          ? names
          : t("report.places", { total: places.length })}
      </Heading>
      {site ? (
        <AppText variant="detail">{t("logbook.site", { site })}</AppText>
      ) : null}
      {places.length > 1 && (
        <AppText variant="detail" isMuted>
          {names}
        </AppText>
      )}
    </Column>
  );
});
