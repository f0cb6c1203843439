import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { openConnection } from "@/service/connection/openConnection";
import { getCandidateDrivers } from "@/service/families/driverRegistry";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { getOutcomes, launchRound } from "@/tests/support/core/roundFixtures";
import { DEVICE_ID, launchApp } from "@/tests/support/core/testApp";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";
import {
  advanceTime,
  runUntilSettled,
  waitUntil,
} from "@/tests/support/virtualTime";

registerVirtualTime();

let app;

const getStatus = () => app.core.connections.state.getValue().status;

function leaveDetails(deviceId = DEVICE_ID) {
  const releaseConnection = app.facade.session.retainConnection(deviceId);
  releaseConnection();
}

function connectFromDetails(deviceId) {
  return runUntilSettled(
    app.facade.session.connectSensor(app.core.nearby.findSensor(deviceId), {
      password: TEST_PASSWORD,
    }),
  );
}

describe("while a round is logging in", () => {
  let completion;

  beforeEach(async () => {
    app = await launchRound([{}]);
    completion = app.facade.round.startRound();
    await waitUntil(() => getStatus() === "authenticating");
  });

  test("Details cannot connect", async () => {
    await expect(connectFromDetails("0")).rejects.toMatchObject({
      code: "connectionBusy",
    });
    await runUntilSettled(completion);
  });

  test("leaving Details does not close its link", async () => {
    leaveDetails("0");
    await waitUntil(() => getStatus() !== "authenticating");
    expect(getStatus()).toBe("connected");
    await runUntilSettled(completion);
    expect(getOutcomes(app)).toEqual({ 0: "read" });
  });
});

describe("with a sensor connected", () => {
  beforeEach(async () => {
    app = await launchApp({ sensors: [buildFreezer(), buildLab()] });
    await app.connectSensor();
  });

  test("another cannot connect during its download", async () => {
    const download = app.core.downloads.downloadHistory();
    await expect(connectFromDetails(buildLab().id)).rejects.toMatchObject({
      code: "connectionBusy",
    });
    await runUntilSettled(download);
  });

  test("Disconnect cancels its download", async () => {
    const download = app.core.downloads.downloadHistory();
    await runUntilSettled(app.facade.session.disconnectSensor());
    expect((await runUntilSettled(download)).state).toBe("cancelled");
  });

  test("leaving another sensor's Details keeps the link", async () => {
    leaveDetails(buildLab().id);
    await advanceTime(100);
    expect(getStatus()).toBe("connected");
  });

  test("returning to Details at once keeps the link", async () => {
    leaveDetails();
    app.facade.session.retainConnection(DEVICE_ID);
    await advanceTime(100);
    expect(getStatus()).toBe("connected");
  });

  test("leaving Details closes the link", async () => {
    leaveDetails();
    await advanceTime(1000);
    expect(getStatus()).toBe("disconnected");
  });

  test("leaving Details lets a download finish", async () => {
    const download = app.core.downloads.downloadHistory();
    leaveDetails();
    expect((await runUntilSettled(download)).state).toBe("done");
  });

  test("leaving Details lets a write finish", async () => {
    const write = app.core.connections.writeSettings(DEVICE_ID, {
      name: "Van",
    });
    leaveDetails();
    await runUntilSettled(write);
    expect(app.getStoredSensor().name).toBe("Van");
  });
});

test("opening Details after a restart shows that the password is remembered", async () => {
  app = await (await launchRound([{}])).restartApp();
  app.facade.session.retainConnection("0");
  await advanceTime(100);
  expect(app.facade.passwords.statuses.getValue()).toMatchObject({
    0: { lifetime: "remembered" },
  });
});

test("a connection that is cancelled as its link opens sends no password", async () => {
  app = await launchWithSensor();
  const [nearby] = await app.scanSensors();
  const stored = await app.core.registry.registerSensor(nearby);
  const controller = new AbortController();
  const connection = { authenticate: jest.fn(), disconnect: jest.fn() };
  const link = {
    async connect() {
      controller.abort();
      return connection;
    },
  };
  const opening = openConnection(
    { ...app.core, link },
    { nearby, stored, drivers: getCandidateDrivers(nearby.model) },
    { password: TEST_PASSWORD },
    { signal: controller.signal, onAuthenticating: jest.fn() },
  );
  await expect(opening).rejects.toMatchObject({ code: "cancelled" });
  expect(connection.authenticate).not.toHaveBeenCalled();
});
