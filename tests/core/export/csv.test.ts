import fc from "fast-check";
import { ALL_CSV_COLUMNS } from "@/constants/export";
import { ALL_TIME } from "@/constants/time";
import { buildFileName } from "@/service/export/fileName";
import {
  createTimestampFormatter,
  formatUtcOffset,
} from "@/service/export/timestampFormat";
import {
  createStoredSensor,
  createTaskControl,
  launchWithHistory,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLog, parseCsvRows } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { getLocalDaySpan } from "@/utils/time/timeSpan";

registerVirtualTime();

const ROWS = [
  [START_TIME - 300, -18.5, null],
  [START_TIME, -0.04, 46.2],
];

async function exportCsv(app, request = {}, control = createTaskControl()) {
  const placeIds = app.facade.places.current.getValue().map(({ id }) => id);
  await app.core.csv.shareCsv(
    {
      placeIds,
      span: ALL_TIME,
      unit: "C",
      columns: ALL_CSV_COLUMNS,
      spreadsheet: null,
      ...request,
    },
    control,
  );
  return app.files.sharedFiles.at(-1).text;
}

async function exportLines(history, request) {
  return (
    await exportCsv(
      (await launchWithHistory({ rows: ROWS, ...history })).app,
      request,
    )
  )
    .trimEnd()
    .split("\n");
}

test("an hour's range has its highest values in columns of their own", async () => {
  const app = await launchWithSensor({
    family: "xiaomi",
    log: [[START_TIME, 3.5, 48, 9.1, 61]],
  });
  await app.downloadHistory();
  expect((await exportCsv(app)).trimEnd().split("\n")).toEqual([
    "timestamp_iso,device_name,device_id,temperature_C,humidity_pct,battery_pct,temperature_max_C,humidity_max_pct",
    "2027-01-07T17:50:00Z,Freezer A,C1:00:00:00:00:01,3.50,48.00,,9.10,61.00",
  ]);
});

test("the standard format has UTC times, two decimals and empty cells", async () => {
  expect(await exportLines()).toEqual([
    "timestamp_iso,device_name,device_id,temperature_C,humidity_pct,battery_pct",
    "2027-01-07T18:45:00Z,Freezer A,C1:00:00:00:00:01,-18.50,,",
    "2027-01-07T18:50:00Z,Freezer A,C1:00:00:00:00:01,-0.04,46.20,",
  ]);
});

test("unticked columns are left out, and °F is converted", async () => {
  const lines = await exportLines(
    {},
    {
      unit: "F",
      columns: { temperature: true, humidity: false, battery: false },
    },
  );
  expect(lines.slice(0, 2)).toEqual([
    "timestamp_iso,device_name,device_id,temperature_F",
    "2027-01-07T18:45:00Z,Freezer A,C1:00:00:00:00:01,-1.30",
  ]);
});

test("°F is converted exactly, also where the screen shows a tenth", async () => {
  const [, row] = await exportLines(
    { rows: [[START_TIME, 4.44, 50]] },
    { unit: "F" },
  );
  expect(row).toContain(",39.99,");
});

test("the spreadsheet format has a byte-order mark, local time and regional separators", async () => {
  const lines = await exportLines(
    {},
    { spreadsheet: { decimalSeparator: "," } },
  );
  expect(lines.slice(0, 2)).toEqual([
    "\ufefftimestamp_local;utc_offset;device_name;device_id;temperature_C;humidity_pct;battery_pct\r",
    "2027-01-07 19:45:00;UTC+01:00;Freezer A;C1:00:00:00:00:01;-18,50;;\r",
  ]);
});

test.each([
  ["Lab, east", '"Lab, east"'],
  ['5" rack', '"5"" rack"'],
  ["=1+1", `"'=1+1"`],
  ["-80 freezer", `"'-80 freezer"`],
  ["+4 room", `"'+4 room"`],
  ["@lab", `"'@lab"`],
  ["a;=1", '"a;=1"'],
])("the name %p is written as %s", async (name, expectedCell) => {
  expect((await exportLines({ name }))[1]).toContain(`Z,${expectedCell},C1`);
});

