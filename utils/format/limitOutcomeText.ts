import { MINUTE_SECONDS } from "@/constants/time";
import type { Localization } from "@/types/common/localization.types";
import type { LimitOutcome } from "@/types/place/change.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { mapLimitKinds } from "@/utils/sensor/limits";
import { describeLimits } from "./limitText";

/** Says from when saved limits apply, and what judges the earlier records. Empty when nothing changes. */
export function describeLimitOutcomes(
  outcomes: LimitOutcome[],
  now: UnixSeconds,
  localization: Localization,
): string {
  const { t, formatter } = localization;
  const sentences: string[] = [];
  const datedOutcomes = outcomes.filter((outcome) => outcome.from !== null);
  const from = datedOutcomes.at(0)?.from;
  if (from) {
    const earlierLimits = mapLimitKinds(
      (kind) =>
        datedOutcomes.find((outcome) => outcome.kind === kind)?.earlierValue ??
        null,
    );
    sentences.push(
      Math.abs(from - now) < MINUTE_SECONDS
        ? t("limits.outcome.fromNow")
        : t("limits.outcome.fromTime", {
            time: formatter.formatDateTime(from),
          }),
      datedOutcomes.some(({ earlierValue }) => earlierValue !== null)
        ? t("limits.outcome.earlier", {
            limits: describeLimits(earlierLimits, localization),
          })
        : t("limits.outcome.noEarlier"),
    );
  }
  if (datedOutcomes.length < outcomes.length)
    sentences.push(t("limits.outcome.first"));
  return sentences.join(" ");
}
