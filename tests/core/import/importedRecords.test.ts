import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { formatIsoTime } from "@/tests/support/logFiles";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";
import { suggestDestination } from "@/utils/place/importDestinations";

registerVirtualTime();

const VAN = { name: "Van" };

let app;

beforeEach(async () => {
  app = await launchApp();
});

/** Builds hourly rows that end now. */
function buildHourlyLines(names, rows) {
  return [
    `Time,${names}`,
    ...rows.map(
      (cells, index) =>
        `${formatIsoTime(hoursAgo(rows.length - 1 - index))},${cells}`,
    ),
  ];
}

async function readFileRecords({ placeId }) {
  const [{ sensorId }] =
    await app.facade.history.readDeletableHistories(placeId);
  return accessHistory(app.core, sensorId).readRecords();
}

async function readTemperatures(outcome) {
  return (await readFileRecords(outcome)).map(({ temperature }) => temperature);
}

test("an imported record has no battery level and no clock correction", async () => {
  const [van] = await importFile(
    app,
    buildHourlyLines("Temp (°C),Battery (%)", ["4.5,80"]),
    [VAN],
  );
  expect(await readFileRecords(van)).toEqual([
    {
      timestamp: START_TIME,
      temperature: 450,
      humidity: null,
      batteryPercent: null,
      clockShift: 0,
    },
  ]);
});

test.each([
  [
    "a failure between readings is a record",
    ["4.5", "#N/A", "5.5"],
    [450, null, 550],
  ],
  [
    "a temperature out of range is a failure",
    ["4.5", "999", "5.5"],
    [450, null, 550],
  ],
  ["a percentage is no failure", ["4.5", "45%", "5.5"], [450, 550]],
])("%s", async (_rule, cells, expected) => {
  const [van] = await importFile(app, buildHourlyLines("Temp (°C)", cells), [
    VAN,
  ]);
  expect(await readTemperatures(van)).toEqual(expected);
});

test("a failed humidity in a row of its own is no failed temperature", async () => {
  const lines = buildHourlyLines("Field,Value,Unit", [
    "temperature,4.5,°C",
    "dew point,NaN,°C",
    "temperature,5.5,°C",
  ]);
  const [van] = await importFile(app, lines, [VAN]);
  expect(await readTemperatures(van)).toEqual([450, 550]);
});

test("a failure concerns only its own column", async () => {
  const lines = buildHourlyLines("Temp 1 (°C),Temp 2 (°C)", [
    "4.5,6.5",
    "4.5,NaN",
    "4.5,6.5",
  ]);
  const places = await importFile(app, lines, [VAN, { name: "Room" }]);
  expect(await Promise.all(places.map(readTemperatures))).toEqual([
    [450, 450, 450],
    [650, null, 650],
  ]);
});

test("the outcome counts the readings of all batches", async () => {
  const rows = buildRows(daysAgo(28), START_TIME);
  expect(await importFile(app, buildLogLines(rows), [VAN])).toMatchObject([
    { recordCount: rows.length, addedRecordCount: rows.length },
  ]);
});

test("a range whose lowest value is an error is a failure", async () => {
  const lines = buildHourlyLines("Avg Temp (°C),Min Temp (°C),Max Temp (°C)", [
    "5,4.5,6",
    "5,NaN,6",
    "5,4.5,6",
  ]);
  const [van] = await importFile(app, lines, [VAN]);
  expect(await readTemperatures(van)).toEqual([450, null, 450]);
});

describe("where two sources of one place overlap", () => {
  async function readExtremes({ placeId }) {
    const { min, max } = (await accessPlace(app, placeId).readView()).statistics
      .temperature;
    return [min, max];
  }

  test("a file's first column applies", async () => {
    const lines = buildHourlyLines("Temp 1 (°C),Temp 2 (°C)", [
      "4.5,9.5",
      "4.5,9.5",
      ",6.5",
    ]);
    const [van] = await importFile(app, lines, [VAN, VAN]);
    expect(await readExtremes(van)).toEqual([450, 650]);
  });

  test("the earlier import applies", async () => {
    const [van] = await importFile(
      app,
      buildHourlyLines("Temp (°C)", ["4.5", "4.5"]),
      [VAN],
    );
    await importFile(
      app,
      buildHourlyLines("Temp (°C)", ["6.5", "9.5", "9.5"]),
      [van.placeId],
    );
    expect(await readExtremes(van)).toEqual([450, 650]);
  });
});

