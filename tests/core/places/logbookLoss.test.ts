import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { recordLogbookLoss } from "@/service/logbook/logbookLoss";
import {
  createBackup,
  restoreText,
  updateChecksum,
} from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  daysAgo,
  launchFridge,
} from "@/tests/support/core/placeFixtures";
import { printReport } from "@/tests/support/core/reportFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const PERIOD = { from: daysAgo(2), to: daysAgo(1) };
const INCOMPLETE = {
  status: "incomplete",
  reasons: [{ type: "logbookLost", ...PERIOD }],
};

let recovered;
let earlierBackup;

beforeEach(async () => {
  recovered = await launchFridge();
  earlierBackup = await createBackup(recovered.app);
  skipTime(HOUR_SECONDS);
  await recovered.app.core.registry.updateSensors(recordLogbookLoss);
});

async function launchAndRestore(sourceApp, options) {
  const phone = await launchFridge([], options);
  await restoreText(phone.app, await createBackup(sourceApp));
  return phone;
}

test("a backup carries the loss to a second phone", async () => {
  const { fridge } = await launchAndRestore(recovered.app);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

test("the second phone's report names the recovery", async () => {
  const { fridge } = await launchAndRestore(recovered.app);
  expect((await fridge.readReport(PERIOD)).logbookLostAt).toBe(
    START_TIME + HOUR_SECONDS - 1,
  );
});

test("the second phone's backup carries the loss to a third", async () => {
  const second = await launchAndRestore(recovered.app);
  const { fridge } = await launchAndRestore(second.app);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

test("the second phone's own earlier backup does not lift the loss", async () => {
  skipTime(-HOUR_SECONDS / 2);
  const { app, fridge } = await launchFridge();
  const ownBackup = await createBackup(app);
  skipTime(HOUR_SECONDS);
  await restoreText(app, await createBackup(recovered.app));
  await restoreText(app, ownBackup);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

test("the loss spares a sensor that the recovered phone never had, on later phones too", async () => {
  const second = await launchAndRestore(recovered.app, { name: "Other" });
  const { fridge } = await launchAndRestore(second.app, { name: "Other" });
  expect((await fridge.readVerdict(PERIOD)).status).toBe("inRange");
});

test("the loss follows a restored sensor that is merged into another entry", async () => {
  const { app, fridge } = await launchAndRestore(recovered.app, {
    name: "Other",
  });
  await registerDevice(app.core, "id of Other", ["id of Fridge"]);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

test("the loss still concerns new sensors of the recovered phone after it restores its own backup", async () => {
  await restoreText(recovered.app, await createBackup(recovered.app));
  const { home } = await addLogger(recovered.app, { name: "Found again" });
  expect((await home.readVerdict(PERIOD)).reasons).toContainEqual(
    expect.objectContaining({ type: "logbookLost" }),
  );
});

test("a backup restores after a sensor of the loss was forgotten", async () => {
  const second = await launchAndRestore(recovered.app);
  await second.app.facade.sensors.forgetSensor(second.sensor.id);
  const { fridge } = await launchAndRestore(second.app);
  expect((await fridge.readVerdict(PERIOD)).status).toBe("inRange");
});

test("an earlier backup of the recovered phone lifts the loss on a second phone", async () => {
  const { app, fridge } = await launchAndRestore(recovered.app);
  await restoreText(app, earlierBackup);
  expect((await fridge.readVerdict(PERIOD)).status).toBe("inRange");
});

describe("the loss stays after restoring an earlier backup", () => {
  let app;
  let fridge;
  let ownBackup;

  beforeEach(async () => {
    ({ app, fridge } = await launchFridge());
    ownBackup = await createBackup(app);
    skipTime(HOUR_SECONDS);
  });

  const deleteSettings = () => app.sql.runStatement("DELETE FROM setting");

  async function recoverAndRestore(backup) {
    await app.core.registry.updateSensors(recordLogbookLoss);
    await restoreText(app, backup);
    return fridge.readVerdict(PERIOD);
  }

  test("of a colleague", async () => {
    expect(await recoverAndRestore(earlierBackup)).toMatchObject(INCOMPLETE);
  });

  test("if the installation id was lost too", async () => {
    await deleteSettings();
    expect(await recoverAndRestore(ownBackup)).toMatchObject(INCOMPLETE);
  });

  test("if neither the phone nor the backup has an installation id", async () => {
    await deleteSettings();
    const backup = updateChecksum(
      ownBackup.replace(/"installationId":"\w+",/, ""),
    );
    expect(await recoverAndRestore(backup)).toMatchObject(INCOMPLETE);
  });
});

test("two phones' losses in the same second are lifted separately", async () => {
  const { app, fridge } = await launchAndRestore(recovered.app);
  await app.core.registry.updateSensors(recordLogbookLoss);
  await restoreText(app, earlierBackup);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

describe("after the recovered phone has restored an earlier backup", () => {
  let second;

  beforeEach(async () => {
    second = await launchAndRestore(recovered.app);
    await restoreText(recovered.app, earlierBackup);
  });

  test("the loss starts one second after that backup", async () => {
    const period = { from: daysAgo(1), to: START_TIME + 60 };
    expect((await recovered.fridge.readVerdict(period)).reasons).toMatchObject([
      { type: "logbookLost", from: START_TIME + 1 },
    ]);
  });

  test("its next backup lifts the loss on the second phone", async () => {
    await restoreText(second.app, await createBackup(recovered.app));
    expect((await second.fridge.readVerdict(PERIOD)).status).toBe("inRange");
  });

  test("its next backup lifts nothing when the restore fails before the entries", async () => {
    second.app.sqlFaults.beforeStatement = (statement) => {
      if (statement.includes("INSERT INTO logbook_entry"))
        throw new Error("database or disk is full");
    };
    await expect(
      restoreText(second.app, await createBackup(recovered.app)),
    ).rejects.toThrow("disk is full");
    expect(await second.fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
  });

  test("the second phone's backup does not bring the loss back", async () => {
    await restoreText(recovered.app, await createBackup(second.app));
    expect((await recovered.fridge.readVerdict(PERIOD)).status).toBe("inRange");
  });

  test("a second recovery concerns all earlier time again", async () => {
    skipTime(HOUR_SECONDS);
    await recovered.app.core.registry.updateSensors(recordLogbookLoss);
    expect(await recovered.fridge.readVerdict(PERIOD)).toMatchObject(
      INCOMPLETE,
    );
  });
});

test("a backup from after the recovery lifts nothing, although its date is earlier", async () => {
  skipTime(-HOUR_SECONDS / 2);
  const { fridge } = await launchAndRestore(recovered.app);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

test("a recovery under a date that is behind marks all stored records", async () => {
  const { app, fridge } = await launchFridge();
  skipTime(-400 * DAY_SECONDS);
  await app.core.registry.updateSensors(recordLogbookLoss);
  skipTime(400 * DAY_SECONDS);
  expect(await fridge.readVerdict(PERIOD)).toMatchObject(INCOMPLETE);
});

describe("a review of the place", () => {
  const draftReview = () =>
    recovered.app.facade.logbook.draftReview(recovered.fridge.id);

  beforeEach(async () => {
    await recovered.fridge.applyChange(
      await draftReview(),
      "Compared with the paper log",
    );
  });

  test("lifts the loss", async () => {
    expect((await recovered.fridge.readVerdict(PERIOD)).status).toBe("inRange");
  });

  test("is not offered again", async () => {
    expect(await draftReview()).toBeNull();
  });

  test("is printed with its reason in a report of an earlier period", async () => {
    const { text } = await printReport(recovered.app, { period: PERIOD });
    expect(text).toMatch(
      /Logbook confirmed as complete.*Compared with the paper log/,
    );
  });

  test("leaves the recovery in the report", async () => {
    const { text } = await printReport(recovered.app, { period: PERIOD });
    expect(text).toContain("A damaged database was recovered on");
  });

  test("does not lift the loss from another place", async () => {
    const { home } = await addLogger(recovered.app, { name: "Other" });
    expect((await home.readVerdict(PERIOD)).reasons).toContainEqual(
      expect.objectContaining({ type: "logbookLost" }),
    );
  });

  test("does not cover a later recovery", async () => {
    skipTime(HOUR_SECONDS);
    await recovered.app.core.registry.updateSensors(recordLogbookLoss);
    expect(await recovered.fridge.readVerdict(PERIOD)).toMatchObject(
      INCOMPLETE,
    );
  });

  test("stops counting when it is withdrawn", async () => {
    await recovered.fridge.withdrawEntry({ type: "review" });
    expect(await recovered.fridge.readVerdict(PERIOD)).toMatchObject(
      INCOMPLETE,
    );
  });

  test("counts on a second phone", async () => {
    const { fridge } = await launchAndRestore(recovered.app);
    expect((await fridge.readVerdict(PERIOD)).status).toBe("inRange");
  });
});
