import { findFamily } from "@/service/families/familyRegistry";
import { findWaitingCause, visitPlace } from "@/service/round/visitPlace";
import { createVisit } from "@/service/round/visits";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

const HISTORY = { recordCount: 10, excludedCount: 0, isSpotData: false };

function buildTarget({ sensor = {}, nearby = {}, visit = {} } = {}) {
  return {
    sensor: { id: 1, history: HISTORY, keepsSpotReadings: false, ...sensor },
    nearby: {
      model: findFamily("reference").defaultModel,
      isConnectable: true,
      lastSeenAt: START_TIME,
      connectableAt: START_TIME,
      temperature: 500,
      humidity: null,
      measuredAt: { temperature: START_TIME, humidity: 0 },
      ...nearby,
    },
    visit: { ...createVisit({ sensorId: 1 }, START_TIME), ...visit },
  };
}

/** Visits a logger whose download ends with `job`, and leaves `sensorAfter` stored. */
function visitLogger(
  job,
  {
    target = buildTarget(),
    sensorsBefore = [target.sensor],
    sensorAfter = target.sensor,
    nearbyAfter = undefined,
  } = {},
) {
  const registry = {
    sensors: { getValue: () => sensorsBefore },
    findByAdvert: () => sensorAfter,
  };
  const radio = {
    connections: {
      connectSensor: jest.fn(),
      disconnectSensor: jest.fn(),
      waitForPendingWrites: jest.fn(),
    },
    downloads: { downloadHistory: async () => job },
    nearby: { findSensor: () => nearbyAfter },
  };
  return visitPlace(
    { registry, radio, onDownloaded: jest.fn() },
    target,
    new AbortController().signal,
  );
}

const DONE = { state: "done" };
const buildFailedJob = (code) => ({ state: "failed", error: { code } });

describe("a sensor that has not accepted connections for a minute", () => {
  const NEARBY = { isConnectable: false, connectableAt: START_TIME - 60 };
  const SPOT_SENSOR = {
    keepsSpotReadings: true,
    history: { ...HISTORY, isSpotData: true },
  };

  test.each([
    ["is read from its advert if its readings are kept", SPOT_SENSOR, null],
    ["is busy otherwise", { ...SPOT_SENSOR, keepsSpotReadings: false }, "busy"],
    [
      "is busy if it is known to have a log",
      { ...SPOT_SENSOR, history: { ...HISTORY, recordCount: 1 } },
      "busy",
    ],
  ])("%s", (_rule, sensor, expected) => {
    expect(findWaitingCause(buildTarget({ sensor, nearby: NEARBY }))).toBe(
      expected,
    );
  });

  test.each([
    [10, 10, null],
    [11, 10, "noReading"],
    [61, 600, "noReading"],
  ])(
    "with an advert %p s old, %p s into a round, waits for %p",
    (advertAge, roundAge, expected) => {
      const target = buildTarget({
        sensor: SPOT_SENSOR,
        nearby: {
          ...NEARBY,
          measuredAt: { temperature: START_TIME - advertAge, humidity: 0 },
        },
        visit: { startedAt: START_TIME - roundAge },
      });
      expect(findWaitingCause(target)).toBe(expected);
    },
  );
});

test.each([
  [10, null],
  [11, "busy"],
])(
  "a logger that has not been connectable for %p s waits for %p",
  (seconds, expected) => {
    expect(
      findWaitingCause(
        buildTarget({ nearby: { connectableAt: START_TIME - seconds } }),
      ),
    ).toBe(expected);
  },
);

test("a connectable logger is downloaded although its readings are kept", async () => {
  const target = buildTarget({
    sensor: {
      keepsSpotReadings: true,
      history: { ...HISTORY, isSpotData: true },
    },
  });
  expect((await visitLogger(DONE, { target })).readout).toMatchObject({
    source: "log",
  });
});

test.each([
  [500, 500],
  [null, 700],
])(
  "after adverts of %p and then 700, the present temperature is %p",
  async (temperature, expected) => {
    const visit = await visitLogger(DONE, {
      target: buildTarget({ nearby: { temperature } }),
      nearbyAfter: buildTarget({ nearby: { temperature: 700 } }).nearby,
    });
    expect(visit.readout.reading.temperature).toBe(expected);
  },
);

describe("a lost connection", () => {
  const JOB = buildFailedJob("disconnected");

  test("leaves a new visit pending", async () => {
    expect(await visitLogger(JOB)).toMatchObject({
      status: "pending",
      failedAttemptCount: 1,
      addedCount: 0,
    });
  });

  test.each([
    [1, {}, "pending", 2],
    [2, {}, "failed", 3],
    [2, { recordCount: 11 }, "pending", 0],
    [2, { excludedCount: 1 }, "pending", 0],
  ])(
    "after %p failures, with the change %j, leaves the visit %s with %p failures",
    async (previousCount, change, status, failedAttemptCount) => {
      const target = buildTarget({
        visit: { failedAttemptCount: previousCount },
      });
      const sensorAfter = { id: 1, history: { ...HISTORY, ...change } };
      expect(await visitLogger(JOB, { target, sensorAfter })).toMatchObject({
        status,
        failedAttemptCount,
      });
    },
  );
});

test.each(["bluetoothOff", "permissionDenied"])(
  "%s is not held against the sensor",
  async (code) => {
    const target = buildTarget({
      visit: {
        cause: "error",
        errorCode: "disconnected",
        failedAttemptCount: 2,
      },
    });
    expect(await visitLogger(buildFailedJob(code), { target })).toMatchObject({
      status: "pending",
      cause: null,
      errorCode: null,
      failedAttemptCount: 2,
    });
  },
);

test.each([
  ["wrongPassword", "needsPassword"],
  ["passwordRequired", "needsPassword"],
  ["consentRequired", "needsConsent"],
  ["pairingFailed", "error"],
  ["storageFull", "error"],
  ["tooManyRecords", "error"],
])("%s ends a visit at once, with the cause %s", async (code, cause) => {
  expect(await visitLogger(buildFailedJob(code))).toMatchObject({
    status: "failed",
    cause,
  });
});

test.each([
  [105, 0],
  [100, 1],
])(
  "joined to an entry of 100 records that then has %p, a lost connection counts as %p failures",
  async (recordCount, failedAttemptCount) => {
    const target = buildTarget();
    const buildRestored = (count) => ({
      id: 9,
      history: { ...HISTORY, recordCount: count },
    });
    expect(
      await visitLogger(buildFailedJob("disconnected"), {
        target,
        sensorsBefore: [target.sensor, buildRestored(100)],
        sensorAfter: buildRestored(recordCount),
      }),
    ).toMatchObject({ sensorId: 9, failedAttemptCount });
  },
);
