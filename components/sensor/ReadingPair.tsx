import { StyleSheet } from "react-native";
import { MeasurementIcon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Stack";
import { usePalette } from "@/contexts/PaletteContext";
import type { Hundredths } from "@/types/sensor/measurement.types";
import type { AlarmContext } from "@/utils/sensor/readingPrecision";
import { ReadingValue } from "./ReadingValue";

interface ReadingPairProps {
  temperature: Hundredths | null;
  /** Null shows a dash, and undefined nothing. */
  humidity?: Hundredths | null;
  alarmContext: AlarmContext;
}

export function ReadingPair({
  temperature,
  humidity,
  alarmContext,
}: ReadingPairProps) {
  const { series } = usePalette();
  return (
    <Row isWrapping style={styles.readings}>
      <ReadingValue
        quantity="temperature"
        value={temperature}
        alarmContext={alarmContext}
        variant="reading"
      />
      {humidity !== undefined && (
        <Row gap={1} style={styles.humidity}>
          <MeasurementIcon name="water" color={series.humidity} size={17} />
          <ReadingValue
            quantity="humidity"
            value={humidity}
            alarmContext={alarmContext}
            variant="readingSmall"
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  readings: { columnGap: 10, rowGap: 0, alignItems: "flex-end" },
  humidity: { paddingBottom: 2 },
});
