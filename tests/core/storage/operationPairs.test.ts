import { cross } from "d3-array";
import { ALL_CSV_COLUMNS } from "@/constants/export";
import { HOUR_SECONDS } from "@/constants/time";
import { createBackup } from "@/tests/support/core/backupFixtures";
import {
  createTaskControl,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLogLines, importFile } from "@/tests/support/core/importFixtures";
import { createInputFile } from "@/tests/support/core/memoryFiles";
import {
  accessPlace,
  buildRows,
  hoursAgo,
} from "@/tests/support/core/placeFixtures";
import { buildFridge, runRound } from "@/tests/support/core/roundFixtures";
import { expectTrueHistory } from "@/tests/support/core/runningLogger";
import { launchApp } from "@/tests/support/core/testApp";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const PERIOD = { from: hoursAgo(4), to: hoursAgo(-1) };

/** Refusals that tell the user why, and change nothing. */
const REFUSAL_CODES = ["taskBusy", "connectionBusy", "emptyRange"];

const OVERLAP_STATEMENT_COUNT = 12;
const LONG_OPERATIONS = ["round", "backup", "restore", "import", "deletion"];

const OPERATIONS = {
  round: ({ app }) => app.facade.round.startRound(),
  backup: async ({ app }) => restoreOnNewPhone(await createBackup(app)),
  restore: ({ app, backup }) =>
    app.facade.backups.restoreBackup({
      file: createInputFile(Buffer.from(backup)),
    }),
  import: ({ app, fridge }) =>
    importFile(
      app,
      buildLogLines(buildRows(hoursAgo(3), hoursAgo(0), [], { celsius: 9 })),
      [fridge.id],
    ),
  deletion: ({ app, sensor }) => app.facade.sensors.deleteHistory(sensor.id),
  move: ({ fridge, sensor }) =>
    fridge.putSensor(sensor, hoursAgo(0.25), { destination: { name: "Van" } }),
  limit: ({ fridge }) =>
    fridge.setLimits({ temperatureHigh: 400 }, { from: hoursAgo(0.5) }),
  note: ({ fridge, excursions }) => fridge.addNote(excursions),
  report: ({ fridge }) => fridge.readReport(PERIOD),
  csv: ({ app, fridge }) =>
    app.facade.csv.shareCsv(
      {
        placeIds: [fridge.id],
        span: PERIOD,
        unit: "C",
        columns: ALL_CSV_COLUMNS,
        spreadsheet: null,
      },
      createTaskControl(),
    ),
};

async function restoreOnNewPhone(backup) {
  const app = await launchApp();
  await app.facade.backups.restoreBackup({
    file: createInputFile(Buffer.from(backup)),
  });
  return app;
}

async function launchSite() {
  const app = await runRound([buildFridge([5, 12, 5, 5, 12, 5])]);
  const fridge = accessPlace(app, app.getPlace().id);
  const site = {
    app,
    fridge,
    sensor: app.getStoredSensor(),
    excursions: await fridge.readExcursions(),
    backup: await createBackup(app),
  };
  skipTime(HOUR_SECONDS);
  return site;
}

/** Starts `second` once `first` has run a few statements. Resolves to the errors of both. */
async function runOverlapping(site, first, second) {
  let statementCount = 0;
  let startSecond;
  const secondResult = new Promise((resolve) => (startSecond = resolve)).then(
    () => second(site),
  );
  site.app.sqlFaults.beforeStatement = () => {
    if (++statementCount === OVERLAP_STATEMENT_COUNT) startSecond();
  };
  const results = await runUntilSettled(
    Promise.allSettled([first(site).finally(startSecond), secondResult]),
  );
  return results.flatMap(({ reason }) => reason ?? []);
}

async function readFindings(app) {
  const findings = {};
  for (const {
    id,
    name,
    recordCount,
  } of app.facade.places.current.getValue()) {
    const { status, excursionTotals } = await accessPlace(app, id).readVerdict(
      PERIOD,
    );
    findings[name] = { recordCount, status, excursionTotals };
  }
  return findings;
}

test.each(cross(Object.keys(OPERATIONS), LONG_OPERATIONS))(
  "%s during %s loses nothing, and gives what a new phone works out",
  async (second, first) => {
    const site = await launchSite();
    const { app } = site;

    const errors = await runOverlapping(
      site,
      OPERATIONS[first],
      OPERATIONS[second],
    );

    expect(errors.filter(({ code }) => !REFUSAL_CODES.includes(code))).toEqual(
      [],
    );
    const newPhone = await runUntilSettled(
      restoreOnNewPhone(await createBackup(app)),
    );
    expect(await readFindings(app)).toEqual(await readFindings(newPhone));
    await app.downloadHistory();
    await expectTrueHistory(app);
  },
);
