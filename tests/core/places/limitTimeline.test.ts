import { ALL_TIME } from "@/constants/time";
import { getLatestLimits } from "@/service/logbook/limitTimeline";
import {
  ADOPTED,
  buildPlace,
  draftLimit,
  draftWithdrawal,
  LOW,
} from "@/tests/support/core/logbookDrafts";

const { from: START, to: END } = ALL_TIME;

test.each([
  [
    "an equal value continues its period",
    [draftLimit(8, 10), draftLimit(8, 20)],
    [{ from: START, to: END }],
  ],
  [
    "another delay starts a period",
    [draftLimit(8, 10), draftLimit(8, 20, { delaySeconds: 60 })],
    [{ to: 19 }, { from: 20, delaySeconds: 60 }],
  ],
  [
    "a value that returns after it was cleared leaves that time without a limit",
    [draftLimit(8, 10), draftLimit(null, 20), draftLimit(8, 30)],
    [{ to: 19 }, { from: 30 }],
  ],
  [
    "a backdated value replaces every later one",
    [
      draftLimit(8, 10),
      draftLimit(9, 30),
      draftLimit(7, 20, { start: "dated" }),
    ],
    [
      { value: 8, to: 19 },
      { value: 7, to: END },
    ],
  ],
  [
    "the first value of a second limit also covers earlier time",
    [draftLimit(8, 10), draftLimit(2, 20, LOW)],
    [{ from: START }, { from: START }],
  ],
  [
    "clearing a limit that was never set is no first value",
    [draftLimit(null, 10), draftLimit(8, 20)],
    [{ from: START }],
  ],
  [
    "both limits of a sensor are adopted",
    [draftLimit(8, 10, ADOPTED), draftLimit(2, 10, { ...ADOPTED, ...LOW })],
    [{ from: START }, { from: START }],
  ],
  [
    "a second adopted value is ignored",
    [draftLimit(8, 10, ADOPTED), draftLimit(9, 20, ADOPTED)],
    [{ value: 8, to: END }],
  ],
  [
    "no limit is adopted after the user has set another",
    [draftLimit(8, 10), draftLimit(2, 20, { ...ADOPTED, ...LOW })],
    [{ value: 8 }],
  ],
  [
    "an equal value continues the latest of several periods",
    [draftLimit(7, 10), draftLimit(8, 20), draftLimit(8, 30)],
    [
      { value: 7, to: 19 },
      { value: 8, from: 20, to: END },
    ],
  ],
  [
    "the periods of all limits are in time order",
    [draftLimit(2, 20, { ...LOW, start: "dated" }), draftLimit(8, 10)],
    [{ value: 8 }, { value: 2 }],
  ],
  [
    "a withdrawn value leaves the earlier one in force",
    [draftLimit(8, 10), draftLimit(9, 20), draftWithdrawal(1)],
    [{ value: 8, to: END }],
  ],
  [
    "a later value starts at its date, whatever other limits are set",
    [draftLimit(2, 10, LOW), draftLimit(8, 10), draftLimit(9, 20)],
    [{ value: 2 }, { value: 8, to: 19 }, { value: 9, from: 20 }],
  ],
])("limits: %s", (_rule, drafts, expected) => {
  expect(buildPlace(drafts).limitPeriods).toMatchObject(expected);
});

test("a cleared limit leaves neither its value nor its delay", () => {
  const { limitPeriods } = buildPlace([
    draftLimit(2, 10, { ...LOW, delaySeconds: 30 }),
    draftLimit(8, 10, { delaySeconds: 60 }),
    draftLimit(null, 20),
  ]);
  expect(getLatestLimits(limitPeriods)).toMatchObject({
    limits: { temperatureLow: 2, temperatureHigh: null },
    delays: { temperatureLow: 30, temperatureHigh: 0 },
  });
});

test("a copy's withdrawal applies to the latest earlier entry that set its value", () => {
  const { withdrawnIds } = buildPlace([
    draftLimit(800, 10),
    draftLimit(1000, 20),
    draftLimit(800, 30),
    draftLimit(800, 40, { start: "confirmed" }),
    draftLimit(800, 50, ADOPTED),
    draftLimit(800, 60),
    draftWithdrawal(4),
  ]);
  expect(withdrawnIds).toEqual(["2"]);
});
