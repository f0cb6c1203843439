import { pairs, sort } from "d3-array";
import { buildTimeline } from "@/service/dating/buildTimeline";
import { getOffset, isCertainJump } from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import { sumBounds } from "@/service/dating/reconcileReadings";
import type { Stamp } from "@/types/history/dating.types";
import type { LogPoint, Segment, SensorLog } from "@/types/history/log.types";
import { computeAtOnce } from "@/utils/async/pausable";

/** A log that was just joined still holds some records twice. */
function listDistinctStamps(segments: Segment[]): Stamp[] {
  const stamps = sort(listStamps(segments), ({ position }) => position);
  return stamps.flatMap((stamp, index) => {
    const distance = stamp.position - stamps[index - 1]?.position;
    if (distance === 0) return [];
    if (stamp.follows === "hole") return stamp;
    return { ...stamp, follows: distance > 1 ? "regularSteps" : "neighbor" };
  });
}

/** Returns the log's next reading after a record or landmark, and the jumps between the two. */
function followClock(log: SensorLog, { position, sensorTime }: LogPoint) {
  const reading = log.readings.find((each) => each.position > position);
  if (!reading) return { reading, jumps: [] };
  const stamps = listDistinctStamps(
    log.segments.filter(
      ({ firstPosition, lastPosition }) =>
        lastPosition >= position && firstPosition < reading.position,
    ),
  );
  const isLandmark = stamps.every((stamp) => stamp.position > position);
  if (isLandmark) stamps.unshift({ position, sensorTime, follows: "hole" });
  const jumps = computeAtOnce(buildTimeline(stamps, [reading], log.traits))
    .timeline.filter(({ first }) => first.position > position)
    .flatMap(({ jump }) => jump ?? [])
    .filter(({ kind }) => kind !== "newInterval" && kind !== "oddStep");
  return { reading, jumps };
}

/** Bounds the offset of the clock that stamped a record, from the next reading. Returns null across a restart. */
export function boundOffset(log: SensorLog, record: LogPoint) {
  const { reading, jumps } = followClock(log, record);
  if (!reading || jumps.some(({ kind }) => kind === "restart")) return null;
  const offset = getOffset(reading);
  const change = sumBounds(jumps);
  return { reading, min: offset - change.max, max: offset - change.min };
}

export function hasBackwardStepBefore(
  log: SensorLog,
  position: number,
): boolean {
  return pairs(listDistinctStamps(log.segments)).some(
    ([previous, next]) =>
      next.position <= position && next.sensorTime <= previous.sensorTime,
  );
}

export function doesClockGoBackAfter(
  log: SensorLog,
  record: LogPoint,
): boolean {
  const { jumps } = followClock(log, record);
  return jumps.some((jump) => isCertainJump(jump) && jump.max >= 0);
}
