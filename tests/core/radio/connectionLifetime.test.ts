import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import {
  createStoredSensor,
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { advanceTime, runUntilSettled } from "@/tests/support/virtualTime";
import { ignoreError } from "@/utils/async/appError";

registerVirtualTime();

let app;

beforeEach(async () => {
  app = await launchWithSensor({ family: "kbeacon" });
});

const getStatus = () => app.facade.session.state.getValue().status;

describe("while a new password is being written", () => {
  let change;
  let releaseConnection;

  beforeEach(async () => {
    releaseConnection = app.facade.session.retainConnection(DEVICE_ID);
    await app.connectSensor();
    change = app.facade.sensorSettings.changePassword(
      DEVICE_ID,
      "new password",
    );
    await advanceTime(1);
  });

  test("Disconnect opens no new link", async () => {
    await runUntilSettled(
      Promise.all([app.facade.session.disconnectSensor(), change]),
    );

    expect(getStatus()).toBe("disconnected");
  });

  test("leaving Details leaves no link open", async () => {
    releaseConnection();
    await runUntilSettled(change);
    await advanceTime(1000);

    expect(getStatus()).toBe("disconnected");
  });

  test("a sensor that is forgotten is not stored again", async () => {
    const { id } = app.getStoredSensor();

    await runUntilSettled(
      Promise.all([app.facade.sensors.forgetSensor(id), change]),
    );

    expect(app.getStoredSensor()).toBeUndefined();
  });
});

describe("when the connected sensor is merged into an older entry", () => {
  beforeEach(async () => {
    await registerDevice(app.core, "id on another phone");
    await app.connectSensor();
    await registerDevice(app.core, DEVICE_ID, ["id on another phone"]);
    await runUntilSettled(app.core.jobs.runAllQueues());
  });

  test("its link is closed", () => {
    expect(getStatus()).toBe("failed");
  });

  test("saving alarms does not spoil later backups", async () => {
    const nearby = app.core.nearby.findSensor(DEVICE_ID);
    await runUntilSettled(
      app.facade.sensorSettings.saveAlarms(nearby, { temperatureHigh: 700 }),
    ).catch(ignoreError);

    expect(
      await restoreText(await launchApp(), await createBackup(app)),
    ).toMatchObject({ isComplete: true });
  });
});

describe("when a sensor is merged into an older entry while it connects", () => {
  const mergeEntries = () =>
    registerDevice(app.core, DEVICE_ID, ["id on another phone"]);

  beforeEach(async () => {
    app = await launchWithSensor({ family: "pvvx" });
    await registerDevice(app.core, "id on another phone");
    await app.downloadHistory();
  });

  test("it can be downloaded if the link was still opening", async () => {
    setTimeout(async () => {
      await mergeEntries();
      await app.core.jobs.runAllQueues();
    }, 1);
    await app.connectSensor();

    expect(
      await runUntilSettled(app.core.downloads.downloadHistory()),
    ).toMatchObject({ state: "done" });
  });

  test("the attempt fails if its settings were being stored", async () => {
    app.sqlFaults.beforeStatement = (statement) => {
      if (statement.includes("SET firmware")) void mergeEntries();
    };

    await app.connectSensor().catch(ignoreError);

    expect(getStatus()).toBe("failed");
  });
});

test("limits that are saved as their sensor is forgotten are refused", async () => {
  const sensor = await createStoredSensor(app);
  await runUntilSettled(app.facade.sensors.forgetSensor(sensor.id));

  await expect(
    sensor.setLimits({ temperatureHigh: 700 }),
  ).rejects.toMatchObject({ code: "invalidEntry" });
});
