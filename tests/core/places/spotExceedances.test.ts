import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { daysAgo, launchFridgeDay } from "@/tests/support/core/placeFixtures";
import { printReport, signCheck } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let sensor;
let fridge;

const addSpotReading = (time, temperature) =>
  accessHistory(app.core, sensor.id).addSpotRows([[time, temperature, null]]);

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay([], { rows: [] }));
  await addSpotReading(daysAgo(5), 5);
  await addSpotReading(START_TIME, 5);
});

describe("the report's table by day", () => {
  async function listMarkedDays() {
    const { rows } = await printReport(app);
    return rows
      .filter((row) => row.includes("Spot reading beyond a limit"))
      .map((row) => row.match(/\d+ Jan/)[0]);
  }

  test("marks each day with a spot reading beyond a limit", async () => {
    await addSpotReading(daysAgo(3), 9);
    await addSpotReading(daysAgo(1), 12);
    expect(await listMarkedDays()).toEqual(["4 Jan", "6 Jan"]);
  });

  test("marks no reading of a time not in use", async () => {
    await addSpotReading(daysAgo(3), 9);
    await addSpotReading(daysAgo(1), 12);
    await fridge.markNotInUse(daysAgo(3.1), daysAgo(2.9));
    expect(await listMarkedDays()).toEqual(["6 Jan"]);
  });
});

describe("when spot readings beyond a limit arrive for signed time, the next check", () => {
  const readCheckStart = async () =>
    (await app.facade.history.readPendingCheck(fridge.id)).figures.span.from;

  beforeEach(async () => {
    await signCheck(app, fridge.id);
    skipTime(HOUR_SECONDS);
    await addSpotReading(daysAgo(3), 9);
    await addSpotReading(daysAgo(1), 12);
  });

  test("reaches back to the first", async () => {
    expect(await readCheckStart()).toBe(daysAgo(3));
  });

  test("reaches back only once", async () => {
    await signCheck(app, fridge.id);
    expect(await readCheckStart()).toBe(START_TIME + 1);
  });

  test("reaches back again for the other limit", async () => {
    await signCheck(app, fridge.id);
    await addSpotReading(daysAgo(2), 0);
    expect(await readCheckStart()).toBe(daysAgo(2));
  });
});
