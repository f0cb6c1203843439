import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { DeviceSettings } from "@/types/sensor/config.types";
import type { SettingsChannel } from "@/types/sensor/family.types";
import { decodeUtf8, encodeUtf8 } from "@/utils/binary/bytes";
import {
  decodeConfig,
  encodeConfig,
  findMultipliers,
  getLoggingPeriodMs,
  RADIO_OPTIONS,
  type PvvxConfig,
} from "./config";
import { sendCommand } from "./protocol";

/** Reads the configuration, or writes `bytes` and resolves to what the firmware stored. */
export async function exchangeConfig(
  channel: RequestChannel,
  bytes?: Uint8Array,
): Promise<PvvxConfig> {
  return decodeConfig(await sendCommand(channel, "config", bytes));
}

async function updateConfig(
  channel: RequestChannel,
  settings: DeviceSettings,
): Promise<void> {
  const original = await exchangeConfig(channel);
  const stored = await exchangeConfig(
    channel,
    encodeConfig(original, settings),
  );
  if (getLoggingPeriodMs(stored) === getLoggingPeriodMs(original)) return;
  // Older firmware clamps advertsPerMeasurement. Roll back, then retry within that bound.
  await exchangeConfig(channel, original.bytes);
  await exchangeConfig(
    channel,
    encodeConfig(original, settings, stored.advertsPerMeasurement),
  );
}

export function createSettingsChannel(
  channel: RequestChannel,
): SettingsChannel {
  return {
    async readConfig() {
      const config = await exchangeConfig(channel);
      return {
        name: decodeUtf8(await sendCommand(channel, "name")),
        unit: config.isFahrenheit ? "F" : "C",
        radio: config.radio,
        radioOptions: {
          ...RADIO_OPTIONS,
          intervalsMs: RADIO_OPTIONS.intervalsMs.filter((intervalMs) =>
            findMultipliers(config, intervalMs),
          ),
        },
      };
    },
    async writeSettings(settings) {
      if (settings.name)
        await sendCommand(channel, "name", encodeUtf8(settings.name));
      if (settings.unit || settings.radio)
        await updateConfig(channel, settings);
    },
  };
}
