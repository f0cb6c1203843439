import { HOUR_SECONDS } from "@/constants/time";
import { createBackup, restoreText } from "@/tests/support/core/backupFixtures";
import { registerVirtualTime } from "@/tests/support/core/coreFixtures";
import { launchApp } from "@/tests/support/core/testApp";
import { skipTime } from "@/tests/support/virtualTime";
import {
  listDefaultMatches,
  proposeSensorMatches,
  replaceMatch,
} from "@/utils/sensor/sensorMatches";

registerVirtualTime();

/** Each iPhone gives the same sensors other ids. */
function launchIphone(ids) {
  return launchApp({
    sensors: ids.map((id) => ({
      id,
      name: "Logger",
      family: "pvvx",
      advertFormat: "bthome",
    })),
  });
}

describe("two restored sensors with one name and no address", () => {
  let oldPhone;
  let newPhone;
  let nearby;

  const listSensors = (phone) => phone.core.registry.sensors.getValue();
  const proposeMatches = (nearbySensors = nearby) =>
    proposeSensorMatches(listSensors(newPhone), nearbySensors);

  beforeEach(async () => {
    oldPhone = await launchIphone(["old-1", "old-2"]);
    await oldPhone.core.registry.registerSensors(await oldPhone.scanSensors());
    skipTime(HOUR_SECONDS);
    newPhone = await launchIphone(["new-1", "new-2"]);
    await restoreText(newPhone, await createBackup(oldPhone));
    nearby = await newPhone.scanSensors();
  });

  test("are each offered both nearby sensors", () => {
    expect(proposeMatches().map(({ candidates }) => candidates)).toEqual([
      nearby,
      nearby,
    ]);
  });

  test("are not matched by default, even with only one nearby", () => {
    expect(listDefaultMatches(proposeMatches([nearby[0]]))).toEqual([]);
  });

  test("can each be matched with its own nearby sensor", () => {
    const [first, second] = listSensors(newPhone);
    const matches = replaceMatch([], first, nearby[0]);
    expect(replaceMatch(matches, second, nearby[1])).toEqual([
      { restored: first, nearby: nearby[0] },
      { restored: second, nearby: nearby[1] },
    ]);
  });

  test("cannot both be matched with one nearby sensor", () => {
    const [first, second] = listSensors(newPhone);
    const matches = replaceMatch([], first, nearby[0]);
    expect(replaceMatch(matches, second, nearby[0])).toEqual([
      { restored: second, nearby: nearby[0] },
    ]);
  });

  test("are not matched by default with the sensor that the other was matched with", async () => {
    const [restored] = listSensors(newPhone);
    await newPhone.facade.sensors.confirmMatches([
      { restored, nearby: nearby[0] },
    ]);
    expect(listDefaultMatches(proposeMatches([nearby[0]]))).toEqual([]);
  });

  test("are the same two sensors on both phones once they are matched", async () => {
    await newPhone.facade.sensors.confirmMatches(
      listSensors(newPhone).map((restored, index) => ({
        restored,
        nearby: nearby[index],
      })),
    );
    await restoreText(oldPhone, await createBackup(newPhone));
    expect(listSensors(oldPhone)).toMatchObject(
      nearby.map(({ deviceId }) => ({
        keys: expect.arrayContaining([deviceId]),
      })),
    );
  });
});
