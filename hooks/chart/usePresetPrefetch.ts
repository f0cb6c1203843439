import { useEffect } from "react";
import { RANGE_PRESETS } from "@/constants/time";
import { chartApi } from "@/store/api/chart.api";
import { useAppDispatch } from "@/store/appStore";
import type { Place } from "@/types/place/place.types";
import { getPresetSpan } from "@/utils/time/timeSpan";
import { useColumnCount } from "./useColumnCount";

/** Keeps the view of each preset range loaded, so that choosing one draws it in the same commit. */
export function usePresetPrefetch(
  { id, span }: Place,
  isEnabled: boolean,
): void {
  const dispatch = useAppDispatch();
  const columnCount = useColumnCount();
  useEffect(() => {
    if (!isEnabled || !span) return;
    const subscriptions = RANGE_PRESETS.map((preset) =>
      dispatch(
        chartApi.endpoints.readViews.initiate({
          placeIds: [id],
          span: getPresetSpan(preset, span),
          columnCount,
        }),
      ),
    );
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
  }, [dispatch, isEnabled, id, span, columnCount]);
}
