import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { ChannelRow } from "@/hooks/import/useChannelRows";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceLabels, selectSites } from "@/store/placeSelectors";

interface DestinationRowProps extends Pick<ChannelRow, "destination"> {
  isDisabled: boolean;
  onPress(): void;
}

export function DestinationRow({
  destination,
  isDisabled,
  onPress,
}: DestinationRowProps) {
  const { t } = useLocalization();
  const placeLabels = useAppSelector(selectPlaceLabels);
  const hasSeveralSites = useAppSelector(selectSites).length > 1;

  function describeDestination(): string | undefined {
    if (destination === undefined) return t("fileImport.choosePlace");
    if (destination === null) return t("fileImport.leftOut");
    if (typeof destination === "string") return placeLabels.get(destination);
    const { name, site } = destination;
    return t("fileImport.newPlace", {
      name: hasSeveralSites ? `${name} · ${site || t("site.unnamed")}` : name,
    });
  }

  const emptyTone = destination === null ? "neutral" : "warning";
  return (
    <LinkRow
      icon={
        destination === null ? "map-marker-off-outline" : "map-marker-outline"
      }
      tone={destination ? "info" : emptyTone}
      label={t("fileImport.destination")}
      value={describeDestination()}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
