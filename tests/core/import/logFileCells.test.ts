import { parseClockCell } from "@/service/import/cells/clockText";
import { parseDay } from "@/service/import/cells/dateText";
import {
  parseHumidity,
  parseTemperature,
} from "@/service/import/cells/numberCell";
import { parseOffset } from "@/service/import/cells/offsetText";
import { parseTimeCell, readRowTime } from "@/service/import/cells/timeCell";
import { normalizeWords } from "@/service/import/layout/vocabulary";

const parseUtc = (text) => Date.parse(`${text}Z`) / 1000;

describe("a time of day", () => {
  test.each([
    ["11:30 AM", "11:30"],
    ["2:30 vorm.", "02:30"],
    ["12:30 dop.", "00:30"],
    ["2:30 nachm.", "14:30"],
    ["2:30 odp.", "14:30"],
    ["14:30 h", "14:30"],
    ["１４：３０", "14:30"],
    [" 14:30:15 ", "14:30:15"],
    ["14:30:15.9", "14:30:15"],
  ])("%p is %s", (cell, expected) => {
    expect(parseClockCell(cell)).toMatchObject({
      secondOfDay: parseUtc(`1970-01-01T${expected}`),
      offset: null,
    });
  });

  test.each(["14.30", "13:30 AM", "24:01", "14:60", "14:30 late"])(
    "%p is unreadable",
    (cell) => {
      expect(parseClockCell(cell)).toBeNull();
    },
  );

  test.each([
    ["14:30 UTC", 0],
    ["14:30 UTC+2", 7200],
    ["14:30+02:00[Europe/Berlin]", 7200],
    ["14:30 +0200 CEST", 7200],
    ["14:30 IST", "unknown"],
  ])("%p has the offset %p", (cell, expected) => {
    expect(parseClockCell(cell).offset).toBe(expected);
  });
});

test.each(
  Object.entries({
    Z: 0,
    GMT: 0,
    WET: 0,
    WEST: 1,
    CET: 1,
    CEST: 2,
    MEZ: 1,
    MESZ: 2,
    EET: 2,
    EEST: 3,
    EST: -5,
    EDT: -4,
    MST: -7,
    MDT: -6,
    PST: -8,
    PDT: -7,
    " utc+5:30 ": 5.5,
    "−03:30": -3.5,
    "+14": 14,
  }),
)("the zone %p is %p hours east of UTC", (text, hours) => {
  expect(parseOffset(text)).toBe(hours * 3600);
});

test.each(["CST", "IST", "BST", "+15", "Room+2"])("%p is no offset", (text) => {
  expect(parseOffset(text)).toBeNull();
});

describe("a date", () => {
  test.each([
    ["1st May 2025", "dmy", "05-01"],
    ["2nd May 2025", "dmy", "05-02"],
    ["3rd May 2025", "dmy", "05-03"],
    ["1er mai 2025", "dmy", "05-01"],
    ["1. Mai 2025 um", "dmy", "05-01"],
    ["1 de mayo de 2025 a las", "dmy", "05-01"],
    ["1 giugno 2025 alle", "dmy", "06-01"],
    ["01.05.2025 г.", "dmy", "05-01"],
    ["２０２５年５月１日", "ymd", "05-01"],
  ])("%p in the order %s is 2025-%s", (text, order, expected) => {
    expect(parseDay(text, order)).toBe(parseUtc(`2025-${expected}T00:00`));
  });

  test.each(["May 1 2025 afternoon", "7 May 1 2025", "5/1/025"])(
    "%p is unreadable",
    (text) => {
      expect(parseDay(text, "mdy")).toBeNull();
    },
  );
});

describe("a time cell", () => {
  test.each([
    ["2025-03-14-9:30", "text", "2025-03-14T09:30"],
    ["1741962600.9", "epochSeconds", "2025-03-14T14:30"],
  ])("%p in the format %s is %s", (cell, format, expected) => {
    expect(parseTimeCell(cell, format, "ymd").wallTime).toBe(
      parseUtc(expected),
    );
  });

  test.each(["1.74196E9", "-1741962600", "1741962600 s", ""])(
    "%p is no Unix time",
    (cell) => {
      expect(parseTimeCell(cell, "epochSeconds", "ymd")).toBeNull();
    },
  );
});

describe("a row with a date, a time and an offset in three columns", () => {
  const COLUMNS = {
    format: "text",
    index: 0,
    clockIndex: 1,
    dayPeriodIndex: null,
    offsetIndex: 2,
  };

  test("takes only the day from the date's column", () => {
    expect(
      readRowTime(["2025-03-14 13:00", "14:30", "+01:00"], COLUMNS, "ymd"),
    ).toEqual({ wallTime: parseUtc("2025-03-14T14:30"), offset: 3600 });
  });

  test("prefers the offset beside the time", () => {
    expect(
      readRowTime(["2025-03-14", "14:30+02:00", "+01:00"], COLUMNS, "ymd")
        .offset,
    ).toBe(7200);
  });
});

test.each([
  [".5", "C", 50],
  [" 4.5 ", "C", 450],
  ["４.５℃", "F", 450],
  ["4,5 Grad C", "F", 450],
  ["4.5 Celsius", "F", 450],
  ["277.65 Kelvin", "C", 450],
  ["-205", "C", -20_500],
  ["-205.01", "C", "impossibleValue"],
  ["300", "C", 30_000],
  ["300.01", "C", "impossibleValue"],
  ["-99.9", "C", "impossibleValue"],
  ["-99.99", "C", "impossibleValue"],
  ["327.67", "F", "impossibleValue"],
  ["-327.68", "F", "impossibleValue"],
  ["45%", "C", "noReading"],
  ["4.5", null, "unreadableValue"],
  ["4.5 V", "C", "unreadableValue"],
  ["1.000,5", "C", "unreadableValue"],
  ["4-5", "C", "unreadableValue"],
])(
  "the temperature %p, in a column of the unit %p, is %p",
  (cell, unit, expected) => {
    expect(parseTemperature(cell, unit)).toBe(expected);
  },
);

test.each([
  ["45 % rF", 4500],
  ["45 %HR", 4500],
  ["110", 10_000],
  ["110.01", "impossibleValue"],
  ["-1", "impossibleValue"],
  ["45 °C", "unreadableValue"],
])("the humidity %p is %p", (cell, expected) => {
  expect(parseHumidity(cell)).toBe(expected);
});

test.each([
  ["airTemp", "air temp"],
  ["TempºC", "temp c"],
  ["Temp\ufffdC", "temp c"],
  ["temp\ufffdc", "temp c"],
])("the name %p has the words %p", (name, expected) => {
  expect(normalizeWords(name)).toBe(expected);
});
