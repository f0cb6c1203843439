import { memo } from "react";
import { Card } from "@/components/ui/Card";
import { Figure } from "@/components/ui/Figure";
import { Row } from "@/components/ui/Stack";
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
    <Card title={t("statistics.title")}>
      {QUANTITIES.map((quantity) => (
        <Row key={quantity} isWrapping>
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
    </Card>
  );
});
