import { sort } from "d3-array";
import { readSegments } from "@/service/database/logs/segment.queries";
import { summarizeExcludedRecords } from "@/service/database/records/excludedRecord.queries";
import { isClockSet, isWithinTolerance } from "@/service/dating/clockRules";
import { getLastStamp } from "@/service/dating/outline";
import { readUnnumberedEvidence } from "@/service/log/unnumbered/unnumberedEvidence";
import type {
  ClockCorrection,
  DoubtfulSpan,
  TimeEvidence,
} from "@/types/history/evidence.types";
import type { Segment } from "@/types/history/log.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { SqlConnection } from "@/types/platform/database.types";
import { clipSpans, sortSpans, unionSpans } from "@/utils/time/spanSet";
import { intersectSpans } from "@/utils/time/timeSpan";
import { describeExclusion } from "./setAsideRecords";

/** Joins consecutive segments with the same cause of doubt. */
function listDoubtfulSpans(segments: Segment[]): DoubtfulSpan[] {
  const spans: DoubtfulSpan[] = [];
  segments.forEach(({ span, state, doubt, recordCount }, index) => {
    if (!doubt) return;
    const last = spans.at(-1);
    const continuesLast =
      last &&
      segments[index - 1].doubt?.cause === doubt.cause &&
      (state === "dated" || intersectSpans(last, span));
    if (!continuesLast) return spans.push({ ...span, doubt, recordCount });
    last.from = Math.min(last.from, span.from);
    last.to = span.to;
    last.recordCount += recordCount;
    if ((doubt.seconds ?? Infinity) > (last.doubt.seconds ?? Infinity))
      last.doubt = doubt;
  });
  return spans;
}

/** The originals that a duplicate contradicts lie at one end of its span, and belong at the other. */
function listMisdatedSpans(duplicates: Segment[]): DoubtfulSpan[] {
  const ends = duplicates.flatMap((segment) => {
    const { from, to } = segment.span;
    const errorSeconds = segment.doubt?.seconds;
    if (!errorSeconds) return [];
    return unionSpans([
      { from, to: to - errorSeconds },
      { from: from + errorSeconds, to },
    ]).map((span) => ({ ...segment, span }));
  });
  return listDoubtfulSpans(sort(ends, ({ span }) => span.to));
}

/** Joins consecutive verified segments whose stamps were shifted by about the same amount. */
function listCorrections(datedSegments: Segment[]): ClockCorrection[] {
  const corrections: ClockCorrection[] = [];
  let current: ClockCorrection | null = null;
  for (const segment of datedSegments) {
    const { span, doubt, numbering, rangeSeconds } = segment;
    const clockShift = span.to + rangeSeconds - getLastStamp(segment);
    if (doubt || numbering === "seconds" || clockShift === 0) current = null;
    else if (current && isWithinTolerance(clockShift - current.clockShift))
      current.to = span.to;
    else {
      current = {
        ...span,
        clockShift,
        isRestart: !isClockSet(segment.firstStamp),
      };
      corrections.push(current);
    }
  }
  return corrections;
}

/** `segments` are in order of time. Records that await dating count as set aside. */
export function summarizeSegments(segments: Segment[]): TimeEvidence {
  const dated = segments.filter(({ state }) => state === "dated");
  const duplicates = segments.filter(({ state }) => state === "duplicate");
  return {
    uncertainSpans: sortSpans([
      ...listDoubtfulSpans(dated),
      ...listMisdatedSpans(duplicates),
    ]),
    setAsideSpans: listDoubtfulSpans(
      segments.filter(
        ({ state }) => state === "setAside" || state === "pending",
      ),
    ),
    corrections: listCorrections(dated),
  };
}

/** Reads what is known about the times of a sensor's records in a period. Corrections are cut to the period. */
export async function readTimeEvidence(
  sql: SqlConnection,
  sensorId: number,
  period: TimeSpan,
): Promise<TimeEvidence> {
  const evidence = summarizeSegments(await readSegments(sql, sensorId, period));
  const excludedSpans = (await summarizeExcludedRecords(sql, sensorId))
    .map((summary): DoubtfulSpan => {
      const { span, doubt } = describeExclusion(summary);
      return { ...span, doubt, recordCount: summary.recordCount };
    })
    .filter((span) => intersectSpans(span, period));
  const unnumbered = await readUnnumberedEvidence(sql, sensorId, period);
  return {
    uncertainSpans: sortSpans([
      ...unnumbered.uncertainSpans,
      ...evidence.uncertainSpans,
    ]),
    setAsideSpans: [...excludedSpans, ...evidence.setAsideSpans],
    corrections: sortSpans(
      clipSpans([...unnumbered.corrections, ...evidence.corrections], period),
    ),
  };
}
