import { LIMIT_DEFINITIONS, LIMIT_KINDS } from "@/constants/limits";
import { ALL_TIME } from "@/constants/time";
import { readExcursions } from "@/service/database/excursion.queries";
import { readHistoryInfo } from "@/service/database/historyInfo.queries";
import { readLimitChanges } from "@/service/database/limit.queries";
import { attachNotes } from "@/service/excursions/attachNotes";
import { readLimitPeriods } from "@/service/limits/limitTimeline";
import { readTimeEvidence } from "@/service/log/timeEvidence";
import { findGaps } from "@/service/statistics/gaps";
import { readHistoryView } from "@/service/statistics/historyView";
import { readDayStatistics } from "@/service/statistics/statistics";
import type { SensorReport, Verdict } from "@/types/export/report.types";
import type { LimitChange } from "@/types/history/excursion.types";
import type { HistoryInfo, TimeSpan } from "@/types/history/record.types";
import type { HistoryView } from "@/types/history/statistics.types";
import type { SqlConnection } from "@/types/platform/database.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { intersectSpans } from "@/utils/time/timeSpan";

const CHART_COLUMN_COUNT = 320;

/** Returns the parts of the span before the first record and after the last that are longer than a gap. */
function findUncoveredEdges(history: HistoryInfo, span: TimeSpan): TimeSpan[] {
  const covered = history.span && intersectSpans(history.span, span);
  if (history.isSpotData) return [];
  if (!covered) return [span];
  const edges = [
    { from: span.from, to: covered.from },
    { from: covered.to, to: span.to },
  ];
  return edges.filter(
    ({ from, to }) => to - from > 4 * history.medianStepSeconds,
  );
}

function determineVerdict(
  { isSpotData, limitPeriods, excursionCount, statistics }: HistoryView,
  unknownSpans: TimeSpan[],
): Verdict {
  const limitedKinds = LIMIT_KINDS.filter((kind) =>
    limitPeriods.some(({ change }) => change[kind] !== null),
  );
  if (isSpotData || limitedKinds.length === 0) return "none";
  if (excursionCount > 0) return "outOfRange";
  const hasMissingValues = limitedKinds.some(
    (kind) => statistics[LIMIT_DEFINITIONS[kind].quantity]?.missingCount !== 0,
  );
  return unknownSpans.length > 0 || hasMissingValues ? "incomplete" : "inRange";
}

/** Backdating must not hide that other limits were once in force during the span. */
async function readSupersededLimits(
  sql: SqlConnection,
  sensorId: number,
  view: HistoryView,
): Promise<LimitChange[]> {
  const backdated = view.limitPeriods.find(
    ({ change }) => change.backdateReason !== null,
  )?.change;
  if (!backdated) return [];
  const periods = await readLimitPeriods(sql, sensorId, ALL_TIME);
  return (await readLimitChanges(sql, sensorId)).filter(
    ({ recordedAtMs, effectiveFrom }) =>
      effectiveFrom >= backdated.effectiveFrom &&
      effectiveFrom <= view.span.to &&
      !periods.some(({ change }) => change.recordedAtMs === recordedAtMs),
  );
}

/** Collects the figures of one sensor's report, with the same functions that the chart uses. */
export async function readSensorReport(
  sql: SqlConnection,
  sensor: StoredSensor,
  span: TimeSpan,
): Promise<SensorReport> {
  const history = await readHistoryInfo(sql, sensor.history.sensorId);
  const view = await readHistoryView(sql, history, span, CHART_COLUMN_COUNT);
  const gaps = (await findGaps(sql, history, span)).concat(
    findUncoveredEdges(history, span),
  );
  const recordedSpan = history.span && intersectSpans(history.span, span);
  const excursions = await attachNotes(
    sql,
    sensor.id,
    await readExcursions(sql, sensor.id, span),
  );
  const timeEvidence = await readTimeEvidence(sql, sensor.id, span);
  return {
    sensor,
    view,
    verdict: determineVerdict(view, [
      ...gaps,
      ...timeEvidence.uncertainSpans,
      ...timeEvidence.setAsideSpans,
    ]),
    gaps: gaps.sort((first, second) => first.from - second.from),
    days: recordedSpan
      ? await readDayStatistics(sql, history, recordedSpan)
      : [],
    excursions: excursions.sort(
      (first, second) => first.firstAt - second.firstAt,
    ),
    supersededLimits: await readSupersededLimits(sql, sensor.id, view),
    timeEvidence,
  };
}
