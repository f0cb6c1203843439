import { LIMIT_KINDS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import {
  deleteExcursions,
  insertExcursions,
} from "@/service/database/excursion.queries";
import { takeHistoryChanges } from "@/service/database/historyChange.queries";
import { readAdjacentRecords } from "@/service/database/record.queries";
import {
  readHistoryInfo,
  updateHistoryInfo,
} from "@/service/database/historyInfo.queries";
import { clipPeriods, readLimitPeriods } from "@/service/limits/limitTimeline";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { attachNotes } from "./attachNotes";
import { detectExcursions } from "./detectExcursions";

/** Recomputes the stored excursions, and their counts, after records, limits or notes changed in a span. */
export async function refreshExcursions(
  sql: SqlConnection,
  sensorId: number,
  changedSpan: TimeSpan,
): Promise<void> {
  const periods = await readLimitPeriods(sql, sensorId, ALL_TIME);
  if (periods.length === 0) return;
  const history = await readHistoryInfo(sql, sensorId);
  if (history.isSpotData) return;

  // An excursion that ends or starts at an adjacent record may continue into the span.
  const { previous, next } = await readAdjacentRecords(
    sql,
    sensorId,
    changedSpan,
  );
  const span = {
    from: previous?.timestamp ?? changedSpan.from,
    to: next?.timestamp ?? changedSpan.to,
  };
  let { excursionCount, unnotedExcursionCount } = history;

  const deletedGroups =
    history.excursionCount > 0
      ? await deleteExcursions(sql, sensorId, span)
      : [];
  for (const kind of LIMIT_KINDS) {
    const deleted = deletedGroups.find((group) => group.kind === kind) ?? {
      ...span,
      excursionCount: 0,
      unnotedExcursionCount: 0,
    };
    const detected = await detectExcursions(
      sql,
      history,
      kind,
      clipPeriods(periods, deleted),
    );
    const annotated = await attachNotes(sql, sensorId, detected);
    await insertExcursions(sql, sensorId, annotated);
    excursionCount += annotated.length - deleted.excursionCount;
    unnotedExcursionCount +=
      annotated.filter(({ notes }) => notes.length === 0).length -
      deleted.unnotedExcursionCount;
  }
  await updateHistoryInfo(sql, sensorId, {
    excursionCount,
    unnotedExcursionCount,
  });
}

export async function refreshChangedExcursions(
  sql: SqlConnection,
): Promise<void> {
  for (const change of await takeHistoryChanges(sql))
    await refreshExcursions(sql, change.sensorId, change);
}
