import { pairs, sort } from "d3-array";
import { buildTimeline } from "@/service/dating/buildTimeline";
import {
  getOffset,
  isCertainJump,
  isClockSet,
} from "@/service/dating/clockRules";
import { listStamps } from "@/service/dating/outline";
import { sumBounds } from "@/service/dating/reconcileReadings";
import type { Bounds, Stamp } from "@/types/history/dating.types";
import type { LogPoint, Segment, SensorLog } from "@/types/history/log.types";
import { computeAtOnce } from "@/utils/async/pausable";

/** A log that was just joined still holds some records twice. */
export function listDistinctStamps(segments: Segment[]): Stamp[] {
  const stamps = sort(listStamps(segments), ({ position }) => position);
  return stamps.flatMap((stamp, index) => {
    const distance = stamp.position - stamps[index - 1]?.position;
    if (distance === 0) return [];
    if (stamp.follows === "hole") return stamp;
    return { ...stamp, follows: distance > 1 ? "regularSteps" : "neighbor" };
  });
}

/** Returns the log's next reading after a record or landmark, with the jumps and the first outlier between the two. */
function followClock(log: SensorLog, { position, sensorTime }: LogPoint) {
  const reading = log.readings.find((each) => each.position > position);
  if (!reading) return { reading, jumps: [], outlier: undefined };
  const stamps = listDistinctStamps(
    log.segments.filter(
      ({ firstPosition, lastPosition }) =>
        lastPosition >= position && firstPosition < reading.position,
    ),
  );
  const isLandmark = stamps.every((stamp) => stamp.position > position);
  if (isLandmark) stamps.unshift({ position, sensorTime, follows: "hole" });
  const { timeline, outliers } = computeAtOnce(
    buildTimeline(stamps, [reading], log.traits),
  );
  const outlier = outliers.find((point) => point.position >= position);
  const jumps = timeline
    .filter(
      ({ first }) =>
        first.position > position && first.position < reading.position,
    )
    .flatMap(({ jump, first }) =>
      jump ? { ...jump, position: first.position } : [],
    )
    .filter(({ kind }) => !["newInterval", "oddStep"].includes(kind));
  return { reading, jumps, outlier };
}

/** Bounds the offset of the clock that stamped a record, from the next reading. Returns null across a restart. */
export function boundOffset(log: SensorLog, record: LogPoint) {
  const { reading, jumps } = followClock(log, record);
  if (!reading) return null;
  const isSet = isClockSet(reading.sensorTime);
  // Only a restart can leave a count from zero too little time for its records.
  const hasRestart = jumps.some(
    ({ kind }) => kind === "restart" || (kind === "shortStep" && !isSet),
  );
  if (hasRestart) return null;
  const offset = getOffset(reading);
  // A clock that still counts from zero has not been set forward, and missing records may have a longer interval.
  const change = sumBounds(
    jumps
      .filter(({ max }) => max >= 0 || isSet)
      .map(({ kind, min, max }) => ({
        min,
        max: kind === "missing" ? Math.max(max, 0) : max,
      })),
  );
  return { reading, min: offset - change.max, max: offset - change.min };
}

/** Lists by how many seconds the stamps go back, at each such step up to a record. */
export function listBackwardSteps(log: SensorLog, record: LogPoint): number[] {
  const stamps = listDistinctStamps(log.segments).filter(
    ({ position }) => position <= record.position,
  );
  return pairs(stamps, (a, b) => a.sensorTime - b.sensorTime).filter(
    (seconds) => seconds >= 0,
  );
}

/** Bounds how many positions after a record the clock first goes back. Infinity if it does not before the next reading. */
export function boundBackwardJump(log: SensorLog, record: LogPoint): Bounds {
  const { jumps, outlier } = followClock(log, record);
  // The last record of a clock that was far ahead looks corrupt once those before it are overwritten.
  if (outlier?.position === record.position) return { min: 1, max: 1 };
  const certain = jumps.find((jump) => isCertainJump(jump) && jump.max >= 0);
  // Any jump can hide a backward one that was undone before the next record, and an outlier one that was undone after it.
  const [toJump, toOutlier, max] = [jumps.at(0), outlier, certain].map(
    (point) => Math.ceil(point?.position ?? Infinity) - record.position,
  );
  return { min: Math.min(toJump, toOutlier), max };
}
