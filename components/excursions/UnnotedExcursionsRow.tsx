import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Place } from "@/types/place/place.types";

interface UnnotedExcursionsRowProps {
  place: Place;
}

/** Opens the list of them. Renders nothing when every excursion has a note. */
export function UnnotedExcursionsRow({
  place: { id: placeId, unnotedExcursionCount },
}: UnnotedExcursionsRowProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  if (!unnotedExcursionCount) return null;
  return (
    <LinkRow
      icon="thermometer-alert"
      tone="alarm"
      label={t("excursions.unnoted", { count: unnotedExcursionCount })}
      onPress={() =>
        navigation.navigate("Excursions", { placeId, isUnnotedOnly: true })
      }
    />
  );
}
