import { memo, useId } from "react";
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from "react-native-svg";
import { FONTS } from "@/constants/typography";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { TimeSpan } from "@/types/history/record.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import type { PanelGeometry } from "@/utils/chart/panelGeometry";
import { buildTimeTicks } from "@/utils/chart/timeTicks";
import { PLOT_HEIGHTS, PLOT_MARGINS, TIME_AXIS_HEIGHT } from "./chartLayout";

const DOT_SIZE = 6;
const HALF_LABEL_WIDTH = 22;

interface PanelDrawingProps extends TimeSpan {
  quantity: Quantity;
  geometry: PanelGeometry;
  plotWidth: number;
  hasTimeAxis: boolean;
}

/** The static part of a panel. It is memoized, so that moving the cursor does not redraw it. */
export const PanelDrawing = memo(function PanelDrawing({
  quantity,
  geometry,
  from,
  to,
  plotWidth,
  hasTimeAxis,
}: PanelDrawingProps) {
  const { formatter } = useLocalization();
  const { separator, mutedText, series, tones } = usePalette();
  const clipId = useId();
  const { left, right, top, bottom } = PLOT_MARGINS;
  const height = PLOT_HEIGHTS[quantity];
  const timeTicks = buildTimeTicks({ from, to }, plotWidth, formatter);
  const labelledTicks = hasTimeAxis
    ? timeTicks.filter(({ x }) => x + HALF_LABEL_WIDTH <= plotWidth + right)
    : [];
  const gridPath = [
    `M0,${height}H${plotWidth}`,
    ...geometry.valueTicks.map(({ y }) => `M0,${y}H${plotWidth}`),
    ...timeTicks.map(({ x }) => `M${x},0V${height}`),
  ].join("");
  const labelProps = {
    fill: mutedText,
    fontFamily: FONTS.regular,
    fontSize: 11,
  };

  return (
    <Svg
      width={left + plotWidth + right}
      height={top + height + (hasTimeAxis ? TIME_AXIS_HEIGHT + 4 : bottom)}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Rect
            x={-DOT_SIZE / 2}
            y={0}
            width={plotWidth + DOT_SIZE}
            height={height}
          />
        </ClipPath>
      </Defs>
      <G transform={`translate(${left} ${top})`}>
        <Path d={gridPath} stroke={separator} strokeWidth={0.75} />
        {geometry.valueTicks.map(({ y, label }, index) => (
          <Text key={index} {...labelProps} x={-6} y={y + 4} textAnchor="end">
            {label}
          </Text>
        ))}
        {labelledTicks.map(({ x, label }, index) => (
          <Text
            key={index}
            {...labelProps}
            x={x}
            y={height + TIME_AXIS_HEIGHT}
            textAnchor="middle"
          >
            {label}
          </Text>
        ))}
        <G clipPath={`url(#${clipId})`} fill="none">
          <Path
            d={geometry.uncertainPath}
            fill={tones.warning.mark}
            opacity={0.25}
          />
          <Path d={geometry.bandPath} fill={tones.alarm.mark} opacity={0.22} />
          {geometry.limitPaths.map((path, index) => (
            <Path
              key={index}
              d={path}
              stroke={tones.alarm.mark}
              strokeWidth={1.25}
              strokeDasharray="6 4"
            />
          ))}
          <Path
            d={geometry.linePath}
            stroke={series[quantity]}
            strokeWidth={1.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Path
            d={geometry.dotPath}
            stroke={series[quantity]}
            strokeWidth={DOT_SIZE}
            strokeLinecap="round"
          />
        </G>
      </G>
    </Svg>
  );
});
