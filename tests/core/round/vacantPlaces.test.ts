import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import {
  addLogger,
  hoursAgo,
  launchFridgeDay,
} from "@/tests/support/core/placeFixtures";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

describe("a fridge whose logger was taken out is in the round with a new one", () => {
  let app;
  let sensor;
  let fridge;
  let newSensor;
  const listLabels = () =>
    app.facade.round.getRound().entries.map(({ label }) => label);

  beforeEach(async () => {
    ({ app, sensor, fridge } = await launchFridgeDay());
    newSensor = await addLogger(app, { name: "New logger" });
    await fridge.removeSensor(sensor, hoursAgo(3));
  });

  test("that was put in before its return to use", async () => {
    await fridge.markNotInUse(hoursAgo(3));
    await fridge.putSensor(newSensor, hoursAgo(2));
    await fridge.applyChange({ type: "backInUse", from: hoursAgo(1) });
    expect(listLabels()).toEqual(["Fridge"]);
  });

  test("that was put in after the old history was deleted", async () => {
    await runUntilSettled(app.facade.sensors.deleteHistory(sensor.id));
    await fridge.putSensor(newSensor, hoursAgo(2));
    expect(listLabels()).toEqual(["Fridge"]);
  });
});
