import { NO_LIMITS } from "@/constants/limits";
import { buildCheck } from "@/service/round/buildCheck";
import { FRIDGE_LIMITS } from "@/tests/support/core/placeFixtures";

const READING = { temperature: 500, humidity: 5000 };

/** By default, the stored records and the present reading of a 2 to 8 °C fridge are in range. */
function checkFridge({
  reading = READING,
  source = "log",
  longestExcursions = [],
  temperature = { min: 400, max: 600 },
  ...verdict
} = {}) {
  const figures = {
    limits: { ...NO_LIMITS, ...FRIDGE_LIMITS },
    temperature,
    humidity: null,
    status: "inRange",
  };
  return buildCheck(
    {
      figures,
      longestExcursions,
      verdict: {
        reasons: [],
        spotExceedances: [],
        judgedQuantities: ["temperature", "humidity"],
        ...verdict,
      },
    },
    { reading, source },
  );
}

test.each([
  [
    { temperature: 700, humidity: 5000 },
    { min: 400, max: 700 },
    { min: 5000, max: 5000 },
  ],
  [null, { min: 400, max: 600 }, null],
])(
  "the present reading %j gives the extremes %j and %j",
  (reading, temperature, humidity) => {
    expect(checkFridge({ reading }).figures).toMatchObject({
      temperature,
      humidity,
      status: "inRange",
    });
  },
);

test.each([
  [
    "the present reading, before an excursion",
    {
      reading: { ...READING, temperature: 100 },
      longestExcursions: [{ kind: "temperatureHigh" }],
    },
  ],
  [
    "an excursion, before a spot reading",
    {
      longestExcursions: [{ kind: "temperatureLow" }],
      spotExceedances: [{ kind: "temperatureHigh" }],
    },
  ],
  ["a spot reading", { spotExceedances: [{ kind: "temperatureLow" }] }],
])("a check is out of range by the limit of %s", (_description, options) => {
  expect(checkFridge(options)).toMatchObject({
    exceededLimit: "temperatureLow",
    figures: { status: "outOfRange" },
  });
});

test.each([
  ["spot", "incomplete"],
  ["log", "inRange"],
])(
  "a %s readout whose present reading lacks a limited quantity is %s",
  (source, expected) => {
    const reading = { ...READING, humidity: null };
    expect(checkFridge({ source, reading }).figures.status).toBe(expected);
  },
);

describe("with overlapping reasons", () => {
  const reasons = [
    { type: "uncertainTime", from: 0, to: 99 },
    { type: "setAside", from: 50, to: 149 },
    { type: "uncertainTime", from: 200, to: 299 },
    { type: "gap", from: 300, to: 399 },
  ];

  test("each unknown second counts once", () => {
    expect(checkFridge({ reasons }).unknownSeconds).toBe(350);
  });

  test("a check names the newest doubt of each kind", () => {
    expect(checkFridge({ reasons }).doubts).toEqual({
      uncertainSpans: [{ from: 200, to: 299 }],
      setAsideSpans: [{ from: 50, to: 149 }],
    });
  });
});

test("a check with neither a new record nor a present reading is incomplete", () => {
  expect(checkFridge({ reading: null, temperature: null }).figures.status).toBe(
    "incomplete",
  );
});
