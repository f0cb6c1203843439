import { AppState, Platform } from "react-native";
import { TEST_PASSWORD } from "@/dev/simulator/scenario";
import { lifecycleService } from "@/service/platform/lifecycle.service";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import { observeNotifications } from "@/tests/support/observeNotifications";
import { buildFreezer, buildLab } from "@/tests/support/scenarios";
import {
  runUntilSettled,
  START_TIME,
  suspendTimers,
  waitUntil,
} from "@/tests/support/virtualTime";

const RECORD_COUNT = 600;
const NOTIFICATIONS_BEFORE_LEAVING = 8;
const BACKGROUND_MS = 120_000;

let notificationCount;

registerVirtualTime();

async function launchOnPhone() {
  const log = buildLog(RECORD_COUNT, START_TIME);
  const app = await launchApp({
    phone: { platform: Platform.OS },
    sensors: [buildFreezer({ log }), buildLab({ log })],
  });
  lifecycleService.addForegroundListener(app.setForeground);
  notificationCount = 0;
  observeNotifications(app.bleClient, () => notificationCount++);
  return app;
}

function setAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

/** Leaves the app in the middle of a download. */
async function visitBackground(app, changeWorld = () => undefined) {
  await waitUntil(() => notificationCount >= NOTIFICATIONS_BEFORE_LEAVING);
  setAppState("background");
  changeWorld();
  suspendTimers(BACKGROUND_MS);
  setAppState("active");
}

function dropLink(sensor) {
  sensor.setPower(false);
  sensor.setPower(true);
}

test("a system dialog on iOS does not count as the background", () => {
  const listener = jest.fn();
  lifecycleService.addForegroundListener(listener);
  for (const state of ["inactive", "background", "active"]) setAppState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe("a download", () => {
  let app;
  let download;

  beforeEach(async () => {
    app = await launchOnPhone();
    await app.connectSensor();
    download = app.core.downloads.downloadHistory();
  });

  test("completes when its link outlasts the background", async () => {
    await visitBackground(app);
    expect(await runUntilSettled(download)).toMatchObject({ state: "done" });
    expect(await app.readRecords()).toHaveLength(RECORD_COUNT);
  });

  test("fails, and lets the screen lock, when its sensor is lost in the background", async () => {
    await visitBackground(app, () => app.device.setPower(false));
    expect(await runUntilSettled(download)).toMatchObject({ state: "failed" });
    expect([...app.wakeLocks]).toEqual([]);
  });
});

test("a round whose link drops in the background collects every record after the return", async () => {
  const app = await launchOnPhone();
  const { round } = app.facade;
  await round.addSensors(await app.scanSensors(), { password: TEST_PASSWORD });
  const completion = round.startRound();
  await visitBackground(app, () => app.simulation.sensors.forEach(dropLink));
  await runUntilSettled(completion);
  expect(
    app.simulation.sensors.map(
      ({ id }) => app.getStoredSensor(id).history.recordCount,
    ),
  ).toEqual([RECORD_COUNT, RECORD_COUNT]);
});
