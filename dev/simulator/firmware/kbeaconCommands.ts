import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  decodeText,
  encodeBigEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";

const ALARM_KEYS_BY_TRIGGER_TYPE = {
  8: "tempHighC",
  9: "tempLowC",
  10: "humHigh",
  11: "humLow",
} as const;
const BUTTON_TRIGGER = { trIdx: 0, trType: 4, trAct: 2 };
const MAX_PAGE_RECORD_COUNT = 127;

interface Trigger {
  trIdx: number;
  trType: number;
  trAct?: number;
  trPara?: number;
}

interface JsonRequest {
  msg: string;
  type?: number;
  name?: string;
  pwd?: string;
  advObj?: { slot: number; type: number; advPrd?: number; txPwr?: number }[];
  trObj?: Trigger[];
}

export interface CommandResult {
  statusCode: number;
  data?: Uint8Array;
  /** Set for a page of history. */
  recordCount?: number;
}

export function encodeFixedPointReading(
  celsius: number | null,
  humidity: number | null,
): number[] {
  return [
    ...encodeBigEndian((celsius ?? 0) * 256, 2),
    ...encodeBigEndian((humidity ?? -1) * 256, 2),
  ];
}

export function executeBinaryCommand(
  sensor: SimulatedSensor,
  request: Uint8Array,
): CommandResult {
  const { faults } = sensor.spec;
  const log = sensor.readLog();
  if (request[0] === 1) {
    const recordCount = encodeBigEndian(faults.announcedCount ?? log.length, 4);
    return {
      statusCode: 0,
      data: Uint8Array.of(
        1,
        2,
        ...recordCount,
        ...recordCount,
        ...encodeBigEndian(sensor.readClock(), 4),
      ),
    };
  }
  if (request[0] === 3) sensor.failOnCommand(request, "erase the log");
  if (request[0] !== 2 || request[8] !== 0) return { statusCode: 0x104 };

  const startIndex = getDataView(request).getUint32(2);
  if (startIndex >= log.length) return { statusCode: 0x131 };
  const rows = log.slice(
    startIndex,
    startIndex +
      Math.min(MAX_PAGE_RECORD_COUNT, getDataView(request).getUint16(6)),
  );
  const nextIndex =
    startIndex + rows.length < log.length ? startIndex + rows.length : -1;
  const body = rows.flatMap(([time, celsius, humidity]) => [
    ...encodeBigEndian(time, 4),
    ...encodeFixedPointReading(celsius, humidity),
  ]);
  return {
    statusCode: 0,
    recordCount: rows.length,
    data: Uint8Array.of(
      2,
      ...encodeBigEndian(body.length + 5, 2),
      2,
      ...encodeBigEndian(nextIndex, 4),
      ...body,
    ),
  };
}

/** The JSON configuration of a KBeacon. It has an iBeacon slot and a button trigger that the app must preserve. */
export function createKbeaconConfig(sensor: SimulatedSensor) {
  const { spec } = sensor;
  const slots = [
    { slot: 0, type: 5, advPrd: 1022.5, txPwr: 0 },
    { slot: 1, type: 1, advPrd: spec.advertIntervalMs, txPwr: 0 },
  ];
  const triggers: Trigger[] = [BUTTON_TRIGGER];
  for (const [trType, key] of Object.entries(ALARM_KEYS_BY_TRIGGER_TYPE)) {
    const limit = spec.alarms[key];
    if (limit !== null)
      triggers.push({
        trIdx: triggers.length,
        trType: Number(trType),
        trAct: 1,
        trPara: Math.round(limit),
      });
  }

  function writeTriggers(updates: Trigger[]): number {
    if (
      updates.some(
        ({ trIdx, trPara = 0 }) =>
          trIdx >= spec.maxTriggerCount || !Number.isInteger(trPara),
      )
    )
      return 0x103;
    const updated = [...triggers];
    for (const update of updates) updated[update.trIdx] = update;
    const usedTypes = updated
      .filter((trigger) => trigger?.trType)
      .map((trigger) => trigger.trType);
    if (new Set(usedTypes).size < usedTypes.length) return 0x111;
    Object.assign(triggers, updated);
    for (const [trType, key] of Object.entries(ALARM_KEYS_BY_TRIGGER_TYPE)) {
      spec.alarms[key] =
        triggers.find((trigger) => trigger?.trType === Number(trType))
          ?.trPara ?? null;
    }
    return 0;
  }

  function readParameters(groups: number): object {
    const general = {
      name: sensor.name,
      model: "K6P",
      ver: spec.firmware ?? "V6.48",
      btPt: spec.batteryPct,
      minPwr: -40,
      maxPwr: 4,
      maxTg: spec.maxTriggerCount,
      bCap: 0x100109,
      trCap: 0x788,
    };
    return {
      ...(groups & 1 && general),
      ...(groups & 2 && { advObj: slots }),
      ...(groups & 4 && { trObj: triggers.filter(Boolean) }),
    };
  }

  function executeJsonCommand(bytes: Uint8Array): CommandResult {
    const request: JsonRequest = JSON.parse(decodeText(bytes));
    if (request.msg === "getPara")
      return {
        statusCode: 0,
        data: encodeText(JSON.stringify(readParameters(request.type ?? 0))),
      };
    if (request.msg !== "cfg") return { statusCode: 0x104 };
    if (sensor.consumeFault("ignoredWriteCount")) return { statusCode: 0 };
    sensor.name = request.name ?? sensor.name;
    spec.password = request.pwd ?? spec.password;
    for (const slot of request.advObj ?? [])
      Object.assign(slots[slot.slot], slot);
    spec.advertIntervalMs = slots[1].advPrd;
    return { statusCode: writeTriggers(request.trObj ?? []) };
  }

  return { slots, triggers, executeJsonCommand };
}
