import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/palette";
import { createToneStyleHook, usePalette } from "@/contexts/PaletteContext";
import { MeasurementIcon, type MeasurementIconName } from "./Icon";

interface IconBadgeProps {
  icon: MeasurementIconName;
  tone: Tone;
}

export const IconBadge = memo(function IconBadge({
  icon,
  tone,
}: IconBadgeProps) {
  const styles = useToneStyles(tone);
  const { text } = usePalette().tones[tone];
  return (
    <View style={styles.badge}>
      <MeasurementIcon name={icon} color={text} />
    </View>
  );
});

const useToneStyles = createToneStyleHook(({ tint }) =>
  StyleSheet.create({
    badge: {
      width: 36,
      height: 36,
      borderRadius: 18,
      alignItems: "center",
      justifyContent: "center",
      backgroundColor: tint,
    },
  }),
);
