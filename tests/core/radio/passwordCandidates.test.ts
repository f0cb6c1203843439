import {
  LOCKOUT_DURATION_MS,
  MAX_FAILED_AUTH_COUNT,
} from "@/constants/bluetooth";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { authenticateSensor } from "@/service/connection/authenticator";
import { createPasswordService } from "@/service/passwords/password.service";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { registerDevice } from "@/tests/support/core/storageFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";
import { AppError } from "@/utils/async/appError";

registerVirtualTime();

let app;
let passwords;
let triedPasswords;

const startService = () =>
  createPasswordService(app.services.passwordStore, app.core.preferences);

beforeEach(async () => {
  app = await launchWithSensor({ family: "kbeacon" });
  passwords = startService();
  await registerDevice(app.core, DEVICE_ID);
  triedPasswords = [];
});

/** Logs in to a sensor whose password is "right". Resolves to "accepted" or to the error code. */
function attemptLogin(request, failureCode = "wrongPassword") {
  return authenticateSensor(
    { registry: app.core.registry, passwords },
    app.getStoredSensor(),
    request,
    async (password) => {
      triedPasswords.push(password);
      if (password !== "right")
        throw new AppError(failureCode, "The login failed");
      return "accepted";
    },
  ).catch((error) => error.code);
}

async function addCandidates(candidates, lifetime = "launch") {
  for (const password of candidates)
    await passwords.addCandidate(DEVICE_ID, password, lifetime);
}

const getStatus = () => passwords.statuses.getValue()[DEVICE_ID];
const listRememberedIds = () =>
  app.core.preferences.current.getValue().rememberedPasswordIds;

describe.each([
  [["a", "b"], {}, ["a", "b"], []],
  [["a", "a"], {}, ["a"], []],
  [["a", "right", "b"], {}, ["a", "right"], ["right"]],
  [["right"], { password: "" }, ["right"], ["right"]],
  [["right"], { password: "a" }, ["a"], ["right"]],
  [["a"], { password: "right" }, ["right"], ["right"]],
  [["a"], { fallbackPassword: "right" }, ["a", "right"], ["right"]],
  [["right"], { fallbackPassword: "a" }, ["right"], ["right"]],
  [["a"], { fallbackPassword: "a" }, ["a"], []],
])(
  "with the candidates %j, the request %j",
  (candidates, request, expectedTried, expectedKept) => {
    beforeEach(async () => {
      await addCandidates(candidates);
      await attemptLogin(request);
    });

    test(`tries [${expectedTried}]`, () => {
      expect(triedPasswords).toEqual(expectedTried);
    });

    test(`keeps [${expectedKept}]`, async () => {
      expect(await passwords.readCandidates(DEVICE_ID)).toEqual(expectedKept);
    });
  },
);

test.each([
  [{}, "session"],
  [{ isAutomatic: true }, "launch"],
  [{ isAutomatic: true, shouldRemember: true }, "remembered"],
])(
  "a password that is accepted with %j has the lifetime %s",
  async (request, lifetime) => {
    await attemptLogin({ ...request, password: "right" });
    expect(getStatus()).toEqual({ lifetime, isUnconfirmed: false });
  },
);

test.each([
  [true, ["right"]],
  [false, []],
])(
  "a known password that is accepted with shouldRemember=%p leaves %j in the secure store",
  async (shouldRemember, expected) => {
    await addCandidates(["right"]);
    await attemptLogin({ shouldRemember });
    expect([...app.passwords.values()]).toEqual(expected);
  },
);

test.each([
  ["session", []],
  ["launch", ["right"]],
  ["remembered", ["right"]],
])(
  "with the lifetime %s, the end of a session leaves %j",
  async (lifetime, expected) => {
    await addCandidates(["right"], lifetime);
    await attemptLogin({});
    await passwords.endSession(DEVICE_ID);
    expect(await passwords.readCandidates(DEVICE_ID)).toEqual(expected);
  },
);

test.each([
  [1, ["a", "b"], "wrongPassword"],
  [1, ["a"], "authTimeout"],
  [0, ["a"], "connectTimeout"],
  [0, [], "passwordRequired"],
])(
  "%p failures are counted after %j fail with %s",
  async (expected, candidates, code) => {
    await addCandidates(candidates);
    await attemptLogin({}, code);
    expect(app.getStoredSensor().failedAuthCount).toBe(expected);
  },
);

test("a typed password is not remembered when the sensor does not answer", async () => {
  await attemptLogin({ password: "a", shouldRemember: true }, "authTimeout");
  expect([...app.passwords.values()]).toEqual([]);
});

describe("a lockout", () => {
  beforeEach(async () => {
    for (let count = 0; count < MAX_FAILED_AUTH_COUNT; count++)
      await attemptLogin({ password: "a" });
  });

  test("also stops an automatic login", async () => {
    expect(await attemptLogin({ password: "right", isAutomatic: true })).toBe(
      "lockedOut",
    );
  });

  test("does not return at the first failure after it", async () => {
    skipTime(LOCKOUT_DURATION_MS / 1000);
    await attemptLogin({ password: "a" });
    expect(await attemptLogin({ password: "right" })).toBe("accepted");
  });
});

