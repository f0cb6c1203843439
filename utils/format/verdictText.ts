import { QUANTITIES } from "@/constants/limits";
import type { Localization } from "@/types/common/localization.types";
import type { ExcursionTotals } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { Statistics } from "@/types/history/statistics.types";
import type { Verdict, VerdictReason } from "@/types/place/verdict.types";
import { sumSpanSeconds } from "@/utils/time/spanSet";
import { describeDoubt } from "./doubtText";
import { describeExcursion, formatPeak } from "./limitText";

export function describeReasonType(
  reason: VerdictReason,
  { t }: Localization,
): string {
  return "quantity" in reason
    ? t(`verdict.reason.${reason.type}.${reason.quantity}`)
    : t(`verdict.reason.${reason.type}`);
}

/** Gives the cause without the dates. */
export function describeVerdictReason(
  reason: VerdictReason,
  localization: Localization,
): string {
  const text = describeReasonType(reason, localization);
  return "doubt" in reason
    ? `${text} ${describeDoubt(reason.doubt, localization)}`
    : text;
}

export function describeJudged(
  { judgedQuantities }: Verdict,
  { t }: Localization,
): string {
  const names = judgedQuantities.map((quantity) => t(`quantity.${quantity}`));
  return t("report.judged", { quantities: names.join(", ") });
}

/** Returns null when all of the time was in use. */
export function describeTimeNotInUse(
  notInUseSpans: TimeSpan[],
  { t, formatter }: Localization,
): string | null {
  if (notInUseSpans.length === 0) return null;
  return t("report.notInUse", {
    duration: formatter.formatDuration(sumSpanSeconds(notInUseSpans)),
  });
}

/** Says why there is no verdict, or which quantities it leaves out. */
export function describeUnjudged(
  { noVerdictCause, judgedQuantities, unmeasuredQuantities }: Verdict,
  statistics: Statistics,
  { t }: Localization,
): string[] {
  const quantityTexts = QUANTITIES.flatMap((quantity) => {
    const values = { quantity: t(`quantity.${quantity}`) };
    if (unmeasuredQuantities.includes(quantity))
      return t("verdict.unmeasured", values);
    const isLeftOut =
      statistics[quantity] !== null && !judgedQuantities.includes(quantity);
    return isLeftOut && !noVerdictCause ? t("verdict.unlimited", values) : [];
  });
  return noVerdictCause
    ? [t(`verdict.cause.${noVerdictCause}`), ...quantityTexts]
    : quantityTexts;
}

export function describeSpotExceedances(
  { spotExceedances }: Verdict,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  return spotExceedances.map((exceedance) =>
    t("verdict.spotExceedance", {
      limit: describeExcursion(exceedance, localization),
      value: formatPeak(exceedance, localization),
      time: formatter.formatDateTime(exceedance.peakAt),
    }),
  );
}

/** Returns null when there is no run within the delay. */
export function describeShortRuns(
  totals: ExcursionTotals | null,
  { t, formatter }: Localization,
): string | null {
  if (!totals?.shortRunCount) return null;
  return t("verdict.shortRuns", {
    count: totals.shortRunCount,
    duration: formatter.formatDuration(totals.shortRunSeconds),
  });
}
