import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";

/** Returns the rows of the last `minuteCount` minutes, indexed by age in whole minutes. A minute may be empty. */
export function readRowsByAge(
  sensor: SimulatedSensor,
  minuteCount: number,
): (LogRow | undefined)[] {
  const log = sensor.readLog();
  const rowsByAge: (LogRow | undefined)[] = [];
  const newestTime = log.at(-1)?.[0] ?? 0;
  const newestAge = Math.max(
    0,
    Math.floor((sensor.readClock() - newestTime) / 60),
  );
  for (let index = log.length - 1; index >= 0; index--) {
    const age = newestAge + Math.round((newestTime - log[index][0]) / 60);
    if (age >= minuteCount) break;
    rowsByAge[age] = log[index];
  }
  return Array.from(rowsByAge);
}
