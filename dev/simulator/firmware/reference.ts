import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import type {
  CharacteristicHandler,
  Firmware,
  PeripheralLink,
} from "@/dev/simulator/peripheral.types";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildInformationService,
  decodeText,
  encodeLittleEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";

const [SERVICE, AUTH, NAME, UNIT, ALARMS, RADIO, CONTROL, DATA] = [
  1, 2, 3, 4, 5, 6, 7, 8,
].map((index) => `5845000${index}-0a68-4aba-be6d-7cb0b3000d60`);
const ALARM_KEYS = ["tempLowC", "tempHighC", "humLow", "humHigh"] as const;

function encodeReading(
  celsius: number | null,
  humidity: number | null,
): number[] {
  return [
    ...encodeLittleEndian(celsius === null ? 0x8000 : celsius * 100, 2),
    ...encodeLittleEndian(humidity === null ? 0xffff : humidity * 100, 2),
  ];
}

function isOutside(
  value: number | null,
  low: number | null,
  high: number | null,
): boolean {
  return (
    value !== null && (value < (low ?? -Infinity) || value > (high ?? Infinity))
  );
}

function* generateFrames(rows: LogRow[], mtu: number): Generator<HistoryFrame> {
  const rowsPerFrame = Math.floor((mtu - 6) / 8);
  // The last iteration produces the empty frame that ends the transfer.
  for (
    let sequence = 0;
    sequence <= Math.ceil(rows.length / rowsPerFrame);
    sequence++
  ) {
    const frameRows = rows.slice(
      sequence * rowsPerFrame,
      (sequence + 1) * rowsPerFrame,
    );
    const body = frameRows.flatMap(([time, celsius, humidity]) => [
      ...encodeLittleEndian(time, 4),
      ...encodeReading(celsius, humidity),
    ]);
    yield {
      value: Uint8Array.from([
        ...encodeLittleEndian(sequence, 2),
        frameRows.length,
        ...body,
      ]),
      recordCount: frameRows.length,
    };
  }
}

function handleControlWrite(
  sensor: SimulatedSensor,
  link: PeripheralLink,
  command: Uint8Array,
): void {
  const { faults, replay } = sensor.spec;
  const argument =
    command.length >= 5 ? getDataView(command).getUint32(1, true) : null;
  if (command[0] === 1 && argument !== null) {
    const rows = sensor
      .readLog()
      .filter(([time]) => argument === 0 || time > argument);
    const replayCount =
      replay &&
      [...new Set(replay)].reduce(
        (count, hex) => count + (hexToBytes(hex)[2] ?? 0),
        0,
      );
    const announcedCount = faults.announcedCount ?? replayCount ?? rows.length;
    faults.announcedCount = undefined;
    link.sendNotification(
      CONTROL,
      Uint8Array.of(
        1,
        ...encodeLittleEndian(announcedCount, 4),
        ...encodeLittleEndian(replayCount ?? sensor.lifetimeRecordCount, 4),
      ),
    );
    link.startStream(
      streamHistory(sensor, DATA, generateFrames(rows, link.mtu)),
    );
  } else if (command[0] === 2) {
    link.stopStream();
  } else if (command[0] === 3) {
    if (argument !== null) sensor.failOnCommand(command, "set the clock");
    link.sendNotification(
      CONTROL,
      Uint8Array.of(3, ...encodeLittleEndian(sensor.readClock(), 4)),
    );
  }
}

export function createReferenceFirmware(sensor: SimulatedSensor): Firmware {
  const { spec } = sensor;
  const settings = { unit: "C", txPowerDbm: 0, isLowBatteryAlarmEnabled: true };

  function readAlarms(): Uint8Array {
    const switches = ALARM_KEYS.reduce(
      (bits, key, index) =>
        spec.alarms[key] === null ? bits : bits | (1 << index),
      settings.isLowBatteryAlarmEnabled ? 0x10 : 0,
    );
    return Uint8Array.of(
      switches,
      ...ALARM_KEYS.flatMap((key) =>
        encodeLittleEndian((spec.alarms[key] ?? 0) * 100, 2),
      ),
    );
  }

  function writeAlarms(value: Uint8Array): void {
    ALARM_KEYS.forEach((key, index) => {
      spec.alarms[key] =
        value[0] & (1 << index)
          ? getDataView(value).getInt16(1 + 2 * index, true) / 100
          : null;
    });
    settings.isLowBatteryAlarmEnabled = (value[0] & 0x10) !== 0;
  }

  function writeRadio(value: Uint8Array): void {
    spec.advertIntervalMs = getDataView(value).getUint16(0, true);
    settings.txPowerDbm = getDataView(value).getInt8(2);
  }

  return {
    buildAdvert() {
      const { temperatureC, humidity, batteryPct, alarms } = spec;
      const flags =
        Number(isOutside(temperatureC, alarms.tempLowC, alarms.tempHighC)) |
        (Number(isOutside(humidity, alarms.humLow, alarms.humHigh)) << 1) |
        (Number(settings.isLowBatteryAlarmEnabled && batteryPct < 20) << 2);
      return {
        localName: sensor.name,
        serviceUuids: [SERVICE],
        manufacturerSections: [
          Uint8Array.of(
            0xff,
            0xff,
            ...encodeReading(temperatureC, humidity),
            batteryPct,
            flags,
          ),
        ],
      };
    },

    acceptConnection(link) {
      let isAuthenticated = false;
      function assertAuthenticated() {
        if (!isAuthenticated)
          throw new Error("ATT error 8: insufficient authorization");
      }

      function defineSetting(
        readValue: () => Uint8Array,
        writeValue: (value: Uint8Array) => void,
      ): CharacteristicHandler {
        return {
          handleRead() {
            assertAuthenticated();
            return readValue();
          },
          handleWrite(value) {
            assertAuthenticated();
            if (!sensor.consumeFault("ignoredWriteCount")) writeValue(value);
          },
        };
      }

      const characteristics: Record<string, CharacteristicHandler> = {
        [AUTH]: {
          handleWrite(value) {
            if (sensor.consumeFault("ignoredAuthCount")) return;
            isAuthenticated = decodeText(value) === spec.password;
            link.sendNotification(
              AUTH,
              encodeText(isAuthenticated ? "OK" : "FAIL"),
            );
          },
        },
        [NAME]: defineSetting(
          () => encodeText(sensor.name),
          (value) => (sensor.name = decodeText(value)),
        ),
        [UNIT]: defineSetting(
          () => encodeText(settings.unit),
          (value) => (settings.unit = decodeText(value)),
        ),
        [ALARMS]: defineSetting(readAlarms, writeAlarms),
        [RADIO]: defineSetting(
          () =>
            Uint8Array.of(
              ...encodeLittleEndian(spec.advertIntervalMs, 2),
              settings.txPowerDbm,
            ),
          writeRadio,
        ),
        [CONTROL]: {
          handleSubscribe: assertAuthenticated,
          handleWrite(value) {
            assertAuthenticated();
            handleControlWrite(sensor, link, value);
          },
        },
        [DATA]: { handleSubscribe: assertAuthenticated },
      };
      const information = {
        0x2a25: encodeText(spec.serialNumber ?? bytesToHex(sensor.address)),
        0x2a26: encodeText(spec.firmware ?? "1.4.2"),
      };
      return {
        services: {
          [SERVICE]: characteristics,
          ...buildInformationService(information),
        },
      };
    },
  };
}
