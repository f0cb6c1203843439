import { sort, sum } from "d3-array";
import { LIMIT_KINDS } from "@/constants/limits";
import { DAY_SECONDS } from "@/constants/time";
import { readExcursions } from "@/service/database/excursion.queries";
import { readRunSpan } from "@/service/database/limitRun.queries";
import {
  getRecordBounds,
  readPlaceHistory,
} from "@/service/placeHistory/placeSources";
import type { LimitRun } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { ExcursionDelta } from "@/types/place/change.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { Database } from "@/types/platform/database.types";
import { overlapsSpanSet, unionSpans, widenSpan } from "@/utils/time/spanSet";
import { mergeSpans } from "@/utils/time/timeSpan";
import { chooseWindow, detectRuns } from "./detectRuns";
import { classifyRuns, joinRuns } from "./limitRuns";

/** A change can alter whether a run this far from it counts, through its length or its day's sum. */
const MARGIN_SECONDS = 3 * DAY_SECONDS;

/** Counts pairs of overlapping excursions, with each excursion in at most one pair. */
function countPairs(before: LimitRun[], after: LimitRun[]): number {
  let pairCount = 0;
  let index = 0;
  for (const excursion of before) {
    while (index < after.length && after[index].lastAt < excursion.firstAt)
      index++;
    if (index < after.length && after[index].firstAt <= excursion.lastAt) {
      pairCount++;
      index++;
    }
  }
  return pairCount;
}

/** Reads, one window at a time, the stored excursions that start in the span and the runs that `state` would give. */
async function readBothVersions(
  database: Database,
  state: PlaceState,
  span: TimeSpan,
) {
  const windows: { stored: LimitRun[]; detected: LimitRun[] }[] = [];
  const place = await database.runRead((sql) =>
    readPlaceHistory(sql, state, span),
  );
  for (let { from } = span; from <= span.to;) {
    from = await database.runRead(async (sql) => {
      const dataBounds = mergeSpans(
        getRecordBounds(place),
        await readRunSpan(sql, state.id),
      );
      const window = await chooseWindow(
        sql,
        place,
        { from, to: span.to },
        dataBounds,
      );
      const stored = await readExcursions(sql, state, window, {});
      windows.push({
        stored: stored.filter(
          (excursion) =>
            excursion.firstAt >= window.from || window.from === span.from,
        ),
        detected: await detectRuns(sql, place, window, state.limitPeriods),
      });
      return window.to + 1;
    });
  }
  return windows;
}

/** Counts the excursions that would come and go if a place had `newState`. It writes nothing. */
export async function previewExcursions(
  database: Database,
  newState: PlaceState,
  changedSpans: TimeSpan[],
): Promise<ExcursionDelta> {
  const addMargins = (spans: TimeSpan[]) =>
    unionSpans(spans.map((span) => widenSpan(span, MARGIN_SECONDS)));
  const affectedSpans = addMargins(changedSpans);
  const windows = [];
  for (const span of addMargins(affectedSpans))
    windows.push(...(await readBothVersions(database, newState, span)));

  const selectAffected = (runs: LimitRun[]) =>
    sort(
      runs.filter((run) =>
        overlapsSpanSet({ from: run.firstAt, to: run.lastAt }, affectedSpans),
      ),
      (run) => run.firstAt,
    );
  const before = selectAffected(windows.flatMap((window) => window.stored));
  const after = selectAffected(
    classifyRuns(joinRuns(windows.flatMap((window) => window.detected))).filter(
      ({ role }) => role === "long" || role === "sum",
    ),
  );
  const pairCount = sum(LIMIT_KINDS, (kind) => {
    const isOfKind = (run: LimitRun) => run.kind === kind;
    return countPairs(before.filter(isOfKind), after.filter(isOfKind));
  });
  return {
    addedCount: after.length - pairCount,
    removedCount: before.length - pairCount,
  };
}
