import { StyleSheet, View, type ViewProps } from "react-native";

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
  gap = 8,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[{ gap }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({ isWrapping, isSpread, style, ...columnProps }: RowProps) {
  return (
    <Column
      {...columnProps}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  wrapping: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
