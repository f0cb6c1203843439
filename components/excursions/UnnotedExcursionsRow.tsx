import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Place } from "@/types/place/place.types";

interface UnnotedExcursionsRowProps {
  place: Place;
}

/** Opens the list of them, which counts them if need be. Renders nothing when every excursion has a note. */
export function UnnotedExcursionsRow({
  place: { id: placeId, unnotedExcursionCount },
}: UnnotedExcursionsRowProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  if (unnotedExcursionCount === 0) return null;
  const isCounted = unnotedExcursionCount !== null;
  return (
    <LinkRow
      icon={isCounted ? "thermometer-alert" : "clock-outline"}
      tone={isCounted ? "alarm" : "neutral"}
      label={
        isCounted
          ? t("excursions.unnoted", { count: unnotedExcursionCount })
          : t("excursions.uncounted")
      }
      onPress={() =>
        navigation.navigate("Excursions", { placeId, isUnnotedOnly: true })
      }
    />
  );
}
