import { StyleSheet } from "react-native";
import { ReadingValue } from "@/components/sensor/ReadingValue";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { CheckFigures } from "@/types/place/check.types";
import type { Hundredths, Quantity } from "@/types/sensor/measurement.types";
import { exceedsLimits } from "@/utils/sensor/limits";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";

const NO_MEASUREMENT = { temperature: null, humidity: null };

interface CheckFigureColumnsProps {
  figures: CheckFigures;
}

/** The present, lowest and highest values. Each humidity stays under its heading when the columns wrap. */
export function CheckFigureColumns({ figures }: CheckFigureColumnsProps) {
  const { t, formatter } = useLocalization();
  const { limits, temperature, humidity } = figures;
  const present = figures.presentReading ?? NO_MEASUREMENT;

  function renderValue(quantity: Quantity, value: Hundredths | null) {
    const isBeyondLimit =
      figures.status === "outOfRange" && exceedsLimits(quantity, value, limits);
    const decimalCount = getReadingDecimalCount(
      quantity,
      value,
      formatter.unit,
      { limits },
    );
    return (
      <AppText
        variant={quantity === "temperature" ? "figure" : "label"}
        tone={isBeyondLimit ? "alarm" : undefined}
        isMuted={quantity === "humidity"}
      >
        {formatter.formatQuantity(quantity, value, decimalCount)}
      </AppText>
    );
  }

  return (
    <Row isSpread isWrapping style={styles.columns}>
      <Column gap={2}>
        <ReadingValue
          quantity="temperature"
          value={present.temperature}
          alarmContext={{ limits }}
          variant="reading"
        />
        {humidity && renderValue("humidity", present.humidity)}
      </Column>
      <Row isWrapping>
        {(["min", "max"] as const).map((extreme) => (
          <Column key={extreme} gap={3} style={styles.extreme}>
            <AppText variant="caption" isMuted>
              {t(`statistics.${extreme}`)}
            </AppText>
            {renderValue("temperature", temperature?.[extreme] ?? null)}
            {humidity && renderValue("humidity", humidity[extreme])}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-end" },
  extreme: { minWidth: 66, alignItems: "flex-end" },
});
