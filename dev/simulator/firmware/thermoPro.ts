import { bytesToHex } from "@noble/hashes/utils.js";
import type { Firmware } from "@/dev/simulator/peripheral.types";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { encodeLittleEndian, getDataView } from "@/dev/simulator/wire";
import { streamHistory, type HistoryFrame } from "./faultInjector";
import { readRowsByAge } from "./minuteLog";

const [SERVICE, REQUEST, RESPONSE] = ["1910", "2b11", "2b10"].map(
  (suffix) => `00010203-0405-0607-0809-0a0b0c0d${suffix}`,
);
const DAY_REQUEST = "a701007a";
const HANDSHAKE_ANSWER = Uint8Array.of(0xa5, 0x01, 0x13, 0x5a);
const PREAMBLE_FRAMES = ["cccc0201000001046666", "cccc04000000046666"];
const SAMPLE_REQUEST_PATTERN = /^cccc0109000000.{18}6666$/;
const MAX_SAMPLE_COUNT = 28_800;
const DAY_PACKET_COUNT = 288;
const PIECE_LENGTH = 20;
/** A live reading interrupts a TP357S transfer after this many pieces. */
const LIVE_READING_PERIOD = 100;

function encodeSample(
  celsius?: number | null,
  humidity?: number | null,
): number[] {
  if (typeof celsius !== "number") return [0xff, 0xff, 0xff];
  return [...encodeLittleEndian(celsius * 10, 2), Math.round(humidity ?? 0)];
}

function buildLiveReading({ spec }: SimulatedSensor): Uint8Array {
  return Uint8Array.of(
    0xc2,
    0,
    0,
    ...encodeSample(spec.temperatureC, spec.humidity),
    0x2c,
  );
}

function sumBytes(bytes: number[]): number {
  return bytes.reduce((sum, byte) => sum + byte, 0) % 256;
}

/** TP357S: one frame of the newest samples, cut into unnumbered pieces. */
function* generatePieces(
  sensor: SimulatedSensor,
  sampleCount: number,
): Generator<HistoryFrame> {
  const samples = readRowsByAge(sensor, sampleCount).flatMap((row) =>
    encodeSample(row?.[1], row?.[2]),
  );
  const body = [
    0x01,
    ...encodeLittleEndian(samples.length + 1, 3),
    0,
    ...samples,
  ];
  const frame = Uint8Array.from([
    0xcc,
    0xcc,
    ...body,
    sumBytes(body),
    0x66,
    0x66,
  ]);
  for (let index = 1; (index - 1) * PIECE_LENGTH < frame.length; index++) {
    const value = frame.subarray(
      (index - 1) * PIECE_LENGTH,
      index * PIECE_LENGTH,
    );
    yield { value, recordCount: value.length / 3 };
    if (index % LIVE_READING_PERIOD === 0)
      yield { value: buildLiveReading(sensor), recordCount: 0 };
  }
}

/** TP357: the last 24 hours in numbered packets, oldest first. */
function* generateDayPackets(sensor: SimulatedSensor): Generator<HistoryFrame> {
  const rowsByAge = readRowsByAge(sensor, DAY_PACKET_COUNT * 5);
  for (let number = 1; number <= DAY_PACKET_COUNT; number++) {
    const rows = [4, 3, 2, 1, 0].map(
      (offset) => rowsByAge[(DAY_PACKET_COUNT - number) * 5 + offset],
    );
    const samples = rows.flatMap((row) => encodeSample(row?.[1], row?.[2]));
    yield {
      value: Uint8Array.of(
        0xa7,
        ...encodeLittleEndian(number, 2),
        0,
        ...samples,
        0,
      ),
      recordCount: rows.filter(Boolean).length,
    };
  }
}

function isHandshake(request: Uint8Array): boolean {
  return (
    request.length === 9 &&
    request[0] === 0xa5 &&
    sumBytes([...request.subarray(0, 8)]) === request[8]
  );
}

/** Returns null for a request that this model answers with a live reading only. */
function buildResponse(
  sensor: SimulatedSensor,
  model: string,
  request: Uint8Array,
): Iterable<HistoryFrame> | null {
  const hex = bytesToHex(request);
  if (hex === DAY_REQUEST)
    return model === "TP357" ? generateDayPackets(sensor) : null;
  if (SAMPLE_REQUEST_PATTERN.test(hex)) {
    const sampleCount = getDataView(request).getUint16(13, true);
    const isValid =
      sumBytes([...request.subarray(2, 15)]) === request[15] &&
      sampleCount <= MAX_SAMPLE_COUNT;
    return isValid && model === "TP357S"
      ? generatePieces(sensor, sampleCount)
      : null;
  }
  if (!PREAMBLE_FRAMES.includes(hex))
    sensor.failOnCommand(
      request,
      request[0] === 0xa5 ? "sets the clock" : "unknown code",
    );
  return null;
}

export function createThermoProFirmware(sensor: SimulatedSensor): Firmware {
  const { spec, address } = sensor;
  const model = spec.model ?? spec.name?.match(/^TP3\d\dS?/)?.[0] ?? "TP357S";
  const label =
    spec.name ?? `(${bytesToHex(address.subarray(4)).toUpperCase()})`;
  return {
    buildAdvert: () => ({
      // Only the name identifies a ThermoPro.
      localName: label.startsWith(model) ? label : `${model} ${label}`,
      manufacturerSections: [
        Uint8Array.of(
          0xc2,
          ...encodeSample(spec.temperatureC, spec.humidity),
          Math.round(spec.batteryPct / 50),
          ...(model === "TP357S" ? [0x0b, 0x01] : [0x2c]),
        ),
      ],
    }),

    acceptConnection(link) {
      const sendLiveReading = () =>
        link.sendNotification(RESPONSE, buildLiveReading(sensor));
      let needsHandshake = model === "TP357S";
      function handleWrite(request: Uint8Array): void {
        if (model === "TP357S" && isHandshake(request)) {
          needsHandshake = false;
          return link.sendNotification(RESPONSE, HANDSHAKE_ANSWER);
        }
        const frames = buildResponse(sensor, model, request);
        if (frames && !needsHandshake)
          link.startStream(streamHistory(sensor, RESPONSE, frames));
        else sendLiveReading();
      }
      return {
        services: {
          [SERVICE]: {
            [REQUEST]: { handleWrite },
            [RESPONSE]: { handleSubscribe: sendLiveReading },
          },
        },
      };
    },
  };
}
