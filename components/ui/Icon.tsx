import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ComponentProps } from "react";

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export type ActionIconName = ComponentProps<typeof Ionicons>["name"];
export type MeasurementIconName = ComponentProps<
  typeof MaterialCommunityIcons
>["name"];

interface IconProps<Name> {
  name: Name;
  color: string;
  size?: number;
}

// Icons are decorative: the enclosing control or image carries the label.

export const ActionIcon = memo(function ActionIcon({
  size = 20,
  ...props
}: IconProps<ActionIconName>) {
  return <Ionicons {...props} size={size} aria-hidden />;
});

export const MeasurementIcon = memo(function MeasurementIcon({
  size = 20,
  ...props
}: IconProps<MeasurementIconName>) {
  return <MaterialCommunityIcons {...props} size={size} aria-hidden />;
});
