import type { AdvertPayload, Firmware } from "@/dev/simulator/peripheral.types";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildInformationService,
  buildStandardUuid,
  decodeText,
  encodeLittleEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";

const SERVICE = buildStandardUuid(0x1f10);
const COMMAND = buildStandardUuid(0x1f1f);
const DEFAULT_CONFIG = [0x87, 0x10, 0x0a, 6, 40, 4, 169, 49, 49, 10, 180];
const READ_ONLY_CONFIG_INDEX = 9;
const VERSION_5_9_LINK_LIFETIME_MS = 255_000;

function encodeHundredths(value: number | null): number[] {
  return encodeLittleEndian((value ?? 0) * 100, 2);
}

function buildServiceData(
  sensor: SimulatedSensor,
  advertCount: number,
): AdvertPayload["serviceData"] {
  const { temperatureC, humidity, batteryPct, advertFormat } = sensor.spec;
  const millivolts = encodeLittleEndian(sensor.getBatteryMillivolts(), 2);
  const counter = (advertCount >> 1) & 0xff;
  if (advertFormat === "custom") {
    // Factory thresholds report "tripped" below 20.45 °C.
    const flags = (temperatureC ?? 0) < 20.45 ? 0x0e : 0x04;
    const fields = [
      ...encodeHundredths(temperatureC),
      ...encodeHundredths(humidity),
      ...millivolts,
      batteryPct,
      counter,
      flags,
    ];
    return {
      [buildStandardUuid(0x181a)]: Uint8Array.of(
        ...sensor.address.slice().reverse(),
        ...fields,
      ),
    };
  }
  const readingItems = [
    0x01,
    batteryPct,
    0x02,
    ...encodeHundredths(temperatureC),
    0x03,
    ...encodeHundredths(humidity),
  ];
  const voltageItems = [0x0c, ...millivolts, 0x10, 1, 0x11, 0];
  return {
    [buildStandardUuid(0xfcd2)]: Uint8Array.of(
      0x40,
      0x00,
      counter,
      ...(advertCount % 2 ? voltageItems : readingItems),
    ),
  };
}

function generateFrames(
  sensor: SimulatedSensor,
  lastNumber: number,
  skipCount: number,
): Iterable<HistoryFrame> {
  // Numbering is fixed at the moment of the request.
  const rows = sensor.readLog().slice(-lastNumber).reverse();
  function* generateRecordFrames() {
    for (let index = skipCount; index < rows.length; index++) {
      const [time, celsius, humidity] = rows[index];
      const fields = [
        encodeLittleEndian(index + 1, 2),
        encodeLittleEndian(time, 4),
        encodeHundredths(celsius),
        encodeHundredths(humidity),
        encodeLittleEndian(sensor.getBatteryMillivolts(), 2),
      ];
      yield { value: Uint8Array.of(0x35, ...fields.flat()), recordCount: 1 };
    }
    yield { value: Uint8Array.of(0x35, 0, 0), recordCount: 0 };
  }
  return generateRecordFrames();
}

export function createPvvxFirmware(sensor: SimulatedSensor) {
  const { spec } = sensor;
  const version = parseInt((spec.firmware ?? "5.8").replace(".", ""), 16);
  const config = [...DEFAULT_CONFIG];
  const receivedOpcodes = new Set<number>();
  let advertCount = 0;

  function writeConfig(bytes: Uint8Array): void {
    if (bytes[4] !== config[4]) spec.advertIntervalMs = bytes[4] * 62.5;
    bytes.subarray(0, config.length).forEach((byte, index) => {
      if (index !== READ_ONLY_CONFIG_INDEX) config[index] = byte;
    });
    config[4] = Math.min(160, Math.max(1, config[4]));
    const maxAdvertsPerMeasurement =
      version < 0x50 ? 25 : Math.floor(4000 / config[4]) - 1;
    config[5] = Math.min(maxAdvertsPerMeasurement, Math.max(2, config[5]));
  }

  const firmware: Firmware = {
    buildAdvert: () => ({
      localName: sensor.name,
      serviceData: buildServiceData(sensor, advertCount++),
    }),

    acceptConnection(link) {
      const sendResponse = (...bytes: number[]) =>
        link.sendNotification(COMMAND, Uint8Array.from(bytes));
      let restartsOnDisconnect = false;
      const dropTimer =
        version === 0x59
          ? setTimeout(
              () => link.closeConnection(),
              VERSION_5_9_LINK_LIFETIME_MS,
            )
          : undefined;

      function handleWrite(command: Uint8Array): void {
        const opcode = command[0];
        const payload = command.subarray(1);
        const isSettingsWrite =
          (opcode === 0x01 || opcode === 0x55) &&
          payload.length > 0 &&
          !sensor.consumeFault("ignoredWriteCount");
        receivedOpcodes.add(opcode);
        if (opcode === 0x01) {
          if (isSettingsWrite)
            sensor.name = decodeText(payload.subarray(0, 17));
          restartsOnDisconnect ||= isSettingsWrite;
          sendResponse(opcode, ...encodeText(sensor.name));
        } else if (opcode === 0x23) {
          if (payload.length > 0)
            sensor.failOnCommand(command, "set the clock");
          sendResponse(
            opcode,
            ...encodeLittleEndian(sensor.readClock(), 4),
            0,
            0,
            0,
            0,
          );
        } else if (opcode === 0x35) {
          const lastNumber = getDataView(payload).getUint16(0, true);
          const skipCount =
            payload.length >= 4 ? getDataView(payload).getUint16(2, true) : 0;
          if (lastNumber === 0) link.stopStream();
          else
            link.startStream(
              streamHistory(
                sensor,
                COMMAND,
                generateFrames(sensor, lastNumber, skipCount),
              ),
            );
        } else if (opcode === 0x36) {
          sensor.failOnCommand(command, "erase the log");
        } else if (opcode === 0x55) {
          if (isSettingsWrite) writeConfig(payload);
          // A live frame can precede any response.
          sendResponse(
            0x33,
            0,
            0,
            ...encodeHundredths(spec.temperatureC),
            ...encodeHundredths(spec.humidity),
            0,
            0,
            0,
          );
          sendResponse(opcode, version, ...config, 0);
        } else {
          sendResponse(opcode, 0xff);
        }
      }

      return {
        services: {
          [SERVICE]: {
            [COMMAND]: {
              handleWrite,
              handleRead: () => Uint8Array.of(version, ...config),
            },
          },
          ...buildInformationService({ 0x2a26: encodeText("github.com/pvvx") }),
        },
        handleDisconnect() {
          clearTimeout(dropTimer);
          if (restartsOnDisconnect) sensor.restartFirmware();
        },
      };
    },
  };
  return {
    ...firmware,
    receivedOpcodes,
    getLoggingPeriodMs: () => config[4] * 62.5 * config[5] * config[10],
  };
}
