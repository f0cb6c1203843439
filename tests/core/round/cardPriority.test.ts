import { describeEntryStatus } from "@/components/round/entryAppearance";
import { NO_LIMITS } from "@/constants/limits";
import { ALL_TIME, DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { getLogRetentionSeconds } from "@/service/families/logRetention";
import { sortWorstFirst } from "@/service/round/entryOrder";
import { createLocalization } from "@/tests/support/localization";
import { isUnmonitored } from "@/utils/place/isUnmonitored";

const LIMITS = { ...NO_LIMITS, temperatureLow: 200, temperatureHigh: 800 };
const NO_DOUBTS = { uncertainSpans: [], setAsideSpans: [] };
const localization = createLocalization();

/** By default, the log was read and the present reading is in range. */
function buildVisit({ source = "log", temperature = 500, ...check } = {}) {
  return {
    readout: { source, reading: { temperature, humidity: null } },
    check: { doubts: NO_DOUBTS, longestExcursions: [], ...check },
  };
}

function buildEntry(status, alerts = [], visit = buildVisit()) {
  return { place: { limits: LIMITS }, status, alerts, visit };
}

function buildExcursionEntry(...durations) {
  const longestExcursions = durations.map((durationSeconds) => ({
    durationSeconds,
  }));
  return buildEntry("temperatureHigh", [], buildVisit({ longestExcursions }));
}

test("cards are sorted from the worst to the least urgent", () => {
  const expected = [
    buildEntry(
      "temperatureHigh",
      [],
      buildVisit({ source: "spot", temperature: 900 }),
    ),
    buildExcursionEntry(7200, 60),
    buildExcursionEntry(600),
    buildEntry("temperatureHigh", [], buildVisit({ source: "spot" })),
    buildEntry("notRead", [], null),
    buildEntry("idle", ["notHeard"], null),
    buildEntry(
      "incomplete",
      [],
      buildVisit({ doubts: { ...NO_DOUBTS, uncertainSpans: [ALL_TIME] } }),
    ),
    buildEntry("incomplete"),
    buildEntry("inRange", ["unnoted"]),
    buildEntry("inRange", ["downloadDue"]),
    buildEntry("inRange", ["calibrationDue"]),
    buildEntry("inRange", ["lowBattery"]),
    buildEntry("noLimits"),
    buildEntry("waiting", [], null),
    buildEntry("inRange"),
    buildEntry("notInUse", [], null),
  ];
  expect(sortWorstFirst(expected.toReversed())).toEqual(expected);
});

test("a live alarm of unknown length stands above a logged excursion", () => {
  const expected = [
    buildEntry("waiting", ["temperatureLow"], null),
    buildExcursionEntry(7200),
  ];
  expect(sortWorstFirst(expected.toReversed())).toEqual(expected);
});

test.each([
  ["inRange", [], "In range", "good"],
  ["inRangeNow", [], "Reading in range", "neutral"],
  ["noLimits", [], "No limits", "neutral"],
  ["incomplete", [], "Incomplete", "warning"],
  ["notRead", [], "Not read", "warning"],
  ["waiting", [], "Waiting", "neutral"],
  ["notInUse", [], "Not in use", "neutral"],
  ["temperatureHigh", [], "Was too warm", "alarm"],
  ["humidityLow", [], "Was too dry", "alarm"],
  ["temperatureHigh", ["temperatureHigh"], "Too warm", "alarm"],
  ["inRange", ["temperatureLow"], "Too cold", "alarm"],
  ["inRangeNow", ["humidityHigh"], "Too humid", "alarm"],
  ["noLimits", ["alarm"], "Alarm", "alarm"],
])(
  "a card that is %s with the alerts %j shows %p in the tone %s",
  (status, alerts, statusLabel, tone) => {
    expect(
      describeEntryStatus(buildEntry(status, alerts), localization),
    ).toMatchObject({ statusLabel, tone });
  },
);

test.each([
  [900, "Too warm"],
  [100, "Was too warm"],
])(
  "a warm card whose present reading is %p shows %p",
  (temperature, expected) => {
    const entry = buildEntry(
      "temperatureHigh",
      [],
      buildVisit({ temperature }),
    );
    expect(describeEntryStatus(entry, localization).statusLabel).toBe(expected);
  },
);

test.each([
  [{}, true],
  [{ isSpotData: true, lastCollectedAt: 20 }, true],
  [{ sensorId: 1 }, false],
  [{ notInUseSince: 30 }, false],
  [{ recordCount: 0 }, false],
  [{ limits: NO_LIMITS }, false],
])(
  "a place that lost its sensor and has %j stays in the round as unmonitored: %p",
  (fields, expected) => {
    const place = {
      sensorId: null,
      notInUseSince: null,
      recordCount: 1,
      span: { from: 20, to: 20 },
      isSpotData: false,
      lastCollectedAt: null,
      limits: LIMITS,
    };
    expect(isUnmonitored({ ...place, ...fields })).toBe(expected);
  },
);

describe("the time that a log can hold", () => {
  const HISTORY = { isSpotData: false, recordCount: 2, medianStepSeconds: 600 };

  test.each([
    ["atc", null, 20_859 * 600],
    ["bthome", null, 20_859 * 600],
    ["bluemaestro", "Tempo Disc", 6000 * 600],
    ["bluemaestro", "Tempo Disc T", 20_000 * 600],
    ["govee", "H5075", 20 * DAY_SECONDS],
    ["govee", "H5102", 20 * DAY_SECONDS],
    ["govee", "H5174", 20 * DAY_SECONDS],
    ["govee", "H5177", 30 * DAY_SECONDS],
    ["govee", "H5179", null],
    ["ruuvi", "RuuviTag", 3500 * 600],
    ["sensirion", "SHT43 DemoBoard", 32_000 * 600],
    ["switchbot", "Meter", 36 * DAY_SECONDS],
    ["switchbot", "Outdoor Meter", null],
    ["thermopro", "TP357", DAY_SECONDS],
    ["thermopro", "TP357S", 20 * DAY_SECONDS],
    ["xiaomi", "LYWSD02", 4650 * HOUR_SECONDS],
  ])(
    "for a %s %s with ten-minute records is %p s",
    (familyId, modelName, expected) => {
      expect(
        getLogRetentionSeconds({ familyId, modelName, history: HISTORY }),
      ).toBe(expected);
    },
  );

  test.each([{ isSpotData: true }, { recordCount: 1 }])(
    "is unknown when %j gives no logging interval",
    (fields) => {
      expect(
        getLogRetentionSeconds({
          familyId: "atc",
          history: { ...HISTORY, ...fields },
        }),
      ).toBeNull();
    },
  );
});
