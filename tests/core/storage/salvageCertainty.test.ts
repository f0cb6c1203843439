import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { mergeUnnumberedRecords } from "@/service/log/unnumbered/mergeUnnumberedRecords";
import { readRecordsWithCertainty } from "@/tests/support/core/certainty";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchWithLogger } from "@/tests/support/core/runningLogger";
import {
  recoverWithout,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { convertRowToRecord } from "@/tests/support/logs";
import { skipTime } from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

async function countByCertainty(app) {
  const records = await readRecordsWithCertainty(app);
  const uncertain = records.filter(({ isUncertain }) => isUncertain).length;
  return {
    verified: records.length - uncertain,
    uncertain,
    setAside: (await app.readSetAsideRecords()).length,
  };
}

test("uncertain records that lost their segment and their sensor's row are set aside", async () => {
  // The offset is no multiple of the logging interval, so no stamp repeats.
  const damaged = await launchWithLogger({ clockOffsetS: HOUR_SECONDS + 100 });
  skipTime(4 * HOUR_SECONDS);
  damaged.device.setClock(getCurrentTime());
  skipTime(4 * HOUR_SECONDS);
  await damaged.downloadHistory();
  expect(await countByCertainty(damaged)).toMatchObject({ uncertain: 48 });

  const app = await recoverWithout(damaged, {
    segment: "true",
    sensor: "true",
  });

  expect(await countByCertainty(app)).toEqual({
    verified: 0,
    uncertain: 0,
    setAside: 96,
  });
});

test("provisionally dated records that lost their segment and their job are set aside", async () => {
  const damaged = await launchWithLogger();
  skipTime(20 * DAY_SECONDS);
  damaged.sqlFaults.beforeStatement = (statement) => {
    if (statement.startsWith("DELETE FROM job"))
      throw new Error("Injected write failure");
  };
  await damaged.downloadHistory();
  damaged.sqlFaults.beforeStatement = undefined;
  expect((await countByCertainty(damaged)).uncertain).toBeGreaterThan(0);

  const app = await recoverWithout(damaged, { segment: "true", job: "true" });

  expect(await countByCertainty(app)).toEqual({
    verified: 0,
    uncertain: 0,
    setAside: 5760,
  });
});

test("a version 1 record of a stopped clock stays uncertain when its sensor's row is lost", async () => {
  const damaged = await launchApp();
  const sensorId = await registerDevice(damaged.core, DEVICE_ID, [], {
    familyId: "atc",
  });
  const record = convertRowToRecord([getCurrentTime() - HOUR_SECONDS, 5, 50]);
  await damaged.core.registry.updateHistory(sensorId, (sql) =>
    mergeUnnumberedRecords(sql, sensorId, [{ ...record, clockShift: 20_000 }]),
  );
  expect(await countByCertainty(damaged)).toMatchObject({ uncertain: 1 });

  const app = await recoverWithout(damaged, { sensor: "true" });

  expect(await countByCertainty(app)).toMatchObject({ uncertain: 1 });
});
