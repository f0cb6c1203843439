import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { START_TIME } from "@/tests/support/virtualTime";
import { getJudgedSpan } from "@/utils/place/period";

registerVirtualTime();

async function launchSite(delaySeconds, stepSeconds = 600) {
  const { app, fridge } = await launchFridgeDay();
  const later = await addLogger(app, {
    name: "Later",
    limits: FRIDGE_LIMITS,
    rows: buildRows(daysAgo(1) + delaySeconds, START_TIME, [], { stepSeconds }),
  });
  const placeIds = [fridge.id, later.home.id];
  const readLaterVerdict = async (period) =>
    (await app.facade.reports.readReports({ placeIds, period }))[1].verdict;
  return { app, readLaterVerdict };
}

test.each([
  [7, 600],
  [600, 600],
  [300, 60],
])(
  "All judges a logger that started %p s later, at steps of %p s, from its first record",
  async (delaySeconds, stepSeconds) => {
    const { readLaterVerdict } = await launchSite(delaySeconds, stepSeconds);
    expect(await readLaterVerdict("all")).toMatchObject({
      status: "inRange",
      span: { from: daysAgo(1) + delaySeconds },
    });
  },
);

test("the overview and the place's page both say from when it was judged", async () => {
  const { app } = await launchSite(7);
  const { text } = await printReport(app);
  expect(text.match(/Judged from its first record, 7 s after/g)).toHaveLength(
    2,
  );
});

test("a logger that started over a step later is incomplete in All", async () => {
  const { readLaterVerdict } = await launchSite(601);
  expect(await readLaterVerdict("all")).toMatchObject({
    status: "incomplete",
    reasons: [{ type: "beforeLog", from: daysAgo(1), to: daysAgo(1) + 600 }],
  });
});

test("a period whose start was chosen is judged whole", async () => {
  const { readLaterVerdict } = await launchSite(7);
  expect((await readLaterVerdict("24h")).status).toBe("incomplete");
});

test.each([
  ["spot readings that start late", 1007, true],
  ["a log that starts before it", 993, false],
])("All judges the whole period for %s", (_records, from, isSpotData) => {
  const span = { from: 1000, to: 5000 };
  const place = { span: { from, to: 5000 }, stepSeconds: 600, isSpotData };
  expect(getJudgedSpan(place, "all", span)).toEqual(span);
});

test("a place without a verdict is not said to be judged from its first record", async () => {
  const { app } = await launchFridgeDay();
  await addLogger(app, {
    name: "Later",
    rows: buildRows(daysAgo(1) + 7, START_TIME),
  });
  expect((await printReport(app)).text).not.toContain("Judged from");
});
