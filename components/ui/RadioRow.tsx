import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import type { Choice } from "@/types/common/choice.types";
import { ActionIcon } from "./Icon";
import { RowLabel } from "./RowLabel";

interface RadioRowProps extends Choice {
  isSelected: boolean;
  onSelect(id: string): void;
}

export const RadioRow = memo(function RadioRow({
  id,
  label,
  hint,
  isSelected,
  onSelect,
}: RadioRowProps) {
  const { brand, outline } = usePalette();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      onPress={() => onSelect(id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ActionIcon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        color={isSelected ? brand : outline}
        size={26}
      />
      <RowLabel label={label} hint={hint} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
