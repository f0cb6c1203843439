// Binary messages as in KKM's KBSensorHistoryData. Integers are big-endian.
import type { LogRecord } from "@/types/history/log.types";
import { buildBytes, createView, hasBytes } from "@/utils/binary/bytes";
import { decodeMeasurement } from "./measurement";
import type { SendMessage } from "./transport";

const OPCODES = { logInfo: 0x01, readRecords: 0x02 };
const HUMIDITY_SENSOR_TYPE = 0x02;
/** The other orders are newest first, and one that moves the sensor's shared unread pointer. */
const OLDEST_FIRST_ORDER = 0;
const CONNECTION_INTERVAL_30_MS = 0x18;
const END_OF_LOG = 0xffffffff;
const PAGE_HEADER_LENGTH = 8;
const RECORD_LENGTH = 8;

export function parseLogInfo(response: Uint8Array) {
  const view = createView(response);
  if (
    view.byteLength < 14 ||
    !hasBytes(view, [OPCODES.logInfo, HUMIDITY_SENSOR_TYPE])
  )
    return undefined;
  return { recordCount: view.getUint32(2), sensorTime: view.getUint32(10) };
}

/** Returns undefined for a truncated page, or for the page of another `startIndex`. */
export function parseRecordPage(response: Uint8Array, startIndex: number) {
  const view = createView(response);
  const recordCount = (view.byteLength - PAGE_HEADER_LENGTH) / RECORD_LENGTH;
  if (recordCount < 0 || !Number.isInteger(recordCount)) return undefined;
  if (
    view.getUint8(0) !== OPCODES.readRecords ||
    view.getUint16(1) !== view.byteLength - 3
  )
    return undefined;
  const nextIndex = view.getUint32(4);
  if (nextIndex !== END_OF_LOG && nextIndex !== startIndex + recordCount)
    return undefined;

  const records: LogRecord[] = [];
  for (
    let offset = PAGE_HEADER_LENGTH;
    offset < view.byteLength;
    offset += RECORD_LENGTH
  ) {
    records.push({
      position: startIndex + records.length,
      sensorTime: view.getUint32(offset),
      ...decodeMeasurement(view, offset + 4),
      batteryPercent: null,
    });
  }
  return records;
}

export function readLogInfo(sendMessage: SendMessage) {
  return sendMessage({
    format: "binary",
    payload: Uint8Array.of(OPCODES.logInfo, HUMIDITY_SENSOR_TYPE),
    parseResponse: parseLogInfo,
  });
}

export function readRecordPage(
  sendMessage: SendMessage,
  startIndex: number,
  maxRecordCount: number,
  signal: AbortSignal,
) {
  const payload = buildBytes(10, (view) => {
    view.setUint8(0, OPCODES.readRecords);
    view.setUint8(1, HUMIDITY_SENSOR_TYPE);
    view.setUint32(2, startIndex);
    view.setUint16(6, maxRecordCount);
    view.setUint8(8, OLDEST_FIRST_ORDER);
    view.setUint8(9, CONNECTION_INTERVAL_30_MS);
  });
  return sendMessage({
    format: "binary",
    payload,
    signal,
    parseResponse: (response) => parseRecordPage(response, startIndex),
  });
}
