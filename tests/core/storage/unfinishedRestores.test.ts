import { readFileSync } from "node:fs";
import { HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { addLogger, launchFridgeDay } from "@/tests/support/core/placeFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const BACKUP_TIME = START_TIME + HOUR_SECONDS;
const UNFINISHED = [{ createdAt: BACKUP_TIME }];

const getUnfinishedRestores = ({ facade }) =>
  facade.backups.unfinishedRestores.getValue();

const parseHeader = (backup) => JSON.parse(backup.split("\n", 1)[0]);

async function interruptRestore(app, backup) {
  const { beforeStatement } = app.sqlFaults;
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("INSERT INTO logbook_entry"))
      throw new Error("Injected write failure");
  };
  await expect(restoreText(app, backup)).rejects.toThrow("Injected");
  app.sqlFaults.beforeStatement = beforeStatement;
}

test("a phone keeps its installation id after it restores another's backup", async () => {
  const app = await launchApp();
  const { installationId } = parseHeader(await createBackup(app));
  await restoreText(app, await createBackup(await launchApp()));
  expect(parseHeader(await createBackup(app)).installationId).toBe(
    installationId,
  );
});

describe("an interrupted restore", () => {
  let source;
  let earlierBackup;
  let backup;
  let app;

  beforeEach(async () => {
    source = (await launchFridgeDay()).app;
    earlierBackup = await createBackup(source);
    skipTime(HOUR_SECONDS);
    backup = await createBackup(source);
    app = await launchApp();
    await interruptRestore(app, backup);
  });

  test("is finished by a later backup of the same phone", async () => {
    skipTime(HOUR_SECONDS);
    await restoreText(app, await createBackup(source));
    expect(getUnfinishedRestores(app)).toEqual([]);
  });

  test("is not finished by an earlier backup of the same phone", async () => {
    await restoreText(app, earlierBackup);
    expect(getUnfinishedRestores(app)).toMatchObject(UNFINISHED);
  });

  test("is not finished by a different file of the same second", async () => {
    await addLogger(source, { name: "Van" });
    await restoreText(app, await createBackup(source));
    expect(getUnfinishedRestores(app)).toMatchObject(UNFINISHED);
  });

  test("is not finished by a later backup of another phone", async () => {
    skipTime(HOUR_SECONDS);
    await restoreText(app, await createBackup(await launchApp()));
    expect(getUnfinishedRestores(app)).toMatchObject(UNFINISHED);
  });

  test("is still listed after a restart", async () => {
    expect(getUnfinishedRestores(await app.restartApp())).toMatchObject(
      UNFINISHED,
    );
  });

  test("stays skipped after a restart", async () => {
    await app.facade.backups.skipRestore(getUnfinishedRestores(app)[0]);
    expect(getUnfinishedRestores(await app.restartApp())).toEqual([]);
  });

  test("is listed once after a second interruption", async () => {
    await interruptRestore(app, backup);
    expect(getUnfinishedRestores(app)).toMatchObject(UNFINISHED);
  });

  describe("in a backup made meanwhile", () => {
    let partialBackup;

    beforeEach(async () => {
      skipTime(HOUR_SECONDS);
      partialBackup = await createBackup(app);
    });

    test("is unfinished on a third phone", async () => {
      const third = await launchApp();
      await restoreText(third, partialBackup);
      expect(getUnfinishedRestores(third)).toMatchObject(UNFINISHED);
    });

    test("is finished on the third phone by the original file", async () => {
      const third = await launchApp();
      await restoreText(third, partialBackup);
      await restoreText(third, backup);
      expect(getUnfinishedRestores(third)).toEqual([]);
    });

    test("does not return to a phone that has finished it", async () => {
      await restoreText(app, backup);
      await restoreText(app, partialBackup);
      expect(getUnfinishedRestores(app)).toEqual([]);
    });

    test("does not concern the phone that wrote the original file", async () => {
      await restoreText(source, partialBackup);
      expect(getUnfinishedRestores(source)).toEqual([]);
    });
  });
});

describe("a backup made while a phone's restore of its own backup is unfinished", () => {
  let app;
  let partialBackup;

  beforeEach(async () => {
    const fridge = await launchFridgeDay();
    app = fridge.app;
    skipTime(HOUR_SECONDS);
    const backup = await createBackup(app);
    await app.facade.sensors.forgetSensor(fridge.sensor.id);
    await interruptRestore(app, backup);
    skipTime(HOUR_SECONDS);
    partialBackup = await createBackup(app);
  });

  test("does not finish that restore", async () => {
    await restoreText(app, partialBackup);
    expect(getUnfinishedRestores(app)).toMatchObject(UNFINISHED);
  });

  test("warns again when it is restored after the warning was skipped", async () => {
    const other = await launchApp();
    await restoreText(other, partialBackup);
    await other.facade.backups.skipRestore(getUnfinishedRestores(other)[0]);
    await restoreText(other, partialBackup);
    expect(getUnfinishedRestores(other)).toMatchObject(UNFINISHED);
  });

  test("passes the warning to another phone, however often it is restored", async () => {
    const other = await launchApp();
    await restoreText(other, partialBackup);
    await restoreText(other, partialBackup);
    expect(getUnfinishedRestores(other)).toMatchObject(UNFINISHED);
  });
});

describe.each([
  ["version-1", "version-1-site"],
  ["version-1-site", "version-1"],
])("an interrupted restore of %s.dewline", (name, otherName) => {
  const readFixture = (baseName) =>
    readFileSync(`tests/fixtures/${baseName}.dewline`);
  let app;

  beforeEach(async () => {
    app = await launchApp();
    await interruptRestore(app, readFixture(name));
  });

  test("is finished by the same file", async () => {
    await restoreText(app, readFixture(name));
    expect(getUnfinishedRestores(app)).toEqual([]);
  });

  test("is not finished by another file without an installation id", async () => {
    await restoreText(app, readFixture(otherName));
    expect(getUnfinishedRestores(app)).toMatchObject([
      { installationId: null },
    ]);
  });

  test("reaches a phone that has no installation id yet", async () => {
    const other = await launchApp();
    await restoreText(other, await createBackup(app));
    expect(getUnfinishedRestores(other)).toMatchObject([
      { installationId: null },
    ]);
  });
});
