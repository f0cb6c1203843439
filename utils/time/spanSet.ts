// A span set is a list of spans in time order that do not overlap.
import { bisector, sort, sum } from "d3-array";
import type { TimeSpan } from "@/types/history/record.types";
import { intersectSpans } from "./timeSpan";

const endBisector = bisector((span: TimeSpan) => span.to);

export function sortSpans<Span extends TimeSpan>(spans: Span[]): Span[] {
  return sort(spans, (span) => span.from);
}

export function widenSpan({ from, to }: TimeSpan, seconds: number): TimeSpan {
  return { from: from - seconds, to: to + seconds };
}

export function sumSpanSeconds(spans: TimeSpan[]): number {
  return sum(spans, ({ from, to }) => to + 1 - from);
}

/** Returns the span set that covers the same time as `spans`. */
export function unionSpans(spans: TimeSpan[]): TimeSpan[] {
  const union: TimeSpan[] = [];
  for (const { from, to } of sortSpans(spans)) {
    const last = union.at(-1);
    if (last && from <= last.to + 1) last.to = Math.max(last.to, to);
    else if (from <= to) union.push({ from, to });
  }
  return union;
}

/** Returns the parts of `spans` inside `bounds`, with their other properties. */
export function clipSpans<Span extends TimeSpan>(
  spans: Span[],
  bounds: TimeSpan,
): Span[] {
  return spans.flatMap((span) => {
    const overlap = intersectSpans(span, bounds);
    return overlap ? [{ ...span, ...overlap }] : [];
  });
}

/** Returns the parts of `spans` outside the span set `removed`, with their other properties. */
export function subtractSpans<Span extends TimeSpan>(
  spans: Span[],
  removed: TimeSpan[],
): Span[] {
  return spans.flatMap((span) => {
    const parts: Span[] = [];
    let { from } = span;
    let index = endBisector.left(removed, from);
    for (; index < removed.length && removed[index].from <= span.to; index++) {
      if (removed[index].from > from)
        parts.push({ ...span, from, to: removed[index].from - 1 });
      from = removed[index].to + 1;
    }
    if (from <= span.to) parts.push({ ...span, from });
    return parts;
  });
}

export function overlapsSpanSet(span: TimeSpan, spanSet: TimeSpan[]): boolean {
  const candidate = spanSet.at(endBisector.left(spanSet, span.from));
  return candidate !== undefined && candidate.from <= span.to;
}
