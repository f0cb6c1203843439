import { greatest, sort, sum } from "d3-array";
import type {
  ClockReading,
  PositionRange,
  SensorLog,
} from "@/types/history/log.types";

/** What a log has no need to download again. */
export type Checkpoint = Pick<SensorLog, "startPosition" | "receivedRanges">;

export function moveRange({ from, to }: PositionRange, offset: number) {
  return { from: from + offset, to: to + offset };
}

function unionRanges(ranges: PositionRange[]): PositionRange[] {
  const union: PositionRange[] = [];
  for (const { from, to } of sort(ranges, (range) => range.from)) {
    const last = union.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else if (from < to) union.push({ from, to });
  }
  return union;
}

/** `offset` converts the positions of `added` to those of `stored`. */
export function mergeCheckpoints(
  stored: Checkpoint,
  added: Checkpoint,
  offset: number,
): Checkpoint {
  return {
    startPosition:
      added.startPosition === null
        ? stored.startPosition
        : Math.max(
            added.startPosition + offset,
            stored.startPosition ?? -Infinity,
          ),
    receivedRanges: unionRanges([
      ...stored.receivedRanges,
      ...added.receivedRanges.map((range) => moveRange(range, offset)),
    ]),
  };
}

/** Lists, in order, the ranges before `endPosition` that the sensor may hold and has not sent. */
export function findMissingRanges(
  { startPosition, receivedRanges }: Checkpoint,
  endPosition: number,
): PositionRange[] {
  const missing: PositionRange[] = [];
  let from = startPosition ?? -Infinity;
  for (const range of receivedRanges) {
    missing.push({ from, to: Math.min(range.from, endPosition) });
    from = Math.max(from, range.to);
  }
  return [...missing, { from, to: endPosition }].filter(
    (range) => range.from < range.to,
  );
}

export function getLatestReading({ readings }: SensorLog): ClockReading {
  return greatest(readings, (reading) => reading.sequence) ?? readings[0];
}

/** True when the log has every record that the sensor held at its latest reading. */
export function isLogComplete(log: SensorLog): boolean {
  return findMissingRanges(log, getLatestReading(log).position).length === 0;
}

/** True for the log of a download that is finishing, which no stored reading can be later than. */
export function isJustDownloaded(log: SensorLog): boolean {
  return log.segments.some(({ isNew }) => isNew) && isLogComplete(log);
}

/** Copies of unnumbered records do not count. */
export function countLogRecords(logs: SensorLog[]): number {
  return sum(
    logs.flatMap((log) => log.segments),
    ({ state, recordCount }) => (state === "duplicate" ? 0 : recordCount),
  );
}
