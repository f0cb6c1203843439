import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { PLOT_MARGINS } from "@/constants/chart";
import { usePalette } from "@/contexts/PaletteContext";
import type { ChartCursor, Panel } from "@/types/history/chart.types";

interface CursorOverlayProps {
  panel: Panel;
  records: ChartCursor["records"];
  /** From the plot's left edge. */
  x: number;
}

export function CursorOverlay({
  panel: { quantity, height, series, getY },
  records,
  x,
}: CursorOverlayProps) {
  const { bodyText, cardFill } = usePalette();
  const { left, top } = PLOT_MARGINS;
  const dots = records.flatMap((record, index) =>
    [record?.[quantity], record?.high?.[quantity]]
      .filter((value) => typeof value === "number")
      .map((value) => ({ y: getY(value), color: series[index].color })),
  );
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={`M${left + x},${top}v${height}`} stroke={bodyText} />
      {dots.map(({ y, color }, index) => (
        <Circle
          key={index}
          cx={left + x}
          cy={top + y}
          r={5}
          fill={color}
          stroke={cardFill}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
