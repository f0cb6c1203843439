import { sum } from "d3-array";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";

export const SECTION_COUNT = 5;
const DEFAULT_INTERVAL_S = 60;
const MAX_INTERVAL_S = 3600;
/** A recorded log's steps vary by a second or two. */
const MAX_JITTER_S = 2;

export interface Section {
  number: number;
  intervalS: number;
  rows: LogRow[];
}

function continuesSection(
  { rows, intervalS }: Section,
  [time]: LogRow,
): boolean {
  const elapsedS = time - rows[0][0];
  return rows.length === 1
    ? elapsedS > 0 && elapsedS <= MAX_INTERVAL_S && elapsedS % 60 === 0
    : Math.abs(elapsedS - rows.length * intervalS) <= MAX_JITTER_S;
}

/** Returns the sections in memory, oldest first. What really begins a section is unknown; here, any uneven step does. */
export function readSections(sensor: SimulatedSensor): Section[] {
  const retainedCount = sensor.readLog().length;
  const { loggedRecords, lifetimeRecordCount } = sensor;
  const sections: Section[] = [];
  for (const { row } of loggedRecords.slice(
    loggedRecords.length - lifetimeRecordCount,
  )) {
    const current = sections.at(-1);
    if (current && continuesSection(current, row)) {
      if (current.rows.length === 1)
        current.intervalS = row[0] - current.rows[0][0];
      current.rows.push(row);
    } else {
      sections.push({
        number: sections.length % SECTION_COUNT,
        intervalS: sensor.spec.logIntervalS ?? DEFAULT_INTERVAL_S,
        rows: [row],
      });
    }
  }
  let overwrittenCount = lifetimeRecordCount - retainedCount;
  for (const { rows } of sections)
    overwrittenCount -= rows.splice(0, overwrittenCount).length;
  const kept = sections
    .filter(({ rows }) => rows.length > 0)
    .slice(-SECTION_COUNT);
  // A sixth section overwrites the oldest.
  sensor
    .readLog()
    .splice(0, retainedCount - sum(kept, ({ rows }) => rows.length));
  return kept;
}
