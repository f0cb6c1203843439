import type { Localization } from "@/types/common/localization.types";
import type { RoundCheck, RoundEntry } from "@/types/round/round.types";
import { describeError } from "./errorText";
import { describeExcursion } from "./limitText";

const MAX_LISTED_LABEL_COUNT = 3;

export function listLabels(entries: RoundEntry[], { t }: Localization): string {
  const names = entries
    .slice(0, MAX_LISTED_LABEL_COUNT)
    .map(({ label }) => label)
    .join(", ");
  const total = entries.length - MAX_LISTED_LABEL_COUNT;
  return total > 0 ? t("round.andMore", { names, total }) : names;
}

export function describeExcursionLength(
  excursion: NonNullable<RoundCheck["longestExcursion"]>,
  localization: Localization,
): string {
  return localization.t("round.excursion", {
    excursion: describeExcursion(excursion, localization),
    duration: localization.formatter.formatDuration(excursion.durationSeconds),
  });
}

/** Returns why the place has not been read, or null when nothing more is known. */
export function describeUnreadCause(
  { visit, alerts }: RoundEntry,
  localization: Localization,
): string | null {
  const { t } = localization;
  if (!visit?.cause)
    return alerts.includes("notHeard") ? t("round.cause.notHeard") : null;
  return visit.cause === "error" || visit.cause === "needsPassword"
    ? describeError({ code: visit.errorCode ?? "unexpected" }, localization)
    : t(`round.cause.${visit.cause}`);
}

/** Says how the place was read, or else when it was last checked. */
export function describeReadout(
  { place, visit }: RoundEntry,
  { t, formatter }: Localization,
): string {
  if (!visit?.readout)
    return place.lastCheckedAt === null
      ? t("round.neverChecked")
      : t("round.lastChecked", {
          time: formatter.formatDateTime(place.lastCheckedAt),
        });
  const time = formatter.formatTime(visit.readout.readAt);
  return visit.readout.source === "spot"
    ? t("round.spotRead", { time })
    : t("round.logRead", { time, count: visit.addedCount });
}
