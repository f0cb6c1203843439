import { range } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { appendToLog, createLog } from "@/service/log/appendToLog";
import { LogReader } from "@/service/log/identity/LogReader";
import { openEmptyHistory } from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

const STEP_SECONDS = 600;

/** Returns `count` stamps. The first is `firstIndex` steps after `origin`. */
export function buildStamps(firstIndex, count, origin = START_TIME) {
  return range(firstIndex, firstIndex + count).map(
    (index) => origin + index * STEP_SECONDS,
  );
}

export function convertToStamps(sensorTimes) {
  return Array.from(sensorTimes, (sensorTime, position) => ({
    position,
    sensorTime,
    follows: position === 0 ? "hole" : "neighbor",
  }));
}

export function buildReading(position, sensorTime, offset = 0, fields = {}) {
  return {
    position,
    sensorTime,
    phoneTime: sensorTime + offset,
    sensorPosition: position,
    precisionSeconds: 5,
    precedesRestart: false,
    hasFailedCheck: false,
    ...fields,
  };
}

/** By default a log is complete and flat, and was read 100 s after its last record. A deleted one keeps its stamps as landmarks. */
async function storeLog(
  sql,
  sensorId,
  {
    stamps,
    temperatures = [],
    humidities = [],
    firstPosition = 0,
    startPosition = undefined,
    offset = 0,
    reading = {},
    earlierReadings = [],
    traits = {},
    isDeleted = false,
    isNew = false,
    logIndex,
  },
) {
  const logTraits = {
    powerLoss: "clockRestarts",
    numbering: "index",
    ...traits,
  };
  const hasClock = logTraits.numbering !== "seconds";
  const points = stamps.map((sensorTime, index) => ({
    position: hasClock ? firstPosition + index : sensorTime,
    sensorTime,
  }));
  const readAt = stamps.at(-1) + 100;
  const endPosition = hasClock ? firstPosition + stamps.length : readAt + 1;
  const stored = buildReading(endPosition, readAt, offset, reading);
  const readings = [...earlierReadings, stored].map((each, index) => {
    const sequence = 10 * logIndex + index;
    return { ...each, sequence, id: each.phoneTime * 1000 + sequence };
  });
  const from = points.at(0)?.position ?? endPosition;
  await createLog(sql, sensorId, {
    traits: logTraits,
    landmarks: isDeleted ? points : [],
    readings,
  });
  if (isDeleted) return;
  await appendToLog(sql, sensorId, {
    reference: { readingId: readings.at(-1).id, position: stored.position },
    startPosition: startPosition === undefined ? from : startPosition,
    receivedRanges: [{ from, to: endPosition }],
    records: points.map((point, index) => ({
      ...point,
      temperature: temperatures[index] ?? 500,
      humidity: humidities[index] ?? null,
      batteryPercent: null,
    })),
    isNew,
  });
}

/** Stores logs in the order in which they were read, and neither joins nor dates them. */
export async function storeLogs(...descriptions) {
  const { sql, storage, history } = await openEmptyHistory();
  const { sensorId } = history;
  for (const [logIndex, description] of descriptions.entries())
    await storeLog(sql, sensorId, { ...description, logIndex });
  return { sql, storage, sensorId, logs: await readLogs(sql, sensorId) };
}

/** Like `storeLogs`, and then joins, dates and stores them. */
export async function storeDatedLogs(...descriptions) {
  const stored = await storeLogs(...descriptions);
  await stored.storage.jobs.runAllQueues();
  return { ...stored, logs: await readLogs(stored.sql, stored.sensorId) };
}

export async function storeLogPair(first, second) {
  const { sql, logs } = await storeLogs(first, second);
  const [earlier, later] = logs.map((log) => new LogReader(sql, log));
  return { earlier, later };
}
