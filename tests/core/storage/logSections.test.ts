import { range } from "d3-array";
import * as v from "valibot";
import { DAY_SECONDS } from "@/constants/time";
import { readLogReadings } from "@/service/database/logs/log.queries";
import { createLog } from "@/service/log/appendToLog";
import { LOG_SECTIONS } from "@/service/log/logSections";
import { openEmptyHistory } from "@/tests/support/core/storageFixtures";
import { buildReading } from "@/tests/support/core/storedLogs";
import { START_TIME } from "@/tests/support/virtualTime";

const TRAITS = { powerLoss: "clockRestarts", numbering: "index" };
/** Fills three pages. */
const READING_COUNT = 1200;

function buildDailyReadings(count, firstPosition = 0) {
  return range(count).map((day) => {
    const time = START_TIME - (READING_COUNT - day) * DAY_SECONDS;
    const id = time * 1000;
    return buildReading(firstPosition + 288 * day, time, 0, {
      id,
      sequence: id,
      sensorPosition: 288 * day,
    });
  });
}

async function openPhone(readings = []) {
  const { sql, storage, history } = await openEmptyHistory();
  const { sensorId } = history;
  if (readings.length > 0)
    await createLog(sql, sensorId, { traits: TRAITS, landmarks: [], readings });
  return { sql, sensorId, registry: storage.registry };
}

async function copyPages(source, target) {
  for (const section of LOG_SECTIONS) {
    let next = await section.readPage(source.sql, source, null);
    while (next) {
      await section.mergePage(
        target.sql,
        target,
        v.parse(section.schema, next.page),
      );
      next = await section.readPage(source.sql, source, next.cursor);
    }
  }
}

async function readReadingsByLog({ sql, sensorId }) {
  return (await readLogReadings(sql, sensorId)).map((log) => log.readings);
}

test("several pages of readings arrive as one log, which needs no joining", async () => {
  const readings = buildDailyReadings(READING_COUNT);
  const target = await openPhone();
  await copyPages(await openPhone(readings), target);
  expect(await readReadingsByLog(target)).toEqual([readings]);
});

test("several pages of readings take the positions of the log that they extend", async () => {
  const target = await openPhone(buildDailyReadings(10, 77));
  await copyPages(await openPhone(buildDailyReadings(READING_COUNT)), target);
  await target.registry.finishJobs([target.sensorId]);
  expect(await readReadingsByLog(target)).toEqual([
    buildDailyReadings(READING_COUNT, 77),
  ]);
});
