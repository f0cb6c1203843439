import { memo, useState } from "react";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { chartApi } from "@/store/api/chart.api";
import type { TimeSpan } from "@/types/history/record.types";
import type {
  DayStatistics,
  HistoryView,
} from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import { listDayPages } from "@/utils/chart/dayPages";
import { listChartedQuantities } from "@/utils/chart/historyPanels";
import { describeFigures } from "@/utils/chart/readingText";
import { FigureHeader, FigureRow } from "./FigureTable";

interface DayRowsProps {
  days: DayStatistics[];
  view: HistoryView;
}

const DayRows = memo(function DayRows({ days, view }: DayRowsProps) {
  const { t, formatter } = useLocalization();
  const [quantity] = listChartedQuantities(view);
  return days.toReversed().map((day, index) => (
    <FigureRow
      key={index}
      label={formatter.formatWeekday(day.span.from)}
      figures={describeFigures(quantity, day[quantity], view, formatter)}
    >
      {day.isSpotData && !view.isSpotData && (
        <AppText variant="caption" isMuted>
          {t("chart.spotLegend")}
        </AppText>
      )}
    </FigureRow>
  ));
});

interface OlderDayRowsProps {
  placeId: PlaceId;
  span: TimeSpan;
  view: HistoryView;
}

function OlderDayRows({ placeId, span, view }: OlderDayRowsProps) {
  const { data, error, refetch } = chartApi.useReadDaysQuery({ placeId, span });
  if (error)
    return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  return data && <DayRows days={data} view={view} />;
}

interface DayCardProps {
  placeId: PlaceId;
  view: HistoryView;
  /** The first page. */
  newestDays: DayStatistics[];
}

export const DayCard = memo(function DayCard({
  placeId,
  view,
  newestDays,
}: DayCardProps) {
  const { t, formatter } = useLocalization();
  const [paging, setPaging] = useState({ span: view.span, pageCount: 1 });
  const pageCount = paging.span === view.span ? paging.pageCount : 1;
  const pages = listDayPages(view, pageCount + 1);
  const [quantity] = listChartedQuantities(view);

  return (
    <AppCard title={t("statistics.byDay")}>
      <FigureHeader label={formatter.getUnitSymbol(quantity)} />
      <DayRows days={newestDays} view={view} />
      {pages.slice(1, pageCount).map((span) => (
        <OlderDayRows key={span.to} placeId={placeId} span={span} view={view} />
      ))}
      {pages.length > pageCount && (
        <AppButton
          variant="text"
          label={t("common.showMore")}
          onPress={() =>
            setPaging({ span: view.span, pageCount: pageCount + 1 })
          }
        />
      )}
    </AppCard>
  );
});
