import { MAX_LISTED_EXCURSION_COUNT } from "@/constants/export";
import { readNoteIdsAt } from "@/service/database/places/excursion.queries";
import { listExcursions } from "@/service/excursions/listExcursions";
import type { PlaceReport } from "@/types/export/report.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";

const PAGE_SIZE = 250;
const LONGEST_COUNT = 10;

/** Reads the span's excursions in pages, so that no query grows with their number. */
export async function readReportExcursions(
  sql: SqlConnection,
  state: PlaceState,
  span: TimeSpan,
): Promise<
  Pick<PlaceReport, "excursions" | "longestExcursions" | "attachedNoteIds">
> {
  const excursions: Excursion[] = [];
  // A span between the runs of a day's sum does not list it, yet its note has not lost its excursion.
  const attachedNoteIds = new Set(await readNoteIdsAt(sql, state, span.from));
  let pageStart = -Infinity;
  while (pageStart <= span.to) {
    const page = await listExcursions(
      sql,
      state,
      { from: Math.max(span.from, pageStart), to: span.to },
      { order: "oldest", maxCount: PAGE_SIZE },
    );
    const nextPageStart =
      page.length < PAGE_SIZE ? Infinity : page[PAGE_SIZE - 1].firstAt;
    // Neighbouring pages overlap, so an excursion is taken from the one in which it starts.
    for (const excursion of page) {
      if (excursion.firstAt >= pageStart && excursion.firstAt < nextPageStart)
        excursions.push(excursion);
      for (const { id } of excursion.notes) attachedNoteIds.add(id);
    }
    pageStart = nextPageStart;
  }
  const longestExcursions =
    excursions.length > MAX_LISTED_EXCURSION_COUNT
      ? await listExcursions(sql, state, span, {
          order: "longest",
          maxCount: LONGEST_COUNT,
        })
      : [];
  return { excursions, longestExcursions, attachedNoteIds };
}
