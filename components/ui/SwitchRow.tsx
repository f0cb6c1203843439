import { Pressable, StyleSheet, Switch } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { RowLabel } from "./RowLabel";
import { Row } from "./Stack";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const { brand, outline, switchThumb } = usePalette();
  return (
    <Row>
      {/* The label extends the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowLabel label={label} hint={hint} />
      </Pressable>
      <Switch
        thumbColor={switchThumb}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ true: brand, false: outline }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
  },
});
