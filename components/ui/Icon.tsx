import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ComponentProps } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconSet<Name extends string> {
  getRawGlyphMap(): Record<Name, number | string>;
  getFontFamily(): string;
}

interface IconProps<Name> {
  name: Name;
  color: string;
  size?: number;
}

/**
 * `ICON_FONTS` load before the first screen, so an icon needs no loading state of its own.
 * Icons are decorative: the enclosing control or image carries the label.
 */
function createIcon<Name extends string>(iconSet: IconSet<Name>) {
  const codePoints = iconSet.getRawGlyphMap();
  const fontFamily = iconSet.getFontFamily();
  const stylesByKey: Record<string, TextStyle> = {};
  function getGlyphStyle(color: string, fontSize: number): TextStyle {
    return (stylesByKey[`${color} ${fontSize}`] ??= StyleSheet.create({
      glyph: { fontFamily, color, fontSize },
    }).glyph);
  }

  return memo(function Icon({ name, color, size = 20 }: IconProps<Name>) {
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={getGlyphStyle(color, size)}
      >
        {String.fromCodePoint(Number(codePoints[name]))}
      </Text>
    );
  });
}

export const ActionIcon = createIcon(Ionicons);
export const MeasurementIcon = createIcon(MaterialCommunityIcons);

export type ActionIconName = ComponentProps<typeof ActionIcon>["name"];
export type MeasurementIconName = ComponentProps<
  typeof MeasurementIcon
>["name"];
