import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { openStorage } from "@/service/storageContext";
import {
  accessHistory,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";
import { isPlaceholderKey } from "@/utils/sensor/sensorKeys";
import {
  listDefaultMatches,
  proposeSensorMatches,
  replaceMatch,
} from "@/utils/sensor/sensorMatches";

const ADDRESS = "C1:00:00:00:00:01";
const OTHER_ADDRESS = "C1:00:00:00:00:02";

test.each([
  ["reference:0000", true],
  ["reference:FFFFFFFF", true],
  ["00:00:00:00:00:00", true],
  ["FF:FF:FF:FF:FF:FF", true],
  ["reference:0001", false],
  ["reference:1000", false],
  ["AA:00:00:00:00:00", false],
])("the key %s identifies nothing: %p", (key, expected) => {
  expect(isPlaceholderKey(key)).toBe(expected);
});

describe("among stored sensors", () => {
  let storage;

  beforeEach(async () => {
    storage = await openStorage(openNodeSqlite());
  });

  test("one keeps its Bluetooth id when another reports that as its address", async () => {
    const sensorId = await registerDevice(storage, ADDRESS);
    await registerDevice(storage, OTHER_ADDRESS, [ADDRESS]);
    expect(storage.registry.getSensor(sensorId).keys).toEqual([ADDRESS]);
  });

  test("one is recognized by its Bluetooth id although two others have reported that", async () => {
    await registerDevice(storage, ADDRESS, ["shared id"]);
    await registerDevice(storage, OTHER_ADDRESS, ["shared id"]);
    const sensorId = await registerDevice(storage, "shared id");
    expect(await registerDevice(storage, "shared id")).toBe(sensorId);
  });

  test("two of this phone that merge keep spot readings if the newer one does", async () => {
    const sensorId = await registerDevice(storage, "older");
    await accessHistory(storage, sensorId).addSpotRows([[START_TIME, 5, 50]]);
    await registerDevice(storage, "newer", [], { keepsSpotReadings: true });
    await registerDevice(storage, "newer", ["older"]);
    expect(storage.registry.getSensor(sensorId).keepsSpotReadings).toBe(true);
  });
});

describe("a restored sensor and a nearby one", () => {
  const RESTORED = {
    id: 1,
    isFromBackup: true,
    familyId: "reference",
    deviceName: "Logger",
    deviceId: ADDRESS,
    keys: [ADDRESS, "reference:F-001"],
  };
  const NEARBY = {
    deviceId: "ios-1",
    addressKey: null,
    familyId: "reference",
    name: "Logger",
    isNameAdvertised: true,
  };
  const LOCAL = {
    ...RESTORED,
    id: 2,
    isFromBackup: false,
    deviceId: "ios-1",
    keys: ["ios-1"],
  };

  test.each([
    ["the nearby one is new", [RESTORED]],
    [
      "only the nearby one has an address and a serial number",
      [
        { ...RESTORED, keys: ["ios-9"] },
        { ...LOCAL, keys: ["ios-1", ...RESTORED.keys] },
      ],
    ],
    ["this phone has stored the nearby one", [RESTORED, LOCAL]],
    [
      "the restored one was also named on the other phone",
      [{ ...RESTORED, customName: "Van", name: "Van" }],
    ],
  ])("of one name are matched by default if %s", (_condition, stored) => {
    expect(listDefaultMatches(proposeSensorMatches(stored, [NEARBY]))).toEqual([
      { restored: stored[0], nearby: NEARBY },
    ]);
  });

  test.each([
    ["their names differ", [RESTORED], { name: "Freezer" }],
    [
      "the name is only the system's cached one",
      [RESTORED],
      { isNameAdvertised: false },
    ],
    [
      "their serial numbers differ",
      [RESTORED, { ...LOCAL, keys: ["ios-1", "reference:F-002"] }],
      {},
    ],
    [
      "the nearby one is itself a restored one",
      [RESTORED, { ...LOCAL, isFromBackup: true }],
      {},
    ],
    [
      "this phone has recognized the restored one",
      [{ ...RESTORED, isFromBackup: false }],
      {},
    ],
  ])("are not proposed if %s", (_condition, stored, fields) => {
    expect(proposeSensorMatches(stored, [{ ...NEARBY, ...fields }])).toEqual(
      [],
    );
  });

  test.each([
    [
      "another",
      { deviceId: "ios-2" },
      [{ restored: RESTORED, nearby: { deviceId: "ios-2" } }],
    ],
    ["none", undefined, []],
  ])(
    "are no longer matched once the user picks %s",
    (_choice, nearby, expected) => {
      expect(
        replaceMatch(
          [{ restored: RESTORED, nearby: NEARBY }],
          RESTORED,
          nearby,
        ),
      ).toEqual(expected);
    },
  );
});
