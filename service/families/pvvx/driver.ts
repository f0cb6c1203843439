import { waitForPairing } from "@/service/families/shared/waitForPairing";
import type { Driver } from "@/types/sensor/family.types";
import { createHistorySource } from "./history";
import { COMMAND_CHARACTERISTIC } from "./protocol";
import { createSettingsChannel, exchangeConfig } from "./settings";

export const pvvxDriver: Driver = {
  id: "pvvx",
  serviceUuid: COMMAND_CHARACTERISTIC.serviceUuid,
  hasAmbiguousAdvert: true,
  // Users report 15 s to the first read at the factory interval, and 27 s at an interval of 10 s.
  linkProfile: { connectTimeoutMs: 40_000, discoveryTimeoutMs: 30_000 },
  capabilities: {
    usesSystemPairing: true,
    // The firmware stores 18 bytes but loads only 17 after a restart.
    name: { minBytes: 1, maxBytes: 17 },
  },
  async openSession({ gatt }) {
    await waitForPairing(gatt, COMMAND_CHARACTERISTIC);
    const channel = gatt.openChannel(COMMAND_CHARACTERISTIC);
    const { readConfig, writeSettings } = createSettingsChannel(channel);
    let willRestart = false;
    return {
      readIdentity: async () => ({
        hardwareKey: null,
        firmware: (await exchangeConfig(channel)).firmware,
      }),
      settings: {
        readConfig,
        async writeSettings(settings) {
          await writeSettings(settings);
          // A new name makes the sensor restart on disconnecting.
          willRestart ||= settings.name !== undefined;
        },
      },
      history: createHistorySource(channel, () => willRestart),
    };
  },
};
