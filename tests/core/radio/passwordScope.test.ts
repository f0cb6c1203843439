import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { kbeaconDriver } from "@/service/families/kbeacon/driver";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { accessPlace, FRIDGE_LIMITS } from "@/tests/support/core/placeFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { AppError, ignoreError } from "@/utils/async/appError";
import { getLockoutSeconds } from "@/utils/sensor/lockout";
import { validateText } from "@/utils/validation/textValidation";

registerVirtualTime();

const OTHER_ID = "C1:00:00:00:00:02";
const TYPED = { password: TEST_PASSWORD };
const REMEMBERED = { ...TYPED, shouldRemember: true };
const WRONG = { password: "incorrect" };

let app;

async function launchSensors(sensor = {}) {
  app = await launchApp({
    sensors: [{ id: DEVICE_ID, ...sensor }, { id: OTHER_ID }],
  });
  await app.scanSensors();
}

const readCandidates = (deviceId = DEVICE_ID) =>
  app.core.passwords.readCandidates(deviceId);
const getLifetime = () =>
  app.facade.passwords.statuses.getValue()[DEVICE_ID]?.lifetime;
const disconnectSensor = () =>
  runUntilSettled(app.facade.session.disconnectSensor());

function attemptConnection(credentials, deviceId = DEVICE_ID) {
  return app.connectSensor(credentials, deviceId).then(
    () => "connected",
    (error) => error.code,
  );
}

describe("a password typed in Details without Remember", () => {
  beforeEach(async () => {
    await launchSensors();
    await app.connectSensor(TYPED);
  });

  test("is kept no longer because the app reconnected with it", async () => {
    await runUntilSettled(
      app.core.connections.reconnectSensor(
        app.core.nearby.findSensor(DEVICE_ID),
      ),
    );
    expect(getLifetime()).toBe("session");
  });

  test("is not remembered because a wrong one was typed with Remember", async () => {
    await attemptConnection({ ...WRONG, shouldRemember: true });
    expect(getLifetime()).toBe("session");
  });

  test("is not sent to another sensor", async () => {
    expect(await attemptConnection({}, OTHER_ID)).toBe("passwordRequired");
  });

  test("is gone after leaving Details, although the link had dropped", async () => {
    const releaseConnection = app.facade.session.retainConnection(DEVICE_ID);
    await runUntilSettled(app.core.connections.disconnectSensor());
    releaseConnection();
    await advanceTime(100);
    expect(await readCandidates()).toEqual([]);
  });

  test("stays when Details is opened again at once, and another sensor's closes late", async () => {
    const releaseOther = app.facade.session.retainConnection(OTHER_ID);
    const releaseConnection = app.facade.session.retainConnection(DEVICE_ID);
    releaseConnection();
    app.facade.session.retainConnection(DEVICE_ID);
    releaseOther();
    await advanceTime(100);
    expect(await readCandidates()).toEqual([TEST_PASSWORD]);
  });
});

test("a download that outlives Details can still log in after a drop", async () => {
  await launchSensors({
    family: "kbeacon",
    log: buildLog(600, START_TIME - 60),
    faults: { powerOffAfterRecords: 300 },
  });
  await app.connectSensor(TYPED);
  const releaseConnection = app.facade.session.retainConnection(DEVICE_ID);
  const download = app.core.downloads.downloadHistory();
  releaseConnection();
  expect((await runUntilSettled(download)).state).toBe("done");
});

describe("of two remembered passwords", () => {
  const listStoredIds = () => [...app.passwords.keys()];

  beforeEach(async () => {
    await launchSensors();
    await app.connectSensor(REMEMBERED);
    await app.connectSensor(REMEMBERED, OTHER_ID);
    await disconnectSensor();
  });

  test("deleting a history removes neither", async () => {
    await runUntilSettled(
      app.facade.sensors.deleteHistory(app.getStoredSensor().id),
    );
    expect(listStoredIds()).toEqual([DEVICE_ID, OTHER_ID]);
  });

  test("forgetting a sensor that was moved removes only its own", async () => {
    const sensor = app.getStoredSensor();
    await accessPlace(app, app.getPlace().id).removeSensor(sensor, START_TIME);
    await runUntilSettled(app.facade.sensors.forgetSensor(sensor.id));
    expect(listStoredIds()).toEqual([OTHER_ID]);
  });

  test("forgetting all removes both", async () => {
    await app.facade.passwords.forgetAllPasswords();
    expect(listStoredIds()).toEqual([]);
  });

  test("a refusal removes the one that was typed again", async () => {
    app.device.spec.password = "changed";
    await attemptConnection(TYPED);
    expect(listStoredIds()).toEqual([OTHER_ID]);
  });

  test("one is replaced by a successor that is typed without Remember", async () => {
    app.device.spec.password = "changed";
    await app.connectSensor({ password: "changed" });
    expect([...app.passwords.values()]).toEqual(["changed", TEST_PASSWORD]);
  });
});

test("a remembered password keeps its spaces, case and punctuation across a restart", async () => {
  const password = " Cold, room;1 ";
  await launchSensors({ password });
  await app.connectSensor({ password, shouldRemember: true });
  app = await app.restartApp();
  expect(await attemptConnection({})).toBe("connected");
});

test("a password's length counts in bytes, so one that would be truncated is not sent", async () => {
  await launchSensors();
  await attemptConnection({ password: "ü".repeat(11) });
  expect(app.bleClient.usage.connectionCount).toBe(0);
});

test.each(["incorrect", "longer than twenty bytes"])(
  "the error for the password %p does not quote it",
  async (password) => {
    await launchSensors();
    await expect(app.connectSensor({ password })).rejects.toMatchObject({
      code: "wrongPassword",
      message: expect.not.stringContaining(password),
    });
  },
);

