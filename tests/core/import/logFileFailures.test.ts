import { range, sort } from "d3-array";
import { readLogFile } from "@/service/import/readLogFile";
import { FailureTracker } from "@/service/import/rows/FailureTracker";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import {
  createLogFile,
  formatIsoTime,
  inspectLog,
  readLogRecords,
} from "@/tests/support/logFiles";

const HEADER = "Time,Temperature (°C)";
const FIRST_TIME = Date.parse("2025-01-20T00:00Z") / 1000;

const buildRow = (minute, cells = "4.5") =>
  `${formatIsoTime(FIRST_TIME + minute * 60)},${cells}`;
const buildRows = (minutes, cells) =>
  minutes.map((minute) => buildRow(minute, cells));
/** A reading every ten minutes. */
const ROWS = buildRows(range(0, 200, 10));

async function readFailedMinutes(rows, header = HEADER) {
  const lines = [header, ...rows];
  const times = [];
  await readLogFile(
    createLogFile(lines),
    await inspectLog(lines),
    createTaskControl(),
    ({ failedTimes }) => void times.push(...failedTimes),
  );
  return sort(times).map((time) => (time - FIRST_TIME) / 60);
}

test.each([
  ["an empty cell", buildRow(50, "")],
  ["a dash", buildRow(50, "-")],
  ["no temperature cell", buildRow(50, "").slice(0, -1)],
  ["too many cells", buildRow(50, "12.5,door,open")],
  ["an invalid date", "2025-02-30 00:50,12.5"],
  ["a spreadsheet's error for its time", "#####,12.5"],
  ["the time of an unset clock", "2000-01-01 00:00,12.5"],
])("a row with %s in place of a reading is a failure", async (_case, row) => {
  expect(await readFailedMinutes(ROWS.with(5, row))).toEqual([50]);
});

test.each([
  ["an event just after a reading", buildRow(41, "")],
  ["an event midway", buildRow(45, "")],
  ["an event in the second of a reading", buildRow(40, "")],
  ["a damaged row", "2025-02-30 00:45,4.5"],
])("%s between consecutive readings is no failure", async (_case, row) => {
  expect(await readFailedMinutes(ROWS.toSpliced(5, 0, row))).toEqual([]);
});

test("an empty cell is a failure in a file that is newest first", async () => {
  const rows = ROWS.with(5, buildRow(50, "")).toReversed();
  expect(await readFailedMinutes(rows)).toEqual([50]);
});

test("an empty cell between the only two readings is a failure", async () => {
  expect(
    await readFailedMinutes([buildRow(0), buildRow(10, ""), buildRow(20)]),
  ).toEqual([10]);
});

test("an empty cell is judged by the interval near it", async () => {
  const rows = buildRows([...range(0, 1000, 10), ...range(1000, 1030)])
    .with(110, buildRow(1010, ""))
    .toSpliced(5, 0, buildRow(45, ""));
  expect(await readFailedMinutes(rows)).toEqual([1010]);
});

test("an empty cell is a failure by the shorter interval before it", async () => {
  const rows = buildRows([...range(12), ...range(12, 400, 10)]);
  expect(await readFailedMinutes(rows.with(11, buildRow(11, "")))).toEqual([
    11,
  ]);
});

test("an event is no failure by a short interval of long ago", async () => {
  const rows = buildRows([...range(200), ...range(200, 1000, 10)]);
  expect(
    await readFailedMinutes(rows.toSpliced(241, 0, buildRow(605, ""))),
  ).toEqual([]);
});

test("a probe that fills every fifth row has no failures", async () => {
  const rows = range(50).map((minute) =>
    buildRow(minute, `4.5,${minute % 5 ? "" : "5.5"}`),
  );
  expect(await readFailedMinutes(rows, `${HEADER},Temp 2 (°C)`)).toEqual([]);
});

test("in Dewline's own CSV, every empty cell is a failure", async () => {
  const rows = range(6).map((minute) =>
    buildRow(minute, `Van,A1,${minute % 2 ? "" : "5.50"}`),
  );
  expect(
    await readFailedMinutes(
      rows,
      "timestamp_iso,device_name,device_id,temperature_C",
    ),
  ).toEqual([1, 3, 5]);
});

