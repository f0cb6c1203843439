import { BackupTotals, LINE_END } from "@/service/backup/BackupTotals";
import { LOGBOOK_SECTIONS } from "@/service/backup/logbookSections";
import { mergeDownloadState } from "@/service/backup/mergeDownloadState";
import { createRestoreProgress } from "@/service/backup/restoreProgress";
import { createVersion1Decoder } from "@/service/backup/version1Decoder";
import { readLogs } from "@/service/database/logs/log.queries";
import { NEW_JOB } from "@/service/download/newJob";
import { isLogComplete } from "@/service/log/receivedRanges";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import {
  EXCLUDED_RECORD_SECTION,
  UNNUMBERED_RECORD_SECTION,
} from "@/service/log/unnumbered/unnumberedSections";
import {
  createBackup,
  restoreText,
  updateChecksum,
} from "@/tests/support/core/backupFixtures";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildFlatLog, UNFINISHED } from "@/tests/support/core/logDescriptions";
import {
  accessPlace,
  buildRows,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { storeLogs } from "@/tests/support/core/storedLogs";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { buildLog, convertRowToRecord } from "@/tests/support/logs";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const ROWS = buildRows(hoursAgo(1), START_TIME);

async function restoreOnNewPhone(source) {
  const app = await launchApp();
  await restoreText(app, await createBackup(source));
  return app;
}

async function readAllPages(section, { sql, sensorId }) {
  const pages = [];
  let result = await section.readPage(sql, { sensorId }, null);
  while (result) {
    pages.push(result.page);
    result = await section.readPage(sql, { sensorId }, result.cursor);
  }
  return pages;
}

test.each(["gap", "uncertainTime"])(
  "a logbook's only entry, a note on a %s, is restored with its span",
  async (type) => {
    const { app, fridge } = await launchFridgeDay([], {
      rows: ROWS,
      limits: undefined,
    });
    const span = { from: hoursAgo(1), to: hoursAgo(0.5) };
    await fridge.addNote([{ type, ...span }]);
    const restored = accessPlace(await restoreOnNewPhone(app), fridge.id);
    expect(await restored.readItems()).toMatchObject([
      { entry: { type: "note" }, span },
    ]);
  },
);

test("a sensor is restored with all of its keys", async () => {
  const source = await launchApp();
  await registerDevice(source.core, DEVICE_ID, ["reference:F-001"]);
  const app = await restoreOnNewPhone(source);
  expect(app.getStoredSensor().keys.toSorted()).toEqual([
    DEVICE_ID,
    "reference:F-001",
  ]);
});

test.each([
  [null, null],
  [{ ...NEW_JOB, state: "failed" }, { state: "cancelled" }],
])(
  "the unfinished download %j is restored as %j",
  async (unfinishedJob, expected) => {
    const source = await launchApp();
    await registerDevice(source.core, DEVICE_ID, [], { unfinishedJob });
    expect((await restoreOnNewPhone(source)).getStoredSensor()).toMatchObject({
      unfinishedJob: expected,
    });
  },
);

test.each([
  [
    "keeps its cause if the latest log is unfinished",
    [{}, UNFINISHED],
    { state: "failed" },
  ],
  ["is finished if the latest log is complete", [UNFINISHED, {}], null],
])(
  "after a restore, this phone's failed download %s",
  async (_rule, [first, second], expected) => {
    const {
      storage: { registry },
      sensorId,
    } = await storeLogs(buildFlatLog(0, 5, first), buildFlatLog(50, 5, second));
    await registry.updateProfile(sensorId, {
      unfinishedJob: { ...NEW_JOB, state: "failed" },
    });
    await registry.updateSensors((sql) =>
      mergeDownloadState(sql, sensorId, false),
    );
    expect(registry.getSensor(sensorId)).toMatchObject({
      unfinishedJob: expected,
    });
  },
);

test("a restored log need not be downloaded again", async () => {
  const source = await launchWithSensor({ log: buildLog(5, START_TIME - 60) });
  await source.downloadHistory();
  const app = await restoreOnNewPhone(source);
  expect(
    (await readLogs(app.sql, app.getStoredSensor().id)).map(isLogComplete),
  ).toEqual([true]);
});

test("the unnumbered records around a dated segment are written without its rows", async () => {
  const stored = await storeLogs(buildFlatLog(0, 3));
  const times = [START_TIME - 900, START_TIME + 2100];
  await mergeUnnumberedRecords(
    stored.sql,
    stored.sensorId,
    times.map((time) => convertRowToRecord([time, 9, null])),
  );
  await stored.storage.jobs.runAllQueues();
  const pages = await readAllPages(UNNUMBERED_RECORD_SECTION, stored);
  expect(pages.flatMap(({ timestamps }) => timestamps)).toEqual(times);
});

test("an unnumbered record whose time is taken is written as a conflict", async () => {
  const stored = await storeLogs();
  for (const celsius of [5, 9])
    await mergeUnnumberedRecords(stored.sql, stored.sensorId, [
      convertRowToRecord([START_TIME, celsius, null]),
    ]);
  expect(await readAllPages(EXCLUDED_RECORD_SECTION, stored)).toMatchObject([
    [{ temperature: 900, reason: "conflict" }],
  ]);
});

test("the entries of all pages are counted", () => {
  const totals = new BackupTotals();
  const [section] = LOGBOOK_SECTIONS;
  for (const page of [[{}, {}], [{}]])
    totals.addLine(LINE_END, [{ type: "sharedPage", section, page }]);
  expect(totals.values.entryCount).toBe(3);
});

test("an impossible humidity of version 1 is restored as null", () => {
  const columns = {
    timestamps: [START_TIME],
    temperatures: [500],
    humidities: [65_535],
    batteryPercents: [null],
    clockShifts: [0],
  };
  const decodeLine = createVersion1Decoder();
  expect(
    decodeLine(JSON.stringify({ type: "records", columns })),
  ).toMatchObject([{ page: { temperatures: [500], humidities: [null] } }]);
});

test.each([
  [1, [0.05, 0.55, 0.55, 0.55, 1]],
  [2, [0.05, 0.25, 0.4, 0.55, 0.7]],
])(
  "the progress of a version %p restore passes through %j",
  (version, expected) => {
    const fractions = [];
    const progress = createRestoreProgress(version, (fraction) =>
      fractions.push(fraction),
    );
    progress.reportVerified(0.5);
    progress.reportRead(0.5);
    progress.reportDated(0.5);
    progress.reportDated(1);
    progress.reportRead(1);
    expect(fractions).toEqual(
      expected.map((fraction) => expect.closeTo(fraction)),
    );
  },
);

test("an entry with an unknown kind of limit is damage, although the checksum is right", async () => {
  const { app: source } = await launchFridgeDay();
  const text = await createBackup(source);
  const edited = updateChecksum(
    text.replace("temperatureHigh", "pressureHigh"),
  );
  await expect(restoreText(source, edited)).rejects.toMatchObject({
    code: "backupDamaged",
  });
});
