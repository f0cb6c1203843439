import { ALL_TIME } from "@/constants/time";
import { describeEntry } from "@/service/logbook/describeEntry";
import {
  ADOPTED,
  buildLogbook,
  draftBackInUse,
  draftLimit,
  draftMove,
  draftName,
  draftNotInUse,
  draftWithdrawal,
  HOME,
  IMPORT,
  LOW,
} from "@/tests/support/core/logbookDrafts";

const { from: START, to: END } = ALL_TIME;

describe("the description of an entry", () => {
  function describeDraft(drafts, index = 0) {
    const logbook = buildLogbook(drafts);
    return describeEntry(logbook, logbook.entries[index]);
  }

  test.each([
    [
      "a limit until its replacement was entered",
      [draftLimit(8, 10), draftLimit(9, 20)],
      { from: START, to: 1001 },
    ],
    [
      "a limit until its replacement applies",
      [draftLimit(8, 10), draftLimit(9, 2000)],
      { from: START, to: 2000 },
    ],
    [
      "a limit beyond a change of another",
      [draftLimit(8, 10), draftLimit(2, 20, LOW)],
      ALL_TIME,
    ],
    [
      "a limit beyond an ignored value",
      [draftLimit(8, 10), draftLimit(9, 20, ADOPTED)],
      ALL_TIME,
    ],
    [
      "a move until it was entered",
      [draftMove(2, HOME, 10)],
      { from: 10, to: 1000 },
    ],
    [
      "a move until it was withdrawn",
      [draftMove(2, HOME, 10), draftWithdrawal(0)],
      { from: 10, to: 1001 },
    ],
    [
      "open time not in use until the return",
      [draftNotInUse(10), draftBackInUse(20)],
      { from: 10, to: 19 },
    ],
    [
      "a limit until its first replacement",
      [draftLimit(8, 10), draftLimit(9, 2000), draftLimit(7, 3000)],
      { from: START, to: 2000 },
    ],
    [
      "the date of a limit that was replaced before it applied",
      [draftLimit(8, 5000, { start: "dated" }), draftLimit(9, 20)],
      { from: 5000, to: 5000 },
    ],
    [
      "the date of a move that lies after its entry",
      [draftMove(2, HOME, 5000)],
      { from: 5000, to: 5000 },
    ],
    [
      "the date of time not in use that a backdated return cancels",
      [draftNotInUse(30), draftBackInUse(30)],
      { from: 30, to: 30 },
    ],
    ["an import's rows", [IMPORT], { from: 10, to: 20 }],
  ])("spans %s", (_description, drafts, expected) => {
    expect(describeDraft(drafts).span).toEqual(expected);
  });

  test("does not end open time not in use at an earlier entry's return", () => {
    expect(
      describeDraft([draftBackInUse(20), draftNotInUse(30)], 1).span,
    ).toEqual({ from: 30, to: END });
  });

  test("names only the values of its own limit that it replaced", () => {
    const drafts = [
      draftLimit(7, 10),
      draftLimit(8, 20),
      draftLimit(2, 10, LOW),
      draftLimit(9, 30),
    ];
    expect(describeDraft(drafts, 3)).toMatchObject({
      isIgnored: false,
      replacedLimits: [{ value: 8, from: 30 }],
    });
  });

  test("says that an adopted limit is ignored", () => {
    expect(
      describeDraft([draftLimit(8, 10), draftLimit(9, 20, ADOPTED)], 1),
    ).toMatchObject({ isIgnored: true });
  });

  test("lists its withdrawal and the withdrawal of that", () => {
    expect(
      describeDraft([draftName("A"), draftWithdrawal(0), draftWithdrawal(1)]),
    ).toMatchObject({
      isWithdrawn: false,
      withdrawals: [{ id: "1" }, { id: "2" }],
    });
  });

  test("follows a chain of withdrawals, and lists none of another entry", () => {
    const drafts = [
      draftName("A"),
      draftName("B"),
      ...[0, 1, 2, 4].map((index) => draftWithdrawal(index)),
    ];
    expect(describeDraft(drafts).withdrawals.map(({ id }) => id)).toEqual([
      "2",
      "4",
      "5",
    ]);
  });
});
