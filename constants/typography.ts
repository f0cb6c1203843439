import type { TextStyle } from "react-native";

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const TEXT_STYLES = {
  readingLarge: {
    fontFamily: FONTS.bold,
    fontSize: 56,
    letterSpacing: -1.5,
    fontVariant: ["tabular-nums"],
  },
  reading: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    letterSpacing: -0.8,
    fontVariant: ["tabular-nums"],
  },
  readingSmall: {
    fontFamily: FONTS.semibold,
    fontSize: 22,
    letterSpacing: -0.3,
    fontVariant: ["tabular-nums"],
  },
  unitLarge: { fontFamily: FONTS.medium, fontSize: 24, letterSpacing: 0 },
  unit: { fontFamily: FONTS.medium, fontSize: 16, letterSpacing: 0 },
  title: { fontFamily: FONTS.semibold, fontSize: 20 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16 },
  figure: {
    fontFamily: FONTS.semibold,
    fontSize: 16,
    fontVariant: ["tabular-nums"],
  },
  body: { fontFamily: FONTS.regular, fontSize: 16 },
  strongLabel: { fontFamily: FONTS.semibold, fontSize: 14 },
  label: { fontFamily: FONTS.medium, fontSize: 14 },
  detail: { fontFamily: FONTS.regular, fontSize: 14 },
  caption: { fontFamily: FONTS.regular, fontSize: 13 },
  pill: { fontFamily: FONTS.semibold, fontSize: 12 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text follows the system's font scale up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Headers and footers do not scroll, so they must leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.3;
export const MAX_FOOTER_ERROR_FONT_SCALE = 1.5;

/** Headings stop near the largest size of body text. Readings, and model codes in captions, must stay on one line. */
export const VARIANT_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  readingLarge: 1.25,
  unitLarge: 1.25,
  reading: 1.5,
  readingSmall: 1.5,
  unit: 1.5,
  title: 1.6,
  heading: 1.8,
  caption: 1.8,
};
