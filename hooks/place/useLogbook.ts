import { useMemo, useState } from "react";
import { useLocalization } from "@/contexts/LocalizationContext";
import { logbookApi } from "@/store/api/logbook.api";
import { useAppSelector } from "@/store/appStore";
import { selectLogbookNames } from "@/store/placeSelectors";
import type {
  LogbookCategory,
  LogbookItem,
} from "@/types/place/logbookItem.types";
import type { LogbookItemText } from "@/types/place/logbookText.types";
import type { Place } from "@/types/place/place.types";
import { describeLogbookItem } from "@/utils/format/logbook/logbookText";

const PAGE_SIZE = 50;

export interface LogbookRow {
  item: LogbookItem;
  text: LogbookItemText;
}

/** Reads a place's logbook, newest first. `rows` is undefined until the first page has loaded. */
export function useLogbook({ id, site }: Place) {
  const localization = useLocalization();
  const names = useAppSelector(selectLogbookNames);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [category, setCategory] = useState<LogbookCategory>("all");
  // The extra item tells whether there are more.
  const { items, error, refetch } = logbookApi.useReadLogbookQuery(
    { placeId: id, category, maxCount: maxCount + 1 },
    {
      selectFromResult: (result) => ({
        items: result.data,
        error: result.error,
      }),
    },
  );
  const rows = useMemo(() => {
    const context = { ...localization, ...names, place: { id, site } };
    return items?.slice(0, maxCount).map((item): LogbookRow => ({
      item,
      text: describeLogbookItem(item, context),
    }));
  }, [items, maxCount, localization, names, id, site]);

  return {
    rows,
    category,
    setCategory,
    error,
    refetch,
    hasMore: items !== undefined && items.length > maxCount,
    showMore: () => setMaxCount(maxCount + PAGE_SIZE),
  };
}
