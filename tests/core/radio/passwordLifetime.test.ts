import { MAX_FAILED_AUTH_COUNT } from "@/constants/bluetooth";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { getEntry } from "@/tests/support/core/roundFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

let app;

beforeEach(async () => {
  app = await launchWithSensor();
  await app.facade.round.addSensors(await app.scanSensors(), {});
});

/** Resolves to the sensor's error code, which is null for a success. */
async function runRound() {
  await runUntilSettled(app.facade.round.startRound());
  return getEntry(app).visit.errorCode;
}

async function enterPasswordInRound(credentials) {
  await runRound();
  await runUntilSettled(
    app.facade.round.retryWithPassword([app.getPlace().id], credentials),
  );
}

test("forgetting all deletes a password that this launch has not read", async () => {
  await enterPasswordInRound({ password: TEST_PASSWORD, shouldRemember: true });
  app = await app.restartApp();
  expect([...app.passwords.keys()]).toEqual([DEVICE_ID]);
  await app.facade.passwords.forgetAllPasswords();
  expect([...app.passwords.keys()]).toEqual([]);
});

test("forgetting all deletes a password typed in Set limits", async () => {
  await runUntilSettled(
    app.facade.round.applyLimits({
      sensorIds: [app.getStoredSensor().id],
      limits: { temperatureHigh: 800 },
      password: TEST_PASSWORD,
      signal: new AbortController().signal,
      onResult: () => undefined,
    }),
  );
  expect(await runRound()).toBeNull();
  await app.facade.passwords.forgetAllPasswords();
  expect(await runRound()).toBe("passwordRequired");
});

test("a round's password outlasts a visit to Details", async () => {
  await enterPasswordInRound({ password: TEST_PASSWORD });
  await app.connectSensor({});
  await runUntilSettled(app.facade.session.disconnectSensor());
  expect(await runRound()).toBeNull();
});

test("a round's password without Remember stays out of the secure store", async () => {
  await enterPasswordInRound({ password: TEST_PASSWORD });
  expect([...app.passwords.keys()]).toEqual([]);
});

test("forgetting a sensor deletes the password of each id that it has had", async () => {
  const deviceIds = [DEVICE_ID, "second id"];
  await registerDevice(app.core, DEVICE_ID, ["second id"]);
  for (const deviceId of deviceIds)
    await app.core.passwords.storePassword(
      deviceId,
      TEST_PASSWORD,
      "remembered",
    );
  expect([...app.passwords.keys()]).toEqual(deviceIds);
  await app.facade.sensors.forgetSensor(app.getStoredSensor().id);
  expect([...app.passwords.keys()]).toEqual([]);
});

test("a secure-store entry from an earlier installation is not used", async () => {
  app.passwords.set(DEVICE_ID, TEST_PASSWORD);
  expect(await runRound()).toBe("passwordRequired");
});

test("passwords that are refused in a round cause no lockout", async () => {
  for (let attempt = 0; attempt < MAX_FAILED_AUTH_COUNT; attempt++)
    await enterPasswordInRound({ password: "incorrect" });
  await enterPasswordInRound({ password: TEST_PASSWORD });
  expect(getEntry(app).visit.errorCode).toBeNull();
});

test("reading a remembered password keeps it for the next launch", async () => {
  await enterPasswordInRound({ password: TEST_PASSWORD, shouldRemember: true });
  app = await app.restartApp();
  await app.core.passwords.readCandidates(DEVICE_ID);
  app = await app.restartApp();
  expect(await app.core.passwords.readCandidates(DEVICE_ID)).toEqual([
    TEST_PASSWORD,
  ]);
});

test("a login with the remembered password does not write to the secure store, which a locked iPhone refuses", async () => {
  await app.connectSensor({ password: TEST_PASSWORD, shouldRemember: true });
  const writePassword = jest.spyOn(app.services.passwordStore, "writePassword");
  await app.connectSensor({});
  expect(writePassword).not.toHaveBeenCalled();
});
