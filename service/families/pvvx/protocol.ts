// Commands of firmware 5.8 (src/cmd_parser.c). Integers are little-endian.
import type {
  RequestChannel,
  WritableCharacteristic,
} from "@/types/bluetooth/gatt.types";
import type { LogRecord } from "@/types/history/log.types";
import { expandUuid, hasBytes, sliceView } from "@/utils/binary/bytes";
import { estimateBatteryPercent } from "@/utils/sensor/battery";

export const COMMAND_CHARACTERISTIC: WritableCharacteristic = {
  serviceUuid: expandUuid("1f10"),
  characteristicUuid: expandUuid("1f1f"),
  withResponse: false,
};

/** The only opcodes that the app sends. Others can erase the log or set a PIN. */
export const OPCODES = { name: 0x01, clock: 0x23, history: 0x35, config: 0x55 };

/** Excluding the opcode. */
const MIN_RESPONSE_LENGTHS = { name: 0, clock: 4, config: 12 };
const RECORD_FRAME_LENGTH = 13;

/** Sends a command and resolves to its response without the opcode. Live frames are skipped. */
export function sendCommand(
  channel: RequestChannel,
  command: keyof typeof MIN_RESPONSE_LENGTHS,
  payload: Iterable<number> = [],
): Promise<DataView> {
  const opcode = OPCODES[command];
  return channel.sendRequest(Uint8Array.of(opcode, ...payload), (value) =>
    value.byteLength > MIN_RESPONSE_LENGTHS[command] &&
    value.getUint8(0) === opcode
      ? sliceView(value, 1)
      : undefined,
  );
}

/** A position is the negated record number: -1 is the newest record at the time of the request. */
export function parseHistoryFrame(
  frame: DataView,
): LogRecord | "end" | undefined {
  if (frame.byteLength === 3 && hasBytes(frame, [OPCODES.history, 0, 0]))
    return "end";
  if (
    frame.byteLength < RECORD_FRAME_LENGTH ||
    frame.getUint8(0) !== OPCODES.history
  )
    return undefined;
  return {
    position: -frame.getUint16(1, true),
    sensorTime: frame.getUint32(3, true),
    temperature: frame.getInt16(7, true),
    humidity: frame.getUint16(9, true),
    batteryPercent: estimateBatteryPercent(frame.getUint16(11, true)),
  };
}
