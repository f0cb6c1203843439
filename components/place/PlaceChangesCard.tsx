import { AppCard } from "@/components/ui/AppCard";
import type { MeasurementIconName } from "@/components/ui/Icon";
import { LinkRow } from "@/components/ui/LinkRow";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { PlaceChangeKind } from "@/types/common/navigation.types";
import type { Place } from "@/types/place/place.types";

const ICONS: Record<PlaceChangeKind, MeasurementIconName> = {
  replace: "swap-horizontal",
  putIn: "import",
  move: "export",
  notInUse: "pause",
  backInUse: "play-outline",
};

function listChangeKinds({
  isStandby,
  sensorId,
  notInUseSince,
}: Place): PlaceChangeKind[] {
  if (isStandby) return sensorId === null ? [] : ["move"];
  const usageKind = notInUseSince === null ? "notInUse" : "backInUse";
  return sensorId === null
    ? ["putIn", usageKind]
    : ["replace", "move", usageKind];
}

interface PlaceChangesCardProps {
  place: Place;
}

export function PlaceChangesCard({ place }: PlaceChangesCardProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const kinds = listChangeKinds(place);
  if (kinds.length === 0) return null;
  return (
    <AppCard title={t("place.changes")}>
      {kinds.map((kind) => (
        <LinkRow
          key={kind}
          icon={ICONS[kind]}
          label={t(`placeChange.title.${kind}`)}
          value={t(`placeChange.hint.${kind}`)}
          onPress={() =>
            navigation.navigate("PlaceChange", { placeId: place.id, kind })
          }
        />
      ))}
      {!place.isStandby && (
        <LinkRow
          icon="file-import-outline"
          label={t("fileImport.title")}
          value={t("fileImport.placeHint")}
          onPress={() => navigation.navigate("Import", { placeId: place.id })}
        />
      )}
    </AppCard>
  );
}
