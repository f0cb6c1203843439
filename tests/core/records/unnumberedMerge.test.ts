import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readSegments } from "@/service/database/logs/segment.queries";
import {
  mergeExcludedRecords,
  mergeUnnumberedRecords,
} from "@/service/log/unnumbered/mergeUnnumberedRecords";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const ROWS = [1800, 1200, 600].map((age) => [START_TIME - age, 5, 50]);

let app;

/** Builds the records of `ROWS`, as version 1 stored them with `clockShift`. */
function buildRecords(clockShift = 0, fields = {}) {
  return ROWS.map((row) => ({
    ...convertRowToRecord(row),
    timestamp: row[0] + clockShift,
    clockShift,
    ...fields,
  }));
}

async function runMerge(mergeRecords, records) {
  const { id } = app.getStoredSensor();
  await app.core.registry.updateHistory(id, (sql) =>
    mergeRecords(sql, id, records),
  );
  await app.core.jobs.runAllQueues();
}

const mergeDated = (records) => runMerge(mergeUnnumberedRecords, records);
const mergeSetAside = () =>
  runMerge(
    mergeExcludedRecords,
    buildRecords(0, { reason: "undatable", receivedBy: START_TIME }),
  );

function getCounts() {
  const { recordCount, excludedCount } = app.getStoredSensor().history;
  return [recordCount, excludedCount];
}

beforeEach(async () => {
  app = await launchWithSensor({ log: ROWS });
});

test.each([
  [
    "reference",
    "the same stamps under another shift",
    [3, 0],
    buildRecords(-HOUR_SECONDS),
  ],
  [
    "reference",
    "other values under another shift",
    [6, 0],
    buildRecords(-HOUR_SECONDS, { temperature: 900 }),
  ],
  [
    "reference",
    "other values at the same times",
    [3, 3],
    buildRecords(0, { temperature: 900 }),
  ],
  [
    "ruuvi",
    "times that are 299 s later",
    [3, 0],
    buildRecords(299, { clockShift: 0 }),
  ],
  [
    "ruuvi",
    "times that are 299 s earlier",
    [3, 0],
    buildRecords(-299, { clockShift: 0 }),
  ],
  ["ruuvi", "times that are half a step later", [3, 0], buildRecords(300)],
  ["ruuvi", "times that are 301 s later", [4, 0], buildRecords(301)],
  [
    "ruuvi",
    "other values 2 s later",
    [6, 0],
    buildRecords(2, { temperature: 900 }),
  ],
])(
  "for a %s, three records and three with %s leave %j stored and set aside",
  async (familyId, _description, expected, records) => {
    await registerDevice(app.core, DEVICE_ID, [], { familyId });
    await mergeDated(buildRecords());
    await mergeDated(records);
    expect(getCounts()).toEqual(expected);
  },
);

describe("records that one phone set aside count once", () => {
  beforeEach(() => registerDevice(app.core, DEVICE_ID));

  test("when they are merged twice", async () => {
    await mergeSetAside();
    await mergeSetAside();
    expect(getCounts()).toEqual([0, 3]);
  });

  test("when another phone's dated copies follow", async () => {
    await mergeSetAside();
    await mergeDated(buildRecords());
    expect(getCounts()).toEqual([3, 0]);
  });

  test("when they follow another phone's dated copies", async () => {
    await mergeDated(buildRecords());
    await mergeSetAside();
    expect(getCounts()).toEqual([3, 0]);
  });

  test("when they follow a download", async () => {
    await app.downloadHistory();
    await mergeSetAside();
    expect(getCounts()).toEqual([3, 0]);
  });
});

test("downloaded records are recognized by their stamps in copies that version 1 dated two days later", async () => {
  await app.downloadHistory();
  await mergeDated(buildRecords(2 * DAY_SECONDS));
  expect(getCounts()).toEqual([3, 0]);
});

test.each([-2, 2])(
  "downloaded records stay dated while records %p days away are merged",
  async (dayCount) => {
    await app.downloadHistory();
    const { id } = app.getStoredSensor();
    const expected = await readSegments(app.sql, id);
    await mergeUnnumberedRecords(
      app.sql,
      id,
      buildRecords(dayCount * DAY_SECONDS, { clockShift: 0 }),
    );
    expect(await readSegments(app.sql, id)).toEqual(expected);
  },
);
