import { memo } from "react";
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
  /** `onBrand` is for text on a filled control. */
  tone?: Tone | "onBrand";
  isMuted?: boolean;
  isCentered?: boolean;
}

export const AppText = memo(function AppText({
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
        styles[variant],
        styles[tone ?? (isMuted ? "muted" : "plain")],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
});

function buildColorStyle(color: string) {
  return { color, flexShrink: 1, minWidth: 0 };
}

const useStyles = createStyleHook(({ bodyText, mutedText, onBrand, tones }) =>
  StyleSheet.create({
    ...TEXT_STYLES,
    centered: { textAlign: "center" },
    plain: buildColorStyle(bodyText),
    muted: buildColorStyle(mutedText),
    onBrand: buildColorStyle(onBrand),
    good: buildColorStyle(tones.good.text),
    info: buildColorStyle(tones.info.text),
    warning: buildColorStyle(tones.warning.text),
    alarm: buildColorStyle(tones.alarm.text),
    neutral: buildColorStyle(tones.neutral.text),
  }),
);
