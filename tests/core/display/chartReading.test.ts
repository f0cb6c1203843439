import fc from "fast-check";
import { LIGHT_PALETTE } from "@/constants/palette";
import { addSpotReadings } from "@/service/history/spotReadings";
import { writeRecords } from "@/service/history/writeRecords";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { createLocalization } from "@/tests/support/localization";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";
import { buildComparisonPanel } from "@/utils/chart/comparisonPanel";
import { alignCursorRecords } from "@/utils/chart/cursorRecords";
import { snapCursor } from "@/utils/chart/cursorSnap";
import { listDayPages } from "@/utils/chart/dayPages";
import { buildHistoryPanels } from "@/utils/chart/historyPanels";
import {
  buildPanelGeometry,
  createTimeScale,
} from "@/utils/chart/panelGeometry";
import { buildPolylines, buildRangeOutlines } from "@/utils/chart/polylines";
import {
  describeFigures,
  describeRecordTime,
  describeRecordValue,
} from "@/utils/chart/readingText";
import { describeNoteRequest } from "@/utils/format/excursionText";
import { splitIntoLocalDays } from "@/utils/time/timeSpan";

registerVirtualTime();

const localization = createLocalization();
const AXIS = { span: { from: daysAgo(10), to: START_TIME }, width: 286 };
const getX = createTimeScale(AXIS);

const buildSpike = (time, celsius) => [time, time + 1, celsius];

async function buildPanels(episodes, options) {
  const { fridge } = await launchFridge(episodes, options);
  return buildHistoryPanels(
    await fridge.readView(),
    AXIS,
    localization,
    LIGHT_PALETTE,
  );
}

