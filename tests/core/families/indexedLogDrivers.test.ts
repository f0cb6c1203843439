import { range } from "d3-array";
import { readRecordsWithCertainty } from "@/tests/support/core/certainty";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { buildLoggerRow, buildLoggerSpec } from "@/tests/support/loggers";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

async function downloadRecords(app) {
  expect(await app.downloadHistory()).toMatchObject({ state: "done" });
  return readRecordsWithCertainty(app);
}

const downloadFromSensor = async (sensor, phone) =>
  downloadRecords(await launchWithSensor(sensor, phone));
const listCertainties = (records) => [
  ...new Set(
    records.map(({ isUncertain }) => (isUncertain ? "uncertain" : "verified")),
  ),
];
const listStoredCelsius = (records) =>
  records.map(({ temperature }) => temperature / 100);
const listLoggedCelsius = ({ device }) =>
  device.loggedRecords.map(({ row }) => row[1]);

describe("Xiaomi", () => {
  test.each(["LYWSD03MMC", "LYWSD02"])(
    "a %s record keeps its lowest and highest, at the start of its hour",
    async (model) => {
      const log = [[START_TIME - 600, -0.5, 53, 26.2, 87]];
      expect(
        await downloadFromSensor({ family: "xiaomi", model, log }),
      ).toMatchObject([
        {
          timestamp: START_TIME - 4200,
          temperature: -50,
          humidity: 5300,
          high: { temperature: 2620, humidity: 8700 },
          isUncertain: false,
        },
      ]);
    },
  );

  test("a clock that was never set dates its records from power-up", async () => {
    const poweredUpAt = START_TIME - 8000;
    const records = await downloadFromSensor({
      family: "xiaomi",
      clockOffsetS: -poweredUpAt,
      log: [3600, 7200].map((stamp) => [stamp, 21, 50]),
    });
    expect(records.map(({ timestamp }) => timestamp - poweredUpAt)).toEqual([
      0, 3600,
    ]);
  });

  test("a lost last record is requested again", async () => {
    const sensor = { family: "xiaomi", faults: { dropFrames: [9] } };
    expect(
      await downloadFromSensor(
        buildLoggerSpec({ sensor, intervalS: 3600 }, 10, START_TIME),
      ),
    ).toHaveLength(10);
  });

  test("a LYWSD02 whose log is a tenth of its live reading is not verified", async () => {
    const log = [[START_TIME - 600, 2.2, 50]];
    const records = await downloadFromSensor({
      family: "xiaomi",
      model: "LYWSD02",
      temperatureC: 22,
      log,
    });
    expect(listCertainties(records)).toEqual(["uncertain"]);
  });

  test("a stored count above the newest index fails the download", async () => {
    const app = await launchWithSensor({
      family: "xiaomi",
      faults: { announcedCount: 5 },
    });
    expect((await app.downloadHistory()).error).toEqual({
      code: "invalidResponse",
    });
  });
});

describe("ThermoBeacon", () => {
  const buildThermoBeacon = (recordCount, keys = {}) =>
    buildLoggerSpec(
      {
        sensor: { family: "thermobeacon", logIntervalS: 600, ...keys },
        intervalS: 600,
      },
      recordCount,
      START_TIME,
    );

  async function launchWithFullLog(fullLog, phone) {
    const app = await launchWithSensor(
      buildThermoBeacon(60, { logCapacity: 60, fullLog }),
      phone,
    );
    let index = 60;
    app.device.climate = () => buildLoggerRow(0, index++).slice(1);
    skipTime(5 * 600);
    return app;
  }

  test("a sample above 100 °C is no reading", async () => {
    const spec = buildThermoBeacon(6);
    spec.log[1][1] = 120;
    expect((await downloadFromSensor(spec))[1].temperature).toBeNull();
  });

  test.each([2, 4])(
    "a log of %p samples is read up to its last index",
    async (sampleCount) => {
      const app = await launchWithSensor(buildThermoBeacon(sampleCount));
      expect(listStoredCelsius(await downloadRecords(app))).toEqual(
        listLoggedCelsius(app),
      );
    },
  );

  test.each(["slides", "wraps", "stops"])(
    "a full log that %s is not verified",
    async (fullLog) => {
      expect(
        listCertainties(
          await downloadRecords(await launchWithFullLog(fullLog)),
        ),
      ).toEqual(["uncertain"]);
    },
  );

  test("a full log that slides in mid-transfer loses no sample", async () => {
    const app = await launchWithFullLog("slides", { bytesPerSecond: 100 });
    skipTime(596);
    expect(listStoredCelsius(await downloadRecords(app))).toEqual(
      listLoggedCelsius(app).slice(5),
    );
  });
});

