import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Hundredths, Quantity } from "@/types/sensor/measurement.types";

interface ReadingValueProps {
  quantity: Quantity;
  value: Hundredths | null;
  variant: "readingLarge" | "reading" | "readingSmall";
}

export function ReadingValue({ quantity, value, variant }: ReadingValueProps) {
  const { formatter } = useLocalization();
  return (
    <View style={styles.container}>
      <AppText variant={variant}>
        {formatter.formatValue(quantity, value)}
        <AppText
          variant={variant === "readingLarge" ? "unitLarge" : "unit"}
          isMuted
        >{` ${formatter.getUnitSymbol(quantity)}`}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: "100%" } });
