import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Hundredths, Quantity } from "@/types/sensor/measurement.types";
import {
  getReadingDecimalCount,
  type AlarmContext,
} from "@/utils/sensor/readingPrecision";

interface ReadingValueProps {
  quantity: Quantity;
  value: Hundredths | null;
  alarmContext: AlarmContext;
  variant: "readingLarge" | "reading" | "readingSmall";
}

export function ReadingValue({
  quantity,
  value,
  alarmContext,
  variant,
}: ReadingValueProps) {
  const { formatter } = useLocalization();
  const decimalCount = getReadingDecimalCount(
    quantity,
    value,
    formatter.unit,
    alarmContext,
  );
  return (
    <AppText variant={variant} style={styles.reading}>
      {formatter.formatValue(quantity, value, decimalCount)}
      <AppText
        variant={variant === "readingLarge" ? "unitLarge" : "unit"}
        isMuted
      >{` ${formatter.getUnitSymbol(quantity)}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  reading: { flexShrink: 0, maxWidth: "100%" },
});
