import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";

/** No logging interval divides an error that ends in half a minute. */
const ERROR_REMAINDER_S = 30;
/** No sum of a trial's outages and clock settings falls in these ranges of days. */
const DISTINCT_ERROR_DAYS = [
  [10, 30],
  [100, 400],
];

/**
 * Gives some visits a wrong phone clock. An error that equals a change of the sensor's clock, or a whole number
 * of intervals, leaves the bytes of another trial. So errors of an hour or a day meet only a sensor without faults.
 */
export function planPhoneClocks(
  { pickInteger, pickItem, pickChance },
  visits,
  faultSource,
  { dating, intervalsS },
) {
  function setError(visit, errorS) {
    visit.phoneClockOffsetS = pickItem([1, -1]) * (errorS + ERROR_REMAINDER_S);
  }
  // Without ages, an error of one interval hides in the unknown phase.
  const nearErrorsS = [HOUR_SECONDS, DAY_SECONDS].filter(
    (errorS) => dating !== "order" || !intervalsS.includes(errorS),
  );
  if (faultSource === "phone")
    setError(pickItem(visits), pickItem(nearErrorsS));
  if (faultSource !== "sensorAndPhone") return;
  for (const visit of visits.filter(() => pickChance(0.06))) {
    const minutes = pickItem(DISTINCT_ERROR_DAYS).map(
      (days) => (days * DAY_SECONDS) / MINUTE_SECONDS,
    );
    setError(visit, pickInteger(...minutes) * MINUTE_SECONDS);
  }
}
