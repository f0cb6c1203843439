import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { kbeaconDriver } from "@/service/families/kbeacon/driver";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import {
  advanceTime,
  runUntilSettled,
  waitUntil,
} from "@/tests/support/virtualTime";
import { validateText } from "@/utils/validation/textValidation";

registerVirtualTime();

const NEW_PASSWORD = "new-password";
const TYPED = { password: TEST_PASSWORD };
const REMEMBERED = { password: TEST_PASSWORD, shouldRemember: true };

async function addToRound(app, credentials) {
  await app.facade.round.addSensors(await app.scanSensors(), credentials);
  return app;
}

/** Resolves to each sensor's error code, which is null for a success. */
async function runRound({ facade }) {
  await runUntilSettled(facade.round.startRound());
  return facade.round.getRound().entries.map(({ visit }) => visit.errorCode);
}

function changePassword({ facade }) {
  return facade.sensorSettings
    .changePassword(DEVICE_ID, NEW_PASSWORD)
    .catch((error) => error.code);
}

function connectWithoutTyping(app) {
  return app.connectSensor({}).then(
    () => "connected",
    (error) => error.code,
  );
}

describe("in a round", () => {
  test.each([REMEMBERED, TYPED])(
    "no copy of %j is left after forgetting all",
    async (credentials) => {
      const app = await addToRound(await launchWithSensor(), credentials);
      await runRound(app);
      await app.facade.passwords.forgetAllPasswords();
      expect([await runRound(app), app.passwords.size]).toEqual([
        ["passwordRequired"],
        0,
      ]);
    },
  );

  test("a password that is forgotten during its login is not stored again", async () => {
    const app = await addToRound(await launchWithSensor(), REMEMBERED);
    const completion = app.facade.round.startRound();
    await waitUntil(() => app.bleClient.connections.size > 0);
    await app.facade.passwords.forgetAllPasswords();
    await runUntilSettled(completion);
    expect(await runRound(app)).toEqual(["passwordRequired"]);
  });

  test("a password given with Remember survives a restart before the first round", async () => {
    const app = await addToRound(await launchWithSensor(), REMEMBERED);
    expect(await runRound(await app.restartApp())).toEqual([null]);
  });

  test("no password is stored for a sensor that has none", async () => {
    const app = await addToRound(
      await launchWithSensor({ family: "ruuvi" }),
      REMEMBERED,
    );
    expect([...app.passwords.keys()]).toEqual([]);
  });

  test("the group's password does not displace a sensor's own", async () => {
    const app = await launchWithSensor({ password: "odd" });
    await app.connectSensor({ password: "odd", shouldRemember: true });
    await runUntilSettled(app.facade.session.disconnectSensor());
    expect(await runRound(await addToRound(app, REMEMBERED))).toEqual([null]);
  });

  test.each([REMEMBERED, TYPED])(
    "a change in Details replaces %j",
    async (credentials) => {
      const app = await addToRound(
        await launchWithSensor({ family: "kbeacon" }),
        credentials,
      );
      await app.connectSensor();
      await runUntilSettled(changePassword(app));
      expect(await runRound(app)).toEqual([null]);
    },
  );

  test("one odd sensor's password in Set limits does not fail the others", async () => {
    const sensors = [{ id: "usual" }, { id: "odd", password: "odd" }];
    const app = await addToRound(await launchApp({ sensors }), TYPED);
    await runUntilSettled(
      app.facade.round.applyLimits({
        sensorIds: [1, 2],
        limits: { temperatureHigh: 800 },
        password: "odd",
        signal: new AbortController().signal,
        onResult: () => undefined,
      }),
    );
    expect(
      app.simulation.sensors.map(({ spec }) => spec.alarms.tempHighC),
    ).toEqual([8, 8]);
  });
});

describe("a password typed in Details without Remember", () => {
  let app;
  beforeEach(async () => {
    app = await launchWithSensor();
    await app.connectSensor(TYPED);
  });

  test("reconnects after a lost link", async () => {
    app.device.interruptPower();
    await advanceTime(3000);
    expect(await connectWithoutTyping(app)).toBe("connected");
  });

  test("is gone after Disconnect", async () => {
    await runUntilSettled(app.facade.session.disconnectSensor());
    expect(await connectWithoutTyping(app)).toBe("passwordRequired");
  });

  test("is gone after leaving Details", async () => {
    const releaseConnection = app.facade.session.retainConnection(DEVICE_ID);
    releaseConnection();
    await advanceTime(100);
    expect(await connectWithoutTyping(app)).toBe("passwordRequired");
  });
});

describe("changing a password", () => {
  let app;
  beforeEach(async () => {
    app = await launchWithSensor({ family: "kbeacon" });
    await app.connectSensor(REMEMBERED);
  });

  /** The sensor goes out of reach between the write and the login that would prove it. */
  async function changeAndLoseSensor() {
    const result = changePassword(app);
    await waitUntil(() => app.bleClient.connections.size === 0);
    app.device.setPower(false);
    await runUntilSettled(result);
    app.device.setPower(true);
    return result;
  }

  test("replaces the remembered one", async () => {
    expect([
      await runUntilSettled(changePassword(app)),
      app.passwords.get(DEVICE_ID),
    ]).toEqual(["changed", NEW_PASSWORD]);
  });

  test("keeps the old one when the sensor ignores the write", async () => {
    app.device.spec.faults.ignoredWriteCount = 1;
    expect([
      await runUntilSettled(changePassword(app)),
      app.passwords.get(DEVICE_ID),
    ]).toEqual(["passwordUnchanged", TEST_PASSWORD]);
  });

  test("is unconfirmed without a login", async () => {
    expect(await changeAndLoseSensor()).toBe("unconfirmed");
    expect(app.facade.passwords.statuses.getValue()[DEVICE_ID]).toEqual({
      lifetime: "remembered",
      isUnconfirmed: true,
    });
  });

  test.each([
    [0, NEW_PASSWORD],
    [1, TEST_PASSWORD],
  ])(
    "is settled by a login after a restart, with ignoredWriteCount=%p",
    async (ignoredWriteCount, expected) => {
      app.device.spec.faults.ignoredWriteCount = ignoredWriteCount;
      await changeAndLoseSensor();
      expect([
        await connectWithoutTyping(await app.restartApp()),
        app.passwords.get(DEVICE_ID),
      ]).toEqual(["connected", expected]);
    },
  );
});

test("a KBeacon's new password must be printable ASCII", () => {
  expect(validateText("Kühlraum1", kbeaconDriver.capabilities.password)).toBe(
    "notAscii",
  );
});
