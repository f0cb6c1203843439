import { ALL_TIME } from "@/constants/time";
import { listCalibrations } from "@/service/logbook/calibrations";
import { compareLogbookStates } from "@/service/logbook/changedSpans";
import { describeEntry } from "@/service/logbook/describeEntry";
import { getLastChangeTime } from "@/service/logbook/lastChangeTime";
import { getLatestLimits } from "@/service/logbook/limitTimeline";
import {
  buildLogbookState,
  getPlaceState,
} from "@/service/logbook/logbookState";
import { findStatedName, isStandbyPlace } from "@/service/logbook/placeLabels";
import { getLatestPlaceId } from "@/service/logbook/placements";
import {
  hasSharedPlace,
  isDeviceInterlinked,
  mapSensorIds,
} from "@/service/logbook/sensorReferences";

const HOME = "sensor:1:0";
const STANDBY = "sensor:1:1";
const OTHER_HOME = "sensor:2:0";
const { from: START, to: END } = ALL_TIME;

/** Entries get their index as id, and are entered at 1000, 1001 and so on. */
function buildLogbook(drafts) {
  return buildLogbookState(
    drafts.map((draft, index) => ({
      placeId: HOME,
      id: String(index),
      sequence: index,
      enteredAt: 1000 + index,
      ...draft,
    })),
  );
}

const buildPlace = (drafts, placeId = HOME) =>
  getPlaceState(buildLogbook(drafts), placeId);

const draftLimit = (value, from, fields) => ({
  type: "limit",
  kind: "temperatureHigh",
  start: "undated",
  delaySeconds: 0,
  value,
  from,
  ...fields,
});
const draftName = (name, fields) => ({
  type: "name",
  name,
  isInherited: false,
  ...fields,
});
const draftSite = (site, fields) => ({
  type: "site",
  site,
  isDefault: true,
  isInherited: false,
  ...fields,
});
const draftMove = (
  sensorId,
  placeId,
  from,
  replacedSensorDestination = "home",
) => ({ type: "move", sensorId, placeId, from, replacedSensorDestination });
const draftRemoval = (placeId, from, destination) => ({
  type: "removal",
  sensorId: 1,
  placeId,
  from,
  destination,
});
const draftNotInUse = (from, to = null) => ({ type: "notInUse", from, to });
const draftBackInUse = (from) => ({ type: "backInUse", from });
const draftWithdrawal = (index, fields) => ({
  type: "withdrawal",
  entryId: String(index),
  ...fields,
});
const draftCalibration = (calibratedAt) => ({
  type: "calibration",
  sensorId: 1,
  calibratedAt,
});

const IMPORT = { type: "import", sensorId: 9, from: 10, to: 20 };
const INHERITED = { isInherited: true };
const ADOPTED = { start: "adopted" };
const LOW = { kind: "temperatureLow" };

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
])("time not in use: %s", (_rule, drafts, expected) => {
  expect(buildPlace(drafts).notInUseSpans).toEqual(expected);
});

test.each([
  ["the latest stated one applies", [draftName("A"), draftName("B")], "B"],
  [
    "an inherited one yields to an earlier stated one",
    [draftName("A"), draftName("B", INHERITED)],
    "A",
  ],
  [
    "the first inherited one stays",
    [draftName("A", INHERITED), draftName("B", INHERITED)],
    "A",
  ],
  [
    "a home has none once it is withdrawn",
    [draftName("A"), draftWithdrawal(0)],
    null,
  ],
])("names: %s", (_rule, drafts, expected) => {
  expect(findStatedName(buildPlace(drafts))).toBe(expected);
});

test("a created place keeps its only name although it is withdrawn", () => {
  const fields = { placeId: "van" };
  expect(
    findStatedName(
      buildPlace([draftName("Van", fields), draftWithdrawal(0, fields)], "van"),
    ),
  ).toBe("Van");
});

