import {
  buildTimeLines,
  formatIsoTime,
  inspectLog,
  readTimes,
} from "@/tests/support/logFiles";

const ROW = "2025-01-20 10:00;4.5";

const inspectWithTitle = (title) => inspectLog([title, "Time;Temp (°C)", ROW]);
const inspectWithName = (name) => inspectLog([`${name};Temp (°C)`, ROW]);
const listQuestions = async (timeTexts) =>
  (await inspectLog(buildTimeLines(timeTexts))).questions;

test.each([
  ["Africa/Cairo", "08:00"],
  ["Asia/Tokyo", "01:00"],
  ["Atlantic/Azores", "11:00"],
  ["Australia/Perth", "02:00"],
  ["Europe/London", "10:00"],
  ["Indian/Maldives", "05:00"],
  ["Pacific/Honolulu", "20:00"],
])("below the zone %s, 10:00 is %s UTC", async (name, expected) => {
  const { channels } = await inspectWithTitle(`Zone: ${name}`);
  expect(formatIsoTime(channels[0].span.from)).toBe(
    `2025-01-20T${expected}:00Z`,
  );
});

test.each([
  ["time_utc", 0],
  ["Time (utc+2)", 7200],
  ["Time +02:00", 7200],
])("a time column named %p has the offset %p", async (name, offsetSeconds) => {
  expect(await inspectWithName(name)).toMatchObject({
    timeZone: { kind: "fixed", offsetSeconds },
    questions: [],
  });
});

test("an offset can stand above the time of day", async () => {
  expect(
    await inspectLog(["Date;Time (UTC+2);Temp (°C)", "2025-01-20;10:00;4.5"]),
  ).toMatchObject({ timeZone: { offsetSeconds: 7200 }, questions: [] });
});

test.each([
  "Time_PST",
  "Time AEST",
  "Time NZDT",
  "Time EEST",
  "Time JST",
  "Time (HKT)",
])("the zone is asked for under the name %p", async (name) => {
  expect((await inspectWithName(name)).questions).toEqual(["timeZone"]);
});

test.each([
  "Zone: 5",
  "Daylight time",
  "Eastern Time",
  "Central Time",
  "Mountain Time",
  "Pacific Time",
  "US/Central",
  "US/Mountain",
  "US/Pacific",
  "UTC+5.5",
  "UTC+25",
])("below %p, the phone's zone is only suggested", async (title) => {
  expect(await inspectWithTitle(title)).toMatchObject({
    timeZone: { kind: "phone" },
    questions: ["timeZone"],
  });
});

test.each([
  "Time zone: CET",
  "Time zone: CEST",
  "Zeitzone: MESZ",
  "Cold zone 5",
  "GMTech logger",
])("below %p, a phone in Berlin uses its own zone", async (title) => {
  expect(await inspectWithTitle(title)).toMatchObject({
    timeZone: { kind: "phone" },
    questions: [],
  });
});

test.each([
  ["(UTC+01:00) BERLIN", ["timeZone"]],
  ["(UTC+01:00) Berlin\nOffset: UTC+1", []],
])("below %p, the questions are %j", async (title, expected) => {
  expect((await inspectWithTitle(title)).questions).toEqual(expected);
});

test.each([
  ["2025-04-06 01:30", "Pacific/Auckland", "2025-04-05T12:30:00Z"],
  ["2025-04-06 03:30", "Pacific/Auckland", "2025-04-05T15:30:00Z"],
  ["2025-04-05 22:30", "America/Santiago", "2025-04-06T01:30:00Z"],
])("near a clock change, %s in %s is %s", async (text, name, expected) => {
  expect(
    await readTimes([text], { timeZone: { kind: "named", name } }),
  ).toEqual([expected]);
});

describe("in the repeated hour", () => {
  const addDate = (time) => `2025-10-26 ${time}`;

  test.each([
    ["02:39:00", "2025-10-26T00:39:00Z"],
    ["02:38:59", "2025-10-26T01:38:59Z"],
  ])("%s after 02:40 is %s", async (time, expected) => {
    const times = await readTimes(
      ["01:00", "02:40", time, "04:00"].map(addDate),
    );
    expect(times[2]).toBe(expected);
  });

  test("the start of a log that runs back out of it raises no question", async () => {
    expect(
      await listQuestions(
        ["02:30", "02:00", "02:30", "02:00", "01:30"].map(addDate),
      ),
    ).toEqual([]);
  });
});

describe("rows that ignore a clock change", () => {
  const TIMES = ["25 16:00", "25 22:00", "26 04:00"].map(
    (time) => `2025-10-${time}`,
  );

  test("raise the question although a row is repeated", async () => {
    expect(await listQuestions(TIMES.toSpliced(1, 0, TIMES[1]))).toEqual([
      "timeZone",
    ]);
  });

  test.each([
    ["04:01:00", ["timeZone"]],
    ["04:01:01", []],
  ])("with the last at %s raise the questions %j", async (time, expected) => {
    expect(await listQuestions(TIMES.with(2, `2025-10-26 ${time}`))).toEqual(
      expected,
    );
  });

  test("raise the question although another device's rows do not", async () => {
    const lines = [
      "Time;Sensor;Temp (°C)",
      `${TIMES[0]};Van;4.5`,
      ...TIMES.map((time) => `${time};Room;20.5`),
    ];
    expect((await inspectLog(lines)).questions).toEqual(["timeZone"]);
  });
});

test.each([
  ["2025-03-29 12:00", 3600],
  ["2024-07-01 12:00", 7200],
])(
  "a log from %s that has a skipped hour is previewed whole, at the offset %p",
  async (firstTime, offsetSeconds) => {
    expect(
      await inspectLog(buildTimeLines([firstTime, "2025-03-30 02:30"])),
    ).toMatchObject({
      plan: { timeZone: { kind: "fixed", offsetSeconds } },
      channels: [{ recordCount: 2, skipped: [] }],
    });
  },
);

test("an unknown zone raises the question although a later row has an offset", async () => {
  expect(
    await listQuestions(["2025-01-20 10:00 IST", "2025-01-20 11:00 UTC"]),
  ).toEqual(["timeZone"]);
});

test("an ambiguous zone in a column of its own raises the question", async () => {
  const { questions } = await inspectLog([
    "Time;Info;Temp (°C)",
    "2025-01-20 10:00;GMT;4.5",
    "2025-07-20 10:00;BST;4.5",
  ]);
  expect(questions).toEqual(["timeZone"]);
});
