// The two errors that leave no evidence. An exempt record may be off by that error, and by no more.
// A clock run is the time between two restarts or settings of the sensor's clock.

/** Fewer records with equal values could be chance. */
const MIN_DISTINCTIVE_OVERLAP = 12;

function canCompareClocks(truth, visit, otherVisit) {
  if (visit.clockRun !== otherVisit.clockRun) return false;
  if (visit.isClockSet) return true;
  // A count from zero may have restarted in between, unless records that both downloads stored prove otherwise.
  const overlapCount =
    Math.min(visit.delivered.end, otherVisit.delivered.end) -
    Math.max(visit.delivered.start, otherVisit.delivered.start);
  const { dating, canBeErased } = truth.profile;
  if (dating === "stamps" && !canBeErased) return overlapCount > 0;
  return truth.hasDistinctiveValues && overlapCount >= MIN_DISTINCTIVE_OVERLAP;
}

/** Returns the visits with a wrong phone clock that no visit with a right one contradicts. */
export function findUncontradictedVisits(truth, visits) {
  const rightVisits = visits.filter(
    ({ isDone, phoneClockOffsetS }) => isDone && phoneClockOffsetS === 0,
  );
  return visits.filter(
    (visit) =>
      visit.phoneClockOffsetS !== 0 &&
      !rightVisits.some((other) => canCompareClocks(truth, visit, other)),
  );
}

/** Returns the visits whose wrong phone clock also hides which of their undated records another visit has. */
export function findUnalignableVisits(truth, visits) {
  const mayShareRecords = ({ offered: first }, { offered: second }) =>
    !truth.hasDistinctiveValues ||
    Math.max(first.start, second.start) < Math.min(first.end, second.end);
  return visits.filter(
    (visit) =>
      visit.phoneClockOffsetS !== 0 &&
      truth.hasUndatedRecord(visit.offered) &&
      visits.some(
        (other) =>
          other.phoneClockOffsetS !== visit.phoneClockOffsetS &&
          mayShareRecords(visit, other) &&
          !canCompareClocks(truth, visit, other),
      ),
  );
}

/** Returns the outages of a stopping clock that came before the first reading of it. */
export function findUnobservedOutages(truth, visits) {
  if (truth.sensor.powerLoss !== "clockStops") return [];
  return truth.outages.filter(
    (outage) =>
      !visits.some(
        ({ isDone, clockRun }) => isDone && clockRun <= outage.endedClockRun,
      ),
  );
}
