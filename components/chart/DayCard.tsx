import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Stack";
import { STATISTIC_FIELDS } from "@/constants/statistics";
import { DAY_SECONDS } from "@/constants/time";
import { useLocalization } from "@/contexts/LocalizationContext";
import { historyApi } from "@/store/historyApi";
import type { HistoryView } from "@/types/history/statistics.types";
import { getLocalDaySpan } from "@/utils/time/timeSpan";

const PAGE_DAY_COUNT = 7;

interface DayRowProps {
  label: string;
  cells: string[];
  isHeader?: boolean;
}

function DayRow({ label, cells, isHeader }: DayRowProps) {
  return (
    <Row accessible isWrapping gap={2}>
      <AppText
        variant={isHeader ? "caption" : "label"}
        isMuted={isHeader}
        style={styles.label}
      >
        {label}
      </AppText>
      <Row gap={2} style={styles.cells}>
        {cells.map((cell, index) => (
          <AppText
            key={index}
            variant={isHeader ? "caption" : "detail"}
            isMuted={isHeader}
            style={styles.cell}
          >
            {cell}
          </AppText>
        ))}
      </Row>
    </Row>
  );
}

interface DayCardProps {
  sensorId: number;
  /** Must hold at least one record. */
  view: HistoryView;
}

export const DayCard = memo(function DayCard({
  sensorId,
  view: { columns, statistics },
}: DayCardProps) {
  const { t, formatter } = useLocalization();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const { firstAt } = columns[0];
  const { lastAt } = columns[columns.length - 1];
  const from = Math.max(
    firstAt,
    getLocalDaySpan(lastAt - (dayCount - 1) * DAY_SECONDS).from,
  );
  const { data: days = [], error } = historyApi.useReadDaysQuery({
    sensorId,
    span: { from, to: lastAt },
  });
  const quantity = statistics.temperature ? "temperature" : "humidity";

  return (
    <Card title={t("statistics.byDay")}>
      <ErrorNotice error={error} />
      <DayRow
        isHeader
        label={formatter.getUnitSymbol(quantity)}
        cells={STATISTIC_FIELDS.map((field) => t(`statistics.${field}`))}
      />
      {days.toReversed().map((day, index) => (
        <DayRow
          key={index}
          label={formatter.formatWeekday(day.span.from)}
          cells={STATISTIC_FIELDS.map((field) =>
            formatter.formatValue(quantity, day[quantity]?.[field]),
          )}
        />
      ))}
      {from > firstAt && (
        <Button
          variant="text"
          label={t("common.showMore")}
          onPress={() => setDayCount(dayCount + 4 * PAGE_DAY_COUNT)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  label: { minWidth: "36%" },
  cells: { flexGrow: 1, flexBasis: "62%" },
  cell: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
});
