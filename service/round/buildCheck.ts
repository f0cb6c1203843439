import { extent } from "d3-array";
import type { CheckFigures } from "@/types/place/check.types";
import type { PendingCheck, Verdict } from "@/types/place/verdict.types";
import type { Readout, RoundCheck } from "@/types/round/round.types";
import type { Quantity } from "@/types/sensor/measurement.types";
import { findExceededLimit } from "@/utils/sensor/limits";
import { sumSpanSeconds, unionSpans } from "@/utils/time/spanSet";

function findNewestDoubt(
  { reasons }: Verdict,
  type: "uncertainTime" | "setAside",
) {
  return reasons
    .flatMap((reason) => {
      if (reason.type !== type) return [];
      const { from, to, recordCount, doubt } = reason;
      return { from, to, recordCount, doubt };
    })
    .slice(-1);
}

/** Joins the stored records with the present reading, which may be newer than any of them. */
export function buildCheck(
  { figures, verdict, longestExcursions }: PendingCheck,
  { reading, source }: Readout,
): RoundCheck {
  function getExtremes(quantity: Quantity): CheckFigures[Quantity] {
    const stored = figures[quantity];
    const [min, max] = extent(
      [stored?.min, stored?.max, reading?.[quantity]],
      (value) => value,
    );
    return min === undefined ? null : { min, max };
  }

  const exceededLimit =
    (reading && findExceededLimit(reading, figures.limits)) ??
    longestExcursions.at(0)?.kind ??
    verdict.spotExceedances.at(0)?.kind ??
    null;
  const lacksJudgedValue =
    source === "spot" &&
    verdict.judgedQuantities.some((quantity) => reading?.[quantity] === null);
  const temperature = getExtremes("temperature");
  // The last signed record can stand for the whole span, which then has no figures of its own.
  const lacksFigures = figures.status === "inRange" && temperature === null;
  const storedStatus =
    lacksJudgedValue || lacksFigures ? "incomplete" : figures.status;
  const isAlsoIncomplete = exceededLimit !== null && verdict.reasons.length > 0;
  return {
    figures: {
      ...figures,
      presentReading: reading,
      temperature,
      humidity: getExtremes("humidity"),
      status: exceededLimit ? "outOfRange" : storedStatus,
      ...(isAlsoIncomplete && { isAlsoIncomplete }),
    },
    exceededLimit,
    longestExcursions,
    excursionTotals: verdict.excursionTotals,
    unknownSeconds: sumSpanSeconds(unionSpans(verdict.reasons)),
    doubts: {
      uncertainSpans: findNewestDoubt(verdict, "uncertainTime"),
      setAsideSpans: findNewestDoubt(verdict, "setAside"),
    },
    hasLimits: verdict.judgedQuantities.length > 0,
    isNotInUse: verdict.noVerdictCause === "notInUse",
  };
}
