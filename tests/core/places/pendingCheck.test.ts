import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const SPOT_TIME = START_TIME + 600;

let app;
let sensor;
let fridge;

async function launchAnHourAfterLog(episodes, options) {
  ({ app, sensor, fridge } = await launchFridgeDay(episodes, options));
  skipTime(HOUR_SECONDS);
}

const readPendingCheck = () => app.facade.history.readPendingCheck(fridge.id);
const readFigures = async () => (await readPendingCheck()).figures;
const addSpotReading = () =>
  accessHistory(app.core, sensor.id).addSpotRows([[SPOT_TIME, 7, null]]);

test("the first check runs from the first record until now", async () => {
  await launchAnHourAfterLog();
  expect(await readFigures()).toMatchObject({
    span: { from: daysAgo(1), to: START_TIME + HOUR_SECONDS },
    limits: FRIDGE_LIMITS,
    humidity: { min: 5000, max: 5000 },
  });
});

test("a check includes records that are ahead of the phone's clock", async () => {
  await launchAnHourAfterLog();
  skipTime(-2 * HOUR_SECONDS);
  expect((await readFigures()).span.to).toBe(START_TIME);
});

test("a check without new records has no extremes, and covers nothing more", async () => {
  await launchAnHourAfterLog();
  await signCheck(app, fridge.id);
  expect(await readFigures()).toMatchObject({
    span: { from: START_TIME + 1 },
    newestRecordAt: START_TIME,
    temperature: null,
  });
});

test("a spot reading counts among the extremes", async () => {
  await launchAnHourAfterLog();
  await addSpotReading();
  expect((await readFigures()).temperature).toEqual({ min: 500, max: 700 });
});

test("a spot reading does not cover records that are still on the logger", async () => {
  await launchAnHourAfterLog();
  await addSpotReading();
  expect((await readFigures()).newestRecordAt).toBe(START_TIME);
});

test("a place without a log is covered up to its last spot reading, with no counts", async () => {
  await launchAnHourAfterLog([], { rows: [] });
  await addSpotReading();
  expect(await readFigures()).toMatchObject({
    newestRecordAt: SPOT_TIME,
    humidity: null,
    excursionCount: null,
    unnotedExcursionCount: null,
  });
});

describe("with three excursions", () => {
  beforeEach(() =>
    launchAnHourAfterLog([
      [hoursAgo(12), hoursAgo(11), 15],
      [hoursAgo(9), hoursAgo(6), 9],
      [hoursAgo(3), hoursAgo(2), 9],
    ]),
  );

  test("a check names the longest", async () => {
    expect((await readPendingCheck()).longestExcursions).toEqual([
      { kind: "temperatureHigh", limitValue: 800, durationSeconds: 3 * 3600 },
    ]);
  });

  test("a check counts those without a note", async () => {
    await fridge.addNote((await fridge.readExcursions()).slice(0, 1));
    expect(await readFigures()).toMatchObject({
      excursionCount: 3,
      unnotedExcursionCount: 2,
    });
  });
});

test("a check reaches back to the first of the excursions that arrived late", async () => {
  await launchAnHourAfterLog([[hoursAgo(12), hoursAgo(4), undefined]]);
  await signCheck(app, fridge.id);
  await sensor.insertRows(
    buildRows(hoursAgo(12), hoursAgo(4) - 1, [
      [hoursAgo(11), hoursAgo(10), 9],
      [hoursAgo(8), hoursAgo(5), 9],
    ]),
  );
  expect((await readFigures()).span.from).toBe(hoursAgo(11));
});

test("a spot reading covers nothing more when the log has no new record", async () => {
  await launchAnHourAfterLog();
  await signCheck(app, fridge.id);
  await addSpotReading();
  expect((await readFigures()).newestRecordAt).toBe(START_TIME);
});

test("a place whose logger was taken out is covered up to its last record", async () => {
  await launchAnHourAfterLog();
  await fridge.removeSensor(sensor, hoursAgo(2) + 1);
  expect((await readFigures()).newestRecordAt).toBe(hoursAgo(2));
});
