import { StyleSheet, Switch } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";
import { RowLabel } from "./RowLabel";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const { brand, outline, switchThumb } = usePalette();
  // react-native-web reads `activeThumbColor` for the on state.
  const thumbColors = {
    thumbColor: switchThumb,
    activeThumbColor: switchThumb,
  };
  return (
    <Row>
      {/* The label extends the touch target. Screen readers use the switch itself. */}
      <Touchable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowLabel label={label} hint={hint} />
      </Touchable>
      <Switch
        {...thumbColors}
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
