import { max } from "d3-array";
import { readUnfinishedRestores } from "@/service/database/setting.queries";
import { readLostSpans } from "@/service/logbook/logbookLoss";
import { readHistoryView } from "@/service/placeHistory/historyView";
import { readPlaceEvidence } from "@/service/placeHistory/placeEvidence";
import {
  listSources,
  readPlaceHistory,
} from "@/service/placeHistory/placeSources";
import { readSourceSummaries } from "@/service/placeHistory/sourceSummaries";
import { readVerdict } from "@/service/verdict/readVerdict";
import type { PlaceReport } from "@/types/export/report.types";
import type { RangePreset, TimeSpan } from "@/types/history/record.types";
import type { Place } from "@/types/place/place.types";
import type { PlaceState } from "@/types/place/placeState.types";
import type { SqlConnection } from "@/types/platform/database.types";
import {
  getJudgedSpan,
  isDownloadOutdated,
  isDownloadUnfinished,
} from "@/utils/place/period";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { readReportDays } from "./reportDays";
import { readReportExcursions } from "./reportExcursions";
import { readReportLogbook } from "./reportLogbook";

const CHART_COLUMN_COUNT = 320;

/** Collects the content of one place's report, with the same functions that the screens use. */
export async function readPlaceReport(
  sql: SqlConnection,
  state: PlaceState,
  place: Place,
  period: RangePreset | TimeSpan,
  span: TimeSpan,
): Promise<PlaceReport> {
  const history = await readPlaceHistory(sql, state, span);
  const recoveredAt = max(await readLostSpans(sql, state), ({ to }) => to);
  const report = {
    place,
    view: await readHistoryView(sql, history, span, CHART_COLUMN_COUNT),
    verdict: await readVerdict(
      sql,
      history,
      getJudgedSpan(place, period, span),
    ),
    isDownloadOutdated: isDownloadOutdated(place, getCurrentTime()),
    isDownloadUnfinished: listSources(history, span).some((source) =>
      isDownloadUnfinished(source.sensor, source),
    ),
    isRestoreUnfinished: (await readUnfinishedRestores(sql)).length > 0,
    logbookLostAt: recoveredAt && recoveredAt >= span.from ? recoveredAt : null,
    sources: await readSourceSummaries(sql, history, span),
    ...(await readReportExcursions(sql, state, span)),
    logbook: await readReportLogbook(sql, place.id, span),
    timeEvidence: await readPlaceEvidence(sql, state, span),
  };
  return { ...report, days: await readReportDays(sql, history, report) };
}
