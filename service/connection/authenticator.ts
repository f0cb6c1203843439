import {
  LOCKOUT_DURATION_MS,
  MAX_FAILED_AUTH_COUNT,
} from "@/constants/bluetooth";
import type { SensorRegistry } from "@/service/sensors/SensorRegistry";
import type { SensorConnection } from "@/types/bluetooth/link.types";
import type { TextRule } from "@/types/sensor/config.types";
import type { Credentials } from "@/types/sensor/password.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { AppError, hasErrorCode } from "@/utils/async/appError";
import { getLockoutSeconds } from "@/utils/sensor/lockout";
import { validateText } from "@/utils/validation/textValidation";
import type { PasswordService } from "./password.service";

export interface ConnectRequest extends Credentials {
  /** True for a round or a bulk write, whose failures do not count toward the lockout. */
  isBatch?: boolean;
}

type Authenticate = (connection: SensorConnection) => Promise<void>;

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

/**
 * Rejects, before any connection is made, when authentication cannot succeed. The returned
 * function applies the lockout and the rules for remembering and forgetting passwords.
 */
export async function prepareAuthentication(
  {
    registry,
    passwords,
  }: { registry: SensorRegistry; passwords: PasswordService },
  sensor: StoredSensor,
  rule: TextRule,
  request: ConnectRequest,
): Promise<Authenticate> {
  if (getLockoutSeconds(sensor.lockedUntilMs, Date.now()) > 0) {
    throw new AppError(
      "lockedOut",
      `lockedUntilMs=${sensor.lockedUntilMs} is in the future`,
    );
  }
  const rememberedPassword = await passwords.readPassword(sensor.deviceId);
  const password = request.password || rememberedPassword;
  if (!password)
    throw new AppError(
      "passwordRequired",
      "No password was given or remembered",
    );
  // A longer write would be truncated at the MTU, and its prefix could be accepted.
  const isTooLong = validateText(password, rule) === "tooLong";

  return async (connection) => {
    try {
      if (isTooLong)
        throw new AppError(
          "wrongPassword",
          `The password exceeds maxBytes=${rule.maxBytes}`,
        );
      await connection.authenticate(password);
    } catch (error) {
      if (
        hasErrorCode(error, "wrongPassword") &&
        password === rememberedPassword
      )
        await passwords.forgetPassword(sensor.deviceId);
      if (
        hasErrorCode(error, "wrongPassword", "authTimeout") &&
        !request.isBatch
      )
        await recordFailure(registry, sensor);
      throw error;
    }
    if (sensor.failedAuthCount > 0)
      await registry.updateProfile(sensor.id, { failedAuthCount: 0 });
    if (request.shouldRemember && password !== rememberedPassword)
      await passwords.rememberPassword(sensor.deviceId, password);
  };
}
