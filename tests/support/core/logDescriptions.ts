import { range } from "d3-array";
import { buildStamps } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

export const WRONG_CLOCK = { offset: 7200 };
export const RESTARTED_CLOCK = {
  reading: { sensorTime: 50, phoneTime: START_TIME + 20_000 },
};
export const UNFINISHED = { startPosition: null };
export const DELETED = { isDeleted: true };
export const COUNTER = { traits: { numbering: "counter" } };

/** Describes a download of the records from `firstIndex` on, whose values are all equal. */
export function buildFlatLog(firstIndex, count, fields = {}) {
  return { stamps: buildStamps(firstIndex, count), ...fields };
}

/** Each record's temperature is its index. */
export function buildVariedLog(firstIndex, count, fields = {}) {
  const temperatures = range(firstIndex, firstIndex + count);
  return buildFlatLog(firstIndex, count, { temperatures, ...fields });
}

export const buildCount = (count, offset, fields = {}) => ({
  stamps: buildStamps(1, count, 0),
  offset,
  ...fields,
});
export const buildSetBackLog = (offset) => ({
  stamps: [...buildStamps(20, 3), ...buildStamps(0, 7)],
  offset,
});

/** Describes a log without a clock, read `seconds` after the first. Its newest record is 100 s old. */
export function buildAgedLog(seconds, fields = {}) {
  return {
    stamps: buildStamps(-9, 10, -100),
    offset: START_TIME + seconds,
    traits: { numbering: "seconds", powerLoss: "logErased" },
    ...fields,
  };
}
