import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { expect, test } from "@playwright/test";
import * as govee from "@/service/families/govee/protocol";
import * as sensirion from "@/service/families/sensirion/protocol";
import * as switchBot from "@/service/families/switchBot/protocol";
import {
  decodeSamples,
  isLiveReading,
} from "@/service/families/thermoPro/samples";
import { parseDayPacket } from "@/service/families/thermoPro/tp357";
import * as tp357s from "@/service/families/thermoPro/tp357sProtocol";
import { launchWithSensor } from "@/tests/support/core/coreFixtures";
import { convertRecordToRow } from "@/tests/support/logs";
import {
  installVirtualTime,
  uninstallVirtualTime,
} from "@/tests/support/virtualTime";
import { createView } from "@/utils/binary/bytes";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { readVectors } from "./dataFiles";

const createHexView = (hex) => createView(hexToBytes(hex));
const createLocalDate = ([year, month, ...rest]) =>
  new Date(year, month - 1, ...rest);
const convertSample = (sample) =>
  sample && [sample.temperature / 100, sample.humidity / 100];

/** Downloads from a sensor that answers with `replay`. Each row starts with its age in seconds. */
async function downloadReplay(family, replay) {
  installVirtualTime();
  try {
    const app = await launchWithSensor({ family, replay });
    const startTime = getCurrentTime();
    const { state } = await app.downloadHistory();
    const rows = (await app.readRecords()).map(convertRecordToRow);
    return {
      state,
      rows: rows.map(([time, ...values]) => [startTime - time, ...values]),
    };
  } finally {
    uninstallVirtualTime();
  }
}

const CHECKS = {
  govee: {
    request: (hex, { oldestAge, newestAge }) =>
      expect(
        bytesToHex(
          govee.encodeMessage(govee.CODES.history, oldestAge, newestAge),
        ),
      ).toBe(hex),
    control(hex, { message, notifications }) {
      const value = createHexView(hex);
      const codeName = Object.keys(govee.CODES).find((name) =>
        govee.isMessage(value, govee.CODES[name]),
      );
      expect([codeName, govee.parseEndMessage(value)]).toEqual([
        message === "accepted" ? "history" : message,
        notifications,
      ]);
    },
    async data(replay, expected) {
      const { state, rows } = await downloadReplay("govee", replay);
      const samples = rows.map(([ageS, ...values]) => [
        Math.ceil(ageS / 60),
        ...values,
      ]);
      expect({
        count: samples.length,
        lost: state !== "done",
        firstWithAge: samples[0],
        lastWithAge: samples.at(-1),
      }).toMatchObject(expected);
    },
    setting: (hex, { text }) =>
      expect(govee.parseFirmwareVersion(createHexView(hex))).toBe(text),
  },
  thermopro: {
    live(hex, { sample }) {
      expect(isLiveReading(createHexView(hex))).toBe(true);
      expect(
        decodeSamples(createHexView(hex.slice(6))).map(convertSample),
      ).toEqual([sample]);
    },
    clock: (hex, { date }) =>
      expect(bytesToHex(tp357s.encodeHandshake(createLocalDate(date)))).toBe(
        hex,
      ),
    frame(hex, { date, wanted: sampleCount }) {
      if (!date)
        return expect(tp357s.PREAMBLE_FRAMES.map(bytesToHex)).toContain(hex);
      expect(
        bytesToHex(
          tp357s.encodeHistoryRequest(createLocalDate(date), sampleCount),
        ),
      ).toBe(hex);
    },
    async stream(replay, { newestFirst = [], error }) {
      const { state, rows } = await downloadReplay("thermopro", replay);
      const samples = rows.map(([ageS, ...values]) => [
        Math.abs(Math.round(ageS / 60)),
        ...values,
      ]);
      expect({ state, rows: samples.reverse() }).toEqual({
        state: error ? "failed" : "done",
        rows: newestFirst.flatMap((sample, index) =>
          sample ? [[index, ...sample]] : [],
        ),
      });
    },
    packet(hex, expected) {
      const { number, samples } = parseDayPacket(createHexView(hex));
      expect({ number, oldestFirst: samples.map(convertSample) }).toEqual(
        expected,
      );
    },
  },
  switchbot: {
    list: (hex, { sections }) =>
      expect(switchBot.parseSectionList(createHexView(hex))).toEqual(sections),
    describe(hex, expected) {
      const section = switchBot.parseDescription(createHexView(hex), 0);
      expect({
        first: section.firstTime,
        last: section.lastTime,
        count: section.sampleCount,
        interval: section.intervalSeconds,
        consistent: switchBot.isConsistent(section),
      }).toMatchObject(expected);
    },
    read(hex, { section, index }, { id }) {
      const indexWidth = id.startsWith("outdoor") ? 4 : 2;
      expect(
        bytesToHex(
          switchBot.encodePageRequest({ number: section, indexWidth }, index),
        ),
      ).toBe(hex);
    },
    page(hex, { samples, error }) {
      const answer = createHexView(hex);
      expect([
        switchBot.isRefusal(answer),
        switchBot.parsePage(answer)?.map(convertSample),
      ]).toEqual([Boolean(error), samples]);
    },
  },
  sensirion: {
    async transfer(replay, { withAgeSeconds, error }) {
      expect(await downloadReplay("sensirion", replay)).toMatchObject(
        error ? { state: "failed" } : { state: "done", rows: withAgeSeconds },
      );
    },
    plan: (_hex, { ask }, { available, wanted: missingCount }) =>
      expect(sensirion.planDemoBoardRequest(available, missingCount)).toBe(ask),
  },
};

/** Dewline uses no Govee setting but the firmware version, and does not download the first H5179. */
function isSupported({ id, kind }) {
  return kind === "setting"
    ? id === "firmware"
    : !["h5179Request", "h5179Data"].includes(kind);
}

for (const [family, checksByKind] of Object.entries(CHECKS)) {
  for (const vector of readVectors(family).filter(isSupported))
    test(`${family} vector ${vector.id}`, () =>
      checksByKind[vector.kind](vector.hex, vector.expect, vector));
}
