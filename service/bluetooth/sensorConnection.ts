import { AUTH_TIMEOUT_MS } from "@/constants/bluetooth";
import type { SensorConnection } from "@/types/bluetooth/link.types";
import type { DeviceConfig, DeviceSettings } from "@/types/sensor/config.types";
import type { DriverSession } from "@/types/sensor/family.types";
import { AppError } from "@/utils/async/appError";
import { awaitWithTimeout } from "@/utils/async/timeout";
import { areLimitsEqual } from "@/utils/sensor/limits";

function containsSettings(
  config: DeviceConfig,
  { name, unit, alarms, radio }: DeviceSettings,
): boolean {
  if (name && name !== config.name) return false;
  if (unit && unit !== config.unit) return false;
  if (
    radio &&
    (radio.intervalMs !== config.radio?.intervalMs ||
      radio.txPowerDbm !== config.radio.txPowerDbm)
  )
    return false;
  return (
    !alarms ||
    (alarms.lowBatteryEnabled === config.alarms?.lowBatteryEnabled &&
      areLimitsEqual(alarms, config.alarms))
  );
}

/** Adds the policy that all families share to a driver session: the authentication timeout and read-back. */
export function createSensorConnection(
  session: DriverSession,
  link: Pick<SensorConnection, "driver" | "advert" | "disconnect">,
): SensorConnection {
  const { verifyPassword, settings, readIdentity, changePassword, history } =
    session;

  const readConfig = async () => settings?.readConfig() ?? {};
  return {
    readIdentity,
    changePassword,
    history,
    readConfig,
    ...link,
    async authenticate(password) {
      if (!verifyPassword) return;
      const isAccepted = await awaitWithTimeout(verifyPassword(password), {
        timeoutMs: AUTH_TIMEOUT_MS,
        createTimeoutError: () =>
          new AppError(
            "authTimeout",
            `Authentication exceeded ${AUTH_TIMEOUT_MS} ms`,
          ),
      });
      if (!isAccepted)
        throw new AppError("wrongPassword", "verifyPassword returned false");
    },
    async writeSettings(changedSettings) {
      await settings?.writeSettings(changedSettings);
      const config = await readConfig();
      return { config, isConfirmed: containsSettings(config, changedSettings) };
    },
  };
}
