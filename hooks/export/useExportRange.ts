import { useMemo, useState } from "react";
import { MINUTE_SECONDS } from "@/constants/time";
import { useCurrentMinute } from "@/hooks/common/useCurrentMinute";
import type { RangeOption, TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import { resolvePeriod } from "@/utils/place/period";
import { widenToLocalDays } from "@/utils/time/pickedSpan";

export type ExportRange = ReturnType<typeof useExportRange>;

export function useExportRange(places: Place[]) {
  // The end of the minute, so that a preset includes a record that has just arrived.
  const now = useCurrentMinute() + MINUTE_SECONDS - 1;
  const [option, selectOption] = useState<RangeOption>("all");
  const [pickedSpan, setPickedSpan] = useState(() =>
    widenToLocalDays(resolvePeriod(places, "all", now)),
  );

  return useMemo(() => {
    const span =
      option === "dates" ? pickedSpan : resolvePeriod(places, option, now);
    return {
      option,
      period: option === "dates" ? pickedSpan : option,
      /** A preset moves once a minute, so that it stays the same between renders and matches the shared file. */
      span,
      isReversed: span.from > span.to,
      selectOption,
      pickSpan(picked: TimeSpan): void {
        selectOption("dates");
        setPickedSpan(picked);
      },
    };
  }, [places, option, pickedSpan, now]);
}
