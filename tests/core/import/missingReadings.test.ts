import { range } from "d3-array";
import { readLogFile } from "@/service/import/readLogFile";
import { FailureTracker } from "@/service/import/rows/FailureTracker";
import { mergeSkippedRows } from "@/service/import/rows/SkipCounter";
import { createTaskControl } from "@/tests/support/core/coreFixtures";
import {
  createLogFile,
  formatIsoTime,
  inspectLog,
  readRefusal,
} from "@/tests/support/logFiles";
import { START_TIME } from "@/tests/support/virtualTime";

const FIRST_TIME = Date.parse("2025-03-29T00:00Z") / 1000;
const HEADER = "Time,Temp 1 (°C),Temp 2 (°C)";

const buildRow = (minute, cells = "4.5,5.5") =>
  `${formatIsoTime(FIRST_TIME + minute * 60)},${cells}`;

/** Puts `rows` between ten-minute readings that leave out the minutes 50 and 90. Resolves to each column's failed minutes. */
async function readFailedMinutes(...rows) {
  const lines = [
    HEADER,
    ...[0, 10, 20, 30, 40].map((minute) => buildRow(minute)),
    ...rows,
    ...[60, 70, 80, 100, 110].map((minute) => buildRow(minute)),
  ];
  const options = { timeZone: { kind: "phone" }, latestTime: START_TIME };
  const columns = [];
  await readLogFile(
    createLogFile(lines),
    await inspectLog(lines, options),
    createTaskControl(),
    ({ failedTimes }) => {
      columns.push(failedTimes.map((time) => (time - FIRST_TIME) / 60));
    },
  );
  return columns;
}

test.each([
  [47.5, []],
  [48, [48]],
  [52, [52]],
  [52.5, []],
])(
  "an empty cell at minute %p gives the failures %j",
  async (minute, expected) => {
    const [failedMinutes] = await readFailedMinutes(buildRow(minute, ","));
    expect(failedMinutes).toEqual(expected);
  },
);

test.each([
  ["a time in the future", "2099-01-01 00:00,4.5,5.5"],
  ["a time in the skipped hour", "2025-03-30 02:30,4.5,5.5"],
  ["words for a time", "Invalid Date,15.2,5.5"],
])("a row with %s is one failure in each column", async (_description, row) => {
  expect(await readFailedMinutes(row)).toEqual([[50], [50]]);
});

test.each([
  ["a remark", "Door opened"],
  ["a repeated row", buildRow(40)],
])("%s is no failure", async (_description, row) => {
  expect(await readFailedMinutes(row)).toEqual([[], []]);
});

test("a reading that another row contradicts stands for one second", async () => {
  expect(await readFailedMinutes(buildRow(40, "9.5,5.5"))).toEqual([
    [expect.closeTo(40 + 1 / 60)],
    [],
  ]);
});

test("an empty cell is judged by the shorter of the intervals around it", () => {
  const tracker = new FailureTracker();
  tracker.addEmptyRow(210);
  expect(tracker.takeFailedTimes([0, 100, 200, 220, 230, 240])).toEqual([210]);
});

test("other missing readings nearby do not hide one", () => {
  const tracker = new FailureTracker();
  tracker.addEmptyRow(90);
  expect(tracker.takeFailedTimes([0, 10, 20, 40, 60, 80, 100])).toEqual([90]);
});

test("an unplugged first probe adds no skipped rows to the second one's preview", async () => {
  const { channels } = await inspectLog([HEADER, buildRow(0, ",5.5")]);
  expect(channels).toMatchObject([{ skipped: [] }]);
});

test("the skipped rows of several devices are listed by their first ten lines", () => {
  const entries = [range(3, 23, 2), range(2, 22, 2)].map((lines) => ({
    cause: "noReading",
    count: 15,
    lines,
  }));
  expect(mergeSkippedRows(entries)).toEqual([
    { cause: "noReading", count: 30, lines: range(2, 12) },
  ]);
});

test.each(["", "-", "same"])(
  "a file is refused if each day's later readings have the date %p",
  async (dateCell) => {
    const rows = range(20, 25).flatMap((day) => [
      `Vaccines,2025-01-${day},08:00,4.5`,
      `Vaccines,${dateCell},16:00,12.5`,
    ]);
    expect(await readRefusal(["Fridge,Date,Time,Temp (°C)", ...rows])).toEqual({
      cause: "unreadableTime",
      line: 3,
    });
  },
);
