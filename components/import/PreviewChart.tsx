import { useState } from "react";
import { View } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";
import { FONTS } from "@/constants/typography";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { LogChannel } from "@/types/import/logFile.types";
import { buildPreviewGeometry } from "@/utils/chart/previewGeometry";

const PLOT_HEIGHT = 88;
const AXIS_WIDTH = 32;
const MARGIN = 6;

interface PreviewChartProps {
  channel: LogChannel;
}

export function PreviewChart({ channel }: PreviewChartProps) {
  const { t, formatter } = useLocalization();
  const { separator, mutedText, series } = usePalette();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(0, width - AXIS_WIDTH - MARGIN);
  const { bandPath, valueTicks } = buildPreviewGeometry(
    channel,
    { width: plotWidth, height: PLOT_HEIGHT },
    formatter,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t("fileImport.chart")}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={PLOT_HEIGHT + 2 * MARGIN}>
        <G transform={`translate(${AXIS_WIDTH} ${MARGIN})`}>
          {valueTicks.map(({ y, label }) => (
            <G key={label}>
              <Path
                d={`M0,${y}H${plotWidth}`}
                stroke={separator}
                strokeWidth={0.75}
              />
              <Text
                x={-MARGIN}
                y={y + 4}
                textAnchor="end"
                fill={mutedText}
                fontFamily={FONTS.regular}
                fontSize={11}
              >
                {label}
              </Text>
            </G>
          ))}
          <Path
            d={bandPath}
            fill={series.temperature}
            fillOpacity={0.3}
            stroke={series.temperature}
            strokeWidth={1.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      </Svg>
    </View>
  );
}
