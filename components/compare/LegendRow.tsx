import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { LetterMarker } from "@/components/chart/LetterMarker";
import { AppText } from "@/components/ui/AppText";
import { MARKER_RADIUS } from "@/constants/chart";
import { usePalette } from "@/contexts/PaletteContext";
import { getLineStyle } from "@/utils/chart/comparison";
import { LINE_LETTERS } from "@/utils/chart/lineMarkers";
import type { ReadingText } from "@/utils/chart/readingText";

const SAMPLE_WIDTH = 52;
const MARKER_CENTER = MARKER_RADIUS + 1;

interface LineSampleProps {
  index: number;
}

const LineSample = memo(function LineSample({ index }: LineSampleProps) {
  const lineStyle = getLineStyle(usePalette(), index);
  return (
    <Svg aria-hidden width={SAMPLE_WIDTH} height={2 * MARKER_CENTER}>
      <Path
        d={`M${2 * MARKER_CENTER},${MARKER_CENTER}H${SAMPLE_WIDTH}`}
        {...lineStyle}
      />
      <LetterMarker
        x={MARKER_CENTER}
        y={MARKER_CENTER}
        letter={LINE_LETTERS[index]}
        color={lineStyle.stroke}
      />
    </Svg>
  );
});

interface LegendRowProps extends LineSampleProps, Partial<ReadingText> {
  name: string;
}

/** Names a line, and gives its reading at the cursor. */
export const LegendRow = memo(function LegendRow({
  index,
  name,
  text,
  tone,
}: LegendRowProps) {
  return (
    <View accessible style={styles.row}>
      <LineSample index={index} />
      <AppText variant="detail">{name}</AppText>
      {text !== undefined && (
        <AppText variant="strongLabel" tone={tone} style={styles.reading}>
          {text}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  reading: { marginLeft: "auto", fontVariant: ["tabular-nums"] },
});
