import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_PADDING, CARD_RADIUS } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { createStyleHook, usePalette } from "@/contexts/PaletteContext";
import { Heading } from "./Heading";
import { Touchable } from "./Touchable";

const EDGE_WIDTH = 4;

interface AppCardProps {
  children: ReactNode;
  title?: string;
  /** Colours the left edge. */
  tone?: Tone;
  /** Makes the whole card a button. */
  action?: { label: string; onPress(): void };
}

export function AppCard({ children, title, tone, action }: AppCardProps) {
  const styles = useStyles();
  const { tones } = usePalette();
  const cardStyle = [
    styles.card,
    tone && styles.edge,
    tone && { borderLeftColor: tones[tone].mark },
  ];
  if (action) {
    return (
      <Touchable
        role="button"
        aria-label={action.label}
        onPress={action.onPress}
        style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle}>
      {title !== undefined && <Heading level={2}>{title}</Heading>}
      {children}
    </View>
  );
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
    edge: {
      borderLeftWidth: EDGE_WIDTH,
      paddingLeft: CARD_PADDING - EDGE_WIDTH,
    },
    pressed: { transform: [{ scale: 0.97 }] },
  }),
);
