import type { Firmware } from "@/dev/simulator/peripheral.types";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import {
  buildInformationService,
  encodeBigEndian,
  encodeText,
  getDataView,
} from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";

const [SERVICE, REQUEST, RESPONSE] = [1, 2, 3].map(
  (index) => `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`,
);
const SAMPLES_PER_BLOCK = 250;
const FLASH_BLOCK_COUNT = 14;
const SUBSCRIPTION_TIMEOUT_MS = 12_000;
/** Timestamps are rebuilt from each request, so they vary by a second or two. */
const TIMESTAMP_JITTERS = [0, -1, 1, -2];

function buildFormat5(sensor: SimulatedSensor): number[] {
  const { temperatureC, humidity } = sensor.spec;
  return [
    0x05,
    ...encodeBigEndian(temperatureC === null ? 0x8000 : temperatureC * 200, 2),
    ...encodeBigEndian(humidity === null ? 0xffff : humidity * 400, 2),
    ...[0xc3, 0x7c, 0, 0, 0, 0, 0x03, 0xe8],
    ...encodeBigEndian(((sensor.getBatteryMillivolts() - 1600) << 5) | 22, 2),
    ...[0, 0, 1],
    ...sensor.address,
  ];
}

/** Returns the flash blocks in storage order, followed by the RAM block. */
function splitIntoBlocks(sensor: SimulatedSensor): LogRow[][] {
  const log = sensor.readLog();
  const getBlockNumber = (index: number) =>
    Math.floor(
      (sensor.lifetimeRecordCount - log.length + index) / SAMPLES_PER_BLOCK,
    );
  const ramBlockNumber = getBlockNumber(log.length);
  // A scenario's log may be longer than a real tag's, and gets a ring that holds it.
  const flashBlockCount = Math.max(
    FLASH_BLOCK_COUNT,
    ramBlockNumber - getBlockNumber(0),
  );
  const blocks = Array.from(
    { length: flashBlockCount + 1 },
    (): LogRow[] => [],
  );
  log.forEach((row, index) => {
    const blockNumber = getBlockNumber(index);
    blocks[
      blockNumber === ramBlockNumber
        ? flashBlockCount
        : blockNumber % flashBlockCount
    ].push(row);
  });
  return blocks;
}

function* generateSampleFrames(
  blocks: LogRow[][],
  timeShift: number,
  earliestTime: number,
): Generator<HistoryFrame> {
  for (const block of blocks) {
    const rows = block.filter(([time]) => time + timeShift >= earliestTime);
    // The first matching sample is skipped when it lies inside a block.
    for (const [time, celsius, humidity] of rows.slice(
      rows.length < block.length ? 1 : 0,
    )) {
      for (const [index, value] of [celsius, humidity, 1000.44].entries()) {
        if (value === null) continue;
        const payload = [
          ...encodeBigEndian(time + timeShift, 4),
          ...encodeBigEndian(value * 100, 4),
        ];
        yield {
          value: Uint8Array.of(0x3a, 0x30 + index, 0x10, ...payload),
          recordCount: index === 2 ? 1 : 0,
        };
      }
    }
  }
}

export function createRuuviFirmware(sensor: SimulatedSensor): Firmware {
  const version = sensor.spec.firmware ?? "3.31.1";
  const erasesLogOnDisconnect =
    version.localeCompare("3.29.3", "en", { numeric: true }) < 0;
  let requestCount = 0;

  return {
    buildAdvert: () => ({
      localName: sensor.name,
      serviceUuids: [SERVICE],
      manufacturerSections: [
        Uint8Array.of(0x99, 0x04, ...buildFormat5(sensor)),
      ],
    }),

    acceptConnection(link) {
      const connectedAtMs = Date.now();
      const sendHeartbeat = () =>
        link.sendNotification(
          RESPONSE,
          Uint8Array.from(buildFormat5(sensor).slice(0, 18)),
        );
      let subscribedAtMs: number | null = null;
      let isTransferring = false;

      function* generateFrames(
        timeShift: number,
        earliestTime: number,
      ): Generator<HistoryFrame> {
        isTransferring = true;
        yield* generateSampleFrames(
          splitIntoBlocks(sensor),
          timeShift,
          earliestTime,
        );
        isTransferring = false;
        yield {
          value: Uint8Array.of(0x3a, 0x3a, 0x10, ...new Array(8).fill(0xff)),
          recordCount: 0,
        };
      }

      function handleWrite(request: Uint8Array): void {
        if (request.length !== 11 || request[2] !== 0x11 || isTransferring)
          return;
        const presentTime = getDataView(request).getUint32(3);
        const earliestTime = getDataView(request).getUint32(7);
        if (presentTime <= earliestTime) return;
        const timeShift =
          presentTime -
          sensor.readClock() +
          TIMESTAMP_JITTERS[requestCount++ % TIMESTAMP_JITTERS.length];
        sendHeartbeat();
        link.startStream(
          streamHistory(
            sensor,
            RESPONSE,
            generateFrames(timeShift, earliestTime),
          ),
        );
      }

      function handleSubscribe(): void {
        subscribedAtMs = Date.now();
        sendHeartbeat();
      }

      return {
        services: {
          [SERVICE]: {
            [REQUEST]: { handleWrite },
            [RESPONSE]: { handleSubscribe },
          },
          ...buildInformationService({
            0x2a26: encodeText(`Ruuvi FW v${version}`),
          }),
        },
        handleDisconnect() {
          const wasSubscribedLate =
            (subscribedAtMs ?? Date.now()) - connectedAtMs >
            SUBSCRIPTION_TIMEOUT_MS;
          if (wasSubscribedLate || (isTransferring && erasesLogOnDisconnect))
            sensor.restartFirmware();
        },
      };
    },
  };
}
