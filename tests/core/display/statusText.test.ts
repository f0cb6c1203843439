import { NO_LIMITS } from "@/constants/limits";
import { createLocalization } from "@/tests/support/localization";
import { describeLimits } from "@/utils/format/limitText";
import { classifySensorStatus } from "@/utils/sensor/sensorStatus";

const localization = createLocalization();

test.each([
  [{ temperatureLow: 200 }, "At least 2.0 °C"],
  [{ temperatureHigh: -1825 }, "Up to −18.25 °C"],
  [
    { temperatureHigh: 800, humidityLow: 3000, humidityHigh: 6000 },
    "Up to 8.0 °C · 30.0 % to 60.0 %",
  ],
])("the limits %j read %p", (limits, expected) => {
  const text = describeLimits({ ...NO_LIMITS, ...limits }, localization);
  expect(text.replaceAll("\u00a0", " ")).toBe(expected);
});

test.each([
  [{}, "inRange"],
  [{ hasAlarmFlag: true }, "alarm"],
  [{ temperature: 801, hasAlarmFlag: true }, "temperatureHigh"],
  [{ temperature: null }, "noReading"],
  [{ humidity: null }, "inRange"],
  [{ hasLowBatteryFlag: true }, "lowBattery"],
])(
  "with a high limit of 8 °C, an advert with %j has the status %s",
  (fields, expected) => {
    const sensor = {
      temperature: 500,
      humidity: 5000,
      battery: null,
      measuredAt: { temperature: 0, humidity: 0 },
      ...fields,
    };
    const limits = { ...NO_LIMITS, temperatureHigh: 800 };
    expect(classifySensorStatus(sensor, limits).status).toBe(expected);
  },
);
