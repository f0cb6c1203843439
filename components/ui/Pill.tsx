import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/palette";
import { createToneStyleHook } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";

interface DotProps {
  color: string;
}

export function Dot({ color }: DotProps) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

interface PillProps {
  label: string;
  tone: Tone;
}

export const Pill = memo(function Pill({ label, tone }: PillProps) {
  const toneStyles = useToneStyles(tone);
  return (
    <View style={[styles.pill, toneStyles.pill]}>
      <View style={[styles.dot, toneStyles.dot]} />
      <AppText variant="pill" tone={tone}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 20,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

const useToneStyles = createToneStyleHook(({ mark, tint }) =>
  StyleSheet.create({
    pill: { backgroundColor: tint },
    dot: { backgroundColor: mark },
  }),
);
