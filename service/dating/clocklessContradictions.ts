// A log without a clock has only the phone's time, which other logs of its sensor can contradict.
import { pairs, sort } from "d3-array";
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import type { RunEstimate } from "@/types/history/dating.types";
import type { SensorLog } from "@/types/history/log.types";
import { CONFIRMING_VISIT_COUNT, countVisits } from "./selectReadings";

function markUnconfirmedLog(
  { traits, readings }: SensorLog,
  runs: RunEstimate[],
  seconds: number,
): void {
  const isDoubtful =
    traits.numbering === "seconds" &&
    seconds > CLOCK_TOLERANCE_SECONDS + readings[0].precisionSeconds &&
    countVisits(readings) < CONFIRMING_VISIT_COUNT;
  if (!isDoubtful) return;
  for (const run of runs) run.doubt ??= { cause: "clocksDisagree", seconds };
}

/** Returns how far each log's last reading is ahead of the last readings that were made after it. */
function computeLeads(logs: SensorLog[]): number[] {
  const lastReadings = logs.map(
    ({ readings }) => readings[readings.length - 1],
  );
  const newestFirst = sort(
    lastReadings.entries(),
    ([, { sequence }]) => -sequence,
  );
  const leads: number[] = new Array(logs.length);
  let earliestTime = Infinity;
  for (const [index, { phoneTime }] of newestFirst) {
    earliestTime = Math.min(earliestTime, phoneTime);
    leads[index] = phoneTime - earliestTime;
  }
  return leads;
}

/** Marks the logs that begin before the previous one ends, with that one, and those that lie in the future. */
export function markContradictedLogs(
  logs: SensorLog[],
  runsByLog: Map<number, RunEstimate[]>,
): void {
  for (const pair of pairs(runsByLog)) {
    const [[, earlierRuns], [, laterRuns]] = pair;
    const end = earlierRuns.findLast(({ span }) => span)?.span?.to ?? 0;
    const start = laterRuns.find(({ span }) => span)?.span?.from ?? Infinity;
    for (const [index, runs] of pair)
      markUnconfirmedLog(logs[index], runs, end - start);
  }
  const leads = computeLeads(logs);
  for (const [index, runs] of runsByLog)
    markUnconfirmedLog(logs[index], runs, leads[index]);
}
