// Records of which no evidence tells whether the phone already has them.
import { range } from "d3-array";
import { findUnalignableVisits } from "./exemptions";
import { buildExpectedRecord } from "./expectedRecords";

/** No unmarked record matches it. */
const EMPTY_WINDOW = { from: 1, to: 0 };

function listCopies(truth, { offered, phoneClockOffsetS }) {
  return range(offered.start, offered.end).map((index) =>
    buildExpectedRecord(truth, index, [phoneClockOffsetS], false),
  );
}

function hasOnlyOrder(truth) {
  return truth.profile.dating === "order" && !truth.isCounterValid();
}

/** Among flat values, a log with neither ages nor a counter cannot tell whether 9.5 intervals held 9 records or 10. */
function hasUnknownPhase(truth) {
  return hasOnlyOrder(truth) && !truth.hasDistinctiveValues;
}

function listUnknownPhaseCopies(truth, visits) {
  // An abandoned download may share a single record, whose value proves nothing.
  const isAmbiguous = visits.some(({ isDone }) => !isDone)
    ? hasOnlyOrder(truth)
    : hasUnknownPhase(truth);
  if (!isAmbiguous) return [];
  return visits.flatMap((visit) => {
    const copies = listCopies(truth, visit);
    const firstAndLast = [...copies.slice(0, 1), ...copies.slice(-1)];
    return range(visit.attemptCount).flatMap(() => firstAndLast);
  });
}

/** A part of a log without a counter may be a repetition, or fit in several places. Each request may keep it again, but only marked. */
function listAbandonedCopies(truth, visits) {
  const mayRepeat = truth.hasFault && !truth.isCounterValid();
  if (!mayRepeat && !hasUnknownPhase(truth)) return [];
  return visits
    .filter(({ isDone }) => !isDone)
    .flatMap((visit) =>
      range(visit.attemptCount + visit.frameFaultCount).flatMap(() =>
        listCopies(truth, visit),
      ),
    )
    .map((copy) => ({ ...copy, ...EMPTY_WINDOW }));
}

/** Flat records that a wrong phone put in the wrong place can keep a later download from matching. It is kept again, but only marked. */
function listMismatchedCopies(truth, visits) {
  if (truth.hasDistinctiveValues) return [];
  return visits
    .slice(-1)
    .flatMap((visit) => listCopies(truth, visit))
    .map((copy) => ({ ...copy, ...EMPTY_WINDOW }));
}

/** Returns the extra copies that a phone may hold, and how many records it may have taken for equal ones. */
export function findAmbiguousRecords(truth, visits) {
  const wrongPhoneCopies = findUnalignableVisits(truth, visits).flatMap(
    (visit) => listCopies(truth, visit),
  );
  const unknownPhaseCopies = listUnknownPhaseCopies(truth, visits);
  return {
    copies: [
      ...wrongPhoneCopies,
      ...(wrongPhoneCopies.length > 0
        ? listMismatchedCopies(truth, visits)
        : []),
      ...unknownPhaseCopies,
      ...listAbandonedCopies(truth, visits),
    ],
    maxMissingCount: truth.hasDistinctiveValues
      ? 0
      : wrongPhoneCopies.length + unknownPhaseCopies.length / 2,
  };
}
