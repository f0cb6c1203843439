import { StyleSheet, Text, type TextProps } from "react-native";
import type { Tone } from "@/constants/palette";
import {
  MAX_FONT_SCALE,
  VARIANT_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from "@/constants/typography";
import { createStyleHook } from "@/contexts/PaletteContext";

export interface AppTextProps extends TextProps {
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
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      // With these two, Android hyphenates only a word that is wider than its line.
      textBreakStrategy="simple"
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        isMuted && styles.muted,
        tone && styles[tone],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ bodyText, mutedText, tones }) =>
  StyleSheet.create({
    ...TEXT_STYLES,
    text: { color: bodyText, flexShrink: 1, minWidth: 0 },
    muted: { color: mutedText },
    centered: { textAlign: "center" },
    good: { color: tones.good.text },
    info: { color: tones.info.text },
    warning: { color: tones.warning.text },
    alarm: { color: tones.alarm.text },
    neutral: { color: tones.neutral.text },
  }),
);
