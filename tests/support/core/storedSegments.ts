import { insertSegment } from "@/service/database/logs/segment.queries";
import { appendToLog } from "@/service/log/appendToLog";
import { storeLogs } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

/**
 * Stores one log, read at position 100, with segments that have no rows. Their ids count from 1.
 * By default, segment `n` is dated, and has the positions and the times from `10 * n` to `10 * n + 9`.
 */
export async function storeSegments(...descriptions) {
  const stored = await storeLogs({
    stamps: [],
    firstPosition: 100,
    reading: { sensorTime: START_TIME, phoneTime: START_TIME },
  });
  const logId = stored.logs[0].id;
  for (const [index, description] of descriptions.entries()) {
    const from = 10 * (index + 1);
    const segment = {
      sensorId: stored.sensorId,
      logId,
      firstPosition: from,
      lastPosition: from + 9,
      firstStamp: from,
      recordCount: 10,
      outline: [[0, 0]],
      state: "dated",
      span: { from, to: from + 9 },
      isNew: false,
      ...description,
    };
    await insertSegment(stored.sql, segment, null);
  }
  return { ...stored, logId };
}

/** Adds flat records to a stored log. Position `n` is stamped `n` steps after `START_TIME`. */
export function appendRecords({ sql, sensorId }, log, positions, fields = {}) {
  const [{ id, position }] = log.readings;
  return appendToLog(sql, sensorId, {
    reference: { readingId: id, position },
    records: positions.map((recordPosition) => ({
      position: recordPosition,
      sensorTime: START_TIME + 600 * recordPosition,
      temperature: 500,
      humidity: null,
      batteryPercent: null,
    })),
    ...fields,
  });
}

/** Builds a row as version 1 stored it, with the value of a flat log. */
export function buildUnnumberedRecord(timestamp, fields = {}) {
  return {
    timestamp,
    temperature: 500,
    humidity: null,
    batteryPercent: null,
    clockShift: 0,
    ...fields,
  };
}

export function buildExcludedRecord(timestamp, fields = {}) {
  return buildUnnumberedRecord(timestamp, {
    reason: "undatable",
    receivedBy: START_TIME,
    ...fields,
  });
}
