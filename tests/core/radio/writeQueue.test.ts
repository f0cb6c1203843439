import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { accessPlace } from "@/tests/support/core/placeFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import {
  advanceTime,
  runUntilSettled,
  START_TIME,
} from "@/tests/support/virtualTime";

registerVirtualTime();

const NAME_WRITE = { deviceId: DEVICE_ID, kind: "name" };

/** Resolves to "saved", or to the error code. */
function saveName({ facade, core }, name) {
  return facade.sensorSettings
    .saveName(core.nearby.findSensor(DEVICE_ID), name)
    .then(
      () => "saved",
      (error) => error.code,
    );
}

describe("a write during a download", () => {
  let app;
  let download;
  let write;
  beforeEach(async () => {
    app = await launchWithSensor(
      { log: buildLog(500, START_TIME) },
      { bytesPerSecond: 1000 },
    );
    await app.connectSensor();
    download = app.core.downloads.downloadHistory();
    await advanceTime(500);
    write = saveName(app, "Cellar");
  });

  test("is listed as waiting", () => {
    expect(app.facade.sensorSettings.waitingWrites.getValue()).toEqual([
      NAME_WRITE,
    ]);
  });

  test("is sent when the download ends", async () => {
    expect([await runUntilSettled(write), app.device.name]).toEqual([
      "saved",
      "Cellar",
    ]);
  });

  test("is never sent once it is cancelled", async () => {
    app.facade.sensorSettings.cancelWrite(NAME_WRITE);
    await runUntilSettled(download);
    await advanceTime(1000);
    expect([await write, app.device.name]).toEqual(["cancelled", "Freezer A"]);
  });

  test("is not cancelled along with a write of another kind", async () => {
    app.facade.sensorSettings.cancelWrite({
      deviceId: DEVICE_ID,
      kind: "alarms",
    });
    expect(await runUntilSettled(write)).toBe("saved");
  });

  test("is not cancelled by another sensor's form", async () => {
    app.facade.sensorSettings.cancelWrite({ deviceId: "other", kind: "name" });
    expect(await runUntilSettled(write)).toBe("saved");
  });

  test("is reported as lost when the link drops", async () => {
    app.device.setPower(false);
    expect(await runUntilSettled(write)).toBe("writeLost");
  });

  test("is reported as lost when the user disconnects", async () => {
    await runUntilSettled(app.facade.session.disconnectSensor());
    expect([await runUntilSettled(write), app.device.name]).toEqual([
      "writeLost",
      "Freezer A",
    ]);
  });
});

test("a write that a disconnect interrupts is reported", async () => {
  const app = await launchWithSensor();
  await app.connectSensor();
  const write = saveName(app, "Cellar");
  await advanceTime(4);
  await runUntilSettled(app.facade.session.disconnectSensor());
  expect(await runUntilSettled(write)).toBe("disconnected");
});

test("a write for another sensor than the connected one is refused", async () => {
  const app = await launchWithSensor();
  await app.connectSensor();
  await expect(
    runUntilSettled(
      app.core.connections.writeSettings("other", { name: "Cellar" }),
    ),
  ).rejects.toMatchObject({ code: "notConnected" });
});

test("keeping a place's limits does not undo a change that was saved while the write waited", async () => {
  const app = await launchWithSensor(
    { alarms: { tempHighC: 12 }, log: buildLog(500, START_TIME) },
    { bytesPerSecond: 1000 },
  );
  await app.connectSensor();
  const place = accessPlace(app, app.getPlace().id);
  await place.setLimits({ temperatureHigh: 1000 });
  void app.core.downloads.downloadHistory();
  await advanceTime(500);

  const write = app.facade.places.resolveLimitConflict(place.id, "place");
  await place.setLimits({ temperatureHigh: 800 });
  await runUntilSettled(write);

  expect(place.getOverview().limits.temperatureHigh).toBe(800);
});
