import { useMemo, useState, type Dispatch, type SetStateAction } from "react";
import { MINUTE_SECONDS } from "@/constants/time";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import { transformSpan, type ViewportTransform } from "@/utils/chart/viewport";
import { getPresetSpan } from "@/utils/time/timeSpan";

const MIN_VISIBLE_STEP_COUNT = 5;
const ZOOM_BUTTON_SCALE = 2;
/** An excursion fills this fraction of the view when it is zoomed to. */
const FOCUS_FRACTION = 0.4;

interface ViewportState {
  /** A preset follows new records. */
  range: RangePreset | TimeSpan;
  /** Absent while the range's own span is shown. */
  zoomedSpan?: TimeSpan;
  /** Where the pinch that sets `zoomedSpan` started. */
  pinch?: { span: TimeSpan; fraction: number };
  isPinching?: boolean;
}

export type Viewport = ReturnType<typeof createViewport>;

function createViewport(
  { range, zoomedSpan, pinch, isPinching = false }: ViewportState,
  setState: Dispatch<SetStateAction<ViewportState>>,
  historySpan: TimeSpan,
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
    typeof range === "string" ? getPresetSpan(range, recordedSpan) : range;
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
  return useMemo(
    () => createViewport(state, setState, { from, to }, stepSeconds),
    [state, from, to, stepSeconds],
  );
}
