import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type { Localization } from "@/types/common/localization.types";
import type { DownloadOutcome } from "@/types/history/download.types";
import { summarizeDoubts } from "./doubtText";

function describeClock(
  { clock }: DownloadOutcome,
  { t, formatter }: Localization,
): string | null {
  if (!clock) return null;
  if (!clock.isSet) return t("download.clock.restarted");
  const errorSeconds = Math.abs(clock.offsetSeconds);
  if (errorSeconds <= CLOCK_TOLERANCE_SECONDS) return null;
  return t(`download.clock.${clock.offsetSeconds > 0 ? "behind" : "ahead"}`, {
    duration: formatter.formatDuration(errorSeconds),
  });
}

export function hasDoubt({
  uncertainSpans,
  setAsideSpans,
}: Pick<DownloadOutcome, "uncertainSpans" | "setAsideSpans">): boolean {
  return uncertainSpans.length + setAsideSpans.length > 0;
}

/** Describes a finished download, one fact per line. */
export function describeOutcome(
  outcome: DownloadOutcome,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const { addedCount, gapCount, setAsideSpans, corrections, span } = outcome;
  const countTexts = [
    t("download.added", { count: addedCount }),
    gapCount > 0 && t("download.gaps", { count: gapCount }),
    // Doubtful times can hide a gap.
    gapCount === 0 && !hasDoubt(outcome) && t("download.noGaps"),
  ];
  const lines = [
    ...summarizeDoubts(outcome, localization),
    span
      ? countTexts.filter(Boolean).join(" ")
      : setAsideSpans.length === 0 && t("download.nothingNew"),
    span && formatter.formatSpan(span),
    describeClock(outcome, localization),
    corrections.length > 0 && t("download.corrected"),
  ];
  return lines.filter(Boolean).join("\n");
}
