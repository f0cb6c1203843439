import { createContext, use } from "react";
import { LIGHT_PALETTE, type Palette, type Tone } from "@/constants/palette";

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook that gives the styles for the current theme. Each theme's sheet is built once. */
export function createStyleHook<Styles>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<Palette["scheme"], Styles>> = {};
  return function useStyles() {
    const palette = usePalette();
    return (stylesByScheme[palette.scheme] ??= buildStyles(palette));
  };
}

/** Like `createStyleHook`, with a sheet for each tone of each theme. */
export function createToneStyleHook<Styles>(
  buildStyles: (colors: Palette["tones"][Tone]) => Styles,
): (tone: Tone) => Styles {
  const stylesByKey: Record<string, Styles> = {};
  return function useToneStyles(tone) {
    const { scheme, tones } = usePalette();
    return (stylesByKey[`${scheme} ${tone}`] ??= buildStyles(tones[tone]));
  };
}
