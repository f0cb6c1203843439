import { sort } from "d3-array";
import type {
  EntryStatus,
  RoundEntry,
  RoundIssue,
} from "@/types/round/round.types";
import { hasDoubt } from "@/utils/format/outcomeText";
import { findExceededLimit } from "@/utils/sensor/limits";
import { isAlarm } from "@/utils/sensor/sensorStatus";

const ISSUE_ORDER: RoundIssue[] = [
  "notRead",
  "notHeard",
  "noReading",
  "uncertainTimes",
  "incomplete",
  "unnoted",
  "downloadDue",
  "calibrationDue",
  "lowBattery",
  "noLimits",
];

/** Returns the most urgent thing that needs action at a place. */
export function findMainIssue({
  status,
  alerts,
  visit,
}: RoundEntry): RoundIssue | undefined {
  const conditions: (EntryStatus | RoundIssue)[] = [status, ...alerts];
  if (visit?.check && hasDoubt(visit.check.doubts))
    conditions.push("uncertainTimes");
  return (
    conditions.find(isAlarm) ??
    ISSUE_ORDER.find((issue) => conditions.includes(issue))
  );
}

function getRank(entry: RoundEntry): number {
  const issue = findMainIssue(entry);
  if (issue) return isAlarm(issue) ? 0 : 1 + ISSUE_ORDER.indexOf(issue);
  if (entry.status === "notInUse") return Infinity;
  return ISSUE_ORDER.length + (entry.visit?.check ? 2 : 1);
}

/** Without a log, nothing bounds how long a reading has been beyond its limit. */
function getSecondsBeyondLimit({ place, visit, alerts }: RoundEntry): number {
  const { readout, check } = visit ?? {};
  if (readout?.source === "log")
    return check?.longestExcursions.at(0)?.durationSeconds ?? 0;
  const isBeyondLimit =
    alerts.some(isAlarm) ||
    (readout?.reading && findExceededLimit(readout.reading, place.limits));
  return isBeyondLimit ? Infinity : 0;
}

/** Entries that are equally urgent keep their order. */
export function sortWorstFirst(entries: RoundEntry[]): RoundEntry[] {
  return sort(entries, getRank, (entry) => -getSecondsBeyondLimit(entry));
}
