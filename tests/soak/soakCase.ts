import assert from "node:assert/strict";
import { createRandom } from "@/dev/simulator/random";
import { DEVICE_ID, launchApp } from "@/tests/support/testApp";
import {
  advanceTime,
  countTimers,
  runUntilSettled,
  skipTime,
} from "@/tests/support/virtualTime";
import { LogModel } from "./LogModel";

export const SOAK_FAMILIES = ["reference", "kbeacon", "pvvx", "ruuvi"];

const FRAME_FAULTS = [
  "dropFrames",
  "repeatFrames",
  "reorderFrames",
  "truncateFrames",
];
const INTERRUPTIONS = [
  "cancel",
  "restart",
  "bluetoothOff",
  "powerOff",
  "diskFull",
];
const MAX_ATTEMPT_COUNT = 20;
const DATING_TOLERANCE_SECONDS = 300;

function createSampler(seed) {
  const getRandom = createRandom(seed);
  const pickInteger = (min, max) =>
    min + Math.floor(getRandom() * (max - min + 1));
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickChance: (probability) => getRandom() < probability,
  };
}

function extendLog(model, family, { pickInteger, pickItem, pickChance }) {
  // A RuuviTag has no clock of its own.
  const hasClock = family !== "ruuvi";
  model.appendRecords(pickInteger(12, 120));
  if (hasClock && pickChance(0.2)) {
    model.appendRecords(1, { isFutureDated: true });
    model.appendRecords(pickInteger(2, 20));
  }
  if (!hasClock || !pickChance(0.5)) return;

  const jumpSeconds = pickItem([
    null,
    null,
    3600,
    -3600,
    7200,
    -1500,
    1500,
    40 * 86_400,
    -40 * 86_400,
  ]);
  const isClockUnset = model.device.readClock() < 1e9;
  model.jumpClock(
    jumpSeconds === null || isClockUnset
      ? 0
      : model.device.readClock() + jumpSeconds,
  );
  if (jumpSeconds === null && pickChance(0.3)) {
    model.appendRecords(pickInteger(3, 20));
    model.jumpClock(0);
  }
  model.appendRecords(pickInteger(0, 80));
}

function scheduleFaults(
  { faults, log },
  { pickInteger, pickItem, pickChance },
) {
  for (const fault of FRAME_FAULTS) faults[fault] = [];
  const frameIndexes = new Set(
    Array.from({ length: pickInteger(0, 5) }, () =>
      pickInteger(0, pickItem([8, 60, log.length])),
    ),
  );
  for (const frameIndex of frameIndexes)
    faults[pickItem(FRAME_FAULTS)].push(frameIndex);
  faults.powerOffAfterRecords = pickChance(0.3)
    ? pickInteger(0, 120)
    : undefined;
  faults.silenceAfterRecords = pickChance(0.2)
    ? pickInteger(0, 120)
    : undefined;
}

/** Resolves to the app, which is a new instance after a restart. */
async function interruptDownload(app, interruption) {
  if (interruption === "restart") return app.restartApp();
  if (interruption === "cancel")
    await runUntilSettled(app.core.downloads.cancelDownload());
  if (interruption === "powerOff") app.device.interruptPower();
  if (interruption === "bluetoothOff") {
    app.simulation.updatePhone({ bluetooth: "off" });
    app.simulation.updatePhone({ bluetooth: "on" });
  }
  if (interruption === "diskFull") {
    app.sqlFaults.beforeStatement = (statement) => {
      if (statement === "COMMIT") throw new Error("database or disk is full");
    };
  }
  return app;
}

async function assertHistoryComplete(app, model) {
  const dated = await app.readRecords();
  const stored = [...dated, ...(await app.readExcludedRecords())];
  const storedByValues = new Map(
    stored.map((record) => [
      `${record.temperature}/${record.humidity}`,
      record,
    ]),
  );
  assert.equal(storedByValues.size, stored.length, "a record is stored twice");
  assert.equal(
    stored.length,
    model.expectedRecords.length,
    "the stored count differs from the logged count",
  );
  const { recordCount, excludedCount } = app.getStoredSensor().history;
  assert.deepEqual(
    [recordCount, excludedCount],
    [dated.length, stored.length - dated.length],
    "the cached counts are wrong",
  );

  for (const {
    trueTime,
    temperature,
    humidity,
    clockRun,
  } of model.expectedRecords) {
    const record = storedByValues.get(`${temperature}/${humidity}`);
    assert.ok(record, `the record of trueTime=${trueTime} is missing`);
    if (!clockRun.isDatable && record.reason === "undatable") continue;
    assert.equal(
      record.reason,
      undefined,
      `trueTime=${trueTime} has reason=${record.reason}`,
    );
    const errorSeconds = Math.abs(record.timestamp - trueTime);
    assert.ok(
      errorSeconds <= DATING_TOLERANCE_SECONDS,
      `trueTime=${trueTime} is misdated by ${errorSeconds} s`,
    );
  }
}

/** Runs one to three logging periods, each followed by faulty downloads until one is done. */
export async function runSoakCase(family, seed) {
  const sampler = createSampler(seed);
  const { pickInteger, pickItem, pickChance } = sampler;
  const platform = pickItem(["android", "ios"]);
  let app = await launchApp({
    phone: {
      platform,
      mtu: pickItem([23, 517, pickInteger(23, 517)]),
      bytesPerSecond: 10_000,
    },
    sensors: [
      {
        id:
          platform === "ios"
            ? "7D3C1A52-0000-4000-8000-000000000001"
            : DEVICE_ID,
        family,
        logCapacity: pickItem([Infinity, 300]),
      },
    ],
  });
  const model = new LogModel(app.device, pickItem([60, 300, 600]));
  let attemptCount = 0;

  async function attemptDownload() {
    model.appendOverdueRecords();
    await app.connectSensor();
    const completion = app.core.downloads.downloadHistory();
    if (pickChance(0.35)) {
      await advanceTime(pickInteger(0, 250));
      app = await interruptDownload(app, pickItem(INTERRUPTIONS));
    }
    const job = await runUntilSettled(completion);
    app.sqlFaults.beforeStatement = undefined;
    await runUntilSettled(app.core.session.disconnectSensor());
    await advanceTime(2500);
    return job;
  }

  try {
    for (let periodCount = pickInteger(1, 3); periodCount > 0; periodCount--) {
      model.appendOverdueRecords();
      extendLog(model, family, sampler);
      skipTime(pickInteger(0, model.periodSeconds - 1));
      scheduleFaults(app.device.spec, sampler);
      model.markClockObserved();
      const maxAttemptCount = attemptCount + MAX_ATTEMPT_COUNT;
      do
        assert.ok(
          attemptCount++ < maxAttemptCount,
          `no download was done in ${MAX_ATTEMPT_COUNT} attempts`,
        );
      while ((await attemptDownload()).state !== "done");
      await assertHistoryComplete(app, model);
    }
    assert.deepEqual(
      [app.bleClient.countOpenResources(), app.wakeLocks.size, countTimers()],
      [0, 0, 0],
      "a resource is still open",
    );
    return { recordCount: model.expectedRecords.length, attemptCount };
  } finally {
    await app.sql.close();
  }
}