describe("two sensors' remembered passwords", () => {
  beforeEach(async () => {
    await passwords.addCandidate("other", "c", "remembered");
    await addCandidates(["a", "b"], "remembered");
  });

  test("are listed once each", () => {
    expect(listRememberedIds()).toEqual(["other", DEVICE_ID]);
  });

  test("have their status once they are read after a restart", async () => {
    passwords = startService();
    await passwords.readCandidates(DEVICE_ID);
    expect(getStatus()).toEqual({
      lifetime: "remembered",
      isUnconfirmed: true,
    });
  });

  test("are forgotten one at a time", async () => {
    await passwords.forgetPassword(DEVICE_ID);
    expect({
      listed: listRememberedIds(),
      stored: [...app.passwords.keys()],
      published: Object.keys(passwords.statuses.getValue()),
    }).toEqual({ listed: ["other"], stored: ["other"], published: ["other"] });
  });

  test("are no longer listed when the secure store has lost them", async () => {
    app.passwords.delete(DEVICE_ID);
    await startService().readCandidates(DEVICE_ID);
    expect(listRememberedIds()).toEqual(["other"]);
  });

  test("stay listed when the secure store fails to delete them", async () => {
    jest
      .spyOn(app.services.passwordStore, "deletePassword")
      .mockRejectedValue(new Error("The store is locked"));
    await expect(passwords.forgetPassword(DEVICE_ID)).rejects.toThrow("locked");
    expect(listRememberedIds()).toContain(DEVICE_ID);
  });
});

test("a password that an earlier installation left in the secure store is not offered", async () => {
  await app.services.passwordStore.writePassword(DEVICE_ID, "a");
  expect(await passwords.readCandidates(DEVICE_ID)).toEqual([]);
});

test("a password that was never remembered is forgotten although the secure store is locked", async () => {
  await addCandidates(["a"]);
  jest
    .spyOn(app.services.passwordStore, "deletePassword")
    .mockRejectedValue(new Error("The store is locked"));
  await passwords.forgetPassword(DEVICE_ID);
  expect(await passwords.readCandidates(DEVICE_ID)).toEqual([]);
});

test("a password whose id cannot be listed does not reach the secure store", async () => {
  app.sqlFaults.beforeStatement = (statement) => {
    if (statement.includes("INTO setting")) throw new Error("The write failed");
  };
  await expect(addCandidates(["a"], "remembered")).rejects.toThrow();
  expect([...app.passwords.values()]).toEqual([]);
});

describe("over Bluetooth", () => {
  const connectWith = (credentials) =>
    app.connectSensor(credentials).then(
      () => "connected",
      (error) => error.code,
    );
  const changePassword = () =>
    runUntilSettled(
      app.facade.sensorSettings
        .changePassword(DEVICE_ID, "new-password")
        .catch((error) => error.code),
    );

  test("a password that is longer than the sensor's is refused without a link", async () => {
    await app.scanSensors();
    app.device.setPower(false);
    expect(await connectWith({ password: "x".repeat(17) })).toBe(
      "wrongPassword",
    );
  });

  test("a password of the greatest length is accepted", async () => {
    const password = "x".repeat(16);
    app = await launchWithSensor({ family: "kbeacon", password });
    expect(await connectWith({ password })).toBe("connected");
  });

  test("a refused password leaves no link open", async () => {
    app = await launchWithSensor();
    await connectWith({ password: "incorrect" });
    expect(app.bleClient.connections.size).toBe(0);
  });

  test("a sensor that cannot change its password refuses the request", async () => {
    app = await launchWithSensor();
    await app.connectSensor();
    expect(await changePassword()).toBe("requestRefused");
  });

  test("a sensor without a password connects without one", async () => {
    app = await launchWithSensor({ family: "ruuvi" });
    expect(await connectWith({})).toBe("connected");
  });

  test("a changed password outlasts the session", async () => {
    await app.connectSensor();
    await changePassword();
    await runUntilSettled(app.facade.session.disconnectSensor());
    expect(await connectWith({})).toBe("connected");
  });

  test("so does one whose change is unconfirmed", async () => {
    await app.connectSensor();
    jest
      .spyOn(app.core.connections, "reconnectSensor")
      .mockRejectedValue(
        new AppError("connectTimeout", "The sensor is out of range"),
      );
    await changePassword();
    await runUntilSettled(app.facade.session.disconnectSensor());
    expect(await connectWith({})).toBe("connected");
  });

  test("a change that the sensor ignores leaves it connected", async () => {
    await app.connectSensor();
    app.device.spec.faults.ignoredWriteCount = 1;
    await changePassword();
    expect(app.core.connections.state.getValue().status).toBe("connected");
  });

  test("forgetting the sensor forgets its password", async () => {
    await app.connectSensor({ password: TEST_PASSWORD, shouldRemember: true });
    await runUntilSettled(
      app.facade.sensors.forgetSensor(app.getStoredSensor().id),
    );
    expect([...app.passwords.values()]).toEqual([]);
  });
});
