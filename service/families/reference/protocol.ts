// The wire format is described in docs/reference-sensor.md. Integers are little-endian.
import { LIMIT_DEFINITIONS, LIMIT_KINDS } from "@/constants/limits";
import type { WritableCharacteristic } from "@/types/bluetooth/gatt.types";
import type { LogRecord } from "@/types/history/log.types";
import type { AlarmConfig, RadioConfig } from "@/types/sensor/config.types";
import type { Measurement } from "@/types/sensor/measurement.types";
import { AppError } from "@/utils/async/appError";
import { buildBytes } from "@/utils/binary/bytes";
import { mapLimitKinds } from "@/utils/sensor/limits";

function buildUuid(index: number): string {
  return `5845000${index}-0a68-4aba-be6d-7cb0b3000d60`;
}

export const SERVICE_UUID = buildUuid(1);

function defineCharacteristic(index: number): WritableCharacteristic {
  return {
    serviceUuid: SERVICE_UUID,
    characteristicUuid: buildUuid(index),
    withResponse: true,
  };
}

export const CHARACTERISTICS = {
  auth: defineCharacteristic(2),
  name: defineCharacteristic(3),
  unit: defineCharacteristic(4),
  alarms: defineCharacteristic(5),
  radio: defineCharacteristic(6),
  historyControl: defineCharacteristic(7),
  historyData: defineCharacteristic(8),
};

export const OPCODES = { startTransfer: 1, stopTransfer: 2, clock: 3 };

const NO_TEMPERATURE = -0x8000;
const NO_HUMIDITY = 0xffff;
const LOW_BATTERY_SWITCH = 0x10;
const ALARMS_LENGTH = 9;
const RADIO_LENGTH = 3;
const FRAME_HEADER_LENGTH = 3;
const RECORD_LENGTH = 8;

function assertLength(value: DataView, expectedLength: number): void {
  if (value.byteLength < expectedLength) {
    throw new AppError(
      "invalidResponse",
      `byteLength is ${value.byteLength}, expected ${expectedLength}`,
    );
  }
}

export function decodeMeasurement(data: DataView, offset: number): Measurement {
  const temperature = data.getInt16(offset, true);
  const humidity = data.getUint16(offset + 2, true);
  return {
    temperature: temperature === NO_TEMPERATURE ? null : temperature,
    humidity: humidity === NO_HUMIDITY ? null : humidity,
  };
}

export function decodeAlarms(value: DataView): AlarmConfig {
  assertLength(value, ALARMS_LENGTH);
  const switches = value.getUint8(0);
  const limits = mapLimitKinds((kind, index) => {
    if (!(switches & (1 << index))) return null;
    const offset = 1 + index * 2;
    const isSigned = LIMIT_DEFINITIONS[kind].quantity === "temperature";
    return isSigned
      ? value.getInt16(offset, true)
      : value.getUint16(offset, true);
  });
  return {
    ...limits,
    lowBatteryEnabled: (switches & LOW_BATTERY_SWITCH) !== 0,
  };
}

export function encodeAlarms(alarms: AlarmConfig): Uint8Array {
  return buildBytes(ALARMS_LENGTH, (view) => {
    let switches = alarms.lowBatteryEnabled ? LOW_BATTERY_SWITCH : 0;
    LIMIT_KINDS.forEach((kind, index) => {
      if (alarms[kind] !== null) switches |= 1 << index;
      view.setInt16(1 + index * 2, alarms[kind] ?? 0, true);
    });
    view.setUint8(0, switches);
  });
}

export function decodeRadio(value: DataView): RadioConfig {
  assertLength(value, RADIO_LENGTH);
  return { intervalMs: value.getUint16(0, true), txPowerDbm: value.getInt8(2) };
}

export function encodeRadio({
  intervalMs,
  txPowerDbm,
}: RadioConfig): Uint8Array {
  return buildBytes(RADIO_LENGTH, (view) => {
    view.setUint16(0, intervalMs, true);
    view.setInt8(2, txPowerDbm);
  });
}

export function encodeCommand(opcode: number, argument: number): Uint8Array {
  return buildBytes(5, (view) => {
    view.setUint8(0, opcode);
    view.setUint32(1, argument, true);
  });
}

export function parseClockResponse(value: DataView): number | undefined {
  return value.byteLength >= 5 && value.getUint8(0) === OPCODES.clock
    ? value.getUint32(1, true)
    : undefined;
}

export function parseTransferHeader(value: DataView) {
  if (value.byteLength < 9 || value.getUint8(0) !== OPCODES.startTransfer)
    return undefined;
  return {
    recordCount: value.getUint32(1, true),
    lifetimeCount: value.getUint32(5, true),
  };
}

/** Returns undefined when the frame's length does not match its record count. */
export function parseHistoryFrame(frame: DataView, firstPosition: number) {
  if (frame.byteLength < FRAME_HEADER_LENGTH) return undefined;
  if (
    frame.byteLength !==
    FRAME_HEADER_LENGTH + frame.getUint8(2) * RECORD_LENGTH
  )
    return undefined;
  const records: LogRecord[] = [];
  for (
    let offset = FRAME_HEADER_LENGTH;
    offset < frame.byteLength;
    offset += RECORD_LENGTH
  ) {
    const { temperature, humidity } = decodeMeasurement(frame, offset + 4);
    records.push({
      position: firstPosition + records.length,
      sensorTime: frame.getUint32(offset, true),
      temperature,
      humidity,
      batteryPercent: null,
    });
  }
  return { sequenceNumber: frame.getUint16(0, true), records };
}
