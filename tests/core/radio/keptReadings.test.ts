import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import {
  advanceTime,
  runUntilSettled,
  skipTime,
} from "@/tests/support/virtualTime";
import { getCurrentTime } from "@/utils/time/timeSpan";

registerVirtualTime();

const MIBEACON_UUID = "0000fe95-0000-1000-8000-00805f9b34fb";
/** Packets of a Xiaomi CGG1, which sends one quantity at a time. */
const PACKETS = {
  temperature5: "40204703010410023200",
  temperature11: "40204703020410026e00",
  humidity50: "4020470303061002f401",
  humidity60: "40204703050610025802",
  encrypted: "48204703041122334455",
};

async function receivePacket(app, packet) {
  app.simulation.peripherals[0].firmware.buildAdvert = () => ({
    serviceData: { [MIBEACON_UUID]: Buffer.from(packet, "hex") },
  });
  await app.scanSensors();
  await advanceTime(5000);
}

/** Keeps one reading of 5 °C, and launches the app again an hour later. */
async function relaunchWithKeptReading() {
  const app = await launchApp({ adverts: [{ id: "cgg1" }] });
  await receivePacket(app, PACKETS.temperature5);
  await app.core.sensors.setKeepsSpotReadings(
    app.core.nearby.findSensor("cgg1"),
    true,
  );
  skipTime(3600);
  return app.restartApp();
}

test("a temperature that follows its humidity by seconds completes that reading", async () => {
  const app = await relaunchWithKeptReading();
  await receivePacket(app, PACKETS.humidity50);
  await receivePacket(app, PACKETS.temperature11);
  expect(await app.readRecords()).toMatchObject([
    { temperature: 500 },
    { temperature: 1100, humidity: 5000 },
  ]);
});

test("a later packet of the same minute replaces no kept value", async () => {
  const app = await relaunchWithKeptReading();
  await receivePacket(app, PACKETS.temperature11);
  await receivePacket(app, PACKETS.temperature5);
  await receivePacket(app, PACKETS.humidity50);
  expect(await app.readRecords()).toMatchObject([
    { temperature: 500 },
    { temperature: 1100, humidity: 5000 },
  ]);
});

test("a temperature that completes a reading does not bring a later humidity with it", async () => {
  const app = await relaunchWithKeptReading();
  await receivePacket(app, PACKETS.humidity50);
  await receivePacket(app, PACKETS.humidity60);
  await receivePacket(app, PACKETS.temperature11);
  expect((await app.readRecords()).at(-1)).toMatchObject({
    temperature: 1100,
    humidity: 5000,
  });
});

test("a sensor that has since been encrypted adds no reading", async () => {
  const app = await relaunchWithKeptReading();
  await receivePacket(app, PACKETS.encrypted);
  expect(await app.readRecords()).toMatchObject([{ temperature: 500 }]);
});

test("an advert that arrives while its sensor is being forgotten does not store it again", async () => {
  const app = await relaunchWithKeptReading();
  await receivePacket(app, PACKETS.temperature5);
  const { nearby, registry, sensors } = app.core;
  const advert = {
    ...nearby.findSensor("cgg1"),
    lastSeenAt: getCurrentTime() + 60,
  };
  app.sqlFaults.beforeStatement = () => {
    app.sqlFaults.beforeStatement = undefined;
    nearby.readings.setValue([advert]);
  };
  await runUntilSettled(sensors.forgetSensor(app.getStoredSensor().id));
  expect(registry.sensors.getValue()).toEqual([]);
});

test("a round stores its reading although one was kept seconds before", async () => {
  const app = await relaunchWithKeptReading();
  await receivePacket(app, PACKETS.temperature5);
  await receivePacket(app, PACKETS.temperature11);
  await runUntilSettled(app.facade.round.startRound());
  expect((await app.readRecords()).at(-1)).toMatchObject({ temperature: 1100 });
});
