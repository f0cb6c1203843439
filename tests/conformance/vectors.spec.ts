import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { expect, test } from "@playwright/test";
import { decodeAdvertLine } from "@/scripts/advertLine";
import { findFamily } from "@/service/families/familyRegistry";
import {
  computeProof,
  encodeChallenge,
  foldProof,
} from "@/service/families/kbeacon/authentication";
import { encodeReceipt, parsePacket } from "@/service/families/kbeacon/packets";
import { decodeConfig } from "@/service/families/pvvx/config";
import { parseHistoryFrame } from "@/service/families/pvvx/protocol";
import {
  encodeLogRequest,
  parseLogMessage,
} from "@/service/families/ruuvi/protocol";
import { createView, expandUuid } from "@/utils/binary/bytes";
import { readVectors } from "./dataFiles";

const createHexView = (hex) => createView(hexToBytes(hex));

function expectMeasurement(
  { temperature, humidity },
  { temperatureC, humidityPct },
) {
  const matchHundredths = (value) =>
    typeof value === "number" ? expect.closeTo(value * 100, -0.01) : value;
  expect([temperature, humidity]).toEqual([
    matchHundredths(temperatureC),
    matchHundredths(humidityPct),
  ]);
}

/** Compares the fields that the app uses. Pressure, acceleration and counters are not among them. */
function checkAdvert(familyId, packet, expected) {
  const fields = findFamily(familyId).decodePacket({
    name: "",
    manufacturerData: createHexView(""),
    serviceData: {},
    serviceUuids: [],
    ...packet,
  });
  expectMeasurement(fields, expected);
  for (const [expectedKey, field] of [
    ["batteryPct", "batteryPercent"],
    ["batteryMv", "batteryMillivolts"],
    ["mac", "address"],
  ]) {
    if (expectedKey in expected)
      expect(fields[field] ?? null).toBe(expected[expectedKey]);
  }
}

function createServiceDataCheck(familyId, shortUuid) {
  return ({ hex, expected, fixtureKey }) => {
    // The app holds no encryption keys, so an encrypted packet must give no reading.
    if (fixtureKey)
      expect(
        decodeAdvertLine({ serviceData: { [shortUuid]: hex } }),
      ).toBeNull();
    else
      checkAdvert(
        familyId,
        { serviceData: { [expandUuid(shortUuid)]: createHexView(hex) } },
        expected,
      );
  };
}

const CHECKS = {
  kbeacon: {
    advert: createServiceDataCheck("kkm", "feaa"),
    auth({ input, expected }) {
      const computeProofOf = (nonce) =>
        computeProof(
          { macAddress: input.mac, password: input.password },
          hexToBytes(nonce),
        );
      const proofs = [
        computeProofOf(input.phoneRandom),
        foldProof(computeProofOf(input.phoneRandom)),
        computeProofOf(input.deviceRandom),
      ];
      expect(proofs.map(bytesToHex)).toEqual([
        expected.proofOfPhoneRandom,
        expected.foldedProofOfPhoneRandom,
        expected.proofOfDeviceRandom,
      ]);
    },
    // The optional time, which sets the sensor's clock, is never sent.
    "auth-frame": ({ hex, expected }) =>
      expect(
        bytesToHex(encodeChallenge(hexToBytes(expected.phoneRandom))),
      ).toBe(hex.slice(0, 12)),
    status: ({ hex, expected }) =>
      expect(parsePacket(createHexView(hex), "json")).toMatchObject({
        offset: expected.offset,
        statusCode: expected.code,
      }),
    receipt: ({ hex, expected }) =>
      expect(bytesToHex(encodeReceipt("json", expected.bytesHeld, true))).toBe(
        hex,
      ),
  },
  pvvx: {
    "advert-181a": createServiceDataCheck("atc", "181a"),
    "advert-fcd2": createServiceDataCheck("bthome", "fcd2"),
    "advert-fe95": createServiceDataCheck("xiaomi", "fe95"),
    "answer-55": ({
      hex,
      expected: {
        firmware,
        fahrenheit,
        advertisingIntervalMs,
        advertsPerMeasurement,
        measurementsPerRecord,
      },
    }) =>
      expect(decodeConfig(createHexView(hex.slice(2)))).toMatchObject({
        firmware,
        isFahrenheit: fahrenheit,
        advertsPerMeasurement,
        measurementsPerRecord,
        radio: { intervalMs: advertisingIntervalMs },
      }),
    "answer-35"({ hex, expected }) {
      const record = parseHistoryFrame(createHexView(hex));
      expect([-record.position, record.sensorTime]).toEqual([
        expected.recordNumber,
        expected.deviceClock,
      ]);
      expectMeasurement(record, expected);
    },
  },
  ruuvi: {
    advert({ hex, expected }) {
      // Format 3 can encode a humidity above 100 %, which the app treats as missing.
      const isHumidityInvalid =
        hex.startsWith("03") && expected.humidityPct > 100;
      checkAdvert(
        "ruuvi",
        { manufacturerData: createHexView(`9904${hex}`) },
        isHumidityInvalid ? { ...expected, humidityPct: null } : expected,
      );
    },
    log({ hex, expected }) {
      const { end, gaveUp, time, temperatureC, humidityPct, pressurePa } =
        expected;
      const message = parseLogMessage(createHexView(hex));
      if (end || gaveUp) return expect(message).toBe(end ? "end" : "timeout");
      const expectedValues = {
        temperature: temperatureC * 100,
        humidity: humidityPct * 100,
        pressure: pressurePa,
      };
      expect([message.timestamp, message.value]).toEqual([
        time,
        Math.round(expectedValues[message.quantity]),
      ]);
    },
    "idle-notification": ({ hex }) =>
      expect(parseLogMessage(createHexView(hex))).toBeUndefined(),
    "log-request": ({ hex, expected }) =>
      expect(
        bytesToHex(encodeLogRequest(expected.now, expected.earliest)),
      ).toBe(hex),
  },
};

for (const [family, checksByKind] of Object.entries(CHECKS)) {
  for (const vector of readVectors(family))
    test(`${family} vector ${vector.id}`, () =>
      checksByKind[vector.kind](vector));
}
