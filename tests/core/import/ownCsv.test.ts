import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { addSpotReadings } from "@/service/history/spotReadings";
import { isOwnCsv } from "@/service/import/layout/ownCsv";
import { mergeExcludedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  exportCsv,
  importFile,
  previewFile,
} from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridge,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import {
  downloadAfter,
  interruptBattery,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { launchApp } from "@/tests/support/core/testApp";
import { inspectLog } from "@/tests/support/logFiles";
import { convertRowToRecord } from "@/tests/support/logs";
import { skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const STANDARD_HEADER =
  "timestamp_iso,device_name,device_id,temperature_C,humidity_pct,battery_pct";
const SPREADSHEET = { decimalSeparator: "," };

async function launchWithSpotReadings() {
  const { app, sensor, fridge } = await launchFridge([], { rows: [] });
  const records = buildRows(hoursAgo(2), hoursAgo(1)).map(convertRowToRecord);
  await app.core.registry.updateSensors((sql) =>
    addSpotReadings(sql, sensor.id, records),
  );
  return { app, fridge };
}

/** The first day is verified. The second precedes a flat battery, and is uncertain. */
async function launchWithUncertainTimes() {
  const app = await launchWithLogger({
    family: "pvvx",
    logIntervalS: HOUR_SECONDS,
  });
  await downloadAfter(app, DAY_SECONDS);
  skipTime(DAY_SECONDS);
  interruptBattery(app, 2 * DAY_SECONDS);
  await app.downloadHistory();
  return { app, fridge: app.getPlace() };
}

/** The record belongs to the day that ends one second after the row of 24 hours ago. */
async function launchWithSetAsideRecord() {
  const { app, sensor, fridge } = await launchFridge([], {
    rows: buildRows(daysAgo(3), hoursAgo(1), [], { stepSeconds: HOUR_SECONDS }),
  });
  const record = {
    ...convertRowToRecord([daysAgo(1) + 1, 5, 50]),
    reason: "conflict",
    receivedBy: daysAgo(1) + 1,
  };
  await app.core.registry.updateSensors((sql) =>
    mergeExcludedRecords(sql, sensor.id, [record]),
  );
  return { app, fridge };
}

async function exportFile({ app, fridge }, spreadsheet = null) {
  await exportCsv(app, fridge.id, spreadsheet);
  return app.files.sharedFiles.at(-1);
}

async function importOnNewPhone({ fileName, text }) {
  const app = await launchApp();
  const [{ placeId }] = await importFile(app, text, [{ name: "Copy" }], {
    name: fileName,
  });
  const copy = accessPlace(app, placeId);
  await copy.setLimits(FRIDGE_LIMITS);
  return { app, copy };
}

async function exportAndImport(source, spreadsheet = null) {
  return importOnNewPhone(await exportFile(source, spreadsheet));
}

async function exportLastColumn(app, placeId) {
  const lines = (await exportCsv(app, placeId, SPREADSHEET))
    .trimEnd()
    .split("\r\n");
  return lines.map((line) => line.split(";").at(-1));
}

describe.each([
  ["spot readings", launchWithSpotReadings, ["spotReading"]],
  ["uncertain times", launchWithUncertainTimes, ["", "uncertainTime"]],
  ["a record set aside", launchWithSetAsideRecord, ["", "recordsSetAside"]],
])("a history with %s", (_description, launchSource, expectedCaveats) => {
  test("keeps the standard header", async () => {
    const { app, fridge } = await launchSource();
    expect((await exportCsv(app, fridge.id)).split("\n")[0]).toBe(
      STANDARD_HEADER,
    );
  });

  test("marks the name of the standard CSV", async () => {
    expect((await exportFile(await launchSource())).fileName).toMatch(
      /\d\.unverified\.csv$/,
    );
  });

  test("keeps the name of the CSV for spreadsheets", async () => {
    expect(
      (await exportFile(await launchSource(), SPREADSHEET)).fileName,
    ).toMatch(/\d\.csv$/);
  });

  test("marks those rows for spreadsheets", async () => {
    const { app, fridge } = await launchSource();
    expect([...new Set(await exportLastColumn(app, fridge.id))]).toEqual([
      "caveat",
      ...expectedCaveats,
    ]);
  });

  test.each([
    ["standard", null],
    ["spreadsheet", SPREADSHEET],
  ])(
    "is Incomplete when its %s CSV is imported",
    async (_form, spreadsheet) => {
      const { copy } = await exportAndImport(await launchSource(), spreadsheet);
      expect(await copy.readVerdict()).toMatchObject({
        status: "incomplete",
        reasons: [{ type: "unverifiedFile" }],
      });
    },
  );
});

test("the row before the span of a record set aside is marked too", async () => {
  const { app, fridge } = await launchWithSetAsideRecord();
  const cells = await exportLastColumn(app, fridge.id);
  expect(cells.filter((cell) => cell === "recordsSetAside")).toHaveLength(25);
});

test.each([
  ["standard", null],
  ["spreadsheet", SPREADSHEET],
])(
  "a verified log stays In range through its %s CSV",
  async (_form, spreadsheet) => {
    const { copy } = await exportAndImport(
      await launchFridgeDay(),
      spreadsheet,
    );
    expect((await copy.readVerdict()).status).toBe("inRange");
  },
);

test("an excursion stays Out of range through the standard CSV", async () => {
  const { copy } = await exportAndImport(
    await launchFridgeDay([[hoursAgo(5), hoursAgo(4), 12]]),
  );
  expect((await copy.readVerdict()).status).toBe("outOfRange");
});

describe("an imported unverified CSV", () => {
  let app;
  let copy;

  beforeEach(async () => {
    ({ app, copy } = await exportAndImport(await launchWithSpotReadings()));
  });

  test("is marked when it is exported in the standard form", async () => {
    expect((await exportFile({ app, fridge: copy })).fileName).toMatch(
      /\.unverified\.csv$/,
    );
  });

  test("is marked when it is exported for spreadsheets", async () => {
    expect([...new Set(await exportLastColumn(app, copy.id))]).toEqual([
      "caveat",
      "unverifiedFile",
    ]);
  });

  test("stays Incomplete on a phone that restores the backup", async () => {
    const other = await launchApp();
    await restoreText(other, await createBackup(app));
    expect((await accessPlace(other, copy.id).readVerdict()).status).toBe(
      "incomplete",
    );
  });
});

describe("a partial CSV that fills a gap in a log", () => {
  const GAP = { from: hoursAgo(10), to: hoursAgo(5) - 1 };
  let sensor;
  let fridge;

  beforeEach(async () => {
    const source = await launchFridgeDay();
    const text = await exportCsv(source.app, source.fridge.id);
    const target = await launchFridgeDay([[GAP.from, GAP.to, undefined]]);
    ({ sensor, fridge } = target);
    await importFile(target.app, text, [fridge.id], {
      name: "Fridge.partial.csv",
    });
  });

  test("leaves only that time unverified", async () => {
    expect((await fridge.readVerdict()).reasons).toMatchObject([
      { ...GAP, type: "unverifiedFile" },
    ]);
  });

  test("yields to the log when that arrives", async () => {
    await sensor.insertRows(buildRows(GAP.from, GAP.to));
    expect((await fridge.readVerdict()).status).toBe("inRange");
  });
});

async function readIsUnverified(name, header = STANDARD_HEADER) {
  const lines = [header, "2026-01-20T10:00:00Z,Van,A1,4.50,,"];
  const { preview } = await previewFile(await launchApp(), lines, { name });
  return preview.isUnverified;
}

test.each([
  ["Van_2026-01-20_2026-01-21.csv", false],
  ["Van_2026-01-20_2026-01-21.unverified.csv", true],
  ["Van_2026-01-20_2026-01-21.partial.csv", true],
  ["Van_2026_01_20_2026_01_21_unverified.csv", true],
  ["Van.unverified (1).csv", true],
  ["Van.unverified_2.csv", true],
  ["Van.partial - Copy.csv.txt", true],
  ["VAN.UNVERIFIED.CSV", true],
  ["Unverified stock_2026-01-20_2026-01-21.csv", false],
  ["Van 2 partial load_2026-01-20_2026-01-21.csv", false],
  ["Van.partially loaded.csv", false],
])("a file named %p is unverified: %p", async (name, expected) => {
  expect(await readIsUnverified(name)).toBe(expected);
});

test("a caveat column makes a renamed file unverified", async () => {
  const header =
    "TIMESTAMP_LOCAL,DEVICE_NAME,DEVICE_ID,TEMPERATURE_C,HUMIDITY_PCT,CAVEAT";
  expect(await readIsUnverified("Van.csv", header)).toBe(true);
});

test("places that are named by numbers stay apart without a question", async () => {
  const lines = [
    STANDARD_HEADER,
    "2026-01-20T10:00:00Z,1.2,A1,4.50,,",
    "2026-01-20T10:05:00Z,1.3,A1,4.50,,",
  ];
  expect(await inspectLog(lines)).toMatchObject({
    questions: [],
    channels: [
      { deviceLabels: ["1.2", "A1"] },
      { deviceLabels: ["1.3", "A1"] },
    ],
  });
});

test("a constant highest value is not taken for a limit", async () => {
  const { channels } = await inspectLog([
    `${STANDARD_HEADER},temperature_max_C`,
    "2026-01-20T10:00:00Z,Van,A1,4.50,,,9.00",
    "2026-01-20T11:00:00Z,Van,A1,4.60,,,9.00",
  ]);
  expect(channels).toMatchObject([{ maxTemperature: 900 }]);
});

test.each([
  ["timestamp_iso,device_name,device_id", true],
  ["timestamp_local,device_name,device_id", true],
  ["timestamp_iso,device_name", false],
  ["time,device_name,device_id", false],
])("the columns %p are Dewline's own: %p", (header, expected) => {
  expect(isOwnCsv(header.split(","))).toBe(expected);
});
