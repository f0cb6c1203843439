import { endOfMonth } from "date-fns/endOfMonth";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import { useState } from "react";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { resolvePeriod } from "@/utils/place/period";
import { getCurrentTime, getLocalDaySpan } from "@/utils/time/timeSpan";

export type RangeOption = RangePreset | "dates";

export function useExportRange(places: Place[]) {
  const [{ option, selectedAt }, setSelection] = useState(() => ({
    option: "all" as RangeOption,
    selectedAt: getCurrentTime(),
  }));
  const historySpan = resolvePeriod(places, "all", selectedAt);
  const [dates, setDates] = useState({
    from: fromUnixTime(historySpan.from),
    to: fromUnixTime(historySpan.to),
  });

  function getSpanAt(now: UnixSeconds): TimeSpan {
    if (option !== "dates") return resolvePeriod(places, option, now);
    return {
      from: getLocalDaySpan(getUnixTime(dates.from)).from,
      to: getLocalDaySpan(getUnixTime(dates.to)).to,
    };
  }

  return {
    option,
    selectOption: (selected: RangeOption) =>
      setSelection({ option: selected, selectedAt: getCurrentTime() }),
    /** Ends at the time of selection, so that it stays the same between renders. */
    span: getSpanAt(selectedAt),
    getCurrentSpan: () => getSpanAt(getCurrentTime()),
    dates,
    setDates,
    selectLastMonth(): void {
      const from = startOfMonth(subMonths(new Date(), 1));
      setDates({ from, to: endOfMonth(from) });
    },
  };
}
