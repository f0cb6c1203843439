import { openNodeSqlite } from "@/dev/node/nodeSqlite";
import { openStorage } from "@/service/storageContext";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

const FIRST_ADDRESS = "C1:00:00:00:00:01";
const SECOND_ADDRESS = "C1:00:00:00:00:02";
const SERIAL = "reference:F-001";
const SEEN_NOW = { lastSeenAt: START_TIME };
const SEEN_NEXT_WEEK = { lastSeenAt: START_TIME + 7 * 86_400 };
const RESTORED = { ...SEEN_NOW, isFromBackup: true };

let sql;
let storage;

beforeEach(async () => {
  sql = openNodeSqlite();
  storage = await openStorage(sql);
});

async function countSensorsAfter(registrations) {
  for (const registration of registrations)
    await registerDevice(storage, ...registration);
  await storage.jobs.runAllQueues();
  return storage.registry.sensors.getValue().length;
}

test.each([
  [
    "two addresses with the serial number 0000",
    [
      [FIRST_ADDRESS, ["reference:0000"]],
      [SECOND_ADDRESS, ["reference:0000"]],
    ],
  ],
  [
    "two addresses with another equal serial number",
    [[FIRST_ADDRESS, [SERIAL]], [SECOND_ADDRESS], [SECOND_ADDRESS, [SERIAL]]],
  ],
  [
    "an address that reports another sensor's address",
    [[FIRST_ADDRESS], [SECOND_ADDRESS, [FIRST_ADDRESS]]],
  ],
  [
    "two iOS ids with the serial number 0000",
    [
      ["ios-1", ["reference:0000"], SEEN_NOW],
      ["ios-2", ["reference:0000"], SEEN_NEXT_WEEK],
    ],
  ],
  [
    "two restored iOS ids with the serial number 0000",
    [
      ["ios-1", ["reference:0000"], RESTORED],
      ["ios-2", ["reference:0000"], RESTORED],
    ],
  ],
  [
    "two iOS ids seen side by side with one serial number",
    [
      ["ios-1", [SERIAL], SEEN_NOW],
      ["ios-2", [SERIAL], SEEN_NOW],
      ["ios-2", [SERIAL], SEEN_NEXT_WEEK],
    ],
  ],
  [
    "two probes of one device",
    [
      ["ios-1#1", [`${FIRST_ADDRESS}#1`, SERIAL]],
      ["ios-1#2", [`${FIRST_ADDRESS}#2`, SERIAL]],
    ],
  ],
])("%s are two sensors", async (_description, registrations) => {
  expect(await countSensorsAfter(registrations)).toBe(2);
});

test.each([
  [
    "a restored entry and an iOS id with its serial number",
    [
      [FIRST_ADDRESS, [SERIAL], RESTORED],
      ["ios-1", [], SEEN_NOW],
      ["ios-1", [SERIAL], SEEN_NOW],
    ],
  ],
  [
    "two iOS ids with one address",
    [
      ["ios-1", [FIRST_ADDRESS], SEEN_NOW],
      ["ios-2", [FIRST_ADDRESS], SEEN_NOW],
    ],
  ],
  [
    "an old and a new iOS id with one serial number",
    [
      ["ios-1", [SERIAL], SEEN_NOW],
      ["ios-2", [SERIAL], SEEN_NEXT_WEEK],
    ],
  ],
])("%s are one sensor", async (_description, registrations) => {
  expect(await countSensorsAfter(registrations)).toBe(1);
});

test("a serial number that two sensors gave identifies neither", async () => {
  await countSensorsAfter([
    [FIRST_ADDRESS, [SERIAL]],
    [SECOND_ADDRESS, [SERIAL]],
    ["ios-1", [SERIAL]],
  ]);
  expect(storage.registry.sensors.getValue().map(({ keys }) => keys)).toEqual([
    [FIRST_ADDRESS],
    [SECOND_ADDRESS],
    ["ios-1"],
  ]);
});

test("a write reloads only the sensor that it changed", async () => {
  await countSensorsAfter([[FIRST_ADDRESS], [SECOND_ADDRESS]]);
  const queryRows = jest.spyOn(sql, "queryRows");
  await storage.registry.updateProfile(2, SEEN_NOW);
  const rows = await Promise.all(
    queryRows.mock.results.map(({ value }) => value),
  );
  expect(rows.flat().flatMap((row) => row.device_id ?? [])).toEqual([
    SECOND_ADDRESS,
  ]);
});
