import { memo } from "react";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Figure } from "@/components/ui/Figure";
import { Column, Row } from "@/components/ui/Stack";
import { QUANTITIES } from "@/constants/limits";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { HistoryView } from "@/types/history/statistics.types";

interface StatisticsCardProps {
  view: HistoryView;
}

export const StatisticsCard = memo(function StatisticsCard({
  view: { statistics, coverage, isSpotData },
}: StatisticsCardProps) {
  const { t, formatter } = useLocalization();
  return (
    <AppCard title={t("statistics.title")}>
      {QUANTITIES.map((quantity) => (
        <Column key={quantity} gap={4}>
          <AppText variant="label">{t(`quantity.${quantity}`)}</AppText>
          <Row isWrapping>
            {STATISTIC_FIELDS.map((field) => (
              <Figure
                key={field}
                label={t(`statistics.${field}`)}
                value={formatter.formatQuantity(
                  quantity,
                  statistics[quantity]?.[field],
                )}
                tone={quantity === "temperature" ? "good" : "info"}
              />
            ))}
          </Row>
        </Column>
      ))}
      <Row isWrapping>
        <Figure
          label={t("report.records")}
          value={formatter.formatCount(statistics.recordCount)}
        />
        {!isSpotData && (
          <Figure
            label={t("statistics.coverage")}
            value={formatter.formatCoverage(coverage)}
          />
        )}
        {!isSpotData && (
          <Figure
            label={t("statistics.meanKinetic")}
            value={formatter.formatQuantity(
              "temperature",
              statistics.meanKineticTemperature,
            )}
          />
        )}
      </Row>
    </AppCard>
  );
});
