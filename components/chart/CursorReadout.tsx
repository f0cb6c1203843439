import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { HistoryRecord } from "@/types/history/record.types";

interface CursorReadoutProps {
  record: HistoryRecord | null;
}

export function CursorReadout({ record }: CursorReadoutProps) {
  const { t, formatter } = useLocalization();
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.readout}>
      {record ? (
        <>
          <Row isWrapping style={styles.values}>
            <AppText variant="figure" tone="good">
              {formatter.formatQuantity("temperature", record.temperature, 2)}
            </AppText>
            <AppText variant="figure" tone="info">
              {formatter.formatQuantity("humidity", record.humidity, 2)}
            </AppText>
          </Row>
          <AppText variant="caption" isMuted isCentered>
            {formatter.formatExactTime(record.timestamp)}
            {record.clockShift !== 0 && ` · ${t("chart.corrected")}`}
          </AppText>
        </>
      ) : (
        <AppText variant="caption" isMuted isCentered>
          {t("chart.cursorHint")}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    values: { justifyContent: "center", columnGap: 16, rowGap: 0 },
    readout: {
      minHeight: 54,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
      padding: 6,
      borderRadius: 12,
      backgroundColor: palette.field,
    },
  }),
);
