import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { createStyleHook } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface RadioGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  getOptionLabel(option: Value): string;
  onChange(option: Value): void;
  /** `segments` share one track. `chips` stand apart, for longer lists. */
  appearance?: "segments" | "chips";
  isDisabled?: boolean;
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  appearance = "segments",
  isDisabled,
}: RadioGroupProps<Value>) {
  const styles = useStyles();
  const isSegmented = appearance === "segments";
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isSegmented ? styles.track : styles.chipGroup]}
    >
      {options.map((option, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          disabled={isDisabled}
          onPress={() => onChange(option)}
          style={({ pressed }) => [
            styles.option,
            isSegmented ? styles.segment : styles.chip,
            option === value && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <AppText
            variant="label"
            isCentered
            style={option === value && styles.selectedText}
          >
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    group: { flexDirection: "row", flexWrap: "wrap" },
    track: { padding: 3, borderRadius: 12, backgroundColor: palette.track },
    chipGroup: { gap: 8 },
    option: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: "100%",
      paddingVertical: 4,
      justifyContent: "center",
    },
    segment: { flexGrow: 1, paddingHorizontal: 6, borderRadius: 9 },
    chip: {
      paddingHorizontal: 14,
      borderRadius: 22,
      backgroundColor: palette.track,
    },
    selected: { backgroundColor: palette.brand },
    selectedText: { color: palette.onBrand },
    pressed: { opacity: PRESSED_OPACITY },
  }),
);