describe("in the secure store", () => {
  beforeEach(() => launchSensors());

  const rememberPassword = () =>
    app.core.passwords.storePassword(DEVICE_ID, TEST_PASSWORD, "remembered");

  test("a password whose write fails is not shown as remembered", async () => {
    jest
      .spyOn(app.services.passwordStore, "writePassword")
      .mockRejectedValue(new Error("The store is locked"));
    await expect(rememberPassword()).rejects.toThrow("locked");
    expect(getLifetime()).toBeUndefined();
  });

  test.each([
    ["one", (passwords) => passwords.forgetPassword(DEVICE_ID)],
    ["all", (passwords) => passwords.forgetAllPasswords()],
  ])(
    "forgetting %s also removes a password that is being written",
    async (_scope, forgetPasswords) => {
      await Promise.all([
        rememberPassword(),
        forgetPasswords(app.facade.passwords),
      ]);
      expect([...app.passwords.values()]).toEqual([]);
    },
  );
});

describe("in a round of two sensors", () => {
  beforeEach(async () => {
    await launchSensors();
    await app.facade.round.addSensors(await app.scanSensors(), {
      password: "",
      shouldRemember: true,
    });
  });

  test("an empty password is not stored", async () => {
    expect(await readCandidates()).toEqual([]);
  });

  test("Enter password gives none to the other sensor", async () => {
    await runUntilSettled(
      app.facade.round.retryWithPassword([app.getPlace().id], TYPED),
    );
    expect(await readCandidates(OTHER_ID)).toEqual([]);
  });

  describe("a password typed with Remember, when one sensor's is known,", () => {
    beforeEach(async () => {
      await app.core.passwords.storePassword(
        DEVICE_ID,
        TEST_PASSWORD,
        "launch",
      );
      await app.facade.round.addSensors(await app.scanSensors(), {
        ...WRONG,
        shouldRemember: true,
      });
    });

    test("is not added beside the known one", async () => {
      expect(await readCandidates()).toEqual([TEST_PASSWORD]);
    });

    test("does not make the known one remembered", () => {
      expect(getLifetime()).toBe("launch");
    });
  });

  test("a password typed in Set limits is kept until the app closes", async () => {
    await runUntilSettled(
      app.facade.round.applyLimits({
        ...TYPED,
        sensorIds: [app.getStoredSensor().id],
        limits: FRIDGE_LIMITS,
        signal: new AbortController().signal,
        onResult: jest.fn(),
      }),
    );
    expect(getLifetime()).toBe("launch");
  });
});

describe("the lockout after three failures", () => {
  beforeEach(async () => {
    await launchSensors();
    for (let count = 0; count < 3; count++) await attemptConnection(WRONG);
  });

  test("does not concern another sensor", async () => {
    expect(await attemptConnection(TYPED, OTHER_ID)).toBe("connected");
  });

  test("opens no fourth link", async () => {
    await attemptConnection(TYPED);
    expect(app.bleClient.usage.connectionCount).toBe(3);
  });

  test("is not extended by attempts during it", async () => {
    skipTime(20);
    for (let count = 0; count < 3; count++) await attemptConnection(WRONG);
    skipTime(10);
    expect(await attemptConnection(TYPED)).toBe("connected");
  });

  test("is not lifted by a restore", async () => {
    await restoreText(app, await createBackup(app));
    expect(await attemptConnection(TYPED)).toBe("lockedOut");
  });
});

test.each([
  [-5000, 0],
  [0, 0],
  [1, 1],
  [30_000, 30],
  [60_000, 30],
  [60_001, 0],
])(
  "a lockout that ends in %p ms by the clock lasts %p s",
  (remainingMs, expected) => {
    expect(getLockoutSeconds(1000 + remainingMs, 1000)).toBe(expected);
  },
);

describe("a change of password", () => {
  const NEW_PASSWORD = "new-password";

  beforeEach(async () => {
    await launchSensors({ family: "kbeacon" });
    await app.connectSensor(TYPED);
  });

  const changePassword = () =>
    runUntilSettled(
      app.facade.sensorSettings.changePassword(DEVICE_ID, NEW_PASSWORD),
    );
  const getConnection = () =>
    app.core.connections.getActiveConnection().connection;

  test("does not remember a password that was not remembered", async () => {
    await changePassword();
    expect([...app.passwords.values()]).toEqual([]);
  });

  test("holds both passwords before it writes to the sensor", async () => {
    let candidatesAtWrite;
    jest
      .spyOn(getConnection(), "changePassword")
      .mockImplementation(async () => {
        candidatesAtWrite = await readCandidates();
      });
    await changePassword().catch(ignoreError);
    expect(candidatesAtWrite).toEqual([TEST_PASSWORD, NEW_PASSWORD]);
  });

  test("is proved by a login although its write was not acknowledged", async () => {
    jest
      .spyOn(getConnection(), "changePassword")
      .mockImplementation(async (password) => {
        app.device.spec.password = password;
        throw new AppError("responseTimeout", "No acknowledgement arrived");
      });
    expect(await changePassword()).toBe("changed");
  });

  test("is unconfirmed when that login gets no answer", async () => {
    jest
      .spyOn(app.core.connections, "reconnectSensor")
      .mockRejectedValue(new AppError("authTimeout", "No response arrived"));
    expect(await changePassword()).toBe("unconfirmed");
  });
});

test.each([
  [7, "tooShort"],
  [8, null],
  [16, null],
  [17, "tooLong"],
])(
  "a KBeacon's new password of %p characters has the error %p",
  (length, expected) => {
    expect(
      validateText("x".repeat(length), kbeaconDriver.capabilities.password),
    ).toBe(expected);
  },
);
