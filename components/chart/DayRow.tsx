import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { DayStatistics } from "@/types/history/statistics.types";
import type { Quantity } from "@/types/sensor/measurement.types";

interface DayRowProps {
  day: DayStatistics;
  quantity: Quantity;
}

export function DayRow({ day, quantity }: DayRowProps) {
  const { t, formatter } = useLocalization();
  const styles = useStyles();
  const figures = day[quantity];
  return (
    <Column accessible gap={2} style={styles.day}>
      <Row isSpread isWrapping style={styles.line}>
        <AppText variant="label">
          {formatter.formatWeekday(day.span.from)}
        </AppText>
        <AppText variant="label">
          {figures
            ? t("limits.between", {
                low: formatter.formatValue(quantity, figures.min),
                high: formatter.formatQuantity(quantity, figures.max),
              })
            : t("sensor.status.noReading")}
        </AppText>
      </Row>
      {figures && (
        <Row isSpread isWrapping style={styles.line}>
          <AppText variant="caption" isMuted>
            {t("common.records", { count: day.recordCount })}
          </AppText>
          <AppText variant="caption" isMuted>
            {t("statistics.mean")}{" "}
            {formatter.formatQuantity(quantity, figures.mean)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    day: { paddingTop: 12, borderTopWidth: 1, borderColor: palette.separator },
    line: { columnGap: 16, rowGap: 0 },
  }),
);
