import { NO_LIMITS } from "@/constants/limits";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import {
  runUntilSettled,
  skipTime,
  START_TIME,
} from "@/tests/support/virtualTime";
import { isReadingOutdated } from "@/utils/sensor/latestMeasurement";
import { getReadingDecimalCount } from "@/utils/sensor/readingPrecision";
import { classifySensorStatus } from "@/utils/sensor/sensorStatus";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const FRIDGE_LIMITS = {
  ...NO_LIMITS,
  temperatureLow: 200,
  temperatureHigh: 800,
};

test.each([
  [
    "without limits is grey",
    500,
    NO_LIMITS,
    false,
    { status: "noLimits", tone: "neutral" },
  ],
  [
    "that is old is grey",
    500,
    FRIDGE_LIMITS,
    true,
    { status: "outdated", tone: "neutral" },
  ],
  [
    "that is old keeps its alarm",
    900,
    FRIDGE_LIMITS,
    true,
    { status: "temperatureHigh", tone: "alarm" },
  ],
])(
  "a reading %s",
  (_description, temperature, limits, isOutdated, expected) => {
    const sensor = {
      temperature,
      humidity: null,
      battery: null,
      measuredAt: { temperature: START_TIME, humidity: 0 },
    };
    expect(classifySensorStatus(sensor, limits, { isOutdated })).toEqual(
      expected,
    );
  },
);

test.each([
  [{}, "inRange"],
  [{ humidityHigh: 6000 }, "outdated"],
])(
  "a new temperature beside an hour-old humidity, with the humidity limits %j, is %s",
  (limits, expected) => {
    const sensor = {
      temperature: 500,
      humidity: 5000,
      battery: null,
      measuredAt: { temperature: START_TIME, humidity: START_TIME - 3600 },
    };
    expect(
      classifySensorStatus(sensor, { ...FRIDGE_LIMITS, ...limits }).status,
    ).toBe(expected);
  },
);

test.each([
  [804, "C", 2],
  [196, "C", 2],
  [801, "F", 2],
  [804, "F", 1],
  [805, "C", 1],
  [800, "C", 1],
  [796, "C", 1],
])(
  "at limits of 2 to 8 °C, %p hundredths in °%s have %p decimals",
  (value, unit, expected) => {
    expect(
      getReadingDecimalCount("temperature", value, unit, {
        limits: FRIDGE_LIMITS,
      }),
    ).toBe(expected);
  },
);

test.each([
  [804, 2],
  [800, 1],
  [2315, 1],
])(
  "with an alarm for unknown limits, %p hundredths have %p decimals",
  (value, expected) => {
    expect(
      getReadingDecimalCount("temperature", value, "C", { hasAlarmFlag: true }),
    ).toBe(expected);
  },
);

test("a connection does not make an old reading new", async () => {
  const app = await launchWithSensor();
  await app.connectSensor();
  skipTime(300);
  await runUntilSettled(app.facade.session.disconnectSensor());
  expect(
    isReadingOutdated(app.core.nearby.findSensor(DEVICE_ID), getCurrentTime()),
  ).toBe(true);
});

test("raising the high limit above the reading clears the alarm without a new advert", async () => {
  const app = await launchWithSensor({
    temperatureC: 10,
    alarms: { tempHighC: 8 },
  });
  const alarms = {
    ...NO_LIMITS,
    temperatureHigh: 1200,
    lowBatteryEnabled: true,
  };
  await app.connectSensor();
  await runUntilSettled(
    app.core.connections.writeSettings(DEVICE_ID, { alarms }),
  );
  expect(
    classifySensorStatus(app.core.nearby.findSensor(DEVICE_ID), alarms).status,
  ).toBe("inRange");
});
