import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

interface RowLabelProps {
  label: string;
  hint?: string;
}

export const RowLabel = memo(function RowLabel({ label, hint }: RowLabelProps) {
  return (
    <View style={styles.label}>
      <AppText>{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ label: { flex: 1, gap: 2 } });
