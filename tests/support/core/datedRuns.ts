import { dateLog } from "@/service/dating/dateLog";
import {
  buildReading,
  buildStamps,
  convertToStamps,
} from "@/tests/support/core/storedLogs";
import { computeAtOnce } from "@/utils/async/pausable";

export const COUNT_FROM_ZERO = buildStamps(1, 5, 0);
/** Two hours are missing after the fifth record. */
export const WITH_GAP = [...buildStamps(0, 5), ...buildStamps(17, 5)];

/** Returns `[shift, cause of doubt, size of doubt]` for each run, or only `[shift]` for a verified one. */
export function describeRuns(stamps, readings, powerLoss = "clockRestarts") {
  return computeAtOnce(
    dateLog(convertToStamps(stamps), readings, {
      powerLoss,
      numbering: "index",
    }),
  ).map(({ first, span, doubt }) => [
    span && span.from - first.sensorTime,
    ...(doubt ? [doubt.cause, doubt.seconds] : []),
  ]);
}

export function buildFinalReading(stamps, offset, fields) {
  return buildReading(stamps.length, stamps.at(-1) + 100, offset, fields);
}

export function buildJump(kind, min, max = min) {
  return { kind, min, max };
}
