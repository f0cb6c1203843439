import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, PRESSED_OPACITY } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { usePalette } from "@/contexts/PaletteContext";
import { ActionIcon, type MeasurementIconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { RowLabel } from "./RowLabel";

interface LinkRowProps {
  icon: MeasurementIconName;
  label: string;
  value?: string;
  tone?: Tone;
  isDisabled?: boolean;
  onPress(): void;
}

export function LinkRow({
  icon,
  label,
  value,
  tone = "good",
  isDisabled,
  onPress,
}: LinkRowProps) {
  const { mutedText } = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={value}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <IconBadge icon={icon} tone={tone} />
      <RowLabel label={label} hint={value} />
      <ActionIcon name="chevron-forward" color={mutedText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 48 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
