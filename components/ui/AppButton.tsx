import { ActivityIndicator, StyleSheet } from "react-native";
import {
  CONTROL_RADIUS,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
} from "@/constants/layout";
import type { Palette } from "@/constants/palette";
import { usePalette } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";
import { ActionIcon, type ActionIconName } from "./Icon";
import { Touchable } from "./Touchable";

type AppButtonVariant =
  "filled" | "tinted" | "outlined" | "text" | "destructive";

interface AppButtonProps {
  label: string;
  onPress(): void;
  variant?: AppButtonVariant;
  icon?: ActionIconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a wrapping row with its siblings. */
  isFlexible?: boolean;
}

function getVariantColors(
  { brand, onBrand, tones, bodyText, outline }: Palette,
  variant: AppButtonVariant,
) {
  const colors: Record<
    AppButtonVariant,
    { color: string; backgroundColor?: string; borderColor?: string }
  > = {
    filled: { color: onBrand, backgroundColor: brand },
    tinted: { color: tones.good.text, backgroundColor: tones.good.tint },
    outlined: { color: bodyText, borderColor: outline },
    text: { color: tones.good.text },
    destructive: { color: onBrand, backgroundColor: tones.alarm.mark },
  };
  return colors[variant];
}

export function AppButton({
  label,
  onPress,
  variant = "filled",
  icon,
  isBusy,
  isDisabled,
  isFlexible,
}: AppButtonProps) {
  const { color, ...surfaceColors } = getVariantColors(usePalette(), variant);
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        surfaceColors,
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
      <AppText variant="strong" isCentered style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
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
  flexible: { flexGrow: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
