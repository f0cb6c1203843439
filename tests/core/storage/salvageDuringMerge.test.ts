import { DAY_SECONDS } from "@/constants/time";
import { getSensorQueue, readFirstJob } from "@/service/database/job.queries";
import { repairSalvagedData } from "@/service/recovery/repairSalvagedData";
import { MERGE_SENSORS_JOB } from "@/service/sensors/mergeSensors";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  downloadAfter,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import {
  loseRows,
  recoverWithout,
  registerDevice,
} from "@/tests/support/core/storageFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { ignoreError } from "@/utils/async/appError";

registerVirtualTime();

const RESTORED_ID = "id on another phone";

let damaged;
let queue;
let lostTime;
let readableRecords;

// The downloaded sensor is about to be merged into an older entry.
beforeEach(async () => {
  damaged = await launchWithLogger();
  await registerDevice(damaged.core, RESTORED_ID, [], { isFromBackup: true });
  await downloadAfter(damaged, DAY_SECONDS);
  [{ timestamp: lostTime }, ...readableRecords] = await damaged.readRecords();
  queue = getSensorQueue(
    await registerDevice(damaged.core, DEVICE_ID, [RESTORED_ID]),
  );
});

async function runMergeUntilStep(stepIndex) {
  const stopAfterSlice = () => {
    throw new Error("Injected failure");
  };
  while ((await readFirstJob(damaged.sql, queue)).stepIndex < stepIndex)
    await damaged.core.jobs.runQueue(queue, stopAfterSlice).catch(ignoreError);
}

test.each([...MERGE_SENSORS_JOB.steps.keys()])(
  "a merge that meets damage at stepIndex=%i keeps every record that reads",
  async (stepIndex) => {
    await runMergeUntilStep(stepIndex);

    const app = await recoverWithout(damaged, {
      record: `timestamp = ${lostTime}`,
    });

    // The lost record survives too once it has been copied.
    expect(
      (await app.readRecords()).filter(
        ({ timestamp }) => timestamp !== lostTime,
      ),
    ).toEqual(readableRecords);
  },
);

test("the report counts a lost record that a merge had yet to move", async () => {
  await loseRows(damaged.sql, "record", `timestamp = ${lostTime}`);

  expect(
    await repairSalvagedData(damaged.core.database, ["record"], jest.fn()),
  ).toMatchObject({ sensorLosses: [{ name: "Freezer A", lostCount: 1 }] });
});
