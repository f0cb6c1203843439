import { sort } from "d3-array";
import type { LogPoint, LogTraits } from "@/types/history/log.types";

export const MAX_LANDMARK_COUNT = 16;

/** Adds `offset` to a position, and to the stamp too where the two are the same. */
export function movePoint<Point extends LogPoint>(
  point: Point,
  offset: number,
  numbering: LogTraits["numbering"],
): Point {
  return {
    ...point,
    position: point.position + offset,
    sensorTime: point.sensorTime + (numbering === "seconds" ? offset : 0),
  };
}

/** Returns the newest few of `points`, without their values. */
export function selectLandmarks(points: LogPoint[]): LogPoint[] {
  const pointsByPosition = new Map(
    points.map(({ position, sensorTime }) => [
      position,
      { position, sensorTime },
    ]),
  );
  return sort(pointsByPosition.values(), (point) => point.position).slice(
    -MAX_LANDMARK_COUNT,
  );
}
