import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { importFile } from "@/tests/support/core/importFixtures";
import {
  buildRows,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { formatIsoTime } from "@/tests/support/logFiles";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const CHANGE_TIME = hoursAgo(3) + 600;

let fridge;

// Two hours of imported ranges precede two of plain readings. Both reach 7.5 °C.
beforeEach(async () => {
  const rows = buildRows(hoursAgo(2), START_TIME, [], { celsius: 7.5 });
  const launched = await launchFridgeDay([], { rows });
  ({ fridge } = launched);
  const lines = [
    "Time,Avg Temp (°C),Min Temp (°C),Max Temp (°C)",
    `${formatIsoTime(hoursAgo(4))},5.0,4.0,5.5`,
    `${formatIsoTime(hoursAgo(3))},5.0,4.5,7.5`,
  ];
  await importFile(launched.app, lines, [fridge.id]);
});

const setHighLimit = (temperatureHigh, from) =>
  fridge.setLimits({ temperatureHigh }, { from });
const readReasons = async () => (await fridge.readVerdict()).reasons;

test("a new limit divides a range in a period that has plain readings too", async () => {
  await setHighLimit(600, CHANGE_TIME);
  expect(await readReasons()).toMatchObject([
    { type: "dividedRange", from: CHANGE_TIME, to: hoursAgo(2) - 1 },
  ]);
});

test("a divided range is unknown only until its limit is widened again", async () => {
  await setHighLimit(600, CHANGE_TIME);
  await setHighLimit(800, CHANGE_TIME + 600);
  expect(await readReasons()).toMatchObject([
    { type: "dividedRange", from: CHANGE_TIME, to: CHANGE_TIME + 599 },
  ]);
});

test("a new limit does not divide a plain reading", async () => {
  await setHighLimit(600, hoursAgo(1) + 100);
  expect(await readReasons()).toEqual([]);
});
