import { useState } from "react";
import { MINUTE_SECONDS } from "@/constants/time";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import { transformSpan, type ViewportTransform } from "@/utils/chart/viewport";
import { getPresetSpan } from "@/utils/time/timeSpan";

const MIN_VISIBLE_STEP_COUNT = 5;
const ZOOM_BUTTON_SCALE = 2;
/** An excursion fills this fraction of the view when it is zoomed to. */
const FOCUS_FRACTION = 0.4;

interface ViewportState {
  preset: RangePreset;
  /** Null while the preset's own span is shown, which then follows new records. */
  zoomedSpan: TimeSpan | null;
  pinchStart: { span: TimeSpan; fraction: number } | null;
}

export type Viewport = ReturnType<typeof useViewport>;

/** Holds the visible span of a chart. Fractions are positions across the plot, from 0 to 1. */
export function useViewport(historySpan: TimeSpan, medianStepSeconds: number) {
  const [{ preset, zoomedSpan }, setState] = useState<ViewportState>({
    preset: "all",
    zoomedSpan: null,
    pinchStart: null,
  });
  const minSpanSeconds = Math.max(
    MINUTE_SECONDS,
    MIN_VISIBLE_STEP_COUNT * medianStepSeconds,
  );
  const isSingleInstant = historySpan.from === historySpan.to;
  const recordedSpan = isSingleInstant
    ? { from: historySpan.to - minSpanSeconds, to: historySpan.to }
    : historySpan;
  const presetSpan = getPresetSpan(preset, recordedSpan);
  const span = zoomedSpan ?? presetSpan;
  const fullSpan = {
    from: Math.min(presetSpan.from, recordedSpan.from),
    to: recordedSpan.to,
  };
  const bounds = { fullSpan, minSpanSeconds };

  function showSpan(
    baseSpan: TimeSpan,
    transform: Partial<ViewportTransform>,
  ): void {
    const transformed = transformSpan(
      baseSpan,
      { scale: 1, fromFraction: 0.5, toFraction: 0.5, ...transform },
      bounds,
    );
    setState({ preset, zoomedSpan: transformed, pinchStart: null });
  }

  const selectPreset = (selected: RangePreset) =>
    setState({ preset: selected, zoomedSpan: null, pinchStart: null });

  return {
    span,
    preset,
    isZoomed: zoomedSpan !== null,
    canZoomIn: span.to - span.from > minSpanSeconds,
    canPanEarlier: span.from > fullSpan.from,
    canPanLater: span.to < fullSpan.to,
    selectPreset,
    resetZoom: () => selectPreset(preset),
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
      setState((state) => ({ ...state, pinchStart: { span, fraction } })),
    updatePinch: (scale: number, fraction: number) =>
      setState((state) => {
        if (!state.pinchStart) return state;
        const transform = {
          scale,
          fromFraction: state.pinchStart.fraction,
          toFraction: fraction,
        };
        return {
          ...state,
          zoomedSpan: transformSpan(state.pinchStart.span, transform, bounds),
        };
      }),
  };
}
