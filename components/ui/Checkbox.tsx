import { Pressable, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { ActionIcon } from "./Icon";
import { RowLabel } from "./RowLabel";

interface CheckboxProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  hint,
  isChecked,
  onChange,
  isLabelHidden,
}: CheckboxProps) {
  const { brand, outline } = usePalette();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <ActionIcon
        name={isChecked ? "checkbox" : "square-outline"}
        color={isChecked ? brand : outline}
        size={26}
      />
      {!isLabelHidden && <RowLabel label={label} hint={hint} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
