import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";
import { chartApi } from "@/store/api/chart.api";
import { selectOutcome } from "@/store/api/queryOutcome";
import type { TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { PlaceId } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { alignCursorRecords } from "@/utils/chart/cursorRecords";
import { containsTime } from "@/utils/time/timeSpan";

interface CursorTarget {
  time: UnixSeconds;
  span: TimeSpan;
}

/** Loads the stored records under the cursor, one query at a time. The cursor keeps its time when the span changes. */
export function useChartCursor(
  placeIds: PlaceId[],
  views: HistoryView[],
  span: TimeSpan,
) {
  const [target, setTarget] = useState<CursorTarget | null>(null);
  const [requested, setRequested] = useState(target);
  const { data, isPending } = chartApi.useReadNearestRecordsQuery(
    requested ? { placeIds, ...requested } : skipToken,
    { selectFromResult: selectOutcome },
  );
  if (target !== requested && !(requested && isPending)) setRequested(target);

  const cursor = data && alignCursorRecords(data.records, views, data.time);
  const isInView = cursor?.records.some(
    (record) => record && containsTime(span, record.timestamp),
  );
  return {
    cursor: cursor && isInView ? cursor : null,
    moveCursor(time: UnixSeconds): void {
      if (time !== target?.time) setTarget({ time, span });
    },
  };
}
