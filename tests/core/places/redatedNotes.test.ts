import { MAX_STEP_SECONDS } from "@/constants/history";
import { HOUR_SECONDS } from "@/constants/time";
import { readTargetPage } from "@/service/database/places/noteTarget.queries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import {
  accessPlace,
  addLogger,
  buildRows,
  FRIDGE_LIMITS,
} from "@/tests/support/core/placeFixtures";
import {
  downloadAfter,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { START_TIME } from "@/tests/support/virtualTime";
import { containsTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const getHourTime = (hour) => START_TIME + hour * HOUR_SECONDS;
const WARM_SPAN = { from: getHourTime(9), to: getHourTime(10) };

/** Notes an excursion that a wrong phone clock has dated five hours early. */
async function launchWithMisdatedNote() {
  const app = await launchWithLogger({ family: "kbeacon" }, (time) => [
    containsTime(WARM_SPAN, time) ? 12 : 5,
    50,
  ]);
  setPhoneClockOffset(app.simulation, -5 * HOUR_SECONDS);
  await downloadAfter(app, 12 * HOUR_SECONDS);
  setPhoneClockOffset(app.simulation, 0);
  const fridge = accessPlace(app, app.getPlace().id);
  await fridge.setLimits(FRIDGE_LIMITS);
  await fridge.addNote(await fridge.readExcursions());
  return { app, fridge };
}

test("a note that is re-dated past a change of sensor does not cover the next sensor's excursion", async () => {
  const { app, fridge } = await launchWithMisdatedNote();
  const spare = await addLogger(app, {
    name: "Spare",
    rows: buildRows(START_TIME, getHourTime(12), [
      [WARM_SPAN.from, WARM_SPAN.to, 20],
    ]),
  });
  await fridge.putSensor(spare, getHourTime(7));

  await downloadAfter(app, HOUR_SECONDS);
  await downloadAfter(app, HOUR_SECONDS);

  expect(await fridge.readExcursions()).toMatchObject([
    { peakValue: 2000, needsNote: true, notes: [] },
  ]);
});

test.each([
  [600, 5 * HOUR_SECONDS],
  [MAX_STEP_SECONDS + 600, 0],
])(
  "a note on a gap that starts %p s after a re-dated record moves by %p s",
  async (delaySeconds, expected) => {
    const { app, fridge } = await launchWithMisdatedNote();
    const from = fridge.getOverview().span.to + delaySeconds;
    await fridge.addNote([{ type: "gap", from, to: from + 600 }]);
    await downloadAfter(app, HOUR_SECONDS);
    await downloadAfter(app, HOUR_SECONDS);
    const { currentFrom } = (await readTargetPage(app.sql, 0)).at(-1);
    expect(currentFrom - from).toBeCloseTo(expected, -1);
  },
);

test("a note whose record is deleted keeps its written time, as unresolved", async () => {
  const { app, fridge } = await launchWithMisdatedNote();
  const sensor = app.getStoredSensor();
  const [{ from }] = await readTargetPage(app.sql, 0);
  await fridge.removeSensor(sensor, getHourTime(11));
  await app.facade.sensors.deleteHistory(sensor.id);
  expect(await readTargetPage(app.sql, 0)).toMatchObject([
    { currentFrom: from, isUnresolved: 1 },
  ]);
});
