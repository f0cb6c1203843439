import { findTables } from "@/service/import/layout/findTables";
import {
  isDataRow,
  isHeaderRow,
  isWordRow,
} from "@/service/import/layout/rowKinds";

const TIME = "2025-01-20 10:00";
const DATA_LINE = `${TIME};4.5`;

const splitCells = (line) => line.split(";");

test.each([
  [DATA_LINE, true],
  ["1737367200;4.5", true],
  [`Start time;${TIME}`, false],
  ["Serial number;1737367200", false],
  ["Interval;5;10", false],
])("%p is a data row: %p", (line, expected) => {
  expect(isDataRow(splitCells(line))).toBe(expected);
});

test.each([
  ["Time;Temp", true],
  ["Report;", false],
  ["Min;2;Max;8", false],
  ["4 °C;5 °C", false],
  ["---;---", false],
  [`Started;by QA;${TIME}`, false],
])("%p is a row of words: %p", (line, expected) => {
  expect(isWordRow(splitCells(line))).toBe(expected);
});

test.each([
  ["Time;Temperature", true],
  ["Time;Humidity", true],
  ["Time;Probe (°C)", true],
  ["Time;Event", false],
  ["Sensor;Temperature", false],
  [`Time;Temperature;${TIME}`, false],
])("%p is a header row: %p", (line, expected) => {
  expect(isHeaderRow(splitCells(line))).toBe(expected);
});

test.each([
  [["Time;°C"], "Time;°C"],
  [["Time;Air", "UTC;°C"], "Time;Air"],
  [["Temperature log;Site A", "Time;No;°C"], "Time;No;°C"],
  [["Time;Temperature", "local;average"], "Time;Temperature"],
  [["Temperature log;Site A", "When;Air;Probe"], "When;Air;Probe"],
  [["Model;TH1", "When;Air"], "When;Air"],
])(
  "of the lines %j above the data, %p names the columns",
  (lines, expected) => {
    const [{ headerRows }] = findTables([...lines, DATA_LINE].map(splitCells));
    expect(headerRows[0]).toEqual(splitCells(expected));
  },
);

test.each([
  [`${TIME};error`, 2],
  [";4.5", 2],
  ["---;---", 3],
  ["local;probe;1", 3],
])("with %p below the header, the data starts on line %p", (line, expected) => {
  const lines = ["Time;Temp;No", line, DATA_LINE];
  expect(findTables(lines.map(splitCells))).toMatchObject([
    { firstDataLine: expected },
  ]);
});

test.each([
  ["Door;opened", 1],
  ["Time;Temp", 2],
])("%p between data rows gives %p tables", (line, expected) => {
  const lines = ["Time;Temp", DATA_LINE, line, DATA_LINE, DATA_LINE];
  expect(findTables(lines.map(splitCells))).toHaveLength(expected);
});
