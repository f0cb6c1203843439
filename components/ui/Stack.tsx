import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

const DEFAULT_GAP = 8;

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Takes the remaining width of the enclosing row. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  isWrapping?: boolean;
  isSpread?: boolean;
}

export function Column({
  gap = DEFAULT_GAP,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[getGapStyle(gap), isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  gap = DEFAULT_GAP,
  isFlexible,
  isWrapping,
  isSpread,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        getGapStyle(gap),
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const stylesByGap: Record<number, ViewStyle> = {};

function getGapStyle(gap: number): ViewStyle {
  stylesByGap[gap] ??= StyleSheet.create({ spaced: { gap } }).spaced;
  return stylesByGap[gap];
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
