import { range } from "d3-array";
import { readLogs } from "@/service/database/logs/log.queries";
import { readExcludedPage } from "@/service/database/records/excludedRecord.queries";
import { readSensorRows } from "@/service/database/sensors/sensor.queries";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { repairSalvagedData } from "@/service/recovery/repairSalvagedData";
import { WITH_GAP } from "@/tests/support/core/datedRuns";
import {
  buildAgedLog,
  buildFlatLog,
  WRONG_CLOCK,
} from "@/tests/support/core/logDescriptions";
import { accessHistory } from "@/tests/support/core/storageFixtures";
import { buildStamps, storeDatedLogs } from "@/tests/support/core/storedLogs";
import { buildUnnumberedRecord } from "@/tests/support/core/storedSegments";
import { START_TIME } from "@/tests/support/virtualTime";

const T = START_TIME;
const FAILED_CHECK = { reading: { hasFailedCheck: true } };

async function repairAfterLoss(stored, tableNames, filter = "true") {
  for (const tableName of tableNames)
    await stored.sql.runStatement(`DELETE FROM ${tableName} WHERE ${filter}`);
  await repairSalvagedData(stored.storage.database, tableNames, jest.fn());
}

async function countRecords({ sql, storage, sensorId }) {
  return {
    dated: (await accessHistory(storage, sensorId).readRecords()).length,
    setAside: (await readExcludedPage(sql, sensorId, 0, 100)).length,
  };
}

describe("records whose segments were lost", () => {
  test.each([
    [
      "keep their times if their ages verified them",
      [buildAgedLog(0)],
      { dated: 10, setAside: 0 },
    ],
    [
      "are set aside if a check had failed",
      [buildFlatLog(0, 5, FAILED_CHECK)],
      { dated: 0, setAside: 5 },
    ],
    [
      "are all set aside if some of them were uncertain",
      [buildFlatLog(0, 5), buildFlatLog(100, 5, WRONG_CLOCK)],
      { dated: 0, setAside: 10 },
    ],
  ])("%s", async (_rule, descriptions, expected) => {
    const stored = await storeDatedLogs(...descriptions);
    await repairAfterLoss(stored, ["segment"]);
    expect(await countRecords(stored)).toEqual(expected);
  });

  test("are set aside with their stamps, and without those of a surviving segment", async () => {
    const stored = await storeDatedLogs({ stamps: WITH_GAP, offset: 1000 });
    await repairAfterLoss(stored, ["segment"], "first_position = 0");
    expect(
      await readExcludedPage(stored.sql, stored.sensorId, 0, 100),
    ).toMatchObject(
      buildStamps(0, 5).map((stamp) =>
        buildUnnumberedRecord(stamp + 1000, { clockShift: 1000 }),
      ),
    );
  });
});

test.each([
  ["verified", WRONG_CLOCK, { dated: 4, setAside: 0 }],
  ["uncertain", FAILED_CHECK, { dated: 0, setAside: 4 }],
])(
  "a segment that was %s with %j, and has lost one of five rows, leaves %j",
  async (_certainty, fields, expected) => {
    const stored = await storeDatedLogs(
      buildFlatLog(0, 5, { ...fields, temperatures: range(5) }),
    );
    await repairAfterLoss(stored, ["record"], "temperature = 2");
    expect(await countRecords(stored)).toEqual(expected);
  },
);

test("unnumbered records keep their times when only their spans were lost", async () => {
  const stored = await storeDatedLogs();
  await mergeUnnumberedRecords(stored.sql, stored.sensorId, [
    buildUnnumberedRecord(T),
  ]);
  await repairAfterLoss(stored, ["unnumbered_span"]);
  expect(await countRecords(stored)).toEqual({ dated: 1, setAside: 0 });
});

test("the loss of records that were set aside leaves the rows within their span", async () => {
  const stored = await storeDatedLogs({
    stamps: buildStamps(0, 5).with(2, 0),
    ...FAILED_CHECK,
  });
  await repairAfterLoss(stored, ["segment_payload"]);
  expect(await countRecords(stored)).toEqual({ dated: 4, setAside: 0 });
});

describe("after a repair", () => {
  let stored;

  beforeAll(async () => {
    stored = await storeDatedLogs(buildFlatLog(0, 5));
    await stored.storage.registry.updateProfile(stored.sensorId, {
      lastDownloadAt: T,
    });
    await repairAfterLoss(stored, ["record"], `timestamp = ${T}`);
  });

  test("the next download asks for the whole log", async () => {
    expect(await readLogs(stored.sql, stored.sensorId)).toMatchObject([
      { receivedRanges: [] },
    ]);
  });

  test("no sensor counts as downloaded", async () => {
    expect(await readSensorRows(stored.sql, [stored.sensorId])).toMatchObject([
      { lastDownloadAt: null },
    ]);
  });
});
