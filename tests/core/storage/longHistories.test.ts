import { range } from "d3-array";
import { ALL_TIME, HOUR_SECONDS } from "@/constants/time";
import { countRecords } from "@/service/database/records/recordCount.queries";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildRows,
  daysAgo,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { openEmptyHistory } from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

/** Returns one-minute rows that are at 9 °C for the first `warmCount` of every `cycleCount`. */
function buildCycles(dayCount, warmCount, cycleCount) {
  return range(daysAgo(dayCount), START_TIME, 60).map((time, index) => [
    time,
    index % cycleCount < warmCount ? 9 : 5,
    50,
  ]);
}

test.each([
  ["runs that cross its windows", 0],
  ["short runs that are summed by day", HOUR_SECONDS],
])("a preview counts %s once", async (_subject, delaySeconds) => {
  const { fridge } = await launchFridge([], {
    rows: buildCycles(8, 49, 50),
    limits: { temperatureHigh: 1000 },
  });
  const change = {
    type: "limits",
    limits: { temperatureHigh: 800 },
    delays: { temperatureHigh: delaySeconds },
    from: 0,
  };
  const { addedCount } = await fridge.previewChange(change);
  await fridge.applyChange(change);
  expect(addedCount).toBeGreaterThan(0);
  expect(await fridge.readExcursions()).toHaveLength(addedCount);
});

test("the totals of more than a page of excursions count each once", async () => {
  const { app, fridge } = await launchFridge([], {
    rows: buildCycles(8, 1, 2),
    limits: { temperatureHigh: 800, humidityHigh: 4000 },
  });
  expect(
    await app.core.history.readExcursionTotals(fridge.id, ALL_TIME),
  ).toMatchObject({
    excursionCount: 8 * 720 + 1,
    unnotedCount: 8 * 720 + 1,
    secondsBeyond: {
      temperatureHigh: 8 * 720 * 60,
      humidityHigh: 8 * 1440 * 60,
    },
  });
});

test.each([
  ["within a day", hoursAgo(2), hoursAgo(1), 13],
  ["over two days", hoursAgo(25), hoursAgo(1), 289],
  ["over whole days", hoursAgo(73), hoursAgo(1), 865],
])("records are counted %s", async (_subject, from, to, recordCount) => {
  const { sql, history } = await openEmptyHistory();
  await history.writeRows(buildRows(daysAgo(4), START_TIME));
  expect(
    await countRecords(sql, history.sensorId, { from: from - 1, to: to + 1 }),
  ).toEqual({ recordCount, span: { from, to } });
});