test("both ends of the range are included", async () => {
  const rows = buildLog(10, START_TIME);
  expect(
    parseCsvRows(
      await exportLines(
        { rows },
        { span: { from: rows[2][0], to: rows[5][0] } },
      ),
    ),
  ).toEqual(rows.slice(2, 6));
});

test("several sensors are merged in time order across pages", async () => {
  const logs = [
    buildLog(6000, START_TIME, 60),
    buildLog(4000, START_TIME - 7, 300),
  ];
  const { app } = await launchWithHistory({ rows: logs[0] });
  await createStoredSensor(app, {
    deviceId: "second",
    name: "Lab 2",
    rows: logs[1],
  });
  const lines = (await exportCsv(app)).trimEnd().split("\n");
  expect(parseCsvRows(lines)).toEqual(
    logs.flat().sort(([first], [second]) => first - second),
  );
});

test("an empty range is refused", async () => {
  await expect(
    exportLines({}, { span: { from: 0, to: 1000 } }),
  ).rejects.toMatchObject({ code: "emptyRange" });
});

test("a cancelled export shares nothing and leaves no file", async () => {
  const { app } = await launchWithHistory({
    rows: buildLog(12_000, START_TIME),
  });
  await expect(
    exportCsv(
      app,
      {},
      createTaskControl((_fraction, controller) => controller.abort()),
    ),
  ).rejects.toMatchObject({ code: "cancelled" });
  expect([
    app.files.sharedFiles.length,
    app.files.existingFileNames.size,
  ]).toEqual([0, 0]);
});

test.each([
  ["Freezer A", "Freezer A"],
  ["a/b:[c]|d", "a_b__c__d"],
  ["../x", "_._x"],
  ["50% #1", "50_ _1"],
])("the file name for %p starts with %p", (name, expected) => {
  expect(
    buildFileName(
      [{ name }],
      { from: START_TIME - 6 * 86_400, to: START_TIME },
      "csv",
    ),
  ).toBe(`${expected}_2027-01-01_2027-01-07.csv`);
});

test.each([
  ["2026-03-29T12:00:00Z", 23],
  ["2026-10-25T12:00:00Z", 25],
])("the local day of %s lasts %p hours", (isoTime, hourCount) => {
  const { from, to } = getLocalDaySpan(Date.parse(isoTime) / 1000);
  expect(to + 1 - from).toBe(hourCount * 3600);
});

test.each([null, " "])(
  "a formatted timestamp parses back to itself (offset delimiter: %p)",
  (offsetDelimiter) => {
    const formatTimestamp = createTimestampFormatter(offsetDelimiter);
    const clockChangeTime = Date.parse("2026-10-25T01:00:00Z") / 1000;
    const timeArbitrary = fc.oneof(
      fc.integer({ min: 0, max: 2 ** 32 }),
      fc.integer({ min: clockChangeTime - 4000, max: clockChangeTime + 4000 }),
    );
    fc.assert(
      fc.property(timeArbitrary, (time) => {
        expect(Date.parse(formatTimestamp(time))).toBe(time * 1000);
      }),
      { seed: 1, numRuns: 1000 },
    );
  },
);

test.each([
  [0, "UTC+00:00"],
  [20_700, "UTC+05:45"],
  [-12_600, "UTC-03:30"],
])("an offset of %p seconds is written as %s", (offsetSeconds, expected) => {
  expect(formatUtcOffset(offsetSeconds)).toBe(expected);
});

test("a file of several sensors is named after the site", async () => {
  const { app } = await launchWithHistory({ rows: ROWS });
  await createStoredSensor(app, { deviceId: "other", rows: ROWS });
  await app.facade.places.renameSite("", "Depot");
  await exportCsv(app, {
    span: getLocalDaySpan(START_TIME),
  });
  expect(app.files.sharedFiles[0].fileName).toBe(
    "Depot_2027-01-07_2027-01-07.csv",
  );
});
