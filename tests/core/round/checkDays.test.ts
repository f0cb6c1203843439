import { DAY_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import {
  buildFridge,
  GOVEE_ADVERT,
  runRound,
  signRound,
  walkRound,
} from "@/tests/support/core/roundFixtures";
import { repeatValue } from "@/tests/support/logs";
import { skipTime } from "@/tests/support/virtualTime";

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
