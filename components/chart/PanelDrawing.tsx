import { memo, useId } from "react";
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from "react-native-svg";
import { DOT_SIZE, PLOT_MARGINS, TIME_AXIS_HEIGHT } from "@/constants/chart";
import { FONTS } from "@/constants/typography";
import { usePalette } from "@/contexts/PaletteContext";
import type { Panel, PlotPosition } from "@/types/history/chart.types";
import type { TimeTick } from "@/utils/chart/timeTicks";
import { LetterMarker } from "./LetterMarker";

const HALF_LABEL_WIDTH = 22;

interface AxisLabelProps extends PlotPosition {
  label: string;
  textAnchor: "middle" | "end";
}

const AxisLabel = memo(function AxisLabel({
  label,
  x,
  y,
  textAnchor,
}: AxisLabelProps) {
  const { mutedText } = usePalette();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={textAnchor}
      fill={mutedText}
      fontFamily={FONTS.regular}
      fontSize={11}
    >
      {label}
    </Text>
  );
});

interface PanelDrawingProps {
  panel: Panel;
  width: number;
  timeTicks: TimeTick[];
  hasTimeLabels: boolean;
}

/** The static part of a panel. It is memoized, so that moving the cursor does not redraw it. */
export const PanelDrawing = memo(function PanelDrawing({
  panel: { height, valueTicks, shapes, markers },
  width,
  timeTicks,
  hasTimeLabels,
}: PanelDrawingProps) {
  const { separator } = usePalette();
  const clipId = useId();
  const { left, right, top, bottom } = PLOT_MARGINS;
  const labelledTicks = hasTimeLabels
    ? timeTicks.filter(({ x }) => x + HALF_LABEL_WIDTH <= width + right)
    : [];
  const gridPath = [
    `M0,${height}H${width}`,
    ...valueTicks.map(({ y }) => `M0,${y}H${width}`),
    ...timeTicks.map(({ x }) => `M${x},0V${height}`),
  ].join("");

  return (
    <Svg
      width={left + width + right}
      height={top + height + (hasTimeLabels ? TIME_AXIS_HEIGHT + 4 : bottom)}
    >
      <Defs>
        <ClipPath id={clipId}>
          <Rect
            x={-DOT_SIZE / 2}
            y={0}
            width={width + DOT_SIZE}
            height={height}
          />
        </ClipPath>
      </Defs>
      <G transform={`translate(${left} ${top})`}>
        <Path d={gridPath} stroke={separator} strokeWidth={0.75} />
        {valueTicks.map(({ y, label }, index) => (
          <AxisLabel
            key={index}
            x={-6}
            y={y + 4}
            label={label}
            textAnchor="end"
          />
        ))}
        {labelledTicks.map(({ x, label }, index) => (
          <AxisLabel
            key={index}
            x={x}
            y={height + TIME_AXIS_HEIGHT}
            label={label}
            textAnchor="middle"
          />
        ))}
        <G clipPath={`url(#${clipId})`}>
          {shapes.map(
            (shape, index) =>
              shape.d !== "" && <Path key={index} fill="none" {...shape} />,
          )}
        </G>
        {markers.map((marker) => (
          <LetterMarker key={marker.letter} {...marker} />
        ))}
      </G>
    </Svg>
  );
});
