import { sum } from "d3-array";
import type { Localization } from "@/types/common/localization.types";
import type {
  ClockCorrection,
  Doubt,
  DoubtCause,
  DoubtfulSpan,
  TimeEvidence,
} from "@/types/history/evidence.types";
import type { TimeSpan } from "@/types/history/record.types";

/** The texts of these causes state the size themselves. */
const CAUSES_WITH_SIZE: DoubtCause[] = ["flatBattery", "clocksDisagree"];

/** Gives the likely cause of a doubt and its size, in plain words. */
export function describeDoubt(
  { cause, seconds }: Doubt,
  { t, formatter }: Localization,
): string {
  const duration = formatter.formatApproximateDuration(seconds ?? 0);
  const causeText = t(`doubt.cause.${cause}`, { duration });
  return seconds === null || CAUSES_WITH_SIZE.includes(cause)
    ? causeText
    : `${causeText} ${t("doubt.size", { duration })}`;
}

/** Describes the span that set-aside records must belong to. */
export function describePossibleSpan(
  span: TimeSpan,
  { t, formatter }: Localization,
): string {
  return span.from > 0
    ? t("doubt.loggedWithin", { span: formatter.formatSpan(span) })
    : t("doubt.loggedBefore", { time: formatter.formatDateTime(span.to) });
}

function describeUncertainSpan(
  span: DoubtfulSpan,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const spanText = t("doubt.uncertain", { span: formatter.formatSpan(span) });
  return `${spanText} ${describeDoubt(span.doubt, localization)}`;
}

function describeSetAsideSpan(
  span: DoubtfulSpan,
  localization: Localization,
): string {
  return [
    localization.t("doubt.setAside", { count: span.recordCount }),
    describeDoubt(span.doubt, localization),
    ...(span.doubt.cause === "pending"
      ? []
      : [describePossibleSpan(span, localization)]),
  ].join(" ");
}

/** Returns a line for each uncertain span, and one that counts the records set aside. */
export function summarizeDoubts(
  { uncertainSpans, setAsideSpans }: Omit<TimeEvidence, "corrections">,
  localization: Localization,
): string[] {
  const count = sum(setAsideSpans, (span) => span.recordCount);
  return [
    ...uncertainSpans.map((span) => describeUncertainSpan(span, localization)),
    ...(count > 0 ? [localization.t("doubt.setAside", { count })] : []),
  ];
}

function describeCorrection(
  { clockShift, isRestart, ...span }: ClockCorrection,
  { t, formatter }: Localization,
): string {
  const direction = clockShift > 0 ? "behind" : "ahead";
  return t(`doubt.correction.${isRestart ? "restart" : direction}`, {
    span: formatter.formatSpan(span),
    duration: formatter.formatDuration(Math.abs(clockShift)),
  });
}

/** Returns a line for each doubt, and then for each correction. */
export function describeTimeEvidence(
  evidence: TimeEvidence,
  localization: Localization,
): string[] {
  return [
    ...evidence.uncertainSpans.map((span) =>
      describeUncertainSpan(span, localization),
    ),
    ...evidence.setAsideSpans.map((span) =>
      describeSetAsideSpan(span, localization),
    ),
    ...evidence.corrections.map((correction) =>
      describeCorrection(correction, localization),
    ),
  ];
}
