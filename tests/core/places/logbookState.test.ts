import { ALL_TIME } from "@/constants/time";
import { listCalibrations } from "@/service/logbook/calibrations";
import { compareLogbookStates } from "@/service/logbook/changedSpans";
import { describeEntry } from "@/service/logbook/describeEntry";
import { getLastChangeTime } from "@/service/logbook/lastChangeTime";
import { createEntryRenumberer } from "@/service/logbook/renumberEntries";
import { splitByUse } from "@/service/placeHistory/placeUse";
import {
  ADOPTED,
  buildLogbook,
  buildPlace,
  draftBackInUse,
  draftCalibration,
  draftLimit,
  draftMove,
  draftName,
  draftNotInUse,
  draftWithdrawal,
  HOME,
  IMPORT,
} from "@/tests/support/core/logbookDrafts";

const END = ALL_TIME.to;

test.each([[["a", "b"]], [["b", "a"]]])(
  "entries with one sequence that arrive as %j are ordered by id",
  (ids) => {
    const logbook = buildLogbook(
      ids.map((id) => draftName("Van", { id, sequence: 1 })),
    );
    expect(logbook.entries.map(({ id }) => id)).toEqual(["a", "b"]);
  },
);

test.each([
  [
    "a return ends only the open span",
    [draftNotInUse(10, 20), draftNotInUse(30), draftBackInUse(40)],
    [
      { from: 10, to: 20 },
      { from: 30, to: 39 },
    ],
  ],
  [
    "a return does not end a span that is entered later",
    [draftBackInUse(40), draftNotInUse(30)],
    [{ from: 30, to: END }],
  ],
  [
    "overlapping spans are one",
    [draftNotInUse(15, 30), draftNotInUse(10, 20)],
    [{ from: 10, to: 30 }],
  ],
  [
    "a withdrawn return opens the span again",
    [draftNotInUse(30), draftBackInUse(40), draftWithdrawal(1)],
    [{ from: 30, to: END }],
  ],
  [
    "of two phones' returns, the earlier date applies",
    [draftNotInUse(30), draftBackInUse(50), draftBackInUse(40)],
    [{ from: 30, to: 39 }],
  ],
  [
    "a later entry's return does not end a span before its start",
    [
      draftNotInUse(30),
      draftBackInUse(40),
      draftNotInUse(10),
      draftBackInUse(20),
    ],
    [
      { from: 10, to: 19 },
      { from: 30, to: 39 },
    ],
  ],
  [
    "another phone's late return does not cancel the next span",
    [
      draftNotInUse(10),
      draftBackInUse(20),
      draftNotInUse(30),
      draftBackInUse(20),
      draftBackInUse(40),
    ],
    [
      { from: 10, to: 19 },
      { from: 30, to: 39 },
    ],
  ],
  [
    "a return ends a span that a wrong clock has dated ahead",
    [draftNotInUse(9000), draftBackInUse(40)],
    [],
  ],
])("time not in use: %s", (_rule, drafts, expected) => {
  expect(buildPlace(drafts).notInUseSpans).toEqual(expected);
});

test.each([
  [{ from: 0, to: 9 }, [null]],
  [{ from: 10, to: 29 }, [10]],
  [{ from: 29, to: 30 }, [10, 30]],
  [{ from: 30, to: 99 }, [30]],
])("in %j, the calibrations dated %j apply", (span, expected) => {
  const logbook = buildLogbook([
    ...[30, 10, null, 50].map(draftCalibration),
    draftWithdrawal(3),
  ]);
  expect(
    listCalibrations(logbook, 1, span).map(({ calibratedAt }) => calibratedAt),
  ).toEqual(expected);
});

test.each([
  [draftLimit(9, 20), { from: 20, to: END }],
  [draftLimit(8, 20, { delaySeconds: 60 }), { from: 20, to: END }],
  [draftLimit(null, 20), { from: 20, to: END }],
  [draftMove(2, HOME, 20), { from: 20, to: END }],
  [draftNotInUse(10, 20), { from: 10, to: 20 }],
  [IMPORT, { from: 10, to: 20 }],
])("%j outdates the excursions of %j", (draft, span) => {
  const first = draftLimit(8, 10);
  const [home] = compareLogbookStates(
    buildLogbook([first]),
    buildLogbook([first, draft]),
  );
  expect(home.changedSpans).toEqual([span]);
});

test.each([
  [9000, 9000],
  [6000, 7000],
  [1000, 7000],
])(
  "after calibrations due at 5000 and 7000, an undated one due at %p leaves that due at %p",
  (dueAt, expected) => {
    const logbook = buildLogbook([
      { ...draftCalibration(10), dueAt: 5000 },
      { ...draftCalibration(20), dueAt: 7000 },
      { ...draftCalibration(null), dueAt },
    ]);
    expect(listCalibrations(logbook, 1, { from: 2000, to: END })).toMatchObject(
      [{ dueAt: expected }],
    );
  },
);

test("a span is split, in order, wherever the place's use changes", () => {
  const place = buildPlace([draftNotInUse(10, 20), draftNotInUse(30)]);
  expect(splitByUse(place, { from: 15, to: 40 })).toEqual([
    { from: 15, to: 20 },
    { from: 21, to: 29 },
    { from: 30, to: 40 },
  ]);
});

test("the last change of a place is the first moment after its time not in use", () => {
  expect(getLastChangeTime(buildPlace([draftNotInUse(10, 20)]))).toBe(21);
});

test("an import that takes the place of another outdates its span", () => {
  const [home] = compareLogbookStates(
    buildLogbook([IMPORT, IMPORT]),
    buildLogbook([IMPORT, IMPORT, draftWithdrawal(0)]),
  );
  expect(home.changedSpans).toEqual([{ from: 10, to: 20 }]);
});

test("a place without a sensor or an entry has never changed", () => {
  expect(getLastChangeTime(buildPlace([], "van"))).toBe(ALL_TIME.from);
});

describe("renumbering at the time 1000", () => {
  test.each([
    [
      "keeps a sequence within five minutes of it",
      { sequence: 1_300_000, enteredAt: 900 },
      1_300_000,
    ],
    [
      "lowers a later one to the time of its entry",
      { sequence: 1_301_000, enteredAt: 900 },
      900_000,
    ],
    [
      "keeps it after the entry before",
      { sequence: 1_301_000, enteredAt: 400 },
      500_001,
    ],
    [
      "puts an entry of a future time directly after the one before",
      { sequence: 1_301_000, enteredAt: 1301 },
      500_001,
    ],
  ])("%s", (_rule, entry, expected) => {
    const entries = [{ sequence: 500_000, enteredAt: 500 }, entry];
    expect(entries.map(createEntryRenumberer(1000))[1].sequence).toBe(expected);
  });
});

test("a span that was dated ahead and has ended ignores a later return dated before it", () => {
  const { notInUseSpans } = buildPlace([
    draftNotInUse(4000),
    draftBackInUse(5000),
    draftBackInUse(1500),
  ]);
  expect(notInUseSpans).toEqual([{ from: 4000, to: 4999 }]);
});

test("an ignored copy from a sensor does not end the time that a limit is about", () => {
  const logbook = buildLogbook([
    draftLimit(800, 10),
    draftLimit(900, 20, ADOPTED),
  ]);
  expect(describeEntry(logbook, logbook.entries[0]).span).toEqual(ALL_TIME);
});
