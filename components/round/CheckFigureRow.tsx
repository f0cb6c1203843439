import { StyleSheet } from "react-native";
import { ReadingValue } from "@/components/sensor/ReadingValue";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { CheckFigures } from "@/types/place/check.types";
import type { Hundredths, Quantity } from "@/types/sensor/measurement.types";
import { findExceededLimit } from "@/utils/sensor/limits";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";

const NO_MEASUREMENT = { temperature: null, humidity: null };

interface CheckFigureRowProps {
  quantity: Quantity;
  figures: CheckFigures;
}

/** The present, lowest and highest value of one quantity. Humidity stands under the temperature's headings. */
export function CheckFigureRow({ quantity, figures }: CheckFigureRowProps) {
  const { t, formatter } = useLocalization();
  const { limits } = figures;
  const isLeading = quantity === "temperature";
  const present = figures.presentReading?.[quantity] ?? null;

  function renderValue(value: Hundredths | null) {
    const isBeyondLimit =
      figures.status === "outOfRange" &&
      findExceededLimit({ ...NO_MEASUREMENT, [quantity]: value }, limits);
    const decimalCount = getReadingDecimalCount(
      quantity,
      value,
      formatter.unit,
      { limits },
    );
    return (
      <AppText
        variant={isLeading ? "figure" : "label"}
        tone={isBeyondLimit ? "alarm" : undefined}
        isMuted={!isLeading}
      >
        {formatter.formatQuantity(quantity, value, decimalCount)}
      </AppText>
    );
  }

  return (
    <Row isSpread isWrapping>
      {isLeading ? (
        <ReadingValue
          quantity={quantity}
          value={present}
          alarmContext={{ limits }}
          variant="reading"
        />
      ) : (
        renderValue(present)
      )}
      <Row isWrapping>
        {(["min", "max"] as const).map((extreme) => (
          <Column key={extreme} gap={1} style={styles.extreme}>
            {isLeading && (
              <AppText variant="caption" isMuted>
                {t(`statistics.${extreme}`)}
              </AppText>
            )}
            {renderValue(figures[quantity]?.[extreme] ?? null)}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  extreme: { minWidth: 66, alignItems: "flex-end" },
});
