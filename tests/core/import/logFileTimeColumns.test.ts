import { findTimeColumns } from "@/service/import/layout/timeColumns";
import {
  buildColumns,
  buildTimeLines,
  inspectLog,
} from "@/tests/support/logFiles";
import { repeatValue } from "@/tests/support/logs";

const findTime = (...lines) => findTimeColumns(buildColumns(...lines));

test.each([
  [
    "a number is a time under a name such as ts",
    ["ts", "1741962600"],
    { format: "epochSeconds" },
  ],
  [
    "Unix times may all be at midnight",
    ["Time", "1741910400", "1741996800"],
    { format: "epochSeconds" },
  ],
  [
    "one written midnight shows that dates have times",
    ["Time", "2025-03-14 00:00", "2025-03-15"],
    { index: 0 },
  ],
  [
    "a time of day with a colon needs no known name",
    ["Date;At", "2025-03-14;14:30"],
    { index: 0, clockIndex: 1 },
  ],
  [
    "a date takes the nearest time of day",
    ["Alarm;T;Date;Time;T;Reset", "08:00;4;2025-03-14;14:30;4;09:00"],
    { clockIndex: 3 },
  ],
  [
    "a duration is no time of day",
    ["Date;Elapsed;Time", "2025-03-14;00:10;14:30"],
    { clockIndex: 2 },
  ],
  [
    "a date with its own times takes no other",
    ["Time;Alarm", "2025-03-14 00:00;08:00", "2025-03-14 12:00;08:00"],
    { clockIndex: null },
  ],
  [
    "a time with an offset outranks a local one",
    ["Local;Time", "2025-03-14 15:30;2025-03-14 14:30Z"],
    { index: 1 },
  ],
  [
    "a Unix time outranks a local one",
    ["Local;Unix", "2025-03-14 15:30;1741962600"],
    { index: 1 },
  ],
  [
    "text outranks a day number",
    ["Time;Date", "45730.5;2025-03-14 12:00"],
    { index: 1 },
  ],
  [
    "one date with changing times outranks a time of receipt",
    [
      "Received;Date;Time",
      "2025-03-15 08:00;2025-03-14;14:30",
      "2025-03-15 08:01;2025-03-14;14:40",
    ],
    { index: 1 },
  ],
  [
    "changing dates with one time outrank a time of receipt",
    [
      "Received;Date;Time",
      "2025-03-15 08:00;2025-03-13;14:30",
      "2025-03-15 08:01;2025-03-14;14:30",
    ],
    { index: 1 },
  ],
  [
    "a local time outranks a time of receipt with an offset",
    [
      "Received;Time",
      "2025-03-15 08:00Z;2025-03-14 14:30",
      "2025-03-15 08:01Z;2025-03-14 14:40",
    ],
    { index: 1 },
  ],
  [
    "a time of receipt outranks a time that never changes",
    [
      "Start;Received",
      "2025-03-14 14:30;2025-03-15 08:00",
      "2025-03-14 14:30;2025-03-15 08:01",
    ],
    { index: 1 },
  ],
  [
    "a Unix time ignores a zone column",
    ["Time;Time zone", "1741962600;+01:00"],
    { offsetIndex: null },
  ],
  [
    "a time column is not its own zone column",
    ["Time (device time zone)", "2025-03-14 14:30"],
    { offsetIndex: null },
  ],
  [
    "a time of day is not its own zone column",
    ["Date;Time (device time zone)", "2025-03-14;14:30"],
    { offsetIndex: null },
  ],
  [
    "words that contain AM are no day period",
    ["Time;Food;Light", "2025-03-14 02:30;ham;amber"],
    { dayPeriodIndex: null },
  ],
])("%s", (_rule, lines, expected) => {
  expect(findTime(...lines)).toMatchObject(expected);
});

