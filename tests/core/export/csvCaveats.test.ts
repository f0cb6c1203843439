import { ALL_CSV_COLUMNS } from "@/constants/export";
import { ALL_TIME, DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { readCaveats } from "@/service/export/csvCaveats";
import {
  mergeExcludedRecords,
  mergeUnnumberedRecords,
} from "@/service/log/unnumbered/mergeUnnumberedRecords";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import {
  accessPlace,
  buildRows,
  daysAgo,
  FRIDGE_LIMITS,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import {
  downloadAfter,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

async function exportFile({ app, fridge, span }, spreadsheet = null) {
  await app.core.csv.shareCsv(
    {
      placeIds: [fridge.id],
      span,
      unit: "C",
      columns: ALL_CSV_COLUMNS,
      spreadsheet,
    },
    createTaskControl(),
  );
  return app.files.sharedFiles.at(-1);
}

async function exportDistinctLastCells(scenario) {
  const { text } = await exportFile(scenario, { decimalSeparator: "," });
  const lines = text.trimEnd().split("\r\n");
  return [...new Set(lines.map((line) => line.split(";").at(-1)))];
}

describe("a period between misdated records and their true times", () => {
  let scenario;

  beforeEach(async () => {
    const errorSeconds = 3 * DAY_SECONDS;
    const app = await launchWithLogger({ family: "kbeacon" });
    await downloadAfter(app, 4 * HOUR_SECONDS);
    const records = app.device
      .listRetainedRecords()
      .map(({ trueTime, row }) => ({
        ...convertRowToRecord(row),
        timestamp: trueTime + errorSeconds,
        clockShift: trueTime + errorSeconds - row[0],
      }));
    await app.core.registry.updateHistory(app.getStoredSensor().id, (sql) =>
      mergeUnnumberedRecords(sql, app.getStoredSensor().id, records),
    );
    await app.core.jobs.runAllQueues();
    await downloadAfter(app, DAY_SECONDS);
    const fridge = accessPlace(app, app.getPlace().id);
    await fridge.setLimits(FRIDGE_LIMITS);
    const from = START_TIME + 12 * HOUR_SECONDS;
    scenario = { app, fridge, span: { from, to: from + HOUR_SECONDS } };
  });

  test("has no unknown time", async () => {
    const { reasons } = await scenario.fridge.readVerdict(scenario.span);
    expect(reasons).toEqual([]);
  });

  test("has no mark in the name of its standard CSV", async () => {
    expect((await exportFile(scenario)).fileName).toMatch(/\d\.csv$/);
  });

  test("has no caveat column for spreadsheets", async () => {
    expect(await exportDistinctLastCells(scenario)).not.toContain("caveat");
  });
});

describe("a gap with a record set aside that an imported file fills", () => {
  let scenario;

  beforeEach(async () => {
    const span = { from: hoursAgo(10), to: hoursAgo(5) - 1 };
    const { app, sensor, fridge } = await launchFridgeDay([
      [span.from, span.to, undefined],
    ]);
    const record = {
      ...convertRowToRecord([hoursAgo(6), 15, 50]),
      reason: "conflict",
      receivedBy: hoursAgo(6),
    };
    await app.core.registry.updateSensors((sql) =>
      mergeExcludedRecords(sql, sensor.id, [record]),
    );
    const lines = buildLogLines(buildRows(span.from, span.to));
    await importFile(app, lines, [fridge.id]);
    scenario = { app, fridge, span };
  });

  test("is Incomplete", async () => {
    expect(await scenario.fridge.readVerdict(scenario.span)).toMatchObject({
      status: "incomplete",
      reasons: [{ type: "setAside" }],
    });
  });

  test("has a mark in the name of its standard CSV", async () => {
    expect((await exportFile(scenario)).fileName).toMatch(/\.unverified\.csv$/);
  });

  test("has the file's rows marked for spreadsheets", async () => {
    expect(await exportDistinctLastCells(scenario)).toEqual([
      "caveat",
      "recordsSetAside",
      "",
    ]);
  });
});

test.each([
  [
    "a log that left before a doubtful time",
    { to: hoursAgo(5) },
    "uncertainSpans",
  ],
  [
    "a log that left before records were set aside",
    { to: hoursAgo(5) },
    "setAsideSpans",
  ],
  ["a file within a log's doubtful time", { kind: "file" }, "uncertainSpans"],
  [
    "spot readings outside the period",
    { kind: "spot", to: daysAgo(2) },
    "uncertainSpans",
  ],
])("there is no caveat for %s", async (_source, sourceFields, evidenceKey) => {
  const { app, fridge } = await launchFridgeDay();
  const evidence = {
    uncertainSpans: [],
    setAsideSpans: [],
    [evidenceKey]: [{ from: hoursAgo(2), to: hoursAgo(1) }],
  };
  const caveats = await app.core.placeReader.readRecords(
    fridge.id,
    ALL_TIME,
    (sql, { state, sources }) =>
      readCaveats(sql, state, evidence, { ...sources[0], ...sourceFields }),
  );
  expect(caveats).toEqual([]);
});
