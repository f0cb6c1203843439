import { parseDay } from "@/service/import/cells/dateText";
import {
  buildTimeLines,
  inspectLog,
  readLogRecords,
  readRefusal,
  readTimes,
} from "@/tests/support/logFiles";

const inspectTimes = (timeTexts, options) =>
  inspectLog(buildTimeLines(timeTexts), options);
const addDate = (date, clockTexts) =>
  clockTexts.map((text) => `${date} ${text}`);

test.each([
  "2025-03-14 15:30",
  "2025/03/14 15:30:00.900",
  "2025-03-14T14:30:00Z",
  "2025-03-14T10:30:00-0400",
  "2025-03-14 20:00:00 +05:30",
  "2025-03-14 07:30:00 PDT",
  "Fri Mar 14 2025 07:30:00 GMT-0700 (Mountain Standard Time)",
  "Fri Mar 14 15:30:00 CET 2025",
  "14.03.2025, 15:30 Uhr",
  "14.3.2025 15.30.00",
  "14/03/2025 15h30",
  "15:30:00 14/Mar/2025",
  "3/14/2025 3:30\u202fPM",
  "March 14th, 2025 at 3:30pm",
  "14. März 2025 15:30",
  "14 mars 2025 à 15:30",
  "14 de marzo de 2025 3:30 p. m.",
  "14 mrt. 2025 om 15:30",
  "14 de março de 2025 às 15:30",
  "14.3.2025 klo 15.30",
  "2025年3月14日 15:30",
  "45730,6458333333",
])("%p is read as 14:30 UTC", async (text) => {
  expect(await readTimes([text])).toEqual(["2025-03-14T14:30:00Z"]);
});

test.each([
  ["Date,Time,Elapsed time,Temp (C)", "2025-03-14,3:30 PM,00:05:00,4.5"],
  ["Date,Time,Temp (C)", "2025-03-14 00:00:00,15:30,4.5"],
  ["Date,Time,Temp (C)", "45730,15:30,4.5"],
  ["Date,Time,AM/PM,Temp (C)", "2025-03-14,03:30,PM,4.5"],
  ["Time,,Temp (C)", "2025-03-14 03:30,PM,4.5"],
  ["Data,Ora,Temp (C)", "14/03/2025,15.30.00,4.5"],
  ["Date,Heure,Temp (C)", "14/03/2025,15h30,4.5"],
  ["Received,Measured,Temp (C)", "2025-03-15 08:00,2025-03-14 15:30,4.5"],
  ["Time,Offset,Temp (C)", "2025-03-14 09:30,-05:00,4.5"],
  ["Time (UTC),Time zone,Temp (C)", "2025-03-14 14:30,-05:00,4.5"],
  ["Time (-05:00),Temp (C)", "2025-03-14 09:30,4.5"],
  ["Timestamp,Temp (C)", "1741962600,4.5"],
  ["epoch_ms,Temp (C)", "1741962600900,4.5"],
  ["Local time,Time (UTC),Temp (C)", "2025-03-14 23:30,2025-03-14 14:30,4.5"],
  ['"Date Time, GMT-04:00",Temp (C)', "2025-03-14 10:30,4.5"],
  ["Time zone,UTC+13:00\nTime,Temp (C)", "2025-03-15 03:30,4.5"],
  ["Zone: America/New_York\nTime,Temp (C)", "2025-03-14 10:30,4.5"],
])("under %p, %p is read as 14:30 UTC", async (header, row) => {
  expect(await readLogRecords([header, row])).toEqual([
    ["2025-03-14T14:30:00Z", 450, null],
  ]);
});

test("12 AM is midnight and 12 PM is noon", async () => {
  expect(
    await readTimes(addDate("2025-01-20", ["12:05 AM", "12:05 PM"])),
  ).toEqual(["2025-01-19T23:05:00Z", "2025-01-20T11:05:00Z"]);
});

test("12-hour times without AM and PM are refused", async () => {
  const lines = buildTimeLines(
    addDate("2025-01-20", ["11:30", "12:30", "01:30"]),
  );
  expect(await readRefusal(lines)).toEqual({
    cause: "missingDayPeriod",
    line: 4,
  });
});

test("an unknown word beside a time is refused, since it could mean afternoon", async () => {
  expect(await readRefusal(buildTimeLines(["2025/1/20 下午 2:30"]))).toEqual({
    cause: "unreadableTime",
    line: 2,
  });
});

test.each([
  ["east", "23:30 +09:00", "23:31 +09:00"],
  ["west", "09:30 -05:00", "09:31 -05:00"],
])(
  "%s of UTC, only the row after latestTime is skipped as future",
  async (_side, latestText, futureText) => {
    const latestTime = Date.parse("2025-03-14T14:30:00Z") / 1000;
    expect(
      await readTimes(addDate("2025-03-14", [latestText, futureText]), {
        latestTime,
      }),
    ).toEqual(["2025-03-14T14:30:00Z"]);
  },
);

