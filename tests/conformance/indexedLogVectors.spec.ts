import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { expect, test } from "@playwright/test";
import * as blueMaestro from "@/service/families/blueMaestro/protocol";
import { thermoBeaconFamily } from "@/service/families/thermoBeacon/family";
import * as thermoBeacon from "@/service/families/thermoBeacon/protocol";
import * as xiaomi from "@/service/families/xiaomi/protocol";
import { createView } from "@/utils/binary/bytes";
import { readVectors } from "./dataFiles";

/** These answer requests that history does not need, so Dewline never sends them. */
const UNUSED_VECTOR_IDS = ["live", "info-line"];

const createHexView = (hex) => createView(hexToBytes(hex));

const convertSample = ([celsius, humidity]) => ({
  temperature: Math.round(celsius * 100),
  humidity: Math.round(humidity * 100),
});

const CHECKS = {
  xiaomi: {
    record: (hex, { index, stamp, lowest, highest }, { model }) =>
      expect(
        xiaomi.parseRecord(createHexView(hex), model === "LYWSD02" ? 1 : 10),
      ).toMatchObject({
        position: index,
        sensorTime: stamp,
        ...convertSample(lowest),
        high: convertSample(highest),
      }),
    range: (hex, { oldest, newest }) =>
      expect(xiaomi.parseIndexRange(createHexView(hex))).toEqual({
        firstPosition: oldest,
        endPosition: newest + 1,
      }),
    clock: (hex, { time }) =>
      expect(xiaomi.parseClock(createHexView(hex))).toBe(time),
  },
  thermobeacon: {
    data: (hex, { index, samples }) =>
      expect(thermoBeacon.parsePage(createHexView(hex))).toEqual({
        firstIndex: index,
        samples: samples.map(convertSample),
      }),
    advert: (hex, { sample, uptime }) =>
      expect(
        thermoBeaconFamily.decodePacket({
          name: "ThermoBeacon",
          manufacturerData: createHexView(hex),
        }),
      ).toMatchObject({
        ...convertSample(sample),
        uptimeSeconds: uptime,
      }),
    count: (hex, { count }) =>
      expect(thermoBeacon.parseCount(createHexView(hex))).toBe(count),
    request: (hex, { index }) =>
      expect(bytesToHex(thermoBeacon.encodePageRequest(index))).toBe(hex),
  },
  bluemaestro: {
    text: (hex) => expect(bytesToHex(blueMaestro.LOG_REQUEST)).toBe(hex),
    transfer(notifications, { error, count, overall = count, series }) {
      const assembler = new blueMaestro.TransferAssembler(series?.length ?? 1);
      const statuses = notifications.map((hex) =>
        assembler.addNotification(createHexView(hex)),
      );
      expect(statuses.at(-1)).toBe(error ? "damaged" : "complete");
      if (error) return;
      expect(assembler.transfer).toEqual({
        recordCount: count,
        overallCount: overall,
        series: series.map((values) =>
          values.map((value) => Math.round(value * 10)),
        ),
      });
    },
  },
};

for (const [family, checksByKind] of Object.entries(CHECKS)) {
  for (const vector of readVectors(family)) {
    if (UNUSED_VECTOR_IDS.includes(vector.id)) continue;
    test(`${family} vector ${vector.id}`, () =>
      checksByKind[vector.kind](vector.hex, vector.expect, vector));
  }
}
