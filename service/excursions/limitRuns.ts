import { groups, sort } from "d3-array";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { SHORT_RUN_SUM_FACTOR } from "@/constants/places";
import type { ClassifiedRun, LimitRun } from "@/types/history/excursion.types";
import type { Bucket } from "@/types/history/statistics.types";
import type { LimitPeriod } from "@/types/place/place.types";
import type { LimitKind } from "@/types/sensor/measurement.types";
import { exceedsLimit } from "@/utils/sensor/limits";
import { containsTime, getLocalDaySpan } from "@/utils/time/timeSpan";

/** Returns the bucket's extreme on the limit's side. A record that holds a range is so judged on both ends. */
export function getPeak(bucket: Bucket, kind: LimitKind) {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[kind];
  const { min, minAt, max, maxAt } = bucket[quantity];
  return isUpper
    ? { peakValue: max, peakAt: maxAt }
    : { peakValue: min, peakAt: minAt };
}

export function hasReadingBeyond(
  bucket: Bucket,
  { kind, value }: LimitPeriod,
): boolean {
  const { quantity, isUpper } = LIMIT_DEFINITIONS[kind];
  const { count, min, max } = bucket[quantity];
  return count > 0 && exceedsLimit(kind, isUpper ? max : min, value);
}

/** True when the aggregates do not show whether the bucket's records are one run beyond the limit, or none. */
export function isMixedBucket(bucket: Bucket, period: LimitPeriod): boolean {
  if (
    bucket.lastAt < period.from ||
    bucket.firstAt > period.to ||
    !hasReadingBeyond(bucket, period)
  )
    return false;
  const { quantity, isUpper } = LIMIT_DEFINITIONS[period.kind];
  const { count, min, max } = bucket[quantity];
  const isInPeriod =
    bucket.firstAt >= period.from && bucket.lastAt <= period.to;
  const isUnbroken = count === bucket.recordCount && bucket.innerGapCount === 0;
  return !(
    isInPeriod &&
    isUnbroken &&
    exceedsLimit(period.kind, isUpper ? min : max, period.value)
  );
}

/** Returns the runs beyond the limit. No bucket may be mixed. */
export function convertBucketsToRuns(
  buckets: Bucket[],
  period: LimitPeriod,
): LimitRun[] {
  const { kind, value, delaySeconds } = period;
  const runs: LimitRun[] = [];
  for (const bucket of buckets) {
    const { firstAt, lastAt, endAt } = bucket;
    if (!containsTime(period, firstAt) || !hasReadingBeyond(bucket, period))
      continue;
    const { peakValue, peakAt } = getPeak(bucket, kind);
    appendRun(runs, {
      kind,
      limitValue: value,
      delaySeconds,
      firstAt,
      lastAt,
      endAt,
      durationSeconds: endAt - firstAt,
      readingCount: bucket.recordCount,
      runCount: 1,
      peakValue,
      peakAt,
    });
  }
  return runs;
}

function combineRuns(earlier: LimitRun, later: LimitRun): LimitRun {
  const { peakValue, peakAt } = exceedsLimit(
    later.kind,
    later.peakValue,
    earlier.peakValue,
  )
    ? later
    : earlier;
  // A spread is several times slower, and this runs for every reading beyond a limit.
  return {
    kind: earlier.kind,
    limitValue: earlier.limitValue,
    delaySeconds: Math.min(earlier.delaySeconds, later.delaySeconds),
    runCount: earlier.runCount,
    firstAt: earlier.firstAt,
    lastAt: later.lastAt,
    endAt: later.endAt,
    durationSeconds: earlier.durationSeconds + later.durationSeconds,
    readingCount: earlier.readingCount + later.readingCount,
    peakValue,
    peakAt,
  };
}

function appendRun(runs: LimitRun[], run: LimitRun): void {
  const previous = runs.at(-1);
  if (
    previous?.kind === run.kind &&
    previous.limitValue === run.limitValue &&
    previous.endAt === run.firstAt
  )
    runs[runs.length - 1] = combineRuns(previous, run);
  else runs.push(run);
}

/** Joins runs beyond one limit value that follow each other without a gap. The shortest delay applies. */
export function joinRuns(runs: LimitRun[]): LimitRun[] {
  const joined: LimitRun[] = [];
  for (const run of sort(
    runs,
    ({ kind }) => kind,
    ({ firstAt }) => firstAt,
  ))
    appendRun(joined, run);
  return joined;
}

function classifyShortRuns(runs: LimitRun[]): ClassifiedRun[] {
  const total = runs.reduce(combineRuns);
  const isExcursion =
    total.durationSeconds > SHORT_RUN_SUM_FACTOR * total.delaySeconds;
  const classified = runs.map((run): ClassifiedRun => ({
    ...run,
    role: isExcursion ? "summed" : "short",
  }));
  return isExcursion
    ? [...classified, { ...total, role: "sum", runCount: runs.length }]
    : classified;
}

/** Takes joined runs. A short run counts towards the local day on which it starts. */
export function classifyRuns(runs: LimitRun[]): ClassifiedRun[] {
  const isLong = (run: LimitRun) => run.durationSeconds > run.delaySeconds;
  const shortRunsByDay = groups(
    runs.filter((run) => !isLong(run)),
    (run) =>
      [
        getLocalDaySpan(run.firstAt).from,
        run.kind,
        run.limitValue,
        run.delaySeconds,
      ].join(),
  );
  return [
    ...runs
      .filter(isLong)
      .map((run): ClassifiedRun => ({ ...run, role: "long" })),
    ...shortRunsByDay.flatMap(([, dayRuns]) => classifyShortRuns(dayRuns)),
  ];
}
