import fc from "fast-check";
import {
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { createLocalization } from "@/tests/support/localization";
import { buildLogFromTemperatures, repeatValue } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildPanelGeometry } from "@/utils/chart/panelGeometry";
import { buildPolylines } from "@/utils/chart/polylines";
import { buildTimeTicks } from "@/utils/chart/timeTicks";
import { transformSpan } from "@/utils/chart/viewport";
import { computeSteps } from "@/utils/number/percentile";

registerVirtualTime();

const PLOT_HEIGHT = 100;

async function readViewOf(temperatures, stepSeconds, limits) {
  const { sensor } = await launchWithHistory({
    rows: buildLogFromTemperatures(temperatures, START_TIME, stepSeconds),
    limits,
  });
  return sensor.readView();
}

function buildGeometry(view) {
  return buildPanelGeometry(
    view,
    "temperature",
    { span: view.span, width: 300, height: PLOT_HEIGHT },
    createLocalization().formatter,
  );
}

test.each([
  [625, [2, 2, 5, 8, 8, 8, 8]],
  [829, [...repeatValue(5, 18), ...repeatValue(14, 6)]],
  [476, [...repeatValue(5, 23), -5]],
])(
  "mean kinetic temperature reproduces the published %p hundredths",
  async (expected, temperatures) => {
    expect(
      Math.round(
        (await readViewOf(temperatures, 3600)).statistics
          .meanKineticTemperature,
      ),
    ).toBe(expected);
  },
);

test("the mean weighs each reading by its duration", async () => {
  const { sensor } = await launchWithHistory({
    rows: [
      [START_TIME - 500, 10, 50],
      [START_TIME - 200, 0, 50],
      [START_TIME - 100, 0, 50],
      [START_TIME, 0, 50],
    ],
  });
  expect((await sensor.readView()).statistics.temperature.mean).toBe(500);
});

test("one 15 °C reading in a year at 5 °C is drawn on All", async () => {
  const view = await readViewOf(repeatValue(5, 17_520).with(9001, 15), 1800);
  expect(
    buildPolylines(view, "temperature")
      .flat()
      .map(([, value]) => value),
  ).toContain(1500);
});

test.each([
  ["an outage", repeatValue(undefined, 10)],
  ["a missing value", [null]],
])("the line breaks at %s", async (_description, hole) => {
  const view = await readViewOf([
    ...repeatValue(5, 50),
    ...hole,
    ...repeatValue(5, 50),
  ]);
  expect(
    buildPolylines(view, "temperature").map((points) => points.length),
  ).toEqual([50, 50]);
});

test("a step of exactly the gap length is not a gap", async () => {
  const view = await readViewOf([
    ...repeatValue(5, 50),
    ...repeatValue(undefined, 3),
    ...repeatValue(5, 50),
  ]);
  expect(view.coverage).toBe(1);
});

test("a lone reading is a dot", async () => {
  const view = await readViewOf([
    ...repeatValue(5, 60),
    ...repeatValue(undefined, 10),
    6,
  ]);
  expect(buildGeometry(view).dotPath.match(/M/g)).toHaveLength(1);
});

test("both limits are in view when the data lies between them", async () => {
  const { getY } = buildGeometry(
    await readViewOf([4, 5, 4], 300, {
      temperatureLow: 200,
      temperatureHigh: 800,
    }),
  );
  expect([getY(800) > 0, getY(200) < PLOT_HEIGHT]).toEqual([true, true]);
});

test("an empty span has no statistics", async () => {
  const { sensor } = await launchWithHistory({ rows: [[START_TIME, 5, 50]] });
  expect(await sensor.readView({ from: 2e9, to: 2e9 + 60 })).toMatchObject({
    coverage: null,
    statistics: { temperature: null, meanKineticTemperature: null },
  });
});

test("the cursor resolves to the nearest stored record", async () => {
  const { app, sensor } = await launchWithHistory({
    rows: buildLogFromTemperatures([1, 2, 3], START_TIME),
  });
  const record = await app.core.history.readNearestRecord(
    sensor.placeId,
    sensor.getHistory().span,
    START_TIME - 160,
  );
  expect(record).toMatchObject({
    timestamp: START_TIME - 300,
    temperature: 200,
  });
});

describe("transformSpan", () => {
  const bounds = { fullSpan: { from: 0, to: 1000 }, minSpanSeconds: 100 };

  test("zooming keeps the time under the fingers", () => {
    expect(
      transformSpan(
        bounds.fullSpan,
        { scale: 2, fromFraction: 0.8, toFraction: 0.8 },
        bounds,
      ),
    ).toEqual({ from: 400, to: 900 });
  });

  test("panning stops at the end of the history", () => {
    expect(
      transformSpan(
        { from: 700, to: 900 },
        { scale: 1, fromFraction: 1, toFraction: 0 },
        bounds,
      ),
    ).toEqual({ from: 800, to: 1000 });
  });
});

describe("the time axis", () => {
  const { formatter } = createLocalization();
  const ticksArbitrary = fc
    .record({
      from: fc.integer({ min: START_TIME, max: START_TIME + 365 * 86_400 }),
      hourCount: fc.oneof(
        fc.integer({ min: 25, max: 300 }),
        fc.integer({ min: 300, max: 90_000 }),
      ),
      width: fc.integer({ min: 200, max: 650 }),
    })
    .map(({ from, hourCount, width }) =>
      buildTimeTicks({ from, to: from + hourCount * 3600 }, width, formatter),
    );

  test("of a week that starts in the morning is labelled with its days", () => {
    const from = Date.parse("2027-01-02T01:20:00Z") / 1000;
    const ticks = buildTimeTicks(
      { from, to: from + 7 * 86_400 },
      640,
      formatter,
    );
    expect(ticks.map(({ label }) => label)).toEqual(
      [3, 4, 5, 6, 7, 8, 9].map((day) => `${day} Jan`),
    );
  });

  test("of a two-minute span repeats no label", () => {
    const ticks = buildTimeTicks(
      { from: START_TIME, to: START_TIME + 120 },
      290,
      formatter,
    );
    expect(ticks.map(({ label }) => label)).toEqual([
      "19:50",
      "19:51",
      "19:52",
    ]);
  });

  test("of a span over a day long names a date", () => {
    const property = fc.property(ticksArbitrary, (ticks) => {
      expect(ticks.filter(({ label }) => !label.includes(":"))).not.toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  test("leaves room for each label", () => {
    const property = fc.property(ticksArbitrary, (ticks) => {
      expect(
        Math.min(...computeSteps(ticks.map(({ x }) => x))),
      ).toBeGreaterThanOrEqual(52);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
