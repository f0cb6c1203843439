import { memo } from "react";
import Svg, { Line } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Dot } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { QUANTITIES } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";

interface ChartLegendProps {
  hasLimits: boolean;
  hasUncertainSpans: boolean;
}

export const ChartLegend = memo(function ChartLegend({
  hasLimits,
  hasUncertainSpans,
}: ChartLegendProps) {
  const { t, formatter } = useLocalization();
  const { series, tones } = usePalette();
  return (
    <Row gap={12} isWrapping>
      {QUANTITIES.map((quantity) => (
        <Row key={quantity} gap={5}>
          <Dot color={series[quantity]} />
          <AppText variant="caption" isMuted>
            {t(`quantity.${quantity}`)} {formatter.getUnitSymbol(quantity)}
          </AppText>
        </Row>
      ))}
      {hasLimits && (
        <Row gap={5}>
          <Svg width={15} height={2}>
            {[0, 9].map((x) => (
              <Line
                key={x}
                x1={x}
                x2={x + 6}
                y1={1}
                y2={1}
                stroke={tones.alarm.mark}
                strokeWidth={2}
              />
            ))}
          </Svg>
          <AppText variant="caption" isMuted>
            {t("chart.limitLegend")}
          </AppText>
        </Row>
      )}
      {hasUncertainSpans && (
        <Row gap={5}>
          <Dot color={tones.warning.mark} />
          <AppText variant="caption" isMuted>
            {t("doubt.legend")}
          </AppText>
        </Row>
      )}
    </Row>
  );
});
