import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/palette";
import { AppText } from "./AppText";

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  isCentered?: boolean;
}

/** A labelled value. Up to three share a wrapping row. */
export const Figure = memo(function Figure({
  label,
  value,
  tone,
  isCentered,
}: FigureProps) {
  return (
    <View
      accessible
      style={[styles.figure, isCentered ? styles.centered : styles.leading]}
    >
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      <AppText variant="figure" tone={tone}>
        {value}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { minWidth: "31%", maxWidth: "100%", gap: 2 },
  leading: { paddingRight: 8 },
  centered: { flexGrow: 1, alignItems: "center" },
});
