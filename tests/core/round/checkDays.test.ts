import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport, signCheck } from "@/tests/support/core/reportFixtures";
import {
  buildFridge,
  GOVEE_ADVERT,
  runRound,
  signRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { createLocalization } from "@/tests/support/localization";
import { repeatValue } from "@/tests/support/logs";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";
import { describeCheckEntry } from "@/utils/format/logbook/observationText";

registerVirtualTime();

/** Signs on Thursday 7 January, and again after each of `stepDayCounts`. */
async function signChecks(stepDayCounts, fridge = buildFridge()) {
  const app = await runRound([fridge]);
  await signRound(app);
  for (const dayCount of stepDayCounts) await signLaterCheck(app, dayCount);
  return app;
}

async function signLaterCheck(app, dayCount) {
  skipTime(dayCount * DAY_SECONDS);
  await walkRound(app);
  await signRound(app);
}

async function readRemarks(app, day) {
  const { rows } = await printReport(app, { period: "30d" });
  return rows
    .find((row) => row.startsWith(day))
    .split(" | ")
    .at(-1);
}

describe("a day without a check", () => {
  test("refers to Monday's check on a Saturday", async () => {
    expect(await readRemarks(await signChecks([1, 3]), "Sat 9 Jan")).toBe(
      "See Mon 11 Jan",
    );
  });

  test("is missed on a Friday", async () => {
    expect(await readRemarks(await signChecks([4]), "Fri 8 Jan")).toBe(
      "No check",
    );
  });

  test("is missed on a Saturday at a place that is checked on Saturdays", async () => {
    expect(await readRemarks(await signChecks([2, 6, 3]), "Sat 16 Jan")).toBe(
      "No check",
    );
  });

  test("refers to no check at which the place was not read", async () => {
    const app = await signChecks([1]);
    app.device.setPower(false);
    await signLaterCheck(app, 3);
    expect(await readRemarks(app, "Sat 9 Jan")).toBe("No check · Unknown time");
  });

  test("is missed on a Saturday at a place whose sensor has no log", async () => {
    const app = await runRound([], [GOVEE_ADVERT]);
    await signRound(app);
    await signLaterCheck(app, 4);
    expect(await readRemarks(app, "Sat 9 Jan")).toBe("No check");
  });
});

test.each([
  [1, /\(5\.0 to 5\.0\)$/],
  [10, /\(5\.0 to 5\.0\) · Since 28 Dec 2026$/],
])(
  "a first check that covers %p days prints as %p",
  async (dayCount, expected) => {
    const fridge = buildFridge(repeatValue(5, dayCount * 24 * 6));
    expect(
      await readRemarks(await signChecks([], fridge), "Thu 7 Jan"),
    ).toMatch(expected);
  },
);

describe("a Saturday's failure that is downloaded after Monday's check", () => {
  let app;
  let sensor;

  beforeEach(async () => {
    ({ app, sensor } = await launchFridgeDay());
    await signCheck(app, sensor.placeId);
    skipTime(4 * DAY_SECONDS);
    await sensor.insertRows(buildRows(daysAgo(-3.75), daysAgo(-4)));
    await signCheck(app, sensor.placeId);
    await sensor.insertRows(
      buildRows(daysAgo(0) + 300, daysAgo(-3.75) - 300, [
        [daysAgo(-1.75), daysAgo(-2), 19],
      ]),
    );
  });

  test("is not said to be covered by that check", async () => {
    expect(await readRemarks(app, "Sat 9 Jan")).toBe("No check · Excursion");
  });

  test("leaves Monday's check marked as incomplete", async () => {
    expect(await readRemarks(app, "Mon 11 Jan")).toContain(
      "(5.0 to 5.0) · Incomplete",
    );
  });

  test("gives Tuesday's check a start date", async () => {
    skipTime(DAY_SECONDS);
    await signCheck(app, sensor.placeId);
    expect(await readRemarks(app, "Tue 12 Jan")).toContain(
      "(5.0 to 19.0) · Out of range · Since 9 Jan 2027",
    );
  });
});

test("a check that starts where the one before ended has no start date", async () => {
  expect(await readRemarks(await signChecks([1]), "Fri 8 Jan")).toMatch(
    /\(5\.0 to 5\.0\)$/,
  );
});

test("a check that exceeded only a humidity limit prints as out of range", async () => {
  const fridge = buildFridge(undefined, {
    alarms: { tempLowC: 2, tempHighC: 8, humHigh: 60 },
    humidity: 50,
    log: [
      [START_TIME - 660, 5, 85],
      [START_TIME - 60, 5, 50],
    ],
  });
  expect(await readRemarks(await signChecks([], fridge), "Thu 7 Jan")).toMatch(
    "(5.0 to 5.0) · Out of range",
  );
});

describe("a check with both an excursion and missing records", () => {
  let app;

  beforeEach(async () => {
    const log = buildRows(hoursAgo(6), START_TIME - 60, [
      [hoursAgo(5), hoursAgo(3), undefined],
      [hoursAgo(2), hoursAgo(1), 9],
    ]);
    app = await signChecks([], buildFridge([], { log, logIntervalS: 300 }));
  });

  test("prints both in the report", async () => {
    expect(await readRemarks(app, "Thu 7 Jan")).toMatch(
      "(5.0 to 9.0) · Out of range · Incomplete",
    );
  });

  test("says in the logbook that it is incomplete", async () => {
    const items = await accessPlace(app, app.getPlace("0").id).readItems();
    const { figures } = items.find(({ entry }) => entry.type === "check").entry;
    expect(describeCheckEntry(figures, createLocalization()).details).toContain(
      "Incomplete",
    );
  });
});