describe("Blue Maestro", () => {
  const buildTempoDisc = (keys = {}) =>
    buildLoggerSpec(
      { sensor: { family: "bluemaestro", ...keys }, intervalS: 900 },
      45,
      START_TIME,
    );

  test("records are spaced by the advertised interval", async () => {
    const records = await downloadFromSensor(buildTempoDisc());
    expect(records.at(-1).timestamp - records[0].timestamp).toBe(44 * 900);
  });

  test("version 13 logs no humidity", async () => {
    const [oldest] = await downloadFromSensor(
      buildTempoDisc({ firmware: "13" }),
    );
    expect(oldest).toMatchObject({ temperature: 2000, humidity: null });
  });

  test.each([{ reorderFrames: [1] }, { dropFrames: [1], repeatFrames: [2] }])(
    "%j, which keeps every length, is repaired",
    async (faults) => {
      const app = await launchWithSensor(buildTempoDisc({ faults }));
      expect(listStoredCelsius(await downloadRecords(app))).toEqual(
        listLoggedCelsius(app),
      );
    },
  );

  test("a log in °F is not verified", async () => {
    const records = await downloadFromSensor({
      family: "bluemaestro",
      temperatureC: 5,
      log: [[START_TIME, 41, 50]],
    });
    expect(listCertainties(records)).toEqual(["uncertain"]);
  });

  test("stored records keep their times when another app changes the interval", async () => {
    const app = await launchWithSensor(buildTempoDisc());
    const before = await downloadRecords(app);
    app.device.setLogInterval(3600);
    skipTime(3 * 3600);
    const after = await downloadRecords(app);
    expect(after.slice(0, -3).map(({ timestamp }) => timestamp)).toEqual(
      before.map(({ timestamp }) => timestamp),
    );
  });

  test("constant values are stored once when the count wraps at 65,536", async () => {
    const log = range(-39, 1).map((age) => [START_TIME + age * 900, 5, 50]);
    const app = await launchWithSensor({
      family: "bluemaestro",
      temperatureC: 5,
      humidity: 50,
      logIntervalS: 900,
      log,
    });
    app.device.lifetimeRecordCount = 65_533;
    await downloadRecords(app);
    skipTime(10 * 900);
    const records = await downloadRecords(app);
    expect(records).toHaveLength(50);
    expect(listCertainties(records)).toEqual(["verified"]);
  });

  test("the session outlasts the link that the sensor drops", async () => {
    const app = await launchWithSensor(buildTempoDisc());
    await app.connectSensor();
    await runUntilSettled(app.core.downloads.downloadHistory());
    await advanceTime(1000);
    expect(app.core.connections.state.getValue().status).toBe("connected");
  });

  test("a failed reconnection ends the session", async () => {
    const app = await launchWithSensor(buildTempoDisc());
    await app.connectSensor();
    app.device.spec.faults.failedConnectCount = Infinity;
    await runUntilSettled(app.core.downloads.downloadHistory());
    expect(app.core.connections.state.getValue()).toMatchObject({
      status: "failed",
      error: { code: "connectFailed" },
    });
  });
});

test.each(["switchbot", "xiaomi", "thermobeacon", "bluemaestro"])(
  "an impossible humidity in a %s log is null, and its temperature is kept",
  async (family) => {
    expect(
      await downloadFromSensor({ family, log: [[START_TIME - 20, 4.5, null]] }),
    ).toMatchObject([{ temperature: 450, humidity: null }]);
  },
);

test("a SwitchBot log that stopped exactly three hours ago is uncertain", async () => {
  const logger = { sensor: { family: "switchbot" }, intervalS: 60 };
  const sensor = buildLoggerSpec(logger, 30, START_TIME - 3 * 3600);
  expect(listCertainties(await downloadFromSensor(sensor))).toEqual([
    "uncertain",
  ]);
});
