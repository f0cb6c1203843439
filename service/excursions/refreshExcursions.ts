import { min } from "d3-array";
import { MAX_STEP_SECONDS } from "@/constants/history";
import { MAX_DELAY_SECONDS } from "@/constants/places";
import { lowerShownBefore } from "@/service/database/places/check.queries";
import {
  insertRuns,
  takeRuns,
  updateNoteFlags,
} from "@/service/database/places/limitRun.queries";
import {
  readStaleSpans,
  writeStaleSpans,
} from "@/service/database/places/placeOverview.queries";
import { refreshBoundaryDays } from "@/service/placeHistory/placeBuckets";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import type { LimitRun } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { PlaceHistory } from "@/types/place/source.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans, subtractSpans } from "@/utils/time/spanSet";
import { getLocalDaySpan } from "@/utils/time/timeSpan";
import { chooseWindow, detectRuns } from "./detectRuns";
import { classifyRuns, joinRuns } from "./limitRuns";

/** Detects the window's runs again. Resolves to the later parts of the runs that it had to cut off. */
async function refreshRuns(
  sql: SqlConnection,
  place: PlaceHistory,
  window: TimeSpan,
): Promise<TimeSpan[]> {
  const { state } = place;
  // A run beside the window can join one in it, and so change the sum of its own day.
  const affectedDays = {
    from: getLocalDaySpan(window.from - MAX_DELAY_SECONDS - MAX_STEP_SECONDS)
      .from,
    to: getLocalDaySpan(window.to + MAX_STEP_SECONDS).to,
  };
  // A day's sum is derived again from its runs.
  const storedRuns = (await takeRuns(sql, state.id, affectedDays)).filter(
    ({ role }) => role !== "sum",
  );
  const isOutdated = (run: LimitRun) =>
    run.lastAt >= window.from && run.firstAt <= window.to;
  const outdatedRuns = storedRuns.filter(isOutdated);

  // A run that reaches into the window is detected again from its first reading.
  const extendWindow = (runs: LimitRun[]) => ({
    from: Math.min(window.from, min(runs, (run) => run.firstAt) ?? window.from),
    to: window.to,
  });
  const span = extendWindow(outdatedRuns);
  const periods = state.limitPeriods.flatMap((period) =>
    clipSpans(
      [period],
      extendWindow(outdatedRuns.filter((run) => run.kind === period.kind)),
    ),
  );
  const detectedRuns = await detectRuns(
    sql,
    span.from < window.from ? await readPlaceHistory(sql, state, span) : place,
    span,
    periods,
  );

  const runs = joinRuns([
    ...storedRuns.filter((run) => !isOutdated(run)),
    ...detectedRuns,
  ]);
  await insertRuns(sql, state.id, classifyRuns(runs));
  await lowerShownBefore(sql, [state.id], extendWindow(runs).from);
  if (runs.length > 0) await updateNoteFlags(sql, state, affectedDays);
  return outdatedRuns
    .filter((run) => run.lastAt > window.to)
    .map((run) => ({ from: window.to + 1, to: run.lastAt }));
}

/** Brings a bounded part of the place's derived rows up to date, earliest first. */
export async function refreshNextWindow(
  sql: SqlConnection,
  state: PlaceState,
): Promise<void> {
  const staleSpans = await readStaleSpans(sql, state.id);
  if (staleSpans.length === 0) return;
  const place = await readPlaceHistory(sql, state, staleSpans[0]);
  const window = await chooseWindow(sql, place, staleSpans[0]);

  await refreshBoundaryDays(sql, place, window);
  const cutOffSpans = await refreshRuns(sql, place, window);
  await writeStaleSpans(sql, state.id, [
    ...subtractSpans(staleSpans, [window]),
    ...cutOffSpans,
  ]);
}
