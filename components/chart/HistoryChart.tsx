import { memo, useMemo } from "react";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useChartCursor } from "@/hooks/chart/useChartCursor";
import { useTimeAxis } from "@/hooks/chart/useTimeAxis";
import type { Viewport } from "@/hooks/chart/useViewport";
import type { Localization } from "@/types/common/localization.types";
import type { HistoryRecord } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import {
  buildHistoryPanels,
  listChartedQuantities,
} from "@/utils/chart/historyPanels";
import {
  describeRecordTime,
  describeRecordValue,
} from "@/utils/chart/readingText";
import { ChartLegend } from "./ChartLegend";
import { CursorReadout, type CursorText } from "./CursorReadout";
import { InteractivePlot } from "./InteractivePlot";

function describeRecord(
  record: HistoryRecord,
  view: HistoryView,
  localization: Localization,
): CursorText {
  return {
    figures: listChartedQuantities(view).map((quantity) =>
      describeRecordValue(quantity, record, view, localization),
    ),
    caption: describeRecordTime(record, view, localization),
  };
}

interface HistoryChartProps {
  placeId: PlaceId;
  view: HistoryView;
  viewport: Viewport;
}

export const HistoryChart = memo(function HistoryChart({
  placeId,
  view,
  viewport,
}: HistoryChartProps) {
  const localization = useLocalization();
  const palette = usePalette();
  const { axis, handleLayout } = useTimeAxis(viewport, view.span);
  const panels = useMemo(
    () => buildHistoryPanels(view, axis, localization, palette),
    [view, axis, localization, palette],
  );
  const { cursor, moveCursor } = useChartCursor([placeId], [view], axis.span);
  const record = cursor?.records[0];

  return (
    <AppCard>
      <AppText variant="label">
        {localization.formatter.formatSpan(axis.span)}
      </AppText>
      <ChartLegend view={view} />
      <CursorReadout
        text={record ? describeRecord(record, view, localization) : null}
      />
      <InteractivePlot
        panels={panels}
        axis={axis}
        viewport={viewport}
        cursor={cursor}
        onMoveCursor={moveCursor}
        onLayout={handleLayout}
      />
    </AppCard>
  );
});
