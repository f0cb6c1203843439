import { NO_LIMITS } from "@/constants/limits";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { START_TIME } from "@/tests/support/virtualTime";
import { getEditableLimits } from "@/utils/place/editableLimits";

registerVirtualTime();

let app;
let fridge;

beforeEach(async () => {
  app = await launchWithSensor({ alarms: { tempLowC: 2, tempHighC: 8 } });
  await app.connectSensor();
  fridge = accessPlace(app, app.getPlace().id);
});

test("Alarms start from the sensor's own limits while it is on standby", async () => {
  await fridge.applyChange({
    type: "removal",
    sensorId: app.getStoredSensor().id,
    from: START_TIME,
    destination: "standby",
  });
  expect(app.getPlace().limits).toEqual(NO_LIMITS);
  expect(getEditableLimits(app.getPlace(), app.getStoredSensor())).toEqual({
    ...NO_LIMITS,
    temperatureLow: 200,
    temperatureHigh: 800,
  });
});

test("Alarms start from no limits once the user has cleared the place's", async () => {
  await fridge.setLimits(NO_LIMITS);
  expect(getEditableLimits(app.getPlace(), app.getStoredSensor())).toEqual(
    NO_LIMITS,
  );
});