test.each([
  ["stays one with an inherited name", true],
  ["becomes an ordinary one with a stated name", false],
])("a standby place %s", (_rule, isInherited) => {
  const drafts = [draftName("Van", { placeId: STANDBY, isInherited })];
  expect(isStandbyPlace(buildPlace(drafts, STANDBY))).toBe(isInherited);
});

test.each([
  ["A", draftSite("A", { placeId: OTHER_HOME })],
  ["A", draftSite("B", { placeId: OTHER_HOME, isDefault: false })],
  ["", draftSite("B", { placeId: OTHER_HOME })],
  ["", draftWithdrawal(0)],
])("the default site A becomes %p after %j", (expected, draft) => {
  expect(buildLogbook([draftSite("A"), draft]).defaultSite).toBe(expected);
});

test.each([
  [
    "a replaced sensor goes home",
    [draftMove(1, "van", 10), draftMove(2, "van", 20)],
    HOME,
  ],
  [
    "a replaced sensor can go on standby",
    [draftMove(1, "van", 10), draftMove(2, "van", 20, "standby")],
    STANDBY,
  ],
  [
    "a swapped sensor goes where the other came from",
    [draftMove(2, HOME, 10, "swap")],
    OTHER_HOME,
  ],
  [
    "a replaced sensor takes the home that the other leaves",
    [draftMove(1, "van", 10), draftMove(2, HOME, 20), draftMove(2, "van", 30)],
    HOME,
  ],
  [
    "a sensor that has left is not displaced",
    [draftMove(1, "van", 10), draftMove(2, HOME, 20)],
    "van",
  ],
  [
    "a move to the sensor's present place does nothing",
    [draftMove(1, HOME, 10, "standby")],
    HOME,
  ],
  [
    "of two moves with one date, the later entry applies",
    [draftMove(1, "van", 10), draftMove(1, "room", 10)],
    "room",
  ],
  [
    "a removed sensor goes home",
    [draftMove(1, "van", 10), draftRemoval("van", 20, "home")],
    HOME,
  ],
  [
    "a removed sensor can go on standby",
    [draftMove(1, "van", 10), draftRemoval("van", 20, "standby")],
    STANDBY,
  ],
  [
    "a removal from a place that the sensor has left does nothing",
    [draftMove(1, "van", 10), draftRemoval(HOME, 20, "standby")],
    "van",
  ],
  [
    "an occupied standby place is skipped",
    [draftMove(2, STANDBY, 10), draftRemoval(HOME, 20, "standby")],
    "sensor:1:2",
  ],
])("moves: %s", (_rule, drafts, expected) => {
  expect(getLatestPlaceId(buildLogbook(drafts), 1)).toBe(expected);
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

test("the last change of a place is the first moment after its time not in use", () => {
  expect(getLastChangeTime(buildPlace([draftNotInUse(10, 20)]))).toBe(21);
});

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
});

test.each([
  [1, draftLimit(8, 10), { isShared: false, isInterlinked: false }],
  [1, draftMove(2, "van", 10), { isShared: false, isInterlinked: false }],
  [1, draftMove(1, "van", 10), { isShared: true, isInterlinked: true }],
  [1, draftMove(2, HOME, 10), { isShared: true, isInterlinked: true }],
  [
    1,
    draftRemoval(HOME, 10, "standby"),
    { isShared: true, isInterlinked: true },
  ],
  [1, IMPORT, { isShared: true, isInterlinked: true }],
  [9, IMPORT, { isShared: true, isInterlinked: false }],
])("for sensor %p, %j gives %j", (sensorId, draft, expected) => {
  const logbook = buildLogbook([draft]);
  expect({
    isShared: hasSharedPlace(logbook, sensorId),
    isInterlinked: isDeviceInterlinked(logbook, sensorId),
  }).toEqual(expected);
});

test("mapping sensor ids keeps a standby place apart from its home", () => {
  expect(
    mapSensorIds({ placeId: STANDBY, sensorId: 2 }, (id) => id + 10),
  ).toEqual({ placeId: "sensor:11:1", sensorId: 12 });
});
