import { memo } from "react";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { MAX_SITE_NAME_LENGTH } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { MAX_COMPARED_PLACE_COUNT } from "@/utils/chart/comparison";

interface ReportCardProps {
  placeCount: number;
  /** Null hides the field. */
  siteName: string | null;
  onSiteNameChange(name: string): void;
  includesComparison: boolean;
  onComparisonChange(isIncluded: boolean): void;
}

export const ReportCard = memo(function ReportCard({
  placeCount,
  siteName,
  onSiteNameChange,
  includesComparison,
  onComparisonChange,
}: ReportCardProps) {
  const { t } = useLocalization();
  return (
    <AppCard title={t("export.report")}>
      <AppText variant="detail" isMuted>
        {t("export.reportHint")}
      </AppText>
      {placeCount > 1 && placeCount <= MAX_COMPARED_PLACE_COUNT && (
        <SwitchRow
          label={t("export.comparison")}
          hint={t("export.comparisonHint")}
          value={includesComparison}
          onChange={onComparisonChange}
        />
      )}
      {siteName !== null && (
        <TextField
          label={t("export.siteName")}
          value={siteName}
          onChangeText={onSiteNameChange}
          maxLength={MAX_SITE_NAME_LENGTH}
        />
      )}
    </AppCard>
  );
});
