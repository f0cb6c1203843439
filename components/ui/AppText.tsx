import { Text, type TextProps } from "react-native";
import type { Tone } from "@/constants/palette";
import { TEXT_STYLES, type TextVariant } from "@/constants/typography";
import { usePalette } from "@/contexts/ThemeContext";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  tone,
  isMuted,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const plainColor = isMuted ? palette.mutedText : palette.text;
  const color = tone ? palette.tones[tone].text : plainColor;
  return (
    <Text
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color, flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
