import { decodeAdvertLine, parseAdvertLine } from "@/scripts/advertLine";
import { formatModel } from "@/service/families/familyRegistry";
import { NearbyTracker } from "@/service/scan/NearbyTracker";
import { getLogRestriction } from "@/service/sensors/capabilities";
import { sanitizeMeasurement } from "@/utils/sensor/plausibility";
import { classifySensorStatus } from "@/utils/sensor/sensorStatus";

const BLE_ID = "A4:00:00:00:00:01";
const ENCRYPTED_XIAOMI = {
  serviceData: { fe95: "5858 5b05 01 010000000000 aabbccddeeff00112233" },
};
const EMPTY_XIAOMI = { serviceData: { fe95: "3058 5b05 01 010000000000 08" } };

function buildRuuviAdvert(humidityHex) {
  return {
    manufacturerData: `9904 05 03e8 ${humidityHex} 0000 000000000000 ac36 00 0000 c10000000001`,
  };
}

function receiveAdverts(lines, deviceId = BLE_ID) {
  const tracker = new NearbyTracker();
  for (const line of lines)
    tracker.handleAdvert({ ...parseAdvertLine(line), bleId: BLE_ID });
  tracker.dispose();
  return tracker.findSensor(deviceId);
}

describe("plausibility", () => {
  test.each([
    [
      { temperature: 32_767, humidity: 5000 },
      { temperature: null, humidity: 5000 },
    ],
    [
      { temperature: -100_000, humidity: 0 },
      { temperature: null, humidity: 0 },
    ],
    [
      { temperature: 500, humidity: 65_500 },
      { temperature: 500, humidity: null },
    ],
    [
      { temperature: -20_000, humidity: 10_000 },
      { temperature: -20_000, humidity: 10_000 },
    ],
  ])("%j becomes %j without a maker's range", (measurement, expected) => {
    expect(sanitizeMeasurement(measurement)).toEqual(expected);
  });

  test.each([
    [103, "a0f0", 100],
    [120, "bb80", 100],
    [121, "bd10", null],
  ])("a RuuviTag at %p %% keeps its temperature", (_percent, hex, humidity) => {
    expect(decodeAdvertLine(buildRuuviAdvert(hex))).toMatchObject({
      temperatureC: 5,
      humidity,
    });
  });

  test("another brand at 655 % keeps its card, with no reading", () => {
    expect(
      receiveAdverts([
        { serviceData: { fcd2: "40 02f401 03a00f" } },
        { serviceData: { fcd2: "40 02f401 03ffff" } },
      ]),
    ).toMatchObject({ temperature: null, humidity: null });
  });

  test("an impossible advertised temperature replaces the last one with no reading", () => {
    const sensor = receiveAdverts([
      { serviceData: { fcd2: "40 02f401" } },
      { serviceData: { fcd2: "40 02ff7f" } },
    ]);
    expect(sensor.temperature).toBeNull();
  });
});

describe("models", () => {
  // prettier-ignore
  test.each([
    ["Govee H5075", ["govee"], { localName: "GVH5075_0001", manufacturerData: "88ec00 82d476 57 00" }],
    ["Govee H5179", ["govee"], { localName: "GV5179_0001", manufacturerData: "01000101 82d476 57" }],
    ["Govee H5179", [], { localName: "Govee_H5179_0001", manufacturerData: "0188ec000101 c6f8 0c12 57" }],
    ["ThermoPro TP357S", ["thermopro"], { localName: "TP357S (0001)", manufacturerData: "c2 47ff 2e 22 0b01" }],
    ["ThermoPro TP393", [], { localName: "TP393 (0001)", manufacturerData: "c2 47ff 2e 02 2c" }],
    ["SwitchBot Meter Plus", ["switchbot"], { serviceData: { fd3d: "690057 05122e" } }],
    ["SwitchBot Meter Pro", [], { serviceData: { fd3d: "340057" }, manufacturerData: "6909 0000000000000000 05122e" }],
    ["Xiaomi LYWSD03MMC", ["xiaomi", "pvvx"], EMPTY_XIAOMI],
    ["RuuviTag", ["ruuvi"], buildRuuviAdvert("4830")],
  ])("a %s has the drivers %j", (label, driverIds, advert) => {
    const { familyId, model } = receiveAdverts([advert]);
    expect([formatModel(familyId, model.name), model.driverIds]).toEqual([label, driverIds]);
  });

  test("a packet that names no model keeps the known one", () => {
    const manufacturerData = "6909 0000000000000000 05122e";
    const sensor = receiveAdverts([
      { localName: "WoSensorTH", serviceData: { fd3d: "690057 05122e" } },
      { localName: "WoSensorTH", manufacturerData },
    ]);
    expect(sensor.model.name).toBe("Meter Plus");
  });

  test("a probe has its own id and its device's Bluetooth id", () => {
    const advert = {
      localName: "B51780001",
      manufacturerData: "01000101 01 82d476 57 0003",
    };
    expect(receiveAdverts([advert], `${BLE_ID}#2`).bleId).toBe(BLE_ID);
  });

  test("a model without a driver gives the reason", () => {
    const sensor = receiveAdverts([
      { localName: "tps", manufacturerData: "c6f8 ffff 00 0000 57 08" },
    ]);
    expect(getLogRestriction(sensor, undefined)).toBe("logNotPublic");
  });
});

describe("packets without a reading", () => {
  test.each([
    ["an encrypted Xiaomi thermometer", ENCRYPTED_XIAOMI],
    ["a factory LYWSD03MMC between readings", EMPTY_XIAOMI],
    [
      "encrypted pvvx firmware",
      { serviceData: { "181a": "01 aabbccddeeff 00112233" } },
    ],
    [
      "an encrypted Shelly thermometer",
      { localName: "SBHT-003C", serviceData: { fcd2: "41 aabbccdd" } },
    ],
  ])("%s is listed as encrypted", (_description, advert) => {
    expect(receiveAdverts([advert]).isEncrypted).toBe(true);
    expect(decodeAdvertLine(advert)).toBeNull();
  });

  test.each([
    [
      "an encrypted Xiaomi lock",
      { serviceData: { fe95: "4855 390e 01 aabbccddeeff00112233" } },
    ],
    [
      "an encrypted BTHome button",
      { localName: "SBBT-002C", serviceData: { fcd2: "45 aabbccdd" } },
    ],
    ["a BTHome plug", { serviceData: { fcd2: "40 0157 1001" } }],
    [
      "a SwitchBot lock",
      {
        serviceData: { fd3d: "6f0057" },
        manufacturerData: "6909 0000000000000000 05922e",
      },
    ],
  ])("%s is not listed", (_description, advert) => {
    expect(receiveAdverts([advert])).toBeUndefined();
  });

  test("a logger with a failed probe is listed", () => {
    const sensor = receiveAdverts([
      { manufacturerData: "88ec00 82d476 d7 00" },
    ]);
    expect(classifySensorStatus(sensor).status).toBe("noReading");
  });

  test("a second format's encrypted packet does not hide a plain reading", () => {
    const plain = { serviceData: { fdcd: "0810 010000000000 010447ffce01" } };
    expect(receiveAdverts([plain, ENCRYPTED_XIAOMI])).toMatchObject({
      temperature: -1850,
      isEncrypted: false,
    });
  });
});
