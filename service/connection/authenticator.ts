import {
  LOCKOUT_DURATION_MS,
  MAX_FAILED_AUTH_COUNT,
} from "@/constants/bluetooth";
import type { PasswordService } from "@/service/passwords/password.service";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { SensorConnection } from "@/types/bluetooth/link.types";
import type {
  Credentials,
  PasswordLifetime,
} from "@/types/sensor/password.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError, hasErrorCode } from "@/utils/async/appError";
import { getLockoutSeconds } from "@/utils/sensor/lockout";

export interface ConnectRequest extends Credentials {
  /** Tried after the passwords that the phone has. */
  fallbackPassword?: string;
  /** True when the app connects by itself, as in a round. Such failures do not count toward the lockout. */
  isAutomatic?: boolean;
}

export interface AuthenticatorDependencies {
  registry: SensorRegistry;
  passwords: PasswordService;
}

/** Opens a link and authenticates on it. A refusal closes that link. */
type LogIn = (password: string) => Promise<SensorConnection>;

function getLifetime({
  shouldRemember,
  isAutomatic,
}: ConnectRequest): PasswordLifetime {
  if (shouldRemember) return "remembered";
  return isAutomatic ? "launch" : "session";
}

function recordFailure(
  registry: SensorRegistry,
  { id, failedAuthCount }: StoredSensor,
): Promise<void> {
  const isLockedOut = failedAuthCount + 1 >= MAX_FAILED_AUTH_COUNT;
  return registry.updateProfile(
    id,
    isLockedOut
      ? {
          failedAuthCount: 0,
          lockedUntilMs: Date.now() + LOCKOUT_DURATION_MS,
        }
      : { failedAuthCount: failedAuthCount + 1 },
  );
}

async function tryPasswords(
  passwords: PasswordService,
  deviceId: string,
  request: ConnectRequest,
  logIn: LogIn,
): Promise<SensorConnection> {
  const known = request.password
    ? []
    : await passwords.readCandidates(deviceId);
  const typed = request.password || request.fallbackPassword;
  const candidates =
    typed && !known.includes(typed) ? [...known, typed] : known;
  if (candidates.length === 0)
    throw new AppError(
      "passwordRequired",
      `No password is known for deviceId=${deviceId}`,
    );

  for (const password of candidates) {
    const connection = await logIn(password).catch((error: unknown) => {
      if (!hasErrorCode(error, "wrongPassword")) throw error;
    });
    if (!connection) {
      await passwords.removeCandidate(deviceId, password);
      continue;
    }
    if (known.includes(password))
      await passwords.confirmCandidate(
        deviceId,
        password,
        request.shouldRemember,
      );
    else
      await passwords.storePassword(deviceId, password, getLifetime(request));
    return connection;
  }
  throw new AppError(
    "wrongPassword",
    `The sensor refused candidateCount=${candidates.length}`,
  );
}

/** Logs in with the typed password, or else with those that the phone has, and applies the lockout. */
export async function authenticateSensor(
  { registry, passwords }: AuthenticatorDependencies,
  sensor: StoredSensor,
  request: ConnectRequest,
  logIn: LogIn,
): Promise<SensorConnection> {
  if (getLockoutSeconds(sensor.lockedUntilMs, Date.now()) > 0) {
    throw new AppError(
      "lockedOut",
      `lockedUntilMs=${sensor.lockedUntilMs} is in the future`,
    );
  }
  try {
    const connection = await tryPasswords(
      passwords,
      sensor.deviceId,
      request,
      logIn,
    );
    if (sensor.failedAuthCount > 0)
      await registry.updateProfile(sensor.id, { failedAuthCount: 0 });
    return connection;
  } catch (error) {
    if (
      hasErrorCode(error, "wrongPassword", "authTimeout") &&
      !request.isAutomatic
    )
      await recordFailure(registry, sensor);
    throw error;
  }
}
