import { HOUR_SECONDS } from "@/constants/time";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  addLogger,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const DOWNLOAD_TIME = hoursAgo(9);
const LAST_READING_END = DOWNLOAD_TIME + 300;

let app;
let sensor;
let fridge;

beforeEach(async () => {
  ({ app, sensor, fridge } = await launchFridgeDay([], {
    rows: buildRows(daysAgo(1), DOWNLOAD_TIME),
    downloadedAt: DOWNLOAD_TIME,
  }));
});

const buildHourlyRows = (from, episodes = []) =>
  buildRows(from, START_TIME, episodes, { stepSeconds: HOUR_SECONDS });
const readReasons = async () => (await fridge.readVerdict()).reasons;

async function putHourlyLogger(time) {
  const rows = buildHourlyRows(daysAgo(1));
  await fridge.putSensor(await addLogger(app, { name: "Spare", rows }), time);
}

describe("after a five-minute log,", () => {
  test("an hourly logger does not excuse records that were not downloaded", async () => {
    await putHourlyLogger(hoursAgo(6));
    expect(await readReasons()).toMatchObject([
      { type: "notDownloaded", from: LAST_READING_END, to: hoursAgo(6) - 1 },
    ]);
  });

  test("an hourly logger does not excuse time without a sensor", async () => {
    await fridge.removeSensor(sensor, LAST_READING_END);
    await putHourlyLogger(hoursAgo(6));
    expect(await readReasons()).toMatchObject([
      { type: "noSensor", from: LAST_READING_END, to: hoursAgo(6) - 1 },
    ]);
  });

  test("an hourly file does not excuse the time before its start", async () => {
    const lines = buildLogLines(buildHourlyRows(hoursAgo(6)));
    await importFile(app, lines, [fridge.id]);
    expect(await readReasons()).toMatchObject([
      { type: "notDownloaded", from: LAST_READING_END, to: hoursAgo(6) - 1 },
    ]);
  });

  test("an hourly logger does not excuse the time before its log begins", async () => {
    const rows = buildHourlyRows(hoursAgo(6));
    const spare = await addLogger(app, { name: "Spare", rows });
    await fridge.putSensor(spare, LAST_READING_END);
    expect(await readReasons()).toMatchObject([
      { type: "beforeLog", from: LAST_READING_END, to: hoursAgo(6) - 1 },
    ]);
  });

  test("an hourly file does not excuse its own gap", async () => {
    const rows = buildHourlyRows(daysAgo(1), [[hoursAgo(15), hoursAgo(6)]]);
    await importFile(app, buildLogLines(rows), [fridge.id]);
    expect(await readReasons()).toMatchObject([
      { type: "gap", from: LAST_READING_END, to: hoursAgo(6) - 1 },
    ]);
  });

  test.each([
    [1200, "inRange"],
    [1201, "incomplete"],
  ])(
    "a change to an hourly logger %p s later is %s",
    async (delaySeconds, expected) => {
      await putHourlyLogger(DOWNLOAD_TIME + delaySeconds);
      expect((await fridge.readVerdict()).status).toBe(expected);
    },
  );
});

describe("a five-minute file in the gap of an hourly log", () => {
  const LAST_RECORD_TIME = hoursAgo(16);
  let hourlyFridge;

  beforeEach(async () => {
    ({ home: hourlyFridge } = await addLogger(app, {
      name: "Hourly",
      rows: buildHourlyRows(daysAgo(1), [[LAST_RECORD_TIME + 1, hoursAgo(6)]]),
      limits: FRIDGE_LIMITS,
    }));
  });

  test("leaves the rest of the gap unknown", async () => {
    const rows = buildRows(LAST_RECORD_TIME, hoursAgo(9));
    await importFile(app, buildLogLines(rows), [hourlyFridge.id]);
    expect((await hourlyFridge.readVerdict()).reasons).toMatchObject([
      { type: "gap", from: hoursAgo(9) + 300, to: hoursAgo(6) - 1 },
    ]);
  });

  test.each([
    [14, "outOfRange"],
    [5, "inRange"],
  ])(
    "with %p °C just after the log's last record is %s",
    async (celsius, expected) => {
      const rows = buildRows(hoursAgo(20), hoursAgo(5), [
        [LAST_RECORD_TIME + 600, LAST_RECORD_TIME + 3000, celsius],
      ]);
      await importFile(app, buildLogLines(rows), [hourlyFridge.id]);
      expect((await hourlyFridge.readVerdict()).status).toBe(expected);
    },
  );
});

test("a report does not call the time of a sensor without a log not downloaded", async () => {
  const beacon = await addLogger(app, { name: "Beacon", downloadedAt: null });
  await accessHistory(app.core, beacon.id).addSpotRows([[START_TIME, 5, 50]]);
  await fridge.putSensor(beacon, LAST_READING_END);
  const { text } = await printReport(app, { placeIds: [fridge.id] });
  expect(text).toContain("Only spot readings.");
  expect(text).not.toContain("Not downloaded.");
});

test("a logger that also has spot readings is still not downloaded", async () => {
  await accessHistory(app.core, sensor.id).addSpotRows([[START_TIME, 5, 50]]);
  expect(await readReasons()).toMatchObject([{ type: "notDownloaded" }]);
});

test("a replaced hourly log is not taken as stopped by its successor's interval", async () => {
  const { home } = await addLogger(app, {
    name: "Hourly",
    rows: buildRows(daysAgo(1), hoursAgo(20), [], {
      stepSeconds: HOUR_SECONDS,
    }),
    downloadedAt: hoursAgo(18.5),
  });
  await home.putSensor(sensor, hoursAgo(12));
  expect((await home.readVerdict()).reasons).toMatchObject([
    { type: "notDownloaded", from: hoursAgo(19), to: hoursAgo(12) - 1 },
  ]);
});

test("a file's row just after the newest record keeps the allowance after a download", async () => {
  const rows = buildRows(daysAgo(2) + 20, DOWNLOAD_TIME + 20);
  await importFile(app, buildLogLines(rows), [fridge.id]);
  const period = { from: daysAgo(1), to: DOWNLOAD_TIME + HOUR_SECONDS };
  expect((await fridge.readVerdict(period)).reasons).toEqual([]);
});
