import { useCallback, useState } from "react";
import { useSelection } from "@/hooks/common/useSelection";
import { chartApi } from "@/store/api/chart.api";
import { selectOutcome } from "@/store/api/queryOutcome";
import type { Excursion } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";

const PAGE_ROW_COUNT = 30;

export const EXCURSION_ORDERS = ["longest", "farthest", "newest"] as const;

interface ListFilter {
  isUnnotedOnly: boolean;
  order: (typeof EXCURSION_ORDERS)[number];
  maxCount: number;
}

export type ExcursionList = ReturnType<typeof useExcursionList>;

export function getExcursionKey({
  kind,
  firstAt,
  runCount,
}: Excursion): string {
  return `${kind}/${firstAt}/${runCount}`;
}

export function useExcursionList(
  place: Place,
  span: TimeSpan,
  startsUnnotedOnly: boolean,
) {
  const [filter, setFilter] = useState<ListFilter>({
    isUnnotedOnly: startsUnnotedOnly,
    order: "longest",
    maxCount: PAGE_ROW_COUNT,
  });
  const { data, error, isPending, refetch } =
    chartApi.useReadExcursionListQuery(
      { placeId: place.id, span, includesTotals: true, ...filter },
      { selectFromResult: selectOutcome },
    );
  const list = place.refreshProgress === null && !error ? data : undefined;
  const excursions = list?.excursions ?? [];
  const { isSelected, toggleId, setAllSelected } = useSelection(
    excursions.map(getExcursionKey),
  );

  return {
    filter,
    excursions,
    /** Undefined until the first load, and while the excursions are being worked out. */
    totals: list?.totals,
    error,
    isPending,
    selected: excursions.filter((excursion) =>
      isSelected(getExcursionKey(excursion)),
    ),
    toggleExcursion: useCallback(
      (excursion: Excursion) => toggleId(getExcursionKey(excursion)),
      [toggleId],
    ),
    clearSelection: () => setAllSelected(false),
    changeFilter: (changes: Partial<ListFilter>) =>
      setFilter({ ...filter, ...changes, maxCount: PAGE_ROW_COUNT }),
    loadNextPage(): void {
      if (excursions.length === filter.maxCount)
        setFilter({ ...filter, maxCount: filter.maxCount + PAGE_ROW_COUNT });
    },
    reloadList: () => void refetch(),
  };
}
