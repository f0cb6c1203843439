import { greatest } from "d3-array";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { Excursion } from "@/types/history/excursion.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { VerdictReason } from "@/types/place/verdict.types";
import { sumSpanSeconds } from "@/utils/time/spanSet";
import { describeDoubt } from "./doubtText";
import { describeExcursion, formatPeak } from "./limitText";
import { describeReasonType } from "./verdictText";

/** An excursion, a gap or an uncertain span in words. */
export interface EventText {
  title: string;
  /** The length, and the peak of an excursion. */
  facts: string;
  period: string;
}

export function describeExcursionEvent(
  excursion: Excursion,
  localization: Localization,
): EventText {
  const { t, formatter } = localization;
  const { firstAt, endAt, isOpen, runCount } = excursion;
  return {
    title: describeExcursion(excursion, localization),
    facts: t(runCount > 1 ? "excursions.summedFacts" : "excursions.facts", {
      duration: formatter.formatDuration(excursion.durationSeconds),
      total: runCount,
      peak: formatPeak(excursion, localization),
    }),
    period: isOpen
      ? t("excursions.since", { time: formatter.formatDateTime(firstAt) })
      : formatter.formatSpan({ from: firstAt, to: endAt }),
  };
}

export function describeReasonEvent(
  reason: VerdictReason,
  localization: Localization,
): EventText {
  const { formatter } = localization;
  const duration = formatter.formatDuration(sumSpanSeconds([reason]));
  return {
    title: describeReasonType(reason, localization),
    facts:
      "doubt" in reason
        ? `${duration} · ${describeDoubt(reason.doubt, localization)}`
        : duration,
    period: formatter.formatSpan(reason),
  };
}

/** Degrees and percent cannot be compared, so any temperature excursion outranks those of humidity. */
function summarizeExcursions(excursions: Excursion[]) {
  const ofTemperature = excursions.filter(
    ({ kind }) => LIMIT_DEFINITIONS[kind].quantity === "temperature",
  );
  const getDeviation = ({ peakValue, limitValue }: Excursion) =>
    Math.abs(peakValue - limitValue);
  return {
    count: excursions.length,
    longest: greatest(excursions, ({ durationSeconds }) => durationSeconds),
    farthest:
      greatest(ofTemperature, getDeviation) ??
      greatest(excursions, getDeviation),
  };
}

/** Names what a note will cover. Of several excursions, those are the longest and the worst. */
export function describeNoteRequest(
  request: NoteRequest,
  localization: Localization,
): { title: string; events: (EventText & { rank?: string })[] } {
  const { t } = localization;
  if ("reason" in request)
    return {
      title: t("notes.periodTitle"),
      events: [describeReasonEvent(request.reason, localization)],
    };

  const { count, longest, farthest } =
    "unnoted" in request
      ? request.unnoted
      : summarizeExcursions(request.excursions);
  const title = t("notes.title", { count });
  const describeRanked = (excursion?: Excursion, rank?: string) =>
    excursion
      ? [{ ...describeExcursionEvent(excursion, localization), rank }]
      : [];
  if (count === 1) return { title, events: describeRanked(longest) };
  if (
    longest?.kind === farthest?.kind &&
    longest?.firstAt === farthest?.firstAt
  )
    return {
      title,
      events: describeRanked(longest, t("notes.longestAndFarthest")),
    };
  return {
    title,
    events: [
      ...describeRanked(longest, t("excursions.order.longest")),
      ...describeRanked(farthest, t("excursions.order.farthest")),
    ],
  };
}
