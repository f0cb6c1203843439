import { NO_LIMITS } from "@/constants/limits";
import {
  launchWithSensor,
  registerVirtualTime,
} from "@/tests/support/core/coreFixtures";
import { DEVICE_ID } from "@/tests/support/core/testApp";
import { runUntilSettled } from "@/tests/support/virtualTime";

registerVirtualTime();

describe.each(["reference", "kbeacon", "pvvx"])("%s settings", (family) => {
  const SUPPORTED_SETTINGS = [
    { name: "Kühlraum 1" },
    { radio: { intervalMs: 2000, txPowerDbm: -8 } },
    ...(family === "kbeacon" ? [] : [{ unit: "F" }]),
    ...(family === "pvvx"
      ? []
      : [
          {
            alarms: {
              ...NO_LIMITS,
              temperatureLow: -2500,
              temperatureHigh: -1500,
              lowBatteryEnabled: false,
            },
          },
        ]),
  ];

  test.each(SUPPORTED_SETTINGS)(
    "%j is still there on the next connection",
    async (settings) => {
      const app = await launchWithSensor({ family }, { mtu: 23 });
      await app.connectSensor();
      await runUntilSettled(
        app.core.connections.writeSettings(DEVICE_ID, settings),
      );
      await app.connectSensor();
      expect(app.core.connections.state.getValue().config).toMatchObject(
        settings,
      );
    },
  );

  test("a read-back that differs reports what the sensor holds", async () => {
    const app = await launchWithSensor({
      family,
      faults: { ignoredWriteCount: 1 },
    });
    await app.connectSensor();
    const write = runUntilSettled(
      app.core.connections.writeSettings(DEVICE_ID, { name: "Cellar" }),
    );
    await expect(write).rejects.toMatchObject({
      code: "readBackMismatch",
      actualSettings: { name: "Freezer A" },
    });
  });
});
