import { HOUR_SECONDS } from "@/constants/time";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";
import { getOwnPlaceId } from "@/utils/place/placeId";

registerVirtualTime();

test("a recent download does not excuse the time after its sensor was taken out", async () => {
  const { sensor, fridge } = await launchFridge();
  skipTime(HOUR_SECONDS);
  await fridge.applyChange({
    type: "removal",
    sensorId: sensor.id,
    from: START_TIME + 60,
    destination: "standby",
  });
  expect((await fridge.readVerdict("24h")).reasons).toMatchObject([
    { type: "noSensor", from: START_TIME + 60 },
  ]);
});

test.each([
  [0, "inRange"],
  [60, "incomplete"],
])(
  "a period that starts %p s before a running logger was put in is %s",
  async (seconds, expected) => {
    const { app, sensor, fridge } = await launchFridge();
    const spare = await addLogger(app, {
      name: "Spare",
      rows: buildRows(daysAgo(1), START_TIME),
    });
    const arrivalAt = hoursAgo(5) + 120;
    await fridge.applyChange({
      type: "removal",
      sensorId: sensor.id,
      from: daysAgo(1),
      destination: "standby",
    });
    await fridge.putSensor(spare, arrivalAt);
    const period = { from: arrivalAt - seconds, to: START_TIME };
    expect((await fridge.readVerdict(period)).status).toBe(expected);
  },
);

test("a period between two readings of a four-hourly log is in range", async () => {
  const { fridge } = await launchFridge([], {
    rows: buildRows(daysAgo(3), START_TIME, [], {
      stepSeconds: 4 * HOUR_SECONDS,
    }),
  });
  expect(
    await fridge.readVerdict({ from: hoursAgo(6), to: hoursAgo(5) }),
  ).toMatchObject({ status: "inRange", reasons: [] });
});

test("a record that was set aside makes its period incomplete", async () => {
  const log = buildRows(hoursAgo(2), START_TIME - 1);
  log.splice(5, 0, [4_000_000_000, 5, 50]);
  const app = await launchWithSensor({ log });
  await app.downloadHistory();
  const fridge = accessPlace(app, getOwnPlaceId(app.getStoredSensor().id));
  await fridge.setLimits(FRIDGE_LIMITS);
  expect(await fridge.readVerdict()).toMatchObject({
    status: "incomplete",
    reasons: [{ type: "setAside" }],
  });
});

test("humidity that a sensor has stopped measuring is missing", async () => {
  const { fridge } = await launchFridge([], {
    rows: [
      ...buildRows(daysAgo(3), daysAgo(2) - 1),
      ...buildRows(daysAgo(2), START_TIME, [], { humidity: null }),
    ],
    limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
  });
  expect((await fridge.readVerdict("24h")).reasons).toMatchObject([
    { type: "missingValues", quantity: "humidity" },
  ]);
});
