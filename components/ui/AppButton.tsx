import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import {
  CONTROL_RADIUS,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
} from "@/constants/layout";
import type { Palette } from "@/constants/palette";
import { createStyleHook, usePalette } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";
import { ActionIcon, type ActionIconName } from "./Icon";

type AppButtonVariant =
  "filled" | "tinted" | "outlined" | "text" | "destructive" | "destructiveText";

export interface AppButtonProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: AppButtonVariant;
  icon?: ActionIconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a wrapping row with its siblings. */
  isFlexible?: boolean;
}

const LABEL_TONES = {
  filled: "onBrand",
  tinted: "good",
  outlined: undefined,
  text: "good",
  destructive: "onBrand",
  destructiveText: "alarm",
} as const;

function getIconColor(palette: Palette, variant: AppButtonVariant): string {
  const tone = LABEL_TONES[variant];
  if (tone === undefined) return palette.bodyText;
  return tone === "onBrand" ? palette.onBrand : palette.tones[tone].text;
}

export function AppButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "filled",
  icon,
  isBusy,
  isDisabled,
  isFlexible,
}: AppButtonProps) {
  const styles = useStyles();
  const color = getIconColor(usePalette(), variant);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isFlexible && styles.flexible,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        icon && <ActionIcon name={icon} color={color} />
      )}
      <AppText variant="strong" tone={LABEL_TONES[variant]} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStyleHook(({ brand, outline, tones }) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 8,
      minHeight: 48,
      maxWidth: "100%",
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: CONTROL_RADIUS,
      borderWidth: 1,
      borderColor: "transparent",
    },
    filled: { backgroundColor: brand },
    tinted: { backgroundColor: tones.good.tint },
    outlined: { borderColor: outline },
    text: {},
    destructive: { backgroundColor: tones.alarm.mark },
    destructiveText: {},
    flexible: { flexGrow: 1 },
    pressed: { opacity: PRESSED_OPACITY },
    disabled: { opacity: DISABLED_OPACITY },
  }),
);
