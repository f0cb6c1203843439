import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { DAY_SECONDS } from "@/constants/time";
import { historyApi } from "@/store/api/history.api";
import type { HistoryView } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import { getLocalDaySpan } from "@/utils/time/timeSpan";
import { DayRow } from "./DayRow";

const PAGE_DAY_COUNT = 7;

interface DayCardProps {
  placeId: PlaceId;
  /** Must hold at least one record. */
  view: HistoryView;
}

export const DayCard = memo(function DayCard({ placeId, view }: DayCardProps) {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const { statistics } = view;
  const columns = view.isSpotData ? view.spotColumns : view.columns;
  const { firstAt } = columns[0];
  const { lastAt } = columns[columns.length - 1];
  const from = Math.max(
    firstAt,
    getLocalDaySpan(lastAt - (dayCount - 1) * DAY_SECONDS).from,
  );
  const { data: days = [], error } = historyApi.useReadDaysQuery({
    placeId,
    span: { from, to: lastAt },
  });
  const quantity = statistics.temperature ? "temperature" : "humidity";

  return (
    <AppCard title={t("statistics.byDay")}>
      <ErrorNotice error={error} />
      {days.toReversed().map((day) => (
        <DayRow key={day.span.from} day={day} quantity={quantity} />
      ))}
      {from > firstAt && (
        <AppButton
          variant="text"
          label={t("common.showMore")}
          onPress={() => setDayCount(dayCount + 4 * PAGE_DAY_COUNT)}
        />
      )}
    </AppCard>
  );
});
