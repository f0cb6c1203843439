import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

const WRONG = "incorrect";

let app;
beforeEach(async () => {
  app = await launchWithSensor();
});

/** Tries each password in turn, and resolves to the outcome of the last. */
async function tryPasswords(...passwords) {
  let outcome;
  for (const password of passwords) {
    outcome = await app.connectSensor({ password }).then(
      () => "connected",
      (error) => error.code,
    );
    await runUntilSettled(app.facade.session.disconnectSensor());
  }
  return outcome;
}

test("a login forgets a single earlier failure", async () => {
  expect(
    await tryPasswords(WRONG, TEST_PASSWORD, WRONG, WRONG, TEST_PASSWORD),
  ).toBe("connected");
});

test.each([
  [29, "lockedOut"],
  [30, "connected"],
])(
  "%p s after three failures, the right password gives %s",
  async (seconds, expected) => {
    await tryPasswords(WRONG, WRONG, WRONG);
    skipTime(seconds);
    expect(await tryPasswords(TEST_PASSWORD)).toBe(expected);
  },
);

test("a second lockout takes three more failures", async () => {
  await tryPasswords(WRONG, WRONG, WRONG);
  skipTime(30);
  expect(await tryPasswords(WRONG, WRONG, TEST_PASSWORD)).toBe("connected");
});

test("a password that is refused in Set limits does not count as a failure", async () => {
  await app.facade.round.addSensors(await app.scanSensors(), {});
  await runUntilSettled(
    app.facade.round.applyLimits({
      sensorIds: [app.getStoredSensor().id],
      limits: { temperatureHigh: 800 },
      password: WRONG,
      signal: new AbortController().signal,
      onResult: () => undefined,
    }),
  );
  expect(await tryPasswords(WRONG, WRONG, TEST_PASSWORD)).toBe("connected");
});

test("a password that is refused when the app reconnects does not count as a failure", async () => {
  const [nearby] = await app.scanSensors();
  await app.connectSensor();
  await expect(
    runUntilSettled(app.core.connections.reconnectSensor(nearby, WRONG)),
  ).rejects.toMatchObject({ code: "wrongPassword" });
  expect(await tryPasswords(WRONG, WRONG, TEST_PASSWORD)).toBe("connected");
});

test("an automatic login resets the failure count", async () => {
  await tryPasswords(WRONG, WRONG);
  await app.connectSensor({ password: TEST_PASSWORD, isAutomatic: true });
  expect(app.getStoredSensor().failedAuthCount).toBe(0);
});
