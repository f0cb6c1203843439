import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { NO_LIMITS } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { usePlace } from "@/hooks/place/usePlace";
import type { PlaceImport } from "@/types/import/import.types";
import { areLimitsEqual } from "@/utils/sensor/limits";

export function ImportedPlaceCard({
  placeId,
  recordCount,
  addedRecordCount,
}: PlaceImport) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const place = usePlace(placeId);
  if (!place) return null;
  const needsLimits = areLimitsEqual(place.limits, NO_LIMITS);
  const coveredCount = recordCount - addedRecordCount;
  return (
    <AppCard title={place.name}>
      <Column gap={4}>
        <AppText>{t("fileImport.added", { count: addedRecordCount })}</AppText>
        {coveredCount > 0 && (
          <AppText variant="detail" isMuted>
            {t("fileImport.covered", { count: coveredCount })}
          </AppText>
        )}
        {needsLimits && (
          <AppText variant="detail" isMuted>
            {t("fileImport.noLimits")}
          </AppText>
        )}
      </Column>
      <Row isWrapping>
        {needsLimits && (
          <AppButton
            isFlexible
            label={t("bulkLimits.title")}
            accessibilityLabel={`${t("bulkLimits.title")}: ${place.name}`}
            onPress={() => navigation.navigate("PlaceLimits", { placeId })}
          />
        )}
        <AppButton
          isFlexible
          variant={needsLimits ? "tinted" : "filled"}
          label={t("common.charts")}
          accessibilityLabel={`${t("common.charts")}: ${place.name}`}
          onPress={() => navigation.navigate("Chart", { placeId })}
        />
      </Row>
    </AppCard>
  );
}
