import type { PasswordService } from "@/service/passwords/password.service";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { AppError, hasErrorCode, ignoreError } from "@/utils/async/appError";
import type { ConnectionService } from "./ConnectionService";

interface PasswordChangeDependencies {
  connections: ConnectionService;
  passwords: PasswordService;
}

type PasswordChangeResult = "changed" | "unconfirmed";

async function confirmPassword(
  connections: ConnectionService,
  advert: NearbySensor,
  password: string,
): Promise<PasswordChangeResult> {
  const { deviceId } = advert;
  // A lost link keeps its device id. One that was closed on purpose stays closed.
  if (connections.state.getValue().deviceId !== deviceId) return "unconfirmed";
  try {
    await connections.reconnectSensor(advert, password);
    return "changed";
  } catch (error) {
    if (!hasErrorCode(error, "wrongPassword")) return "unconfirmed";
    await connections.reconnectSensor(advert).catch(ignoreError);
    throw new AppError(
      "passwordUnchanged",
      `deviceId=${deviceId} refused the new password`,
    );
  }
}

/**
 * A password cannot be read back, so a login on a new link proves it. Without that login the result
 * is `unconfirmed` and both passwords are kept. Rejects with `passwordUnchanged` after a refusal.
 */
export function changePassword(
  { connections, passwords }: PasswordChangeDependencies,
  deviceId: string,
  password: string,
): Promise<PasswordChangeResult> {
  return connections.runWrite(
    { deviceId, kind: "password" },
    async ({ connection }) => {
      if (!connection.changePassword)
        throw new AppError(
          "requestRefused",
          `driver=${connection.driver.id} has no changePassword`,
        );
      await passwords.addCandidate(deviceId, password, "launch");
      // A write without an acknowledgement may still have been applied.
      await connection.changePassword(password).catch(ignoreError);
      return confirmPassword(connections, connection.advert, password);
    },
  );
}
