import { Simulation } from "@/dev/simulator/Simulation";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { buildLog } from "@/tests/support/logs";
import { advanceTime, skipTime, START_TIME } from "@/tests/support/virtualTime";

registerVirtualTime();

function createSimulation(sensor = {}) {
  return new Simulation({
    sensors: [{ id: DEVICE_ID, logIntervalS: 600, ...sensor }],
  });
}

const createSensor = (sensor) => createSimulation(sensor).sensors[0];
const listStamps = (sensor) => sensor.readLog().map(([stamp]) => stamp);

test.each([
  ["kbeacon", [START_TIME + 600, 600]],
  ["pvvx", [START_TIME + 600, START_TIME + 1205]],
  ["ruuvi", [600]],
])("a battery change leaves a %s with the stamps %j", (family, stamps) => {
  const sensor = createSensor({ family });
  skipTime(700);
  sensor.removeBattery();
  skipTime(5000);
  sensor.insertBattery();
  skipTime(600);
  expect(listStamps(sensor)).toEqual(stamps);
  expect(sensor.loggedRecords.map(({ trueTime }) => trueTime)).toEqual([
    START_TIME + 600,
    START_TIME + 6300,
  ]);
});

test("a fast oscillator logs early, at evenly spaced stamps", () => {
  const sensor = createSensor({ clockDriftPpm: 100, logIntervalS: 100_000 });
  skipTime(200_000);
  expect(sensor.listRetainedRecords()).toMatchObject([
    { trueTime: START_TIME + 99_990, row: [START_TIME + 100_000, 23.15, 46.2] },
    {
      trueTime: START_TIME + 199_980,
      row: [START_TIME + 200_000, 23.15, 46.2],
    },
  ]);
});

test.each([
  ["slides", [1200, 1800]],
  ["stops", [600, 1200]],
])("a full log that %s keeps the records of %j s", (fullLog, offsets) => {
  const sensor = createSensor({ logCapacity: 2, fullLog });
  skipTime(1800);
  expect(listStamps(sensor)).toEqual(
    offsets.map((offset) => START_TIME + offset),
  );
});

test("a wrong phone clock leaves the sensor's clock right", () => {
  const simulation = createSimulation();
  setPhoneClockOffset(simulation, 3600);
  expect([Date.now() / 1000, simulation.sensors[0].readClock()]).toEqual([
    START_TIME + 3600,
    START_TIME,
  ]);
});

test("a sensor connected to one phone is not connectable for another", async () => {
  const app = await launchWithSensor();
  const [peripheral] = app.simulation.addPhone({ platform: "ios" }).peripherals;
  await app.connectSensor();
  expect(peripheral.isConnectable).toBe(false);
});

test("a forbidden command fails the test", async () => {
  createSensor().failOnCommand(Uint8Array.of(3), "set the clock");
  await expect(advanceTime(1)).rejects.toThrow("set the clock, bytes=03");
});

test("a RuuviTag sends all of a log that is longer than its flash", async () => {
  const app = await launchWithSensor({
    family: "ruuvi",
    log: buildLog(3600, START_TIME - 60),
    logIntervalS: 300,
  });
  await app.downloadHistory();
  skipTime(600 * 300);
  await app.downloadHistory();
  expect((await app.readRecords()).length).toBe(4200);
});
