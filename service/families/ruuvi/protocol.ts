// Messages: https://github.com/ruuvi/docs, nordic-uart-service-nus/log-read.md. Integers are big-endian.
import type { Quantity, UnixSeconds } from "@/types/sensor/measurement.types";
import { buildBytes } from "@/utils/binary/bytes";

const MESSAGE_LENGTH = 11;
const ALL_QUANTITIES_ENDPOINT = 0x3a;
const OPERATIONS = { logValue: 0x10, readLog: 0x11, timeout: 0xf0 };
const END_MARKER_WORD = 0xffffffff;

const QUANTITIES_BY_ENDPOINT: Partial<Record<number, Quantity | "pressure">> = {
  0x30: "temperature",
  0x31: "humidity",
  0x32: "pressure",
};

export interface LogValue {
  quantity: Quantity | "pressure";
  timestamp: UnixSeconds;
  value: number;
}

export function encodeLogRequest(
  currentTime: UnixSeconds,
  earliestTime: UnixSeconds,
): Uint8Array {
  return buildBytes(MESSAGE_LENGTH, (view) => {
    view.setUint8(0, ALL_QUANTITIES_ENDPOINT);
    view.setUint8(1, ALL_QUANTITIES_ENDPOINT);
    view.setUint8(2, OPERATIONS.readLog);
    view.setUint32(3, currentTime);
    view.setUint32(7, earliestTime);
  });
}

/** Returns undefined for heartbeats and truncated messages. */
export function parseLogMessage(
  message: DataView,
): LogValue | "end" | "timeout" | undefined {
  if (message.byteLength !== MESSAGE_LENGTH || message.getUint8(0) >> 4 !== 0x3)
    return undefined;
  const operation = message.getUint8(2);
  if (operation === OPERATIONS.timeout) return "timeout";
  if (operation !== OPERATIONS.logValue) return undefined;
  const timestamp = message.getUint32(3);
  if (timestamp === END_MARKER_WORD && message.getUint32(7) === END_MARKER_WORD)
    return "end";
  const quantity = QUANTITIES_BY_ENDPOINT[message.getUint8(1)];
  return quantity && { quantity, timestamp, value: message.getInt32(7) };
}
