import fc from "fast-check";
import { decodeAdvertLine } from "@/scripts/advertLine";
import {
  parseLogInfo,
  parseRecordPage,
} from "@/service/families/kbeacon/historyMessages";
import { parsePacket } from "@/service/families/kbeacon/packets";
import * as pvvx from "@/service/families/pvvx/protocol";
import * as reference from "@/service/families/reference/protocol";
import { parseLogMessage } from "@/service/families/ruuvi/protocol";
import { createView } from "@/utils/binary/bytes";

// Constructed from the layouts. Nearly all are below zero, since a freezer is the main use.
// prettier-ignore
const FREEZER_ADVERTS = [
  ["reference", -18.5, 46.2, 87, { manufacturerData: "ffff c6f8 0c12 57 00", serviceUUIDs: [reference.SERVICE_UUID] }],
  ["bthome", -18.5, 46, 87, { serviceData: { fcd2: "40 5302abcd 0157 4547ff 2e2e 020000" } }],
  ["bthome", -18.5, null, null, { serviceData: { "181c": "2302c6f8" } }],
  ["atc", -18.5, 46, 87, { serviceData: { "181a": "a4c138000001 ff47 2e 57 0b54 01" } }],
  ["atc", -18.5, 46.2, 87, { serviceData: { "181a": "01000038c1a4 c6f8 0c12 540b 57 01 00" } }],
  ["ruuvi", -18.5, 46, null, { manufacturerData: "9904 03 5c 9232 0000 000000000000 0b54" }],
  ["ruuvi", -18.5, 46.2, null, { manufacturerData: "9904 05 f18c 4830 0000 000000000000 ac36 00 0000 c10000000001" }],
  ["govee", -18.5, 46.2, 87, { manufacturerData: "88ec00 82d476 57 00" }],
  ["govee", -18.5, 46.2, 87, { manufacturerData: "88ec00 c6f8 0c12 57 02" }],
  ["govee", -18.5, 46.2, null, { localName: "GVH5106_0001", manufacturerData: "01000101 8b0decf0" }],
  ["inkbird", -18.5, null, 87, { localName: "tps", manufacturerData: "c6f8 ffff 00 0000 57 08" }],
  ["inkbird", -20, 46.2, null, { manufacturerData: "54320062 0000000000 02 ffd8 01ce 000000" }],
  ["switchbot", -18.5, 46, 87, { serviceData: { fd3d: "540057 05122e" } }],
  ["thermobeacon", -18.5, 46, null, { localName: "ThermoBeacon", manufacturerData: "10000000 010000000000 540b d8fe e002 00000000" }],
  ["thermopro", -18.5, 46, null, { localName: "TP357 (0001)", manufacturerData: "c2 47ff 2e 02 2c" }],
  ["sensorpush", -18.5, null, null, { manufacturerData: "08 580b00", serviceUUIDs: ["ef090000-11d6-42ba-93b8-9dd7ec090ab0"] }],
  ["qingping", -18.5, 46.2, 87, { serviceData: { fdcd: "0810 010000000000 010447ffce01 0201d7" } }],
  ["xiaomi", -18.5, null, null, { serviceData: { fe95: "5020 aa01 01 010000000000 04100247ff" } }],
  ["bluemaestro", -18.5, 46.2, 87, { manufacturerData: "3301 17 57 00000000 ff47 01ce 00000000" }],
  ["sensirion", -10, 19, null, { manufacturerData: "d50600 06 0001 3333 3333" }],
  ["kkm", -18.5, 46.25, null, { serviceData: { feaa: "210107 0e5b ed80 2e40" } }],
  ["kkm", 120, null, null, { serviceData: { feaa: "210107 0e5b 1400 fe00" } }],
  ["jaalee", -10, 20, 87, { serviceData: { f525: "57 000000000000 3333 3333" } }],
  ["teltonika", -18.5, 46, null, { manufacturerData: "9a0801 03 f8c6 2e" }],
];

