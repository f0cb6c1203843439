import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";

interface UnitSuffixProps {
  unit: string;
}

export function UnitSuffix({ unit }: UnitSuffixProps) {
  return (
    <AppText isMuted style={styles.unit}>
      {unit}
    </AppText>
  );
}

const styles = StyleSheet.create({ unit: { flexShrink: 0, paddingRight: 12 } });