describe("the cursor", () => {
  const SPIKE_TIME = daysAgo(4) + 900;

  test("snaps to a lone spike from any height nearby", async () => {
    const panels = await buildPanels([buildSpike(SPIKE_TIME, 15)]);
    const property = fc.property(
      fc.integer({ min: -5, max: 5 }),
      fc.integer({ min: 0, max: 160 }),
      (offset, y) => {
        expect(
          snapCursor(panels, AXIS, { x: getX(SPIKE_TIME) + offset, y }),
        ).toBe(SPIKE_TIME);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test("reaches each of several adjacent spikes at its tip", async () => {
    const spikes = [15, 9, -3, 14].map((celsius, index) =>
      buildSpike(SPIKE_TIME + index * 7200, celsius),
    );
    const panels = await buildPanels(spikes);
    expect(
      spikes.map(([time, , celsius]) =>
        snapCursor(panels, AXIS, {
          x: getX(time),
          y: panels[0].getY(celsius * 100),
        }),
      ),
    ).toEqual(spikes.map(([time]) => time));
  });

  test("snaps to a humidity spike in the lower panel", async () => {
    const rows = buildRows(daysAgo(10), START_TIME).map(([time, celsius]) => [
      time,
      celsius,
      time === SPIKE_TIME ? 90 : 50,
    ]);
    const panels = await buildPanels([], { rows });
    expect(snapCursor(panels, AXIS, { x: getX(SPIKE_TIME) + 4, y: 230 })).toBe(
      SPIKE_TIME,
    );
  });
});

test("a sensor without humidity has no humidity panel", async () => {
  const rows = buildRows(daysAgo(1), START_TIME, [], { humidity: null });
  const panels = await buildPanels([], { rows });
  expect(panels.map(({ quantity }) => quantity)).toEqual(["temperature"]);
});

async function readGeometry(place) {
  return buildPanelGeometry(
    await place.readView(),
    "temperature",
    { ...AXIS, height: 100 },
    localization.formatter,
  );
}

test("a spot reading beside a log is a dot outside its line", async () => {
  const { app, sensor, fridge } = await launchFridge();
  const { linePath } = await readGeometry(fridge);
  await app.core.registry.updateSensors((sql) =>
    addSpotReadings(sql, sensor.id, [
      convertRowToRecord([daysAgo(5) + 7, 5, 50]),
    ]),
  );
  expect(await readGeometry(fridge)).toMatchObject({
    linePath,
    spotPath: "M143.0,50.0h0.01",
  });
});

test("a span not in use is shaded", async () => {
  const { fridge } = await launchFridge();
  await fridge.applyChange({ type: "notInUse", from: daysAgo(5), to: null });
  expect((await readGeometry(fridge)).notInUsePath).toBe(
    "M143.0,0H286.0V100H143.0Z",
  );
});

describe("the highest value", () => {
  async function describeHighest(fridge) {
    const view = await fridge.readView();
    return describeFigures(
      "temperature",
      view.statistics.temperature,
      view,
      localization.formatter,
    ).at(-1);
  }

  test.each([
    [15.2, { text: "15.2", tone: "alarm" }],
    [8.04, { text: "8.04", tone: "alarm" }],
    [8, { text: "8.0" }],
  ])("%p °C with a limit of 8 °C is %j", async (celsius, expected) => {
    const { fridge } = await launchFridge([buildSpike(daysAgo(2), celsius)]);
    expect(await describeHighest(fridge)).toEqual(expected);
  });

  test("stays beyond the limit of its time when that is widened later", async () => {
    const { fridge } = await launchFridge([buildSpike(daysAgo(2), 15.2)]);
    await fridge.setLimits({ temperatureHigh: 2000 });
    expect((await describeHighest(fridge)).tone).toBe("alarm");
  });
});

describe("a log of hourly ranges", () => {
  async function launchWithRanges() {
    const { app, sensor, fridge } = await launchFridge([], { rows: [] });
    const records = [
      [3, 9],
      [4, 6],
    ].map(([low, high], index) => ({
      ...convertRowToRecord([hoursAgo(2 - index), low, 50]),
      high: { temperature: high * 100, humidity: 5000 },
    }));
    await app.core.registry.updateHistory(sensor.id, (sql) =>
      writeRecords(sql, sensor.id, records),
    );
    return {
      app,
      fridge,
      view: await fridge.readView({ from: hoursAgo(2), to: START_TIME }),
    };
  }

  test("is a band around each hour", async () => {
    const { view } = await launchWithRanges();
    const corners = [
      [2, 9],
      [1, 9],
      [1, 6],
      [0, 6],
      [0, 4],
      [1, 4],
      [1, 3],
      [2, 3],
      [2, 9],
    ];
    expect(buildRangeOutlines(view, "temperature")).toEqual([
      corners.map(([hours, celsius]) => [hoursAgo(hours), celsius * 100]),
    ]);
  });

  test("has no line of samples", async () => {
    const { view } = await launchWithRanges();
    expect(buildPolylines(view, "temperature")).toEqual([]);
  });

  test("gives the cursor both values of the hour under it", async () => {
    const { app, fridge, view } = await launchWithRanges();
    const record = await app.facade.history.readNearestRecord(
      fridge.id,
      view.span,
      hoursAgo(1) - 60,
    );
    expect(
      describeRecordValue("temperature", record, view, localization),
    ).toEqual({ text: "3.00 to 9.00\u00a0°C", tone: "alarm" });
  });
});

describe("a comparison", () => {
  test("shows no reading for a place that has a gap at the cursor", async () => {
    const { app, fridge } = await launchFridge([
      [hoursAgo(9), hoursAgo(7), undefined],
    ]);
    const shelf = await addLogger(app, {
      name: "Shelf",
      rows: buildRows(daysAgo(1) + 100, START_TIME),
    });
    const places = [fridge, shelf.home];
    const views = await Promise.all(
      places.map((place) => place.readView(AXIS.span)),
    );
    const readCursorTimes = async (time) => {
      const records = await Promise.all(
        places.map(({ id }) =>
          app.facade.history.readNearestRecord(id, AXIS.span, time),
        ),
      );
      return alignCursorRecords(records, views, time).records.map(
        (record) => record && record.timestamp - time,
      );
    };
    expect([
      await readCursorTimes(hoursAgo(12)),
      await readCursorTimes(hoursAgo(8)),
    ]).toEqual([
      [0, 100],
      [null, 100],
    ]);
  });

  test("keeps the letters of twelve equal lines apart on the narrowest phone", async () => {
    const { fridge } = await launchFridge();
    const views = new Array(12).fill(await fridge.readView());
    const { markers } = buildComparisonPanel(
      views,
      { ...AXIS, width: 216 },
      localization,
      LIGHT_PALETTE,
    );
    const distances = markers
      .slice(1)
      .map(({ x }, index) => x - markers[index].x);
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(16);
  });
});

test("pages of days hold each day once, across a clock change", () => {
  const span = { from: daysAgo(100), to: START_TIME };
  const view = {
    columns: [{ firstAt: span.from, lastAt: span.to }],
    spotColumns: [],
  };
  expect(
    listDayPages(view, 99).toReversed().flatMap(splitIntoLocalDays),
  ).toEqual(splitIntoLocalDays(span));
});

test.each(["excursions", "unnoted"])(
  "a note for several %s ranks a temperature peak above one of humidity",
  async (key) => {
    const rows = buildRows(daysAgo(1), START_TIME, [
      buildSpike(hoursAgo(20), 15),
    ]).map(([time, celsius]) => [time, celsius, time > hoursAgo(2) ? 95 : 50]);
    const { app, fridge } = await launchFridge([], {
      rows,
      limits: { ...FRIDGE_LIMITS, humidityHigh: 6000 },
    });
    const subjects = {
      excursions: await fridge.readExcursions(),
      unnoted: await app.facade.history.summarizeUnnoted(fridge.id, AXIS.span),
    };
    expect(
      describeNoteRequest({ [key]: subjects[key] }, localization).events,
    ).toMatchObject([
      { rank: "Longest", facts: "2 h · peak 95.00\u00a0%" },
      { rank: "Worst peak", facts: "5 min · peak 15.00\u00a0°C" },
    ]);
  },
);

test.each([
  ["a shifted record", { clockShift: 900 }, [], "time corrected"],
  ["a record that follows drift", { clockShift: 2 }, [], undefined],
  [
    "an hour's range from a right clock",
    { clockShift: -3600, high: { temperature: 600, humidity: null } },
    [],
    undefined,
  ],
  [
    "a shifted record in an uncertain span",
    { clockShift: 900 },
    [{ from: START_TIME, to: START_TIME }],
    "Uncertain times",
  ],
])(
  "the cursor's remark on the time of %s",
  (_description, fields, uncertainSpans, expected) => {
    const record = { ...convertRowToRecord([START_TIME, 5, null]), ...fields };
    const text = describeRecordTime(record, { uncertainSpans }, localization);
    expect(text.split(" · ")[1]).toBe(expected);
  },
);
