import type { PasswordService } from "@/service/passwords/password.service";
import { AppError, hasErrorCode, ignoreError } from "@/utils/async/appError";
import type { ConnectionService } from "./ConnectionService";

interface PasswordChangeDependencies {
  connections: ConnectionService;
  passwords: PasswordService;
}

/**
 * A password cannot be read back, so a login on a new link proves it. Without that login the result
 * is `unconfirmed` and both passwords are kept. Rejects with `passwordUnchanged` after a refusal.
 */
export async function changePassword(
  { connections, passwords }: PasswordChangeDependencies,
  deviceId: string,
  password: string,
): Promise<"changed" | "unconfirmed"> {
  const advert = await connections.runWrite(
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
      return connection.advert;
    },
  );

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