test("a run of failures gives its first and last time", async () => {
  const rows = ROWS.toSpliced(5, 6, ...buildRows(range(50, 110, 10), "NaN"));
  expect(await readFailedMinutes(rows)).toEqual([50, 100]);
});

describe.each([
  ["oldest first", [0, 10, 20], [40, 50]],
  ["newest first", [40, 50], [0, 10, 20]],
])("with batches that come %s", (_order, firstTimes, secondTimes) => {
  test("an empty cell that ends a batch is a failure", () => {
    const tracker = new FailureTracker();
    tracker.addEmptyRow(30);
    tracker.takeFailedTimes(firstTimes);
    expect(tracker.takeFailedTimes(secondTimes)).toEqual([30]);
  });

  test("an empty cell that starts a batch is a failure", () => {
    const tracker = new FailureTracker();
    tracker.takeFailedTimes(firstTimes);
    tracker.addEmptyRow(30);
    expect(tracker.takeFailedTimes(secondTimes)).toEqual([30]);
  });
});

test.each([
  ["after", 1991, [2000, 2010]],
  ["before", 999, [980, 990]],
])("an event just %s a long batch is no failure", (_side, time, nextTimes) => {
  const tracker = new FailureTracker();
  tracker.takeFailedTimes(range(1000, 2000, 10));
  tracker.addEmptyRow(time);
  expect(tracker.takeFailedTimes(nextTimes)).toEqual([]);
});

test("an event inside a batch is no failure for the next batch", () => {
  const tracker = new FailureTracker();
  tracker.addEmptyRow(505);
  tracker.takeFailedTimes(range(0, 1000, 10));
  expect(tracker.takeFailedTimes([1000, 1010])).toEqual([]);
});

test.each(["E01", "Err 2"])(
  "a second probe that always shows %p does not refuse the file",
  async (code) => {
    const { channels } = await inspectLog([
      "Time,Temp 1 (°C),Temp 2 (°C)",
      ...range(10).map((minute) => buildRow(minute, `4.5,${code}`)),
    ]);
    expect(channels).toMatchObject([{ recordCount: 10 }]);
  },
);

describe("in a file of averages and extremes", () => {
  const header =
    "Time,Avg Temp (°C),Min Temp (°C),Max Temp (°C),Avg RH,Min RH,Max RH";
  const buildRangeRows = (cells) => [
    buildRow(0, cells),
    buildRow(10, "5,3,7,50,40,60"),
  ];

  test("a row without its highest temperature is a failure", async () => {
    expect(
      await readFailedMinutes(buildRangeRows("9,4,,50,40,60"), header),
    ).toEqual([0]);
  });

  test("a row without its highest temperature is shown as skipped", async () => {
    const { channels } = await inspectLog([
      header,
      ...buildRangeRows("9,4,,50,40,60"),
    ]);
    expect(channels).toMatchObject([
      { skipped: [{ cause: "impossibleValue", lines: [2] }] },
    ]);
  });

  test("a row whose highest temperature is below its lowest is a failure", async () => {
    expect(
      await readFailedMinutes(buildRangeRows("9,9,6,50,40,60"), header),
    ).toEqual([0]);
  });

  test("a row without its highest humidity has no humidity", async () => {
    const [[, , humidity]] = await readLogRecords([
      header,
      ...buildRangeRows("5,4,6,80,40,"),
    ]);
    expect(humidity).toBeNull();
  });
});

test("the rows of a device without any reading are shown as skipped", async () => {
  const rows = range(3).flatMap((minute) => [
    buildRow(minute, "4.5,Fridge"),
    buildRow(minute, "-127,Freezer"),
  ]);
  expect(
    (await inspectLog([`${HEADER},Sensor`, ...rows])).channels,
  ).toMatchObject([
    { skipped: [{ cause: "impossibleValue", count: 3, lines: [3, 5, 7] }] },
  ]);
});

test("a probe's error code is a failure in °F too", async () => {
  expect(
    await readFailedMinutes(
      ROWS.with(5, buildRow(50, "-196.6")),
      "Time,Temp (°F)",
    ),
  ).toEqual([50]);
});
