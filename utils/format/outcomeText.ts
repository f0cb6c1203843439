import { MIN_VALID_TIMESTAMP } from "@/constants/history";
import type { Localization } from "@/types/common/localization.types";
import type { DownloadOutcome } from "@/types/history/download.types";

function describeClock(
  { clockOffsetSeconds, clockStatus }: DownloadOutcome,
  { t, formatter }: Localization,
): string | null {
  if (clockOffsetSeconds === null) return null;
  if (clockStatus === "accurate") return t("download.clock.accurate");
  const duration = formatter.formatDuration(Math.abs(clockOffsetSeconds));
  const driftText = t(
    clockOffsetSeconds > 0 ? "download.clockBehind" : "download.clockAhead",
    { duration },
  );
  const errorText =
    clockOffsetSeconds > MIN_VALID_TIMESTAMP
      ? t("download.clockRestarted")
      : driftText;
  return `${errorText} ${t(`download.clock.${clockStatus}`)}`;
}

/** Describes a finished download, one fact per line. */
export function describeOutcome(
  outcome: DownloadOutcome,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const { addedCount, gapCount, excludedCount, correctedCount, span } = outcome;
  const gapText =
    gapCount > 0
      ? t("download.gaps", { count: gapCount })
      : t("download.noGaps");
  const lines = [
    span
      ? `${t("download.added", { count: addedCount })} ${gapText}`
      : excludedCount === 0 && t("download.nothingNew"),
    span && formatter.formatSpan(span),
    excludedCount > 0 && t("download.excluded", { count: excludedCount }),
    describeClock(outcome, localization),
    correctedCount > 0 && t("download.corrected", { count: correctedCount }),
  ];
  return lines.filter(Boolean).join("\n");
}
