import { Circle, Text } from "react-native-svg";
import { MARKER_RADIUS } from "@/constants/chart";
import { FONTS } from "@/constants/typography";
import { usePalette } from "@/contexts/PaletteContext";
import type { LineMarker } from "@/types/history/chart.types";

export function LetterMarker({ x, y, letter, color }: LineMarker) {
  const { bodyText, cardFill } = usePalette();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={cardFill}
        stroke={color}
        strokeWidth={1.5}
      />
      <Text
        x={x}
        y={y + 3.6}
        fill={bodyText}
        fontFamily={FONTS.semibold}
        fontSize={10}
        textAnchor="middle"
      >
        {letter}
      </Text>
    </>
  );
}
