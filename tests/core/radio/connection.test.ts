import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { createAppStore } from "@/store/appStore";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const WRONG_CREDENTIALS = { password: "incorrect" };
const REMEMBERED_CREDENTIALS = {
  password: TEST_PASSWORD,
  shouldRemember: true,
};

function getConnectErrorCode(app, credentials) {
  return app.connectSensor(credentials).then(
    () => null,
    (error) => error.code,
  );
}

async function launchLockedOut(sensor) {
  const app = await launchWithSensor(sensor);
  for (let count = 0; count < 3; count++)
    await getConnectErrorCode(app, WRONG_CREDENTIALS);
  return app;
}

describe.each(["android", "ios"])("connecting on %s", (platform) => {
  test("an absent sensor times out after 10 s and leaves no attempt open", async () => {
    const app = await launchWithSensor({}, { platform });
    await app.scanSensors();
    app.device.setPower(false);
    const startedAtMs = Date.now();
    expect([
      await getConnectErrorCode(app),
      Date.now() - startedAtMs,
      app.bleClient.countOpenResources(),
    ]).toEqual(["connectTimeout", 10_000, 0]);
  });

  test("a transient failure is retried", async () => {
    expect(
      await getConnectErrorCode(
        await launchWithSensor(
          { faults: { failedConnectCount: 2 } },
          { platform },
        ),
      ),
    ).toBeNull();
  });

  test("disconnecting during an attempt leaves nothing open", async () => {
    const app = await launchWithSensor({}, { platform });
    const attempt = app.core.session
      .connectSensor((await app.scanSensors())[0], REMEMBERED_CREDENTIALS)
      .catch((error) => error.code);
    await advanceTime(50);
    await app.core.session.disconnectSensor();
    expect([
      await runUntilSettled(attempt),
      app.bleClient.countOpenResources(),
    ]).toEqual(["cancelled", 0]);
  });
});

test("authentication times out after 5 s", async () => {
  const app = await launchWithSensor({ faults: { ignoredAuthCount: 1 } });
  await app.scanSensors();
  const startedAtMs = Date.now();
  await getConnectErrorCode(app);
  expect(Math.round((Date.now() - startedAtMs) / 1000)).toBe(5);
});

describe("lockout", () => {
  test("three wrong passwords lock the sensor, also after a restart", async () => {
    const app = await (await launchLockedOut()).restartApp();
    skipTime(28);
    expect(await getConnectErrorCode(app)).toBe("lockedOut");
  });

  test("it ends after 30 s", async () => {
    const app = await launchLockedOut();
    skipTime(30);
    expect(await getConnectErrorCode(app)).toBeNull();
  });

  test("authentication timeouts count", async () => {
    expect(
      await getConnectErrorCode(
        await launchLockedOut({ faults: { ignoredAuthCount: 3 } }),
      ),
    ).toBe("lockedOut");
  });

  test("a success resets the count", async () => {
    const app = await launchWithSensor();
    for (const credentials of [
      WRONG_CREDENTIALS,
      WRONG_CREDENTIALS,
      undefined,
      WRONG_CREDENTIALS,
    ])
      await getConnectErrorCode(app, credentials);
    expect(await getConnectErrorCode(app)).toBeNull();
  });
});

describe("remembered passwords", () => {
  let app;
  beforeEach(async () => {
    app = await launchWithSensor();
  });

  test("a refused password is not stored", async () => {
    await getConnectErrorCode(app, {
      ...WRONG_CREDENTIALS,
      shouldRemember: true,
    });
    expect(app.passwords.size).toBe(0);
  });

  test("a password is not stored unless the user asks", async () => {
    await app.connectSensor();
    expect(app.passwords.size).toBe(0);
  });

  test("an accepted password is used after a restart", async () => {
    await app.connectSensor(REMEMBERED_CREDENTIALS);
    expect(await getConnectErrorCode(await app.restartApp(), {})).toBeNull();
  });

  test("a timeout does not forget it", async () => {
    await app.connectSensor(REMEMBERED_CREDENTIALS);
    app.device.spec.faults.ignoredAuthCount = 1;
    expect([await getConnectErrorCode(app, {}), app.passwords.size]).toEqual([
      "authTimeout",
      1,
    ]);
  });

  test("an explicit refusal forgets it", async () => {
    await app.connectSensor(REMEMBERED_CREDENTIALS);
    app.device.spec.password = "changed";
    expect([await getConnectErrorCode(app, {}), app.passwords.size]).toEqual([
      "wrongPassword",
      0,
    ]);
  });

  test("a password reaches neither the database nor the store", async () => {
    const store = createAppStore(app.facade);
    await app.connectSensor(REMEMBERED_CREDENTIALS);
    const tables = await app.sql.queryRows(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const rows = await Promise.all(
      tables.map(({ name }) => app.sql.queryRows(`SELECT * FROM ${name}`)),
    );
    expect(JSON.stringify([rows, store.getState()])).not.toContain(
      TEST_PASSWORD,
    );
  });
});

test("connecting to a second sensor closes the first link", async () => {
  const app = await launchApp({ sensors: [{ id: "first" }, { id: "second" }] });
  await app.connectSensor(undefined, "first");
  await app.connectSensor(undefined, "second");
  expect([...app.bleClient.connections.keys()]).toEqual(["second"]);
});

test("a write without a connection is refused", async () => {
  const app = await launchWithSensor();
  await expect(
    app.core.connections.writeSettings(DEVICE_ID, { name: "Cellar" }),
  ).rejects.toMatchObject({ code: "notConnected" });
});

test("leaving Details disconnects only after the download has finished", async () => {
  const app = await launchWithSensor({ log: buildLog(3000, START_TIME) });
  const releaseConnection = app.core.session.retainConnection(DEVICE_ID);
  await app.connectSensor();
  const completion = app.core.downloads.downloadHistory();
  releaseConnection();
  const { state } = await runUntilSettled(completion);
  await advanceTime(10);
  expect([state, app.bleClient.connections.size]).toEqual(["done", 0]);
});

test("after a history is deleted during its download, the next download is complete", async () => {
  const app = await launchWithSensor(
    { log: buildLog(3000, START_TIME) },
    { bytesPerSecond: 5000 },
  );
  await app.connectSensor();
  const completion = app.core.downloads.downloadHistory();
  await advanceTime(2500);
  await runUntilSettled(
    app.core.sensors.deleteHistory(app.getStoredSensor().id),
  );
  await runUntilSettled(completion);
  await app.downloadHistory();
  expect(app.getStoredSensor().history.recordCount).toBe(3000);
});
