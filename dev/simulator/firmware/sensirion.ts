import { bytesToHex } from "@noble/hashes/utils.js";
import type {
  Firmware,
  GattServer,
  PeripheralLink,
} from "@/dev/simulator/peripheral.types";
import type { LogRow, SensorSpec } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildInformationService,
  encodeLittleEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";

const [SERVICE, INTERVAL, AVAILABLE_COUNT, REQUESTED_COUNT, HISTORY] = [
  0, 1, 2, 3, 4,
].map((index) => `0000800${index}-b38d-4985-720e-0f993a68ee41`);
const DEMO_BOARD_NAME = "SHT43 DB";
const DEFECTIVE_VERSION = "1.0.0";
const DEFAULT_INTERVAL_S = 600;
const SAMPLES_PER_FRAME = 4;
const SAMPLES_PER_PAGE = 1020;

/** Returns null for a gadget built on the maker's library, which has no version. */
function getDemoBoardVersion({
  firmware,
  model,
  name,
}: SensorSpec): string | null {
  const isDemoBoard = model === "SHT43 DemoBoard" || name === DEMO_BOARD_NAME;
  return firmware ?? (isDemoBoard ? DEFECTIVE_VERSION : null);
}

function encodeSample(
  celsius: number | null,
  humidity: number | null,
): number[] {
  return [
    ...encodeLittleEndian((((celsius ?? -45) + 45) * 65_535) / 175, 2),
    ...encodeLittleEndian((((humidity ?? 0) + 6) * 65_535) / 125, 2),
  ];
}

/** The DemoBoard stores samples in pairs, so an odd newest one is not available yet. */
function readAvailableRows(sensor: SimulatedSensor): LogRow[] {
  const log = sensor.readLog();
  const pendingCount = getDemoBoardVersion(sensor.spec)
    ? sensor.lifetimeRecordCount % 2
    : 0;
  return log.slice(0, log.length - pendingCount);
}

function selectRows(
  available: LogRow[],
  requestedCount: number,
  version: string | null,
): LogRow[] {
  if (requestedCount === 0) return version ? [] : available;
  const firstIndex = Math.max(0, available.length - requestedCount);
  const rows = available.slice(firstIndex);
  const repeatsPage =
    version === DEFECTIVE_VERSION && firstIndex % SAMPLES_PER_PAGE === 0;
  return repeatsPage
    ? [...rows.slice(0, SAMPLES_PER_PAGE), ...rows].slice(0, rows.length)
    : rows;
}

function getIntervalMs(sensor: SimulatedSensor): number {
  return (sensor.getLogIntervalS() ?? DEFAULT_INTERVAL_S) * 1000;
}

function* generateFrames(
  sensor: SimulatedSensor,
  requestedCount: number,
): Generator<HistoryFrame> {
  const available = readAvailableRows(sensor);
  const rows = selectRows(
    available,
    requestedCount,
    getDemoBoardVersion(sensor.spec),
  );
  const newestAgeS =
    sensor.readClock() - (available.at(-1)?.[0] ?? sensor.readClock());
  const header = new Uint8Array(20);
  header[4] = 5;
  header.set(encodeLittleEndian(getIntervalMs(sensor), 4), 6);
  header.set(encodeLittleEndian(newestAgeS * 1000, 4), 10);
  header.set(encodeLittleEndian(rows.length, 2), 14);
  yield { value: header, recordCount: 0 };

  for (let index = 0; index < rows.length; index += SAMPLES_PER_FRAME) {
    const frameRows = rows.slice(index, index + SAMPLES_PER_FRAME);
    const value = new Uint8Array(20);
    value.set(encodeLittleEndian(index / SAMPLES_PER_FRAME + 1, 2));
    value.set(
      frameRows.flatMap(([, celsius, humidity]) =>
        encodeSample(celsius, humidity),
      ),
      2,
    );
    yield { value, recordCount: frameRows.length };
  }
}

function createServer(
  sensor: SimulatedSensor,
  link: PeripheralLink,
): GattServer {
  const version = getDemoBoardVersion(sensor.spec);
  const encodeUint32 = (value: number) =>
    Uint8Array.from(encodeLittleEndian(value, 4));
  let requestedCount = 0;
  return {
    services: {
      [SERVICE]: {
        [INTERVAL]: {
          handleRead: () => encodeUint32(getIntervalMs(sensor)),
          handleWrite: (value) =>
            sensor.failOnCommand(value, "writing the interval erases the log"),
        },
        [AVAILABLE_COUNT]: {
          handleRead: () => encodeUint32(readAvailableRows(sensor).length),
        },
        [REQUESTED_COUNT]: {
          handleWrite(value) {
            requestedCount = getDataView(value).getUint16(0, true);
          },
        },
        [HISTORY]: {
          handleSubscribe() {
            link.startStream(
              streamHistory(
                sensor,
                HISTORY,
                generateFrames(sensor, requestedCount),
              ),
            );
            requestedCount = 0;
          },
          handleUnsubscribe: () => link.stopStream(),
        },
      },
      ...(version !== null &&
        buildInformationService({
          0x2a25: encodeText(
            sensor.spec.serialNumber ?? bytesToHex(sensor.address),
          ),
          0x2a26: encodeText(version),
        })),
    },
  };
}

export function createSensirionFirmware(sensor: SimulatedSensor): Firmware {
  const { spec, address } = sensor;
  return {
    buildAdvert: () => ({
      localName:
        spec.name ??
        (getDemoBoardVersion(spec) ? DEMO_BOARD_NAME : "SHT40 Gadget"),
      manufacturerSections: [
        Uint8Array.of(
          0xd5,
          0x06,
          0,
          0x06,
          ...address.subarray(4),
          ...encodeSample(spec.temperatureC, spec.humidity),
        ),
      ],
    }),
    acceptConnection: (link) => createServer(sensor, link),
  };
}
