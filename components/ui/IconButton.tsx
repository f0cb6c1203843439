import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { createStyleHook, usePalette } from "@/contexts/PaletteContext";
import { ActionIcon, MeasurementIcon, type ActionIconName } from "./Icon";

interface IconButtonProps {
  icon: ActionIconName | "plus-minus-variant";
  label: string;
  onPress(): void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = "good",
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const color = usePalette().tones[tone].text;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {icon === "plus-minus-variant" ? (
        <MeasurementIcon name={icon} color={color} size={24} />
      ) : (
        <ActionIcon name={icon} color={color} size={24} />
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      borderRadius: MIN_TOUCH_SIZE / 2,
      alignItems: "center",
      justifyContent: "center",
    },
    pressed: { backgroundColor: palette.track },
    disabled: { opacity: DISABLED_OPACITY },
  }),
);
