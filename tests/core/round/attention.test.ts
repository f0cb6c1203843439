import { SCAN_DURATION_MS } from "@/constants/bluetooth";
import { DAY_SECONDS } from "@/constants/time";
import { createAppStore } from "@/store/appStore";
import { selectAttention } from "@/store/roundSelectors";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  buildFridge,
  launchRound,
  runRound,
} from "@/tests/support/core/roundFixtures";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

function countAlerts({ facade }) {
  const items = selectAttention(
    createAppStore(facade).getState(),
    undefined,
    getCurrentTime(),
  );
  return Object.fromEntries(items.map(({ alert, count }) => [alert, count]));
}

async function runFullScan(app) {
  app.facade.scanner.startScan();
  await advanceTime(2 * SCAN_DURATION_MS);
  return app;
}

test("nothing needs attention at a fridge that is in range", async () => {
  expect(
    countAlerts(await runFullScan(await runRound([buildFridge()]))),
  ).toEqual({});
});

test("a live reading beyond a limit counts", async () => {
  const app = await runRound([buildFridge()]);
  app.device.spec.temperatureC = 11;
  expect(countAlerts(await runFullScan(app))).toEqual({ temperatureHigh: 1 });
});

describe("with the sensor absent", () => {
  let app;
  beforeEach(async () => {
    app = await runRound([buildFridge([9, 5, 9, 5], { temperatureC: 11 })]);
    app.device.setPower(false);
    skipTime(DAY_SECONDS);
  });

  test("a restart keeps the excursions without a note, and does not yet call it not heard", async () => {
    expect(countAlerts(await app.restartApp())).toEqual({ unnoted: 2 });
  });

  test("a full scan after a restart finds it not heard", async () => {
    expect(countAlerts(await runFullScan(await app.restartApp()))).toEqual({
      notHeard: 1,
      unnoted: 2,
    });
  });

  test("yesterday's reading does not count as too warm", async () => {
    expect(countAlerts(await runFullScan(app))).toEqual({
      notHeard: 1,
      unnoted: 2,
    });
  });
});

describe("a sensor that a round has read and left behind", () => {
  let app, completion;
  beforeEach(async () => {
    app = await launchRound([buildFridge(), buildFridge()]);
    const [first, last] = app.simulation.sensors;
    last.setPower(false);
    completion = app.facade.round.startRound();
    await advanceTime(10_000);
    first.setPower(false);
    await advanceTime(120_000);
  });

  function finishRound() {
    app.simulation.sensors[1].setPower(true);
    return runUntilSettled(completion);
  }

  test("is not missed", async () => {
    await finishRound();
    expect(countAlerts(app)).toEqual({});
  });

  test("is not missed after Refresh during that round", async () => {
    app.facade.scanner.refreshScan();
    await advanceTime(2 * SCAN_DURATION_MS);
    await finishRound();
    expect(countAlerts(app)).toEqual({});
  });
});

test.each([
  [11, 5, {}],
  [5, 11, { temperatureHigh: 1 }],
])(
  "Refresh leaves a sensor that sent %p °C in a full scan and then %p °C with %j",
  async (temperatureC, latestTemperatureC, expected) => {
    const app = await runRound([buildFridge(undefined, { temperatureC })]);
    await runFullScan(app);
    app.device.spec.temperatureC = latestTemperatureC;
    await app.scanSensors();
    skipTime(120);
    app.facade.scanner.refreshScan();
    expect(countAlerts(app)).toEqual(expected);
  },
);

test("Refresh misses a sensor that was last heard before the phone's clock was set back", async () => {
  const app = await runRound([buildFridge()]);
  app.device.setPower(false);
  skipTime(-600);
  app.facade.scanner.refreshScan();
  await advanceTime(2 * SCAN_DURATION_MS);
  expect(countAlerts(app)).toEqual({ notHeard: 1 });
});

test.each([
  [5, {}],
  [11, { temperatureHigh: 1 }],
])(
  "Refresh with Bluetooth off leaves a sensor that the last scan heard at %p °C with %j",
  async (temperatureC, expected) => {
    const app = await runRound([buildFridge(undefined, { temperatureC })]);
    await runFullScan(app);
    skipTime(120);
    app.simulation.updatePhone({ bluetooth: "off" });
    app.facade.scanner.refreshScan();
    expect(countAlerts(app)).toEqual(expected);
  },
);

test("a sensor at another site is not missed", async () => {
  const app = await runRound([buildFridge(), buildFridge()]);
  await app.facade.places.setSite([app.getPlace("0").id], "Bakery");
  app.device.setPower(false);
  expect(countAlerts(await runFullScan(await app.restartApp()))).toEqual({});
});

test("a calibration that is due counts", async () => {
  const app = await runRound([buildFridge()]);
  await app.facade.logbook.recordCalibration(1, {
    serialNumber: "",
    certificateNumber: "",
    calibratedAt: null,
    dueAt: START_TIME + 10 * DAY_SECONDS,
  });
  expect(countAlerts(app)).toEqual({ calibrationDue: 1 });
});

test.each([
  ["ruuvi", 8, {}],
  ["ruuvi", 10, { downloadDue: 1 }],
  ["pvvx", 60, {}],
  ["pvvx", 70, { downloadDue: 1 }],
  ["kbeacon", 1000, {}],
])(
  "the five-minute log of a %s, %p days after its download, gives %j",
  async (family, dayCount, expected) => {
    const app = await runRound([{ family }]);
    skipTime(dayCount * DAY_SECONDS);
    expect(countAlerts(await app.restartApp())).toEqual(expected);
  },
);
