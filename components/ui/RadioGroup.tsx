import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { createStyleHook } from "@/contexts/PaletteContext";
import { AppText } from "./AppText";

/** `segments` share one track. `chips` stand apart, for longer lists. `tiles` fill rows, and have room for a hint. */
type Appearance = "segments" | "chips" | "tiles";

interface RadioOptionProps {
  index: number;
  label: string;
  hint?: string;
  isSelected: boolean;
  appearance: Appearance;
  isDisabled?: boolean;
  onSelect(index: number): void;
}

const RadioOption = memo(function RadioOption({
  index,
  label,
  hint,
  isSelected,
  appearance,
  isDisabled,
  onSelect,
}: RadioOptionProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(index)}
      style={({ pressed }) => [
        styles.option,
        styles[appearance],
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
      {hint !== undefined && (
        <AppText
          variant="caption"
          tone={isSelected ? "onBrand" : undefined}
          isCentered
        >
          {hint}
        </AppText>
      )}
    </Pressable>
  );
});

interface RadioGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  getOptionLabel(option: Value): string;
  getOptionHint?(option: Value): string;
  onChange(option: Value): void;
  appearance?: Appearance;
  isDisabled?: boolean;
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  getOptionLabel,
  getOptionHint,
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
          hint={getOptionHint?.(option)}
          isSelected={option === value}
          appearance={appearance}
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
    segments: { flexGrow: 1, paddingHorizontal: 6, borderRadius: 9 },
    chips: {
      paddingHorizontal: 14,
      borderRadius: 22,
      backgroundColor: palette.track,
    },
    tiles: {
      flexGrow: 1,
      minWidth: "48%",
      gap: 2,
      paddingHorizontal: 8,
      paddingVertical: 8,
      borderRadius: 12,
      backgroundColor: palette.track,
    },
    selected: { backgroundColor: palette.brand },
    pressed: { opacity: PRESSED_OPACITY },
  }),
);
