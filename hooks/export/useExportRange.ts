import { useMemo, useState } from "react";
import { useCurrentMinute } from "@/hooks/common/useCurrentMinute";
import type { RangeOption, TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import { resolvePeriod } from "@/utils/place/period";
import { widenToLocalDays } from "@/utils/time/pickedSpan";
import { getCurrentTime } from "@/utils/time/timeSpan";

export type ExportRange = ReturnType<typeof useExportRange>;

export function useExportRange(places: Place[]) {
  const [selection, setSelection] = useState(() => ({
    option: "all" as RangeOption,
    selectedAt: getCurrentTime(),
    pickedSpan: widenToLocalDays(
      resolvePeriod(places, "all", getCurrentTime()),
    ),
  }));
  const currentMinute = useCurrentMinute();

  return useMemo(() => {
    const { option, selectedAt, pickedSpan } = selection;
    const span =
      option === "dates"
        ? pickedSpan
        : resolvePeriod(places, option, Math.max(selectedAt, currentMinute));
    return {
      option,
      period: option === "dates" ? pickedSpan : option,
      /** A preset moves once a minute, so that it stays the same between renders and matches the shared file. */
      span,
      isReversed: span.from > span.to,
      selectOption: (selected: RangeOption) =>
        setSelection({
          pickedSpan,
          option: selected,
          selectedAt: getCurrentTime(),
        }),
      pickSpan: (picked: TimeSpan) =>
        setSelection({ selectedAt, option: "dates", pickedSpan: picked }),
    };
  }, [places, selection, currentMinute]);
}
