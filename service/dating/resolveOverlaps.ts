import { bisector } from "d3-array";
import type { RunEstimate } from "@/types/history/dating.types";
import type { DatedRun } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { intersectSpans } from "@/utils/time/timeSpan";

/** Two readings of one moment can put neighbouring runs this far out of order. */
const MAX_ROUNDING_SECONDS = 10;

const spanBisector = bisector((span: TimeSpan) => span.from);

function moveSpan({ from, to }: TimeSpan, seconds: number): TimeSpan {
  return { from: from + seconds, to: to + seconds };
}

/** Moves each uncertain run after the run before it, and then before the run after it. */
function orderUncertainRuns(runs: RunEstimate[]): void {
  let previousEnd = -Infinity;
  for (const run of runs) {
    if (run.span && run.doubt && run.span.from <= previousEnd)
      run.span = moveSpan(run.span, previousEnd + 1 - run.span.from);
    previousEnd = run.span?.to ?? previousEnd;
  }
  let nextStart = Infinity;
  for (const run of runs.toReversed()) {
    if (run.span && run.doubt && run.span.to >= nextStart)
      run.span = moveSpan(run.span, nextStart - 1 - run.span.to);
    nextStart = run.span?.from ?? nextStart;
  }
}

/** Compresses a run into the free time around its middle. With less than half of the time that it needs, it gets none. */
function reserveSpan(reserved: TimeSpan[], run: RunEstimate): void {
  if (!run.span) return;
  const { from, to } = run.span;
  const index = spanBisector.right(reserved, (from + to) / 2);
  const span = intersectSpans(run.span, {
    from: index > 0 ? reserved[index - 1].to + 1 : 0,
    to: (reserved.at(index)?.from ?? Infinity) - 1,
  });
  const lostSeconds = span ? to - from - (span.to - span.from) : Infinity;
  if (!span || lostSeconds > (to - from) / 2) {
    run.span = null;
    run.doubt ??= { cause: "conflict", seconds: null };
    return;
  }
  reserved.splice(index, 0, span);
  run.span = span;
  if (lostSeconds > MAX_ROUNDING_SECONDS)
    run.doubt ??= { cause: "clocksDisagree", seconds: lostSeconds };
}

/**
 * Gives each run, in order of position, a span that no other run shares, verified runs first.
 * A run without one is set aside, between the verified runs on each side of it.
 */
export function resolveOverlaps(
  estimates: RunEstimate[],
  latestTime: UnixSeconds,
): DatedRun[] {
  const runs = estimates.map((estimate) => ({ ...estimate }));
  orderUncertainRuns(runs);
  const reserved: TimeSpan[] = [];
  const uncertain = runs.filter(({ doubt }) => doubt);
  for (const run of runs) if (!run.doubt) reserveSpan(reserved, run);
  for (const run of uncertain) reserveSpan(reserved, run);

  const verified = runs.filter(({ doubt }) => !doubt);
  const positionBisector = bisector((run: RunEstimate) => run.first.position);
  return runs.map(({ first, last, span, doubt }) => {
    if (span) return { first, last, span, doubt, isSetAside: false };
    const index = positionBisector.left(verified, first.position);
    const before = index > 0 ? verified[index - 1].span : null;
    const after = verified.at(index)?.span;
    const from = before ? before.to + 1 : 0;
    const to = after ? after.from - 1 : latestTime;
    const bounds = { from: Math.min(from, to), to: Math.max(from, to) };
    return { first, last, span: bounds, doubt, isSetAside: true };
  });
}