test("two columns go into two places that exist", async () => {
  const van = await addLogger(app, { name: "Van" });
  const room = await addLogger(app, { name: "Room" });
  const lines = buildHourlyLines("Temp 1 (°C),Temp 2 (°C)", ["4.5,20.5"]);
  expect(
    await importFile(app, lines, [van.home.id, room.home.id]),
  ).toMatchObject([
    { placeId: van.home.id, addedRecordCount: 1 },
    { placeId: room.home.id, addedRecordCount: 1 },
  ]);
});

test("a file fills time that has only spot readings", async () => {
  const { id, home } = await addLogger(app);
  await accessHistory(app.core, id).addSpotRows([[START_TIME, 5, 50]]);
  expect(
    await importFile(app, buildHourlyLines("Temp (°C)", ["4.5"]), [home.id]),
  ).toMatchObject([{ addedRecordCount: 1 }]);
});

describe("after a file's last row", () => {
  let van;

  beforeEach(async () => {
    const [{ placeId }] = await importFile(
      app,
      buildLogLines(buildRows(hoursAgo(1), START_TIME)),
      [VAN],
    );
    van = accessPlace(app, placeId);
    await van.setLimits(FRIDGE_LIMITS);
    skipTime(HOUR_SECONDS);
  });

  test.each([
    [299, "inRange"],
    [300, "incomplete"],
  ])("a period that goes on for %p s is %s", async (seconds, expected) => {
    const period = { from: hoursAgo(1), to: START_TIME + seconds };
    expect((await van.readVerdict(period)).status).toBe(expected);
  });

  test("the place counts as last read at that row", () => {
    expect(van.getOverview().lastDownloadAt).toBe(START_TIME);
  });
});

describe("the suggested destination of a device", () => {
  function suggestFor(
    deviceLabels,
    { origin = undefined, earlierPlaceIds = {} } = {},
  ) {
    const channel = { id: 0, deviceLabels };
    return suggestDestination(channel, {
      fileName: "export.csv",
      preview: { channels: [channel], earlierPlaceIds },
      places: [],
      origin,
    });
  }

  test.each([
    [["Van", "A1"], { name: "Van" }],
    [["x".repeat(61)], { name: "x".repeat(60) }],
    [["\u200b"], undefined],
  ])("with the labels %j is %j", (labels, expected) => {
    expect(suggestFor(labels)).toEqual(expected);
  });

  test("is the place that was open, before that of an earlier import", () => {
    expect(
      suggestFor([], {
        origin: { id: "open" },
        earlierPlaceIds: { 0: "earlier" },
      }),
    ).toBe("open");
  });
});

test("a marked CSV does not make another file's time unverified", async () => {
  const [{ placeId }] = await importFile(
    app,
    buildLogLines(buildRows(hoursAgo(2), hoursAgo(1) - 1)),
    [VAN],
  );
  const ownLines = [
    "timestamp_iso,device_name,device_id,temperature_C",
    ...buildRows(hoursAgo(1), START_TIME).map(
      ([time]) => `${formatIsoTime(time)},Van,A1,5.00`,
    ),
  ];
  await importFile(app, ownLines, [placeId], { name: "Van.unverified.csv" });
  const period = { from: hoursAgo(2), to: hoursAgo(0.5) };
  const { reasons } = await accessPlace(app, placeId).readVerdict(period);
  expect(reasons).toMatchObject([
    { type: "unverifiedFile", from: hoursAgo(1), to: period.to },
  ]);
});
