import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import {
  getEntry,
  runRound,
  signRound,
} from "@/tests/support/core/roundFixtures";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

/** Downloads a Xiaomi at 4 to 5 °C, except for `peakCelsius` in the hour from `peakHourStart`. */
async function launchXiaomi(peakHourStart, peakCelsius) {
  const log = [6, 5, 4, 3, 2, 1].map(hoursAgo).map((start) => {
    const highCelsius = start === peakHourStart ? peakCelsius : 5;
    return [start + HOUR_SECONDS, 4, 50, highCelsius, 50];
  });
  const app = await runRound([
    { family: "xiaomi", model: "LYWSD02", logIntervalS: HOUR_SECONDS, log },
  ]);
  const fridge = accessPlace(app, app.getPlace().id);
  await fridge.setLimits(FRIDGE_LIMITS);
  return { app, fridge };
}

describe("a change ten minutes into an hour", () => {
  const HOUR_START = hoursAgo(3);
  const CHANGE_TIME = HOUR_START + 600;
  const REST_OF_HOUR = {
    type: "dividedRange",
    from: CHANGE_TIME,
    to: hoursAgo(2) - 1,
  };

  test.each([
    [15, [REST_OF_HOUR]],
    [8, []],
  ])(
    "that returns to use, with a peak of %p °C, leaves %j unknown",
    async (peakCelsius, expected) => {
      const { fridge } = await launchXiaomi(HOUR_START, peakCelsius);
      await fridge.markNotInUse(HOUR_START - 600, CHANGE_TIME - 1);
      expect((await fridge.readVerdict()).reasons).toMatchObject(expected);
    },
  );

  test("leaves unknown time that can be given a note", async () => {
    const { fridge } = await launchXiaomi(HOUR_START, 15);
    await fridge.markNotInUse(HOUR_START - 600, CHANGE_TIME - 1);
    await fridge.addNote((await fridge.readVerdict()).reasons, "Defrosted");
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { ...REST_OF_HOUR, notes: [{ text: "Defrosted" }] },
    ]);
  });

  test.each([
    [7.5, [REST_OF_HOUR]],
    [6, []],
  ])(
    "to a limit of 6 °C, with a peak of %p °C, leaves %j unknown",
    async (peakCelsius, expected) => {
      const { fridge } = await launchXiaomi(HOUR_START, peakCelsius);
      await fridge.setLimits({ temperatureHigh: 600 }, { from: CHANGE_TIME });
      expect((await fridge.readVerdict()).reasons).toMatchObject(expected);
    },
  );

  test.each([
    [15, START_TIME, [REST_OF_HOUR]],
    [15, REST_OF_HOUR.to, [REST_OF_HOUR]],
    [8, START_TIME, []],
  ])(
    "of sensor, with a peak of %p °C and a period to %p, leaves %j unknown",
    async (peakCelsius, to, expected) => {
      const { app } = await launchXiaomi(HOUR_START, peakCelsius);
      const [xiaomi] = app.core.registry.sensors.getValue();
      const { home } = await addLogger(app, {
        rows: buildRows(hoursAgo(6), CHANGE_TIME),
        limits: FRIDGE_LIMITS,
      });
      await home.putSensor(xiaomi, CHANGE_TIME);
      const { reasons } = await home.readVerdict({ from: hoursAgo(6), to });
      expect(reasons).toMatchObject(expected);
    },
  );

  test("of sensor stays unknown under a file that has no row there", async () => {
    const { app } = await launchXiaomi(HOUR_START, 15);
    const [xiaomi] = app.core.registry.sensors.getValue();
    const { home } = await addLogger(app, {
      rows: buildRows(hoursAgo(6), CHANGE_TIME),
      limits: FRIDGE_LIMITS,
    });
    await home.putSensor(xiaomi, CHANGE_TIME);
    const rows = buildRows(hoursAgo(12), hoursAgo(1), [], {
      stepSeconds: HOUR_SECONDS,
    });
    await importFile(app, buildLogLines(rows), [home.id]);
    expect((await home.readVerdict()).reasons).toMatchObject([REST_OF_HOUR]);
  });

  test("also affects a period that starts later in that hour", async () => {
    const { fridge } = await launchXiaomi(HOUR_START, 7.5);
    await fridge.setLimits({ temperatureHigh: 600 }, { from: CHANGE_TIME });
    const period = { from: CHANGE_TIME + 600, to: START_TIME };
    expect((await fridge.readVerdict(period)).reasons).toMatchObject([
      { ...REST_OF_HOUR, from: period.from },
    ]);
  });
});

test("a file does not fill the hour of the last range", async () => {
  const { app, fridge } = await launchXiaomi(hoursAgo(1), 12);
  const lines = buildLogLines(buildRows(hoursAgo(1), START_TIME - 300));
  expect(await importFile(app, lines, [fridge.id])).toMatchObject([
    { addedRecordCount: 0 },
  ]);
});

test("a peak in the last hour that a check covered does not fail the next check", async () => {
  const { app } = await launchXiaomi(hoursAgo(1), 12);
  await runUntilSettled(app.facade.round.startRound());
  await signRound(app);
  skipTime(DAY_SECONDS);

  await runUntilSettled(app.facade.round.startRound());

  expect(getEntry(app).visit.check.figures).toMatchObject({
    span: { from: START_TIME },
    status: "inRange",
  });
});
