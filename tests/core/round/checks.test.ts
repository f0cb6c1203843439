import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;
let sensor;
let fridge;

const readPendingCheck = () => app.facade.history.readPendingCheck(fridge.id);

async function signCheck() {
  const { figures } = await readPendingCheck();
  await app.facade.logbook.signChecks(
    [{ placeId: fridge.id, figures: { ...figures, presentReading: null } }],
    "AB",
  );
}

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridge([[daysAgo(5), daysAgo(4), 1]]));
  skipTime(1800);
  await signCheck();
  skipTime(3 * DAY_SECONDS);
  await sensor.insertRows(
    buildRows(START_TIME + 300, daysAgo(-3), [
      [START_TIME, START_TIME + 900, 15],
    ]),
  );
});

test("a check covers every record since those of the last one", async () => {
  expect((await readPendingCheck()).figures).toMatchObject({
    temperature: { min: 500, max: 1500 },
    status: "outOfRange",
    excursionCount: 1,
  });
});

test("a place that was signed as not read stays unchecked", async () => {
  await app.facade.logbook.signChecks(
    [{ placeId: fridge.id, figures: null }],
    "AB",
  );
  expect((await readPendingCheck()).figures.span.from).toBe(START_TIME + 1);
});

test("a withdrawn check covers nothing", async () => {
  await fridge.withdrawEntry({ type: "check" });
  expect((await readPendingCheck()).figures.temperature.min).toBe(100);
});

test("a check that was signed with the clock a month ahead covers nothing", async () => {
  skipTime(30 * DAY_SECONDS);
  await signCheck();
  skipTime(-30 * DAY_SECONDS);
  expect((await readPendingCheck()).figures.span.from).toBe(START_TIME + 1);
});

describe("a failure whose records arrive after its time was signed as incomplete", () => {
  beforeEach(async () => {
    await signCheck();
    skipTime(2 * DAY_SECONDS);
    await sensor.insertRows(buildRows(daysAgo(-4), daysAgo(-5)));
    await signCheck();
    await sensor.insertRows(
      buildRows(daysAgo(-3) + 300, daysAgo(-4) - 300, [
        [daysAgo(-3.25), daysAgo(-3.75), 19],
      ]),
    );
  });

  test("is shown by the next check", async () => {
    expect((await readPendingCheck()).figures).toMatchObject({
      span: { from: daysAgo(-3.25) },
      temperature: { max: 1900 },
      status: "outOfRange",
    });
  });

  test("is shown only once", async () => {
    await signCheck();
    expect((await readPendingCheck()).figures.span.from).toBe(daysAgo(-5) + 1);
  });
});

test("the report's days show who checked, with the figures signed", async () => {
  await signCheck();
  expect(
    (await fridge.readReport("7d")).days.slice(-4).map(({ checks }) => checks),
  ).toMatchObject([
    [{ initials: "AB", figures: { temperature: { min: 100, max: 500 } } }],
    [],
    [],
    [{ initials: "AB", figures: { temperature: { min: 500, max: 1500 } } }],
  ]);
});
