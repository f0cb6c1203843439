import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { mergeProfile } from "@/service/sensors/mergeProfile";
import {
  createBackup,
  restoreText,
  swapBackups,
} from "@/tests/support/core/backupFixtures";
import {
  launchWithHistory,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { setPhoneClockOffset } from "@/tests/support/core/phoneClock";
import {
  launchSecondPhone,
  launchWithLogger,
} from "@/tests/support/core/runningLogger";
import { runUntilSettled, skipTime } from "@/tests/support/virtualTime";

registerVirtualTime();

let first;
let second;

async function launchPhones(family) {
  first = await launchWithLogger({ family });
  second = await launchSecondPhone(first);
}

async function renameSensor(app, name) {
  skipTime(HOUR_SECONDS);
  const [nearby] = await app.scanSensors();
  await runUntilSettled(app.facade.sensorSettings.saveName(nearby, name));
}

const getNames = () => [first, second].map((app) => app.getStoredSensor().name);

describe("for a sensor that holds no name", () => {
  beforeEach(() => launchPhones("ruuvi"));

  test("both phones show the later name after a swap", async () => {
    await renameSensor(first, "Cellar");
    await renameSensor(second, "Van");

    await swapBackups(first, second);

    expect(getNames()).toEqual(["Van", "Van"]);
  });

  test("an older backup does not undo a rename", async () => {
    await renameSensor(first, "Cellar");
    const backup = await createBackup(first);
    await renameSensor(first, "Van");

    await restoreText(first, backup);

    expect(first.getStoredSensor().name).toBe("Van");
  });

  test("a name given under a future date can be replaced", async () => {
    setPhoneClockOffset(first.simulation, 30 * DAY_SECONDS);
    await renameSensor(first, "Cellar");
    setPhoneClockOffset(first.simulation, 0);
    await swapBackups(first, second);
    await renameSensor(second, "Van");

    await swapBackups(first, second);

    expect(getNames()).toEqual(["Van", "Van"]);
  });
});

test("a name written to the sensor replaces an earlier one that another phone kept", async () => {
  await launchPhones("reference");
  const [nearby] = await first.scanSensors();
  await first.facade.round.addSensors(
    [nearby],
    {},
    {
      setups: { [nearby.deviceId]: { name: "Cellar" } },
    },
  );
  await second.connectSensor();
  await renameSensor(second, "Van");

  await swapBackups(first, second);

  expect(getNames()).toEqual(["Van", "Van"]);
});

test("an older backup does not undo a name that the sensor has advertised since", async () => {
  await launchPhones("reference");
  await first.connectSensor();
  await renameSensor(first, "Cellar");
  const backup = await createBackup(first);
  await renameSensor(first, "Van");
  await runUntilSettled(first.facade.session.disconnectSensor());
  await second.downloadHistory();

  await restoreText(second, backup);

  expect(second.getStoredSensor().name).toBe("Van");
});

test("a name that another phone kept does not replace the advertised one", async () => {
  const { app, sensor } = await launchWithHistory({ name: "Freezer A" });
  await app.core.registry.updateSensors((sql) =>
    mergeProfile(sql, sensor.id, {
      isFromBackup: true,
      deviceName: "Old name",
      customName: "Van",
      renamedAtMs: Date.now(),
    }),
  );
  expect(app.getStoredSensor()).toMatchObject({
    customName: "Van",
    deviceName: "Freezer A",
  });
});
