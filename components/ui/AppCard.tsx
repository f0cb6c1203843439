import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { CARD_PADDING, CARD_RADIUS } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { createStyleHook } from "@/contexts/PaletteContext";
import { Heading } from "./Heading";

const EDGE_WIDTH = 4;

interface AppCardProps {
  children: ReactNode;
  title?: string;
  /** Colours the left edge. */
  tone?: Tone;
  /** Makes the whole card a button. */
  action?: { label: string; hint: string; onPress(): void };
}

export function AppCard({ children, title, tone, action }: AppCardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, tone && styles[tone]];
  if (action) {
    return (
      <Pressable
        role="button"
        aria-label={action.label}
        accessibilityHint={action.hint}
        onPress={() => action.onPress()}
        style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <View style={cardStyle}>
      {title !== undefined && <Heading level={2}>{title}</Heading>}
      {children}
    </View>
  );
}

function buildEdgeStyle(color: string) {
  return {
    borderLeftColor: color,
    borderLeftWidth: EDGE_WIDTH,
    paddingLeft: CARD_PADDING - EDGE_WIDTH,
  };
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: CARD_PADDING,
      borderRadius: CARD_RADIUS,
      backgroundColor: palette.cardFill,
      boxShadow: `0 4px 12px ${palette.cardShadow}`,
    },
    good: buildEdgeStyle(palette.tones.good.mark),
    info: buildEdgeStyle(palette.tones.info.mark),
    warning: buildEdgeStyle(palette.tones.warning.mark),
    alarm: buildEdgeStyle(palette.tones.alarm.mark),
    neutral: buildEdgeStyle(palette.tones.neutral.mark),
    pressed: { transform: [{ scale: 0.97 }] },
  }),
);
