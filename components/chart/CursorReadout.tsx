import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { ReadingText } from "@/utils/chart/readingText";

export interface CursorText {
  figures: ReadingText[];
  caption: string;
}

interface CursorReadoutProps {
  /** Without it, the gestures are explained. */
  text: CursorText | null;
}

export const CursorReadout = memo(function CursorReadout({
  text,
}: CursorReadoutProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.readout}>
      {text && (
        <Row isWrapping style={styles.figures}>
          {text.figures.map((figure, index) => (
            <AppText key={index} variant="figure" tone={figure.tone} isCentered>
              {figure.text}
            </AppText>
          ))}
        </Row>
      )}
      <AppText variant="caption" isMuted isCentered>
        {text?.caption ?? t("chart.cursorHint")}
      </AppText>
    </View>
  );
});

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    figures: { justifyContent: "center", columnGap: 16, rowGap: 0 },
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
