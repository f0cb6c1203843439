import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import type {
  Firmware,
  GattServer,
  Notification,
  PeripheralLink,
} from "@/dev/simulator/peripheral.types";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { encodeBigEndian, encodeText, getDataView } from "@/dev/simulator/wire";
import { FaultInjector, type HistoryFrame } from "./faultInjector";
import { buildGoveeAdvert, packSample } from "./goveeAdvert";
import { readRowsByAge } from "./minuteLog";

const [SERVICE, SETTINGS, CONTROL, DATA] = ["4857", "2011", "2012", "2013"].map(
  (suffix) => `494e5445-4c4c-495f-524f-434b535f${suffix}`,
);
const ENCRYPTION_SERVICE = "00010203-0405-0607-0809-0a0b0c0d1910";
const SLOTS_PER_FRAME = 6;
/** Real sensors send a short frame now and then. Here one ends at every such age. */
const SHORT_FRAME_PERIOD = 500;
/** The real limit is unknown. The maker's app waits up to 4 s. */
const KEEP_ALIVE_TIMEOUT_MS = 6000;

function buildMessage(...bytes: number[]): Uint8Array {
  const message = new Uint8Array(20);
  message.set(bytes);
  message[19] = bytes.reduce((checksum, byte) => checksum ^ byte, 0);
  return message;
}

function buildFrames(
  sensor: SimulatedSensor,
  oldestAge: number,
  newestAge: number,
): HistoryFrame[] {
  if (sensor.spec.replay)
    return sensor.spec.replay.map((hex) => ({
      value: hexToBytes(hex),
      recordCount: SLOTS_PER_FRAME,
    }));
  // On the wire, the newest sample has age 1.
  const rowsByAge = [undefined, ...readRowsByAge(sensor, oldestAge)];
  const frames: HistoryFrame[] = [];
  for (let age = rowsByAge.length - 1; age >= newestAge;) {
    const slotCount = Math.min(
      SLOTS_PER_FRAME,
      age - newestAge + 1,
      age % SHORT_FRAME_PERIOD || SHORT_FRAME_PERIOD,
    );
    const rows = rowsByAge.slice(age - slotCount + 1, age + 1).reverse();
    const value = new Uint8Array(20).fill(0xff);
    value.set(encodeBigEndian(age, 2));
    for (const [slot, row] of rows.entries())
      if (row) value.set(packSample(row[1], row[2]), 2 + 3 * slot);
    const recordCount = rows.filter(Boolean).length;
    if (recordCount > 0) frames.push({ value, recordCount });
    // Empty slots at a frame's end are padding, so the next frame starts with them.
    age -= recordCount > 0 ? rows.findLastIndex(Boolean) + 1 : slotCount;
  }
  return frames;
}

function createServer(
  sensor: SimulatedSensor,
  link: PeripheralLink,
): GattServer {
  const { spec } = sensor;
  let lastKeepAliveMs = 0;

  function* streamFrames(frames: HistoryFrame[]): Generator<Notification> {
    const injector = new FaultInjector(sensor);
    for (const frame of frames) {
      if (Date.now() - lastKeepAliveMs > KEEP_ALIVE_TIMEOUT_MS) return;
      for (const value of injector.processFrame(frame))
        yield { characteristicUuid: DATA, value };
      if (injector.isHalted) return;
    }
    for (const value of injector.takeDelayedValues())
      yield { characteristicUuid: DATA, value };
    const endMessage = buildMessage(
      0xee,
      0x01,
      ...encodeBigEndian(frames.length, 2),
    );
    yield { characteristicUuid: CONTROL, value: endMessage };
  }

  function startTransfer(request: DataView): void {
    lastKeepAliveMs = Date.now();
    link.sendNotification(CONTROL, buildMessage(0x33, 0x01));
    link.startStream(
      streamFrames(
        buildFrames(sensor, request.getUint16(2), request.getUint16(4)),
      ),
    );
  }

  function answerKeepAlive(): void {
    lastKeepAliveMs = Date.now();
    const reading = [spec.temperatureC, spec.humidity].flatMap((value) =>
      encodeBigEndian((value ?? 0) * 100, 2),
    );
    link.sendNotification(
      CONTROL,
      buildMessage(0xaa, 0x01, ...reading, spec.batteryPct),
    );
  }

  function sendVersion(): void {
    const version = encodeText(spec.firmware ?? "1.00.14");
    link.sendNotification(SETTINGS, buildMessage(0xaa, 0x0e, ...version));
  }

  function createCommandHandler(
    commands: Partial<Record<string, (request: DataView) => void>>,
  ) {
    return {
      handleWrite(request: Uint8Array, withResponse: boolean) {
        const runCommand = commands[bytesToHex(request.subarray(0, 2))];
        if (!runCommand)
          return sensor.failOnCommand(
            request,
            "history does not need this code",
          );
        const isValid =
          request.length === 20 &&
          request.reduce((checksum, byte) => checksum ^ byte) === 0;
        if (isValid && withResponse && !spec.isEncrypted)
          runCommand(getDataView(request));
      },
    };
  }

  return {
    services: {
      [SERVICE]: {
        [SETTINGS]: createCommandHandler({ aa0e: sendVersion }),
        [CONTROL]: createCommandHandler({
          "3302": () =>
            link.sendNotification(CONTROL, buildMessage(0x33, 0x02)),
          "3301": startTransfer,
          aa01: answerKeepAlive,
        }),
        [DATA]: {},
      },
      ...(spec.isEncrypted && { [ENCRYPTION_SERVICE]: {} }),
    },
  };
}

export function createGoveeFirmware(sensor: SimulatedSensor): Firmware {
  return {
    buildAdvert: () => buildGoveeAdvert(sensor),
    acceptConnection: (link) => createServer(sensor, link),
  };
}