test.each([
  ["a number under another name", ["Serial", "1741962600"]],
  [
    "a column in which only half of the cells are times",
    ["Time", "2025-03-14 14:30", "soon"],
  ],
  ["a date beside a Time column of words", ["Date;Time", "2025-03-14;morning"]],
  [
    "a date beside dotted numbers under Time code",
    ["Date;Time code", "2025-03-14;14.30.00"],
  ],
  [
    "a date beside dotted numbers under Run time",
    ["Date;Run time", "2025-03-14;14.30.00"],
  ],
])("%s gives no time", (_description, lines) => {
  expect(findTime(...lines)).toBeNull();
});

test.each(
  "Time Zeit Uhrzeit Heure Hora Ora Orario Tijd Tid Aika Klo".split(" "),
)("14.30.00 is a time of day under %p", (name) => {
  expect(findTime(`Date;${name}`, "2025-03-14;14.30.00")).toMatchObject({
    clockIndex: 1,
  });
});

test.each(["UTC", "GMT+1", "+01:00", "EST", "CEST", "MESZ", "BST"])(
  "a column of %p is a zone, whatever its name",
  (cell) => {
    expect(findTime("Time;Info", `2025-03-14 14:30;${cell}`).offsetIndex).toBe(
      1,
    );
  },
);

test.each(["+1", "TEST", "ESTATE"])("a column of %p is no zone", (cell) => {
  expect(
    findTime("Time;Info", `2025-03-14 14:30;${cell}`).offsetIndex,
  ).toBeNull();
});

describe("the date order", () => {
  test.each([
    ["dd/mm/yy", "dmy"],
    ["DD/MM/AAAA", "dmy"],
    ["TT.MM.JJJJ", "dmy"],
    ["jj/mm/aaaa", "dmy"],
    ["MM/DD/YY", "mdy"],
    ["MM/TT/JJJJ", "mdy"],
    ["mm/jj/aaaa", "mdy"],
    ["YY-MM-DD", "ymd"],
    ["JJ-MM-TT", "ymd"],
    ["aa-mm-jj", "ymd"],
    ["aa-mm-dd", "ymd"],
  ])("under the hint %p is %s", async (hint, dateOrder) => {
    const lines = [`Format: ${hint}`, ...buildTimeLines(["01/02/03 10:00"])];
    expect(await inspectLog(lines)).toMatchObject({ dateOrder, questions: [] });
  });

  test.each([
    ["01/02/2025 21:00", "02/02/2025 03:00", []],
    ["02/02/2025 21:00", "03/02/2025 03:00", []],
    ["02/02/2025 03:00", "01/02/2025 21:00", []],
    ["01/02/2025 21:00", "02/02/2025 03:01", ["dateOrder"]],
  ])(
    "of %p and %p leaves the questions %j",
    async (first, second, expected) => {
      expect(
        (await inspectLog(buildTimeLines([first, second]))).questions,
      ).toEqual(expected);
    },
  );

  test("can be settled by a row beyond the first chunk", async () => {
    const [header, first, last] = buildTimeLines([
      "02/01/2025 10:00",
      "02/13/2025 10:00",
    ]);
    const lines = [
      header,
      first,
      ...repeatValue(`;;${"-".repeat(997)}`, 70),
      last,
    ];
    expect(await inspectLog(lines)).toMatchObject({
      dateOrder: "mdy",
      questions: [],
    });
  });

  test("that is suggested for an ambiguous date has the day first", async () => {
    expect(
      await inspectLog(buildTimeLines(["01/02/2025 10:00"])),
    ).toMatchObject({ dateOrder: "dmy", questions: ["dateOrder"] });
  });

  test("is not offered for Unix times", async () => {
    expect(
      (await inspectLog(buildTimeLines(["1741962600"]))).dateOrder,
    ).toBeNull();
  });
});

test.each([
  ["Date;Time of max;Time", "2025-01-20;09:12;10:00", 2],
  ["Date;Time (h:min)", "2025-01-20;10:00", 1],
])(
  "under %p, the row's own time of day is found",
  (header, row, clockIndex) => {
    expect(findTimeColumns(buildColumns(header, row))).toMatchObject({
      index: 0,
      clockIndex,
    });
  },
);