describe("date order", () => {
  test.each([
    ["one day", ["01/02/2025 10:00", "01/02/2025 11:00"]],
    ["a two-digit year", ["15/11/24 10:00"]],
    ["monthly readings", ["01/02/2025 10:00", "01/03/2025 10:00"]],
  ])("is asked for %s", async (_name, timeTexts) => {
    expect((await inspectTimes(timeTexts)).questions).toEqual(["dateOrder"]);
  });

  test.each([
    ["02/02/25 00:00", "dmy"],
    ["01/03/25 00:00", "mdy"],
    ["01/02/26 00:00", "ymd"],
  ])(
    "follows from the midnight between 01/02/25 and %p",
    async (text, dateOrder) => {
      expect(await inspectTimes(["01/02/25 23:00", text])).toMatchObject({
        dateOrder,
        questions: [],
      });
    },
  );

  test.each([
    ["01/02/2025", "mdy"],
    ["13/02/2025", "dmy"],
  ])("for %p under a hint of mm/dd/yyyy is %s", async (date, dateOrder) => {
    expect(
      await inspectLog(["Time(mm/dd/yyyy),Temp (C)", `${date} 10:00,4.5`]),
    ).toMatchObject({ dateOrder, questions: [] });
  });

  test("follows from a midnight that contradicts the hint", async () => {
    expect(
      await inspectLog([
        "Time(mm/dd/yyyy),Temp (C)",
        "01/02/2025 23:00,4.5",
        "02/02/2025 00:00,4.5",
      ]),
    ).toMatchObject({ dateOrder: "dmy", questions: [] });
  });

  test("must be the same in every row", async () => {
    const lines = buildTimeLines([
      "13/01/2025 10:00",
      "14/01/2025 10:00",
      "01/15/2025 10:00",
    ]);
    expect(await readRefusal(lines)).toEqual({
      cause: "dateOrderMismatch",
      line: 4,
    });
  });
});

describe("the repeated hour", () => {
  const CASES = [
    ["01:30 02:00 02:30 02:00 02:30 03:00", [-30, 0, 30, 60, 90, 120]],
    ["03:00 02:30 02:00 02:30 02:00 01:30", [120, 90, 60, 30, 0, -30]],
    ["01:00 02:00 02:00 03:00", [-60, 0, 60, 120]],
    ["00:15 01:45 02:15 03:45", [-105, -15, 75, 165]],
    ["02:30 02:45 02:00 02:15", [30, 45, 60, 75]],
  ];
  test.each(CASES)(
    "in %p is %j minutes from 00:00 UTC",
    async (clockTexts, expectedMinutes) => {
      const times = await readTimes(
        addDate("2025-10-26", clockTexts.split(" ")),
      );
      expect(
        times.map(
          (time) =>
            (Date.parse(time) - Date.parse("2025-10-26T00:00Z")) / 60_000,
        ),
      ).toEqual(expectedMinutes);
    },
  );

  test("does not start again at a duplicate row", async () => {
    const times = await readTimes(
      addDate("2025-10-26", ["01:50", "02:00", "02:00", "02:10"]),
    );
    expect(times.at(-1)).toBe("2025-10-26T00:10:00Z");
  });

  test.each([
    ["pass through it only once", ["01:30", "02:00", "02:30", "03:00"]],
    ["all lie within it", ["02:10", "02:20"]],
  ])("raises the zone question when the rows %s", async (_name, clockTexts) => {
    expect(
      (await inspectTimes(addDate("2025-10-26", clockTexts))).questions,
    ).toEqual(["timeZone"]);
  });
});

describe("a row in the skipped hour", () => {
  const timeTexts = addDate("2025-03-30", ["01:30", "02:30", "03:30"]);

  test("raises the zone question, and suggests the first row's offset", async () => {
    expect(await inspectTimes(timeTexts)).toMatchObject({
      questions: ["timeZone"],
      timeZone: { kind: "fixed", offsetSeconds: 3600 },
    });
  });

  test("is skipped when the user keeps the phone's zone", async () => {
    const { channels } = await inspectTimes(timeTexts, {
      timeZone: { kind: "phone" },
    });
    expect(channels[0].skipped).toEqual([
      { cause: "missingHour", count: 1, lines: [3] },
    ]);
  });
});

test("a named zone follows its own clock change", async () => {
  const timeZone = { kind: "named", name: "America/New_York" };
  expect(
    await readTimes(addDate("2025-11-02", ["00:30", "01:30", "01:30"]), {
      timeZone,
    }),
  ).toEqual([
    "2025-11-02T04:30:00Z",
    "2025-11-02T05:30:00Z",
    "2025-11-02T06:30:00Z",
  ]);
});

test.each([
  ["Date-Time (PDT),Temp (C)", "2025-07-01 10:00,4.5"],
  ["Time zone: (UTC+01:00) Amsterdam\nTime,Temp (C)", "2025-07-01 10:00,4.5"],
  ["Time zone: Eastern\nTime,Temp (C)", "2025-07-01 10:00,4.5"],
  ["Logger UTC+1\nReport UTC+2\nTime,Temp (C)", "2025-07-01 10:00,4.5"],
  ["Time EST,Temp (C)", "2025-07-01 10:00,4.5"],
  ["Time (US/Eastern),Temp (C)", "2025-07-01 10:00,4.5"],
  ["Date (Eastern Standard Time),Temp (C)", "2025-07-01 10:00,4.5"],
  ["All times are in PST\nTime,Temp (C)", "2025-07-01 10:00,4.5"],
  ["Time,Temp (C)", "2025-07-01 10:00 IST,4.5"],
  ["Time,Temp (C)", "1741962600,4.5"],
])("the zone is asked for %p above %p", async (header, row) => {
  expect((await inspectLog([header, row])).questions).toEqual(["timeZone"]);
});

test.each(["2025-03-14T9:30", "2025-03-14 9:30", "2025年3月14日9:30"])(
  "%p, whose hour has one digit, is read as 08:30 UTC",
  async (text) => {
    expect(await readTimes([text])).toEqual(["2025-03-14T08:30:00Z"]);
  },
);

test.each([
  ["7 14/03/2025", "a fourth number"],
  ["14/03", "no year"],
  ["14/03/202", "a year of three digits"],
])("%p is no date, since it has %s", (text) => {
  expect(parseDay(text, "dmy")).toBeNull();
});
