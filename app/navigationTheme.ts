import { DefaultTheme, type Theme } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { Palette } from "@/constants/palette";
import { TEXT_STYLES } from "@/constants/typography";

export function buildNavigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.scheme === "dark",
    colors: {
      ...DefaultTheme.colors,
      background: palette.page,
      card: palette.cardFill,
    },
  };
}

export function buildHeaderOptions(
  palette: Palette,
): NativeStackNavigationOptions {
  return {
    headerTintColor: palette.tones.good.text,
    headerTitleStyle: {
      ...TEXT_STYLES.heading,
      // The font file carries the weight. The theme's own would make Android fall back to the system font.
      fontWeight: "normal",
      color: palette.bodyText,
    },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: "minimal",
    // The menu leaves several screens at once, which `usePreventRemove` does not support.
    headerBackButtonMenuEnabled: false,
  };
}
