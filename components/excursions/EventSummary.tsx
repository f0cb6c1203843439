import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { EventText } from "@/utils/format/excursionText";

export const EventSummary = memo(function EventSummary({
  title,
  facts,
  period,
}: EventText) {
  return (
    <View style={styles.summary}>
      <AppText variant="strongLabel">{title}</AppText>
      <AppText variant="detail">{facts}</AppText>
      <AppText variant="caption" isMuted>
        {period}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ summary: { flexShrink: 1, gap: 2 } });