test.each(FREEZER_ADVERTS)(
  "%s decodes %p °C, %p %% and battery %p",
  (family, temperatureC, humidity, batteryPct, advert) => {
    expect(decodeAdvertLine(advert)).toEqual({
      family,
      temperatureC,
      humidity,
      batteryPct,
    });
  },
);

test.each(FREEZER_ADVERTS.filter(([, , , , advert]) => !advert.localName))(
  "%s keeps its %p °C under a name that starts like a ThermoPro's",
  (family, temperatureC, _humidity, _batteryPct, advert) => {
    expect(decodeAdvertLine({ ...advert, localName: "TP35" })).toMatchObject({
      family,
      temperatureC,
    });
  },
);

test.each([
  [
    "the iBeacon frame of a sensor named TP35",
    { localName: "TP35", manufacturerData: `4c000215${"00".repeat(21)}` },
  ],
  [
    "the reference layout without its service",
    { manufacturerData: "ffff0b090c125700" },
  ],
  ["an encrypted BTHome packet", { serviceData: { fcd2: "4102c6f8" } }],
  ["a battery-only packet", { serviceData: { fcd2: "400157" } }],
  ["humidity above 100 %", { serviceData: { fcd2: "4002c6f82e65" } }],
  ["a Govee sensor fault", { manufacturerData: "88ec0082d476d700" }],
  [
    "a SwitchBot lock",
    {
      serviceData: { fd3d: "6f0057" },
      manufacturerData: "6909000000000000000005922e",
    },
  ],
])("%s is not a reading", (_description, advert) => {
  expect(decodeAdvertLine(advert)).toBeNull();
});

test("no truncation or corruption of an advert makes a decoder throw", () => {
  const hexArbitrary = fc
    .uint8Array({ maxLength: 24 })
    .map((bytes) => Buffer.from(bytes).toString("hex"));
  const property = fc.property(
    fc.constantFrom(...FREEZER_ADVERTS),
    fc.nat(26),
    hexArbitrary,
    ([, , , , advert], keptByteCount, suffix) => {
      const corruptHex = (hex = "") =>
        hex.replaceAll(" ", "").slice(0, 2 * keptByteCount) + suffix;
      const serviceData = Object.fromEntries(
        Object.entries(advert.serviceData ?? {}).map(([uuid, hex]) => [
          uuid,
          corruptHex(hex),
        ]),
      );
      const reading = decodeAdvertLine({
        ...advert,
        serviceData,
        manufacturerData: corruptHex(advert.manufacturerData),
      });
      expect(reading?.humidity ?? 0).toBeLessThanOrEqual(100);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 20_000 });
});

test.each([
  [
    "reference frames",
    (bytes) => reference.parseHistoryFrame(createView(bytes), 0),
  ],
  [
    "reference headers",
    (bytes) => reference.parseTransferHeader(createView(bytes)),
  ],
  [
    "reference clock responses",
    (bytes) => reference.parseClockResponse(createView(bytes)),
  ],
  ["pvvx frames", (bytes) => pvvx.parseHistoryFrame(createView(bytes))],
  ["Ruuvi messages", (bytes) => parseLogMessage(createView(bytes))],
  ["KBeacon packets", (bytes) => parsePacket(createView(bytes), "binary")],
  ["KBeacon pages", (bytes) => parseRecordPage(bytes, 0)],
  ["KBeacon log information", parseLogInfo],
])(
  "the parser of %s accepts random bytes without throwing",
  (_description, parseBytes) => {
    const byteArbitrary = fc.oneof(
      fc.constantFrom(0, 1, 2, 3, 0x10, 0x35, 0x3a, 0xff),
      fc.nat(255),
    );
    const property = fc.property(
      fc.array(byteArbitrary, { maxLength: 20, size: "max" }),
      (bytes) => {
        expect(() => parseBytes(Uint8Array.from(bytes))).not.toThrow();
      },
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  },
);
