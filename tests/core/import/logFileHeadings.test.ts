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

describe("lone names", () => {
  /** Each character of `names` is one row's cell, and a dash is an empty one. */
  function listConfirmedIndexes(names, minutes, temperatures = []) {
    const tracker = new HeadingTracker([0]);
    for (const [index, name] of [...names].entries())
      tracker.addReading(
        [name],
        minutes[index] * 60,
        temperatures[index] ?? 400,
      );
    return tracker.listConfirmedIndexes();
  }

  test("are headings where the time starts again", () => {
    expect(listConfirmedIndexes("--B-", [10, 20, 0, 10])).toEqual([0]);
  });

  test("are headings where a colder device follows", () => {
    expect(
      listConfirmedIndexes("--B-", [0, 10, 20, 30], [400, 400, -1800, -1800]),
    ).toEqual([0]);
  });

  test("are not judged by the times of another name's rows", () => {
    expect(listConfirmedIndexes("A-B-", [0, 10, 15, 20])).toEqual([0]);
  });

  test("are no headings when most interrupt a series", () => {
    expect(
      listConfirmedIndexes(
        "--A--B--C-",
        [0, 10, 15, 20, 30, 35, 40, 50, 60, 70],
      ),
    ).toEqual([]);
  });
});
