import { useMemo } from "react";
import { CursorReadout } from "@/components/chart/CursorReadout";
import { InteractivePlot } from "@/components/chart/InteractivePlot";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useChartCursor } from "@/hooks/chart/useChartCursor";
import { useTimeAxis } from "@/hooks/chart/useTimeAxis";
import type { Viewport } from "@/hooks/chart/useViewport";
import type { HistoryView } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import { buildComparisonPanel } from "@/utils/chart/comparisonPanel";
import { describeRecordValue } from "@/utils/chart/readingText";
import { MISSING_VALUE } from "@/utils/format/formatter";
import { LegendRow } from "./LegendRow";

interface ComparisonChartProps {
  placeIds: PlaceId[];
  names: string[];
  views: HistoryView[];
  viewport: Viewport;
}

export function ComparisonChart({
  placeIds,
  names,
  views,
  viewport,
}: ComparisonChartProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const palette = usePalette();
  const { axis, handleLayout } = useTimeAxis(viewport, views[0].span);
  const panel = useMemo(
    () => buildComparisonPanel(views, axis, localization, palette),
    [views, axis, localization, palette],
  );
  const { cursor, moveCursor } = useChartCursor(placeIds, views, axis.span);
  const cursorText = cursor && {
    figures: [{ text: formatter.formatDateTime(cursor.time) }],
    caption: t("compare.cursorCaption"),
  };
  const readings = cursor?.records.map((record, index) =>
    record
      ? describeRecordValue("temperature", record, views[index], localization)
      : { text: MISSING_VALUE },
  );

  return (
    <AppCard>
      <AppText variant="label">{formatter.formatSpan(axis.span)}</AppText>
      <AppText
        variant="caption"
        isMuted
      >{`${t("quantity.temperature")} ${formatter.getUnitSymbol("temperature")}`}</AppText>
      <InteractivePlot
        panels={[panel]}
        axis={axis}
        viewport={viewport}
        cursor={cursor}
        onMoveCursor={moveCursor}
        onLayout={handleLayout}
      />
      <CursorReadout text={cursorText} />
      <Column gap={6}>
        {names.map((name, index) => (
          <LegendRow
            key={placeIds[index]}
            index={index}
            name={name}
            {...readings?.[index]}
          />
        ))}
      </Column>
    </AppCard>
  );
}
