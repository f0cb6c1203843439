import { pairs } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { HOUR_SECONDS } from "@/constants/time";
import type {
  TimelineEntry,
  TimelineReading,
} from "@/types/history/dating.types";
import type { Doubt } from "@/types/history/evidence.types";
import type { ClockReading, LogTraits } from "@/types/history/log.types";
import type { Pausable } from "@/utils/async/pausable";
import {
  doClocksAgree,
  getOffset,
  hasHole,
  isWithinToleranceAt,
} from "./clockRules";
import { reconcileReadings } from "./reconcileReadings";
import { smoothShift } from "./smoothShift";

/** A phone's clock is not wrong in the same way on this many visits. */
export const CONFIRMING_VISIT_COUNT = 3;
/** Fewer suffice when a flat battery or an odd step explains the contradiction. */
const CONFIRMING_VISIT_COUNT_IF_EXPLAINED = 2;

/** Consecutive readings that agree with one another. */
type ReadingGroup = TimelineReading[];

/** Readings within an hour of each other, such as those of a retry, are one visit. */
export function countVisits(readings: ClockReading[]): number {
  const pauses = pairs(readings).filter(
    ([earlier, later]) => later.phoneTime - earlier.phoneTime > HOUR_SECONDS,
  );
  return pauses.length + 1;
}

export function describeContradiction(
  unexplainedSeconds: number,
  end: TimelineReading,
  powerLoss: LogTraits["powerLoss"],
): Doubt {
  const isOutage =
    powerLoss === "clockStops" && unexplainedSeconds > 0 && !doClocksAgree(end);
  return {
    cause: isOutage ? "flatBattery" : "clocksDisagree",
    seconds: Math.round(Math.abs(unexplainedSeconds)),
  };
}

function reconcileGroups(
  timeline: TimelineEntry[],
  earlier: ReadingGroup,
  later: ReadingGroup,
) {
  return reconcileReadings(timeline, earlier[earlier.length - 1], later[0]);
}

function* groupReadings(timeline: TimelineEntry[]): Pausable<ReadingGroup[]> {
  const groups: ReadingGroup[] = [];
  for (const [index, { reading }] of timeline.entries()) {
    if (!reading) continue;
    yield;
    const offset = getOffset(reading);
    const shift = isWithinToleranceAt(reading, offset) ? 0 : offset;
    const next = { ...reading, index, offset, shift, doubt: null };
    const group = groups.at(-1);
    if (group && reconcileGroups(timeline, group, [next]).result === "agree")
      group.push(next);
    else groups.push([next]);
  }
  return groups;
}

/** True when a group contradicts two neighbours which agree with each other. */
function isPhoneWrong(
  timeline: TimelineEntry[],
  [previous, suspect, next]: ReadingGroup[],
  powerLoss: LogTraits["powerLoss"],
): boolean {
  const before = reconcileGroups(timeline, previous, suspect);
  // A phone is wrong by a zone or a date. A smaller lag may be an outage, undone by a setting too small to show.
  const mayBeOutage =
    powerLoss === "clockStops" &&
    before.unexplainedSeconds > 0 &&
    before.unexplainedSeconds < HOUR_SECONDS - CLOCK_TOLERANCE_SECONDS;
  const entries = timeline.slice(
    previous[previous.length - 1].index + 1,
    next[0].index + 1,
  );
  return (
    !mayBeOutage &&
    !hasHole(entries) &&
    !suspect.some(doClocksAgree) &&
    countVisits(suspect) <= countVisits(previous) + countVisits(next) &&
    before.result === "contradict" &&
    reconcileGroups(timeline, suspect, next).result === "contradict" &&
    reconcileGroups(timeline, previous, next).result === "agree"
  );
}

function dropWrongGroups(
  timeline: TimelineEntry[],
  groups: ReadingGroup[],
  powerLoss: LogTraits["powerLoss"],
) {
  const kept: ReadingGroup[] = [];
  for (const next of groups) {
    const triple = [...kept.slice(-2), next];
    if (triple.length === 3 && isPhoneWrong(timeline, triple, powerLoss))
      kept.splice(-2, 2, [...triple[0], ...next]);
    else kept.push(next);
  }
  return kept;
}

/** A phone that is behind sorts its reading before those of other phones, where no neighbour may contradict it. */
function markMisorderedGroups(groups: ReadingGroup[]): void {
  const rightReadings = groups.flat().filter(doClocksAgree);
  for (const group of groups) {
    if (group.some(doClocksAgree) || countVisits(group) > 1) continue;
    const [{ phoneTime, sensorTime, offset }] = group;
    const isMisordered = rightReadings.some(
      (right) => phoneTime < right.phoneTime && right.sensorTime < sensorTime,
    );
    if (!isMisordered) continue;
    for (const reading of group)
      reading.doubt ??= { cause: "clocksDisagree", seconds: -offset };
  }
}

/** Returns the readings to date by, each with its shift and any doubt about its phone's clock. */
export function* selectReadings(
  timeline: TimelineEntry[],
  powerLoss: LogTraits["powerLoss"],
): Pausable<TimelineReading[]> {
  const groups = dropWrongGroups(
    timeline,
    yield* groupReadings(timeline),
    powerLoss,
  );
  for (const [earlier, later] of pairs(groups)) {
    const { result, unexplainedSeconds } = reconcileGroups(
      timeline,
      earlier,
      later,
    );
    if (result === "agree" || result === "unchecked") continue;
    const doubt = describeContradiction(
      unexplainedSeconds,
      later[0],
      powerLoss,
    );
    const requiredCount =
      doubt.cause === "flatBattery" || result === "unproven"
        ? CONFIRMING_VISIT_COUNT_IF_EXPLAINED
        : CONFIRMING_VISIT_COUNT;
    const unconfirmed = [earlier, later].filter(
      (group) =>
        !group.some(doClocksAgree) && countVisits(group) < requiredCount,
    );
    for (const reading of unconfirmed.flat()) reading.doubt = doubt;
  }
  markMisorderedGroups(groups);
  const readings = groups.flat();
  for (const [previous, next] of pairs(readings))
    next.shift = smoothShift(previous, next);
  return readings;
}
