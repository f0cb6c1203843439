import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import type {
  Firmware,
  GattServer,
  PeripheralLink,
} from "@/dev/simulator/peripheral.types";
import type { LogRow } from "@/dev/simulator/scenario";
import type { SimulatedSensor } from "@/dev/simulator/SimulatedSensor";
import { encodeBigEndian } from "@/dev/simulator/wire";
import { FaultInjector } from "./faultInjector";
import { buildSwitchBotAdvert, encodeSample } from "./switchBotAdvert";
import { readSections, SECTION_COUNT, type Section } from "./switchBotSections";

const [SERVICE, REQUEST, RESPONSE] = ["0d00", "0002", "0003"].map(
  (infix) => `cba2${infix}-224d-11e6-9fb8-0002a5d5c51b`,
);
const DONE = 0x01;
const ERROR = 0x02;
const ENCRYPTED = 0x07;
const PAGE_SIZE = 6;
const IMPOSSIBLE_HUMIDITY = 0x7f;

function encodeList(sections: Section[]): number[] {
  const newestNumber = sections.at(-1)?.number ?? 0;
  const numbers = [5, 4, 3, 2, 1].map(
    (offset) => (newestNumber + offset) % SECTION_COUNT,
  );
  return [DONE, 0x50 + sections.length, ...numbers];
}

function encodeDescription(
  { rows, intervalS }: Section,
  indexWidth: number,
): number[] {
  const [[firstTime]] = rows;
  return [
    DONE,
    ...encodeBigEndian(firstTime, 4),
    ...encodeBigEndian(firstTime + (rows.length - 1) * intervalS, 4),
    ...encodeBigEndian(rows.length, indexWidth),
    ...encodeBigEndian(intervalS, 2),
  ];
}

/** An odd last sample is paired with padding that would read as 0 °C and 1 %. */
function encodePage(rows: LogRow[]): number[] {
  const samples = rows.map(([, celsius, humidity]) =>
    encodeSample(celsius, humidity ?? IMPOSSIBLE_HUMIDITY),
  );
  const page = [DONE];
  for (let index = 0; index < samples.length; index += 2) {
    const [first, second = [0, 0x80, 1]] = samples.slice(index, index + 2);
    page.push(
      first[1],
      first[2],
      first[0] * 16 + second[0],
      second[1],
      second[2],
    );
  }
  return page;
}

function createServer(
  sensor: SimulatedSensor,
  link: PeripheralLink,
): GattServer {
  const { spec } = sensor;
  const indexWidth = spec.model === "Outdoor Meter" ? 4 : 2;
  const injector = new FaultInjector(sensor);
  let cache: { newestRow?: LogRow; sections: Section[] } = { sections: [] };

  function getSections(): Section[] {
    const newestRow = sensor.readLog().at(-1);
    if (newestRow !== cache.newestRow)
      cache = { newestRow, sections: readSections(sensor) };
    return cache.sections;
  }

  /** A delayed page arrives before the answer to any later request. */
  function sendAnswer(bytes: number[]): void {
    if (injector.isHalted) return;
    for (const value of [
      ...injector.takeDelayedValues(),
      Uint8Array.from(bytes),
    ])
      link.sendNotification(RESPONSE, value);
  }

  function sendPage(section: Section, request: Uint8Array): void {
    const index = request
      .subarray(4, -1)
      .reduce((value, byte) => value * 256 + byte, 0);
    const rows = section.rows.slice(index, index + PAGE_SIZE);
    const minRowCount = spec.refusesPartialPage ? PAGE_SIZE : 1;
    const isValid =
      request.length === 5 + indexWidth && index % PAGE_SIZE === 0;
    if (!isValid || rows.length < minRowCount) return sendAnswer([ERROR]);
    const replayHex = spec.replay?.[index / PAGE_SIZE];
    const page = replayHex
      ? hexToBytes(replayHex)
      : Uint8Array.from(encodePage(rows));
    for (const value of injector.processFrame({
      value: page,
      recordCount: rows.length,
    }))
      link.sendNotification(RESPONSE, value);
  }

  function handleWrite(request: Uint8Array): void {
    const code = bytesToHex(request.subarray(0, 3));
    if (!["570f3a", "570f3b", "570f3c"].includes(code))
      return sensor.failOnCommand(
        request,
        "may erase the log or set the clock",
      );
    if (spec.isEncrypted) return sendAnswer([ENCRYPTED]);
    if (code === "570f3a") return sendAnswer(encodeList(getSections()));
    const section = getSections().find(({ number }) => number === request[3]);
    if (!section) sendAnswer([ERROR]);
    else if (code === "570f3b")
      sendAnswer(encodeDescription(section, indexWidth));
    else sendPage(section, request);
  }

  return {
    services: { [SERVICE]: { [REQUEST]: { handleWrite }, [RESPONSE]: {} } },
  };
}

export function createSwitchBotFirmware(sensor: SimulatedSensor): Firmware {
  return {
    buildAdvert: () => buildSwitchBotAdvert(sensor),
    acceptConnection: (link) => createServer(sensor, link),
  };
}
