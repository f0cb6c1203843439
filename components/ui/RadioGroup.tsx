import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { createStyleHook } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";

interface RadioOptionProps {
  index: number;
  label: string;
  isSelected: boolean;
  isSegmented: boolean;
  isDisabled?: boolean;
  onSelect(index: number): void;
}

const RadioOption = memo(function RadioOption({
  index,
  label,
  isSelected,
  isSegmented,
  isDisabled,
  onSelect,
}: RadioOptionProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(index)}
      style={({ pressed }) => [
        styles.option,
        isSegmented ? styles.segment : styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText
        variant="label"
        tone={isSelected ? "onBrand" : undefined}
        isCentered
      >
        {label}
      </AppText>
    </Pressable>
  );
});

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
  const selectOption = useLatestCallback((index: number) =>
    onChange(options[index]),
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isSegmented ? styles.track : styles.chipGroup]}
    >
      {options.map((option, index) => (
        <RadioOption
          key={index}
          index={index}
          label={getOptionLabel(option)}
          isSelected={option === value}
          isSegmented={isSegmented}
          isDisabled={isDisabled}
          onSelect={selectOption}
        />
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
    pressed: { opacity: PRESSED_OPACITY },
  }),
);
