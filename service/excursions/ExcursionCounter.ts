import { sum } from "d3-array";
import { LIMIT_KINDS } from "@/constants/limits";
import { MAX_DELAY_SECONDS } from "@/constants/places";
import type { LimitRun } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { ExcursionDelta } from "@/types/place/change.types";
import type { LimitKind, UnixSeconds } from "@/types/sensor/measurement.types";
import { mapLimitKinds } from "@/utils/sensor/limits";
import { overlapsSpanSet, sortSpans } from "@/utils/time/spanSet";
import { getLocalDaySpan } from "@/utils/time/timeSpan";
import { classifyRuns, joinRuns } from "./limitRuns";

type SpansByKind = Record<LimitKind, TimeSpan[]>;

/** Counts pairs of overlapping spans, with each span in at most one pair. */
function countPairs(before: TimeSpan[], after: TimeSpan[]): number {
  let pairCount = 0;
  let index = 0;
  for (const { from, to } of before) {
    while (index < after.length && after[index].to < from) index++;
    if (index < after.length && after[index].from <= to) {
      pairCount++;
      index++;
    }
  }
  return pairCount;
}

/** Compares the excursions in `affectedSpans` before and after a change. Both arrive in time order, a window at a time. */
export class ExcursionCounter {
  private readonly before: SpansByKind = mapLimitKinds(() => []);
  private readonly after: SpansByKind = mapLimitKinds(() => []);
  /** The runs that the next window can extend, or to whose day's sum it can add. */
  private openRuns: LimitRun[] = [];

  constructor(private readonly affectedSpans: TimeSpan[]) {}

  addStoredExcursions(excursions: LimitRun[]): void {
    this.addSpans(this.before, excursions);
  }

  /** `windowEnd` is null when no window follows directly. */
  addDetectedRuns(
    detectedRuns: LimitRun[],
    windowEnd: UnixSeconds | null,
  ): void {
    const runs = joinRuns([...this.openRuns, ...detectedRuns]);
    const end = windowEnd ?? Infinity;
    const openFrom =
      windowEnd === null
        ? Infinity
        : getLocalDaySpan(windowEnd - MAX_DELAY_SECONDS).from;
    const isOpen = (run: LimitRun) =>
      run.firstAt >= openFrom || run.endAt > end;
    this.openRuns = runs.filter(isOpen);
    this.addSpans(
      this.after,
      classifyRuns(runs.filter((run) => !isOpen(run))).filter(
        ({ role }) => role === "long" || role === "sum",
      ),
    );
  }

  computeDelta(): ExcursionDelta {
    const { before, after } = this;
    const countSpans = (spans: SpansByKind) =>
      sum(LIMIT_KINDS, (kind) => spans[kind].length);
    const pairCount = sum(LIMIT_KINDS, (kind) =>
      countPairs(before[kind], after[kind]),
    );
    return {
      addedCount: countSpans(after) - pairCount,
      removedCount: countSpans(before) - pairCount,
    };
  }

  private addSpans(target: SpansByKind, excursions: LimitRun[]): void {
    const spans = excursions.map(({ kind, firstAt, lastAt }) => ({
      kind,
      from: firstAt,
      to: lastAt,
    }));
    for (const span of sortSpans(spans))
      if (overlapsSpanSet(span, this.affectedSpans))
        target[span.kind].push(span);
  }
}
