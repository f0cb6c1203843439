import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/coreFixtures";
import {
  buildRows,
  daysAgo,
  launchFridge,
} from "@/tests/support/placeFixtures";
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
