import { CLOCK_TOLERANCE_SECONDS } from "@/constants/history";
import { HOUR_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { GattClient, RequestChannel } from "@/types/bluetooth/gatt.types";
import type { Driver, SensorClock } from "@/types/sensor/family.types";
import { AppError, getErrorInfo, hasErrorCode } from "@/utils/async/appError";
import { buildBytes } from "@/utils/binary/bytes";
import { createHistorySource } from "./history";
import { COMMAND_CHARACTERISTIC, sendCommand } from "./protocol";
import { createSettingsChannel, exchangeConfig } from "./settings";

const PIN_ENTRY_TIMEOUT_MS = 60_000;
const MAX_ZONE_HOUR_COUNT = 14;
/** A restart sets the clock back by up to one default logging period. */
const MAX_LOCAL_CLOCK_ERROR_SECONDS = 30 * MINUTE_SECONDS;

/** With a PIN set, the first access blocks until the system's pairing dialog is answered. */
async function waitForPairing(gatt: GattClient): Promise<void> {
  try {
    await gatt.readValue(COMMAND_CHARACTERISTIC, PIN_ENTRY_TIMEOUT_MS);
  } catch (error) {
    if (!hasErrorCode(error, "requestRefused", "responseTimeout")) throw error;
    throw new AppError(
      "pairingFailed",
      `The first read failed with code=${getErrorInfo(error).code}`,
    );
  }
}

/** Matches the phone's own UTC offset, or any whole-hour zone (set elsewhere, or before a DST change). */
function isLocalTime(offsetSeconds: number): boolean {
  const sensorZoneSeconds = -offsetSeconds;
  const phoneZoneSeconds = -new Date().getTimezoneOffset() * MINUTE_SECONDS;
  if (
    phoneZoneSeconds !== 0 &&
    Math.abs(sensorZoneSeconds - phoneZoneSeconds) <=
      MAX_LOCAL_CLOCK_ERROR_SECONDS
  )
    return true;
  const hourCount = Math.round(sensorZoneSeconds / HOUR_SECONDS);
  return (
    Math.abs(hourCount) <= MAX_ZONE_HOUR_COUNT &&
    Math.abs(sensorZoneSeconds - hourCount * HOUR_SECONDS) <=
      CLOCK_TOLERANCE_SECONDS
  );
}

function createClock(channel: RequestChannel): SensorClock {
  return {
    readTime: async () =>
      (await sendCommand(channel, "clock")).getUint32(0, true),
    async writeTime(time) {
      await sendCommand(
        channel,
        "clock",
        buildBytes(4, (view) => view.setUint32(0, time, true)),
      );
    },
    isLocalTime,
  };
}

export const pvvxDriver: Driver = {
  id: "pvvx",
  serviceUuid: COMMAND_CHARACTERISTIC.serviceUuid,
  hasAmbiguousAdvert: true,
  sendsNewestFirst: true,
  // Users report 15 s to the first read at the factory interval, and 27 s at an interval of 10 s.
  linkProfile: { connectTimeoutMs: 40_000, discoveryTimeoutMs: 30_000 },
  capabilities: {
    usesSystemPairing: true,
    // The firmware stores 18 bytes but loads only 17 after a restart.
    name: { minBytes: 1, maxBytes: 17 },
  },
  async openSession({ gatt }) {
    await waitForPairing(gatt);
    const channel = gatt.openChannel(COMMAND_CHARACTERISTIC);
    return {
      readIdentity: async () => ({
        hardwareKey: null,
        firmware: (await exchangeConfig(channel)).firmware,
      }),
      settings: createSettingsChannel(channel),
      clock: createClock(channel),
      history: createHistorySource(channel),
    };
  },
};
