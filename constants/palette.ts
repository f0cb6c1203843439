export type Tone = "good" | "info" | "warning" | "alarm" | "neutral";

/** `mark` is for dots and edges, `tint` for backgrounds. `text` has a contrast of 4.5:1 on the tint and on cards. */
type ToneColors = Record<"mark" | "tint" | "text", string>;

export const LIGHT_PALETTE = {
  scheme: "light" as "light" | "dark",
  brand: "#2E7D32",
  onBrand: "#FFFFFF",
  page: "#F7F9FC",
  cardFill: "#FFFFFF",
  field: "#F7F9FC",
  track: "#EBEFF4",
  bodyText: "#333333",
  mutedText: "#666666",
  separator: "#E1E4E8",
  outline: "#878E96",
  switchThumb: "#FFFFFF",
  cardShadow: "rgba(0, 0, 0, 0.08)",
  scrim: "rgba(0, 0, 0, 0.6)",
  series: { temperature: "#2E7D32", humidity: "#1976D2" },
  comparison: [
    "#2E7D32",
    "#1976D2",
    "#D84315",
    "#7B1FA2",
    "#00838F",
    "#AD1457",
    "#827717",
    "#5D4037",
    "#303F9F",
    "#B26A00",
    "#546E7A",
    "#212121",
  ],
  tones: {
    good: { mark: "#4CAF50", tint: "#E8F5E9", text: "#256B29" },
    info: { mark: "#1976D2", tint: "#E3F2FD", text: "#1260B0" },
    warning: { mark: "#FFC107", tint: "#FFF8E1", text: "#7A5800" },
    alarm: { mark: "#D32F2F", tint: "#FFEBEE", text: "#B71C1C" },
    neutral: { mark: "#9AA1A9", tint: "#EEF1F5", text: "#595959" },
  } satisfies Record<Tone, ToneColors>,
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  scheme: "dark",
  brand: "#4CAF50",
  onBrand: "#121212",
  page: "#121212",
  cardFill: "#1E1E1E",
  field: "#252525",
  track: "#2B2B2B",
  bodyText: "#FFFFFF",
  mutedText: "#A0A0A0",
  separator: "#333333",
  outline: "#757575",
  switchThumb: "#FFFFFF",
  cardShadow: "rgba(0, 0, 0, 0.3)",
  scrim: "rgba(0, 0, 0, 0.7)",
  series: { temperature: "#4CAF50", humidity: "#448AFF" },
  comparison: [
    "#4CAF50",
    "#448AFF",
    "#FF8A65",
    "#CE93D8",
    "#26C6DA",
    "#F06292",
    "#D4E157",
    "#BCAAA4",
    "#9FA8DA",
    "#FFB300",
    "#90A4AE",
    "#EEEEEE",
  ],
  tones: {
    good: { mark: "#4CAF50", tint: "#1F2E1F", text: "#66BB6A" },
    info: { mark: "#448AFF", tint: "#18263B", text: "#7AAEFF" },
    warning: { mark: "#FFC107", tint: "#332A15", text: "#FFC107" },
    alarm: { mark: "#EF5350", tint: "#2D1A1A", text: "#F47572" },
    neutral: { mark: "#757575", tint: "#2B2B2B", text: "#B0B0B0" },
  },
};
