import { group, range } from "d3-array";
import { listExcursions } from "@/service/excursions/listExcursions";
import { readLogbookItems } from "@/service/logbook/logbookItems";
import { readHistoryView } from "@/service/placeHistory/historyView";
import { readPlaceEvidence } from "@/service/placeHistory/placeEvidence";
import { readPlaceHistory } from "@/service/placeHistory/placeSources";
import { readDayStatistics } from "@/service/placeHistory/placeStatistics";
import { readSourceSummaries } from "@/service/placeHistory/sourceSummaries";
import type { PlaceReader } from "@/service/places/placeReader";
import { readVerdict } from "@/service/verdict/readVerdict";
import type { PlaceReport, ReportDay } from "@/types/export/report.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { DayStatistics } from "@/types/history/statistics.types";
import type { Place, PlaceId } from "@/types/place/place.types";
import { isDownloadOutdated } from "@/utils/place/period";
import {
  overlapsSpanSet,
  subtractSpans,
  unionSpans,
} from "@/utils/time/spanSet";
import {
  getCurrentTime,
  getLocalDaySpan,
  intersectSpans,
  mergeAllSpans,
  splitIntoLocalDays,
} from "@/utils/time/timeSpan";

const CHART_COLUMN_COUNT = 320;
const DAYS_PER_READ = 31;

async function readDays(
  reader: PlaceReader,
  placeId: PlaceId,
  daySpans: TimeSpan[],
): Promise<DayStatistics[]> {
  const days: DayStatistics[] = [];
  for (const start of range(0, daySpans.length, DAYS_PER_READ)) {
    const page = daySpans.slice(start, start + DAYS_PER_READ);
    const span = { from: page[0].from, to: page[page.length - 1].to };
    days.push(
      ...(await reader.readRecords(placeId, span, (sql, place) =>
        readDayStatistics(sql, place, span),
      )),
    );
  }
  return days;
}

async function readReportDays(
  reader: PlaceReader,
  { place, view, verdict, excursions, logbook }: Omit<PlaceReport, "days">,
): Promise<ReportDay[]> {
  const checks = logbook.flatMap(({ entry, isWithdrawn }) =>
    entry.type === "check" && !isWithdrawn ? entry : [],
  );
  const checksByDay = group(
    checks,
    (check) => getLocalDaySpan(check.enteredAt).from,
  );
  const bounds = mergeAllSpans([
    place.span,
    ...checks.map((check) => getLocalDaySpan(check.enteredAt)),
  ]);
  const span =
    bounds &&
    intersectSpans(
      {
        from: getLocalDaySpan(bounds.from).from,
        to: getLocalDaySpan(bounds.to).to,
      },
      view.span,
    );
  const excursionSpans = unionSpans(
    excursions.map(({ firstAt, endAt }) => ({ from: firstAt, to: endAt - 1 })),
  );
  const unknownSpans = unionSpans(verdict.reasons);
  return (
    await readDays(reader, place.id, span ? splitIntoLocalDays(span) : [])
  ).map((day) => ({
    ...day,
    hasExcursion: overlapsSpanSet(day.span, excursionSpans),
    hasUnknownTime: overlapsSpanSet(day.span, unknownSpans),
    isInUse: subtractSpans([day.span], view.notInUseSpans).length > 0,
    checks: checksByDay.get(getLocalDaySpan(day.span.from).from) ?? [],
  }));
}

/** Collects the content of one place's report, with the same functions that the screens use. */
export async function readPlaceReport(
  reader: PlaceReader,
  place: Place,
  span: TimeSpan,
): Promise<PlaceReport> {
  const report = await reader.readSettled(place.id, async (sql, state) => {
    const history = await readPlaceHistory(sql, state, span);
    return {
      place,
      view: await readHistoryView(sql, history, span, CHART_COLUMN_COUNT),
      verdict: await readVerdict(sql, history, span),
      isDownloadOutdated: isDownloadOutdated(place, getCurrentTime()),
      sources: await readSourceSummaries(sql, history, span),
      excursions: await listExcursions(sql, state, span, { order: "oldest" }),
      logbook: (await readLogbookItems(sql, place.id, span)).reverse(),
      timeEvidence: await readPlaceEvidence(sql, state, span),
    };
  });
  return { ...report, days: await readReportDays(reader, report) };
}
