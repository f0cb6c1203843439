import { DAY_SECONDS } from "@/constants/time";
import { readExcursions } from "@/service/database/places/excursion.queries";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import type { TimeSpan } from "@/types/history/record.types";
import type { ExcursionDelta } from "@/types/place/change.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { Database } from "@/types/platform/database.types";
import { unionSpans, widenSpan } from "@/utils/time/spanSet";
import { chooseWindow, detectRuns } from "./detectRuns";
import { ExcursionCounter } from "./ExcursionCounter";

/** A change can alter whether a run this far from it counts, through its length or its day's sum. */
const MARGIN_SECONDS = 3 * DAY_SECONDS;

/** Gives `counter`, one window at a time, the stored excursions that start in the span and the runs that `state` would give. */
async function compareSpan(
  database: Database,
  state: PlaceState,
  span: TimeSpan,
  counter: ExcursionCounter,
): Promise<void> {
  const place = await database.runRead((sql) =>
    readPlaceHistory(sql, state, span),
  );
  for (let { from } = span; from <= span.to;) {
    from = await database.runRead(async (sql) => {
      const window = await chooseWindow(sql, place, { from, to: span.to });
      const stored = await readExcursions(sql, state, window, {});
      counter.addStoredExcursions(
        stored.filter(
          (excursion) =>
            excursion.firstAt >= window.from || window.from === span.from,
        ),
      );
      counter.addDetectedRuns(
        await detectRuns(sql, place, window, state.limitPeriods),
        window.to < span.to ? window.to : null,
      );
      return window.to + 1;
    });
  }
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
  const counter = new ExcursionCounter(affectedSpans);
  for (const span of addMargins(affectedSpans))
    await compareSpan(database, newState, span, counter);
  return counter.computeDelta();
}
