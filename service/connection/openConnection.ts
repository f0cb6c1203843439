import type {
  ConnectOptions,
  SensorConnection,
  SensorLink,
} from "@/types/bluetooth/link.types";
import type { Driver } from "@/types/sensor/family.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { encodeUtf8 } from "@/utils/binary/bytes";
import {
  authenticateSensor,
  type AuthenticatorDependencies,
  type ConnectRequest,
} from "./authenticator";

export interface OpenOptions extends ConnectOptions {
  onAuthenticating(): void;
}

interface ConnectionTarget {
  nearby: NearbySensor;
  stored: StoredSensor;
  drivers: Driver[];
}

/** Opens a link, and logs in if the sensor has a password. */
export function openConnection(
  dependencies: AuthenticatorDependencies & { link: SensorLink },
  { nearby, stored, drivers }: ConnectionTarget,
  request: ConnectRequest,
  options: OpenOptions,
): Promise<SensorConnection> {
  const openLink = () => dependencies.link.connect(nearby, drivers, options);
  const rule = drivers[0].capabilities.password;
  if (!rule) return openLink();

  // Each password gets its own link: no maker documents a second attempt on the same one.
  return authenticateSensor(dependencies, stored, request, async (password) => {
    // A longer write would be truncated at the MTU, and its prefix could be accepted.
    if (encodeUtf8(password).length > rule.maxBytes)
      throw new AppError(
        "wrongPassword",
        `The password exceeds maxBytes=${rule.maxBytes}`,
      );
    const connection = await openLink();
    try {
      assertNotAborted(options.signal);
      options.onAuthenticating();
      await connection.authenticate(password);
      return connection;
    } catch (error) {
      await connection.disconnect();
      throw error;
    }
  });
}
