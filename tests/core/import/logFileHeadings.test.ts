import { holdsHeadings } from "@/service/import/layout/deviceCandidates";
import { HeadingTracker } from "@/service/import/rows/HeadingTracker";
import { repeatValue } from "@/tests/support/logs";

const buildPage = (name, rowCount) => [name, ...repeatValue("", rowCount - 1)];

test.each([
  ["two names above one empty cell each", true, ["A", "", "B", ""]],
  ["mostly names", false, ["A", "B", ""]],
  [
    "a name that returns after 20 rows",
    true,
    [...buildPage("A", 20), ...buildPage("A", 20)],
  ],
  [
    "a name that returns sooner",
    false,
    [...buildPage("A", 19), ...buildPage("A", 19)],
  ],
])("a column of %s holds headings: %p", (_description, expected, cells) => {
  expect(holdsHeadings(cells)).toBe(expected);
});

test.each([
  [
    ["", "A", "", "B", "-"],
    ["", "A", "A", "B", "B"],
  ],
  [
    ["A", "B", ""],
    ["A", "B", ""],
  ],
])("the headings %j name the rows %j", (cells, expected) => {
  const tracker = new HeadingTracker([0]);
  expect(cells.flatMap((cell) => tracker.fillRow([cell]))).toEqual(expected);
});

test.each([
  ["each name stands once", [0], ["A", "", "", "B", ""]],
  ["the first name returns once", [0], ["A", "", "A", ""]],
  ["a name is frequent", [], ["A", "", "A", "", "A", ""]],
  [
    "a frequent name first appears late",
    [],
    [...repeatValue("", 99), "A", "", "A", "", "A", ""],
  ],
])(
  "if %s, the confirmed heading columns are %j",
  (_condition, expected, cells) => {
    const tracker = new HeadingTracker([0]);
    for (const cell of cells) {
      tracker.fillRow([cell]);
      tracker.sampleRow([cell]);
    }
    expect(tracker.listConfirmedIndexes()).toEqual(expected);
  },
);
