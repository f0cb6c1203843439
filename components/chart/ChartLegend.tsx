import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { SHADE_OPACITY } from "@/constants/chart";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { HistoryView } from "@/types/history/statistics.types";
import { listChartedQuantities } from "@/utils/chart/historyPanels";
import { holdsRanges } from "@/utils/chart/polylines";

interface LegendItemProps {
  symbol: keyof ReturnType<typeof useSymbolStyles>;
  label: string;
}

const LegendItem = memo(function LegendItem({
  symbol,
  label,
}: LegendItemProps) {
  const symbolStyles = useSymbolStyles();
  return (
    <Row gap={5}>
      <View style={symbolStyles[symbol]} />
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
    </Row>
  );
});

interface ChartLegendProps {
  view: HistoryView;
}

export const ChartLegend = memo(function ChartLegend({
  view,
}: ChartLegendProps) {
  const { t, formatter } = useLocalization();
  return (
    <View style={styles.legend}>
      {listChartedQuantities(view).map((quantity) => (
        <LegendItem
          key={quantity}
          symbol={quantity}
          label={`${t(`quantity.${quantity}`)} ${formatter.getUnitSymbol(quantity)}`}
        />
      ))}
      {view.limitPeriods.length > 0 && (
        <LegendItem symbol="limit" label={t("chart.limitLegend")} />
      )}
      {view.excursionBands.length > 0 && (
        <LegendItem symbol="excursion" label={t("report.day.excursion")} />
      )}
      {view.columns.some(holdsRanges) && (
        <LegendItem symbol="range" label={t("chart.rangeLegend")} />
      )}
      {view.spotColumns.length > 0 && (
        <LegendItem symbol="spot" label={t("chart.spotLegend")} />
      )}
      {view.notInUseSpans.length > 0 && (
        <LegendItem symbol="notInUse" label={t("place.status.notInUse")} />
      )}
      {view.uncertainSpans.length > 0 && (
        <LegendItem symbol="uncertain" label={t("doubt.legend")} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, rowGap: 4 },
});

const useSymbolStyles = createStyleHook(({ series, tones }) => {
  const dot = { width: 8, height: 8, borderRadius: 4 };
  const shade = {
    width: 12,
    height: 12,
    borderRadius: 3,
    opacity: 2 * SHADE_OPACITY,
  };
  return StyleSheet.create({
    temperature: { ...dot, backgroundColor: series.temperature },
    humidity: { ...dot, backgroundColor: series.humidity },
    // The two borders are the dashes.
    limit: {
      width: 15,
      height: 2,
      borderLeftWidth: 6,
      borderRightWidth: 6,
      borderColor: tones.alarm.mark,
    },
    spot: { ...dot, borderWidth: 2, borderColor: series.temperature },
    excursion: { ...shade, backgroundColor: tones.alarm.mark },
    range: { ...shade, backgroundColor: series.temperature },
    notInUse: { ...shade, backgroundColor: tones.neutral.mark },
    uncertain: { ...shade, backgroundColor: tones.warning.mark },
  });
});
