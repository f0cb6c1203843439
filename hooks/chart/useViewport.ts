import { useMemo, useState, type Dispatch, type SetStateAction } from "react";
import { MINUTE_SECONDS } from "@/constants/time";
import { useClock } from "@/hooks/common/useClock";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { transformSpan, type ViewportTransform } from "@/utils/chart/viewport";
import { floorTime, getPresetSpan } from "@/utils/time/timeSpan";

const MIN_VISIBLE_STEP_COUNT = 5;
const ZOOM_BUTTON_SCALE = 2;
/** An excursion fills this fraction of the view when it is zoomed to. */
const FOCUS_FRACTION = 0.4;

interface ViewportState {
  /** A preset follows new records. Dates may end in the future. */
  range: RangePreset | TimeSpan;
  /** Absent while the range's own span is shown. */
  zoomedSpan?: TimeSpan;
  /** Where the pinch that sets `zoomedSpan` started. */
  pinch?: { span: TimeSpan; fraction: number };
  isPinching?: boolean;
}

export type Viewport = ReturnType<typeof createViewport>;

/** Time that has not passed yet is not missing, so `dates` are cut at the present minute. At least a minute remains. */
function computeElapsedEnd(
  dates: TimeSpan,
  newestRecordAt: UnixSeconds,
  now: UnixSeconds,
): UnixSeconds {
  const latestTime = Math.max(
    floorTime(now, MINUTE_SECONDS),
    newestRecordAt,
    dates.from + MINUTE_SECONDS,
  );
  return Math.min(dates.to, latestTime);
}

function createViewport(
  { range, zoomedSpan, pinch, isPinching = false }: ViewportState,
  setState: Dispatch<SetStateAction<ViewportState>>,
  historySpan: TimeSpan,
  rangeEndAt: UnixSeconds,
  stepSeconds: number,
) {
  const minSpanSeconds = Math.max(
    MINUTE_SECONDS,
    MIN_VISIBLE_STEP_COUNT * stepSeconds,
  );
  const isSingleInstant = historySpan.from === historySpan.to;
  const recordedSpan = isSingleInstant
    ? { from: historySpan.to - minSpanSeconds, to: historySpan.to }
    : historySpan;
  const rangeSpan =
    typeof range === "string"
      ? getPresetSpan(range, recordedSpan)
      : { from: range.from, to: rangeEndAt };
  const span = zoomedSpan ?? rangeSpan;
  const fullSpan = {
    from: Math.min(rangeSpan.from, recordedSpan.from),
    to: Math.max(rangeSpan.to, recordedSpan.to),
  };

  const applyTransform = (
    baseSpan: TimeSpan,
    transform: Partial<ViewportTransform>,
  ) =>
    transformSpan(
      baseSpan,
      { scale: 1, fromFraction: 0.5, toFraction: 0.5, ...transform },
      { fullSpan, minSpanSeconds },
    );
  const showSpan = (
    baseSpan: TimeSpan,
    transform: Partial<ViewportTransform>,
  ) => setState({ range, zoomedSpan: applyTransform(baseSpan, transform) });

  return {
    span,
    range,
    newestRecordAt: historySpan.to,
    isZoomed: zoomedSpan !== undefined,
    isPinching,
    isSetByPinch: pinch !== undefined,
    canZoomIn: span.to - span.from > minSpanSeconds,
    canPanEarlier: span.from > fullSpan.from,
    canPanLater: span.to < fullSpan.to,
    selectRange: (selected: RangePreset | TimeSpan) =>
      setState({ range: selected }),
    resetZoom: () => setState({ range }),
    zoomIn: (fraction: number) =>
      showSpan(span, {
        scale: ZOOM_BUTTON_SCALE,
        fromFraction: fraction,
        toFraction: fraction,
      }),
    zoomOut: () => showSpan(span, { scale: 1 / ZOOM_BUTTON_SCALE }),
    panEarlier: () => showSpan(span, { toFraction: 1 }),
    panLater: () => showSpan(span, { toFraction: 0 }),
    focusSpan: (target: TimeSpan) =>
      showSpan(target, { scale: FOCUS_FRACTION }),
    startPinch: (fraction: number) =>
      setState({
        range,
        zoomedSpan,
        pinch: { span, fraction },
        isPinching: true,
      }),
    updatePinch: (scale: number, toFraction: number) =>
      setState((state) => {
        if (!state.pinch) return state;
        const transform = {
          scale,
          fromFraction: state.pinch.fraction,
          toFraction,
        };
        return {
          ...state,
          zoomedSpan: applyTransform(state.pinch.span, transform),
        };
      }),
    endPinch: () => setState((state) => ({ ...state, isPinching: false })),
  };
}

/** Holds the visible span of a chart. Fractions are positions across the plot, from 0 to 1. */
export function useViewport(
  { from, to }: TimeSpan,
  stepSeconds: number,
): Viewport {
  const [state, setState] = useState<ViewportState>({ range: "all" });
  const rangeEndAt = useClock((nowMs) =>
    typeof state.range === "string"
      ? to
      : computeElapsedEnd(state.range, to, nowMs / 1000),
  );
  return useMemo(
    () =>
      createViewport(state, setState, { from, to }, rangeEndAt, stepSeconds),
    [state, from, to, rangeEndAt, stepSeconds],
  );
}
