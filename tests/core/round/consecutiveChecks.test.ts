import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readPendingCheck } from "@/service/verdict/checkFigures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { signCheck } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let sensor;
let fridge;

const readCheck = (readAt = undefined) =>
  app.core.placeReader.readSettled(fridge.id, (sql, state) =>
    readPendingCheck(sql, state, readAt),
  );

describe("a day after a check whose last record was too warm", () => {
  const insertNextDay = (episodes = []) =>
    sensor.insertRows(buildRows(START_TIME + 300, daysAgo(-1), episodes));

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay([
      [hoursAgo(1), START_TIME + 1, 12],
    ]));
    await signCheck(app, fridge.id);
    skipTime(DAY_SECONDS);
  });

  test("the check is in range if every later record is", async () => {
    await insertNextDay();
    expect(await readCheck()).toMatchObject({
      longestExcursions: [],
      figures: { status: "inRange", excursionCount: 0 },
    });
  });

  test("the check is out of range if one more record is too warm", async () => {
    await insertNextDay([[START_TIME, START_TIME + 301, 9]]);
    expect((await readCheck()).figures).toMatchObject({
      status: "outOfRange",
      temperature: { max: 900 },
    });
  });

  test("the check shows a spot reading from before the next record", async () => {
    await insertNextDay();
    await accessHistory(app.core, sensor.id).addSpotRows([
      [START_TIME + 60, 14, null],
    ]);
    expect((await readCheck()).figures).toMatchObject({
      status: "outOfRange",
      temperature: { max: 1400 },
    });
  });
});

describe("at a place without a log", () => {
  const addSpotReading = (time, celsius) =>
    accessHistory(app.core, sensor.id).addSpotRows([[time, celsius, null]]);

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay([], { rows: [] }));
    await addSpotReading(START_TIME, 5);
  });

  test("a check leaves out a spot reading that is dated a week ahead", async () => {
    await addSpotReading(daysAgo(-7), 12);
    expect((await readCheck()).figures).toMatchObject({
      span: { to: START_TIME },
      status: "none",
      temperature: { max: 500 },
    });
  });

  test("a readout from before the last check covers the time since that readout", async () => {
    skipTime(HOUR_SECONDS);
    await addSpotReading(hoursAgo(-1), 6);
    await signCheck(app, fridge.id);
    expect((await readCheck(START_TIME)).figures).toMatchObject({
      span: { from: START_TIME + 1, to: hoursAgo(-1) },
      status: "none",
    });
  });
});
