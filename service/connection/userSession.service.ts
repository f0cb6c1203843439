import type { RadioContext } from "@/service/radioContext";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";
import type { Credentials } from "./authenticator";

/** The connection as the screens use it: it yields to a running download or round. */
export function createUserSessionService({
  connections,
  downloads,
  isBatchRunning,
}: RadioContext) {
  let isReleaseRequested = false;

  return {
    async connectSensor(
      sensor: NearbySensor,
      credentials?: Credentials,
    ): Promise<void> {
      if (isBatchRunning() || downloads.getRunningSensorId() !== null) {
        throw new AppError(
          "connectionBusy",
          "A download or a batch holds the connection",
        );
      }
      isReleaseRequested = false;
      await connections.connectSensor(sensor, credentials);
    },

    /** Cancels a running download first, so that its records are stored and the transfer ends cleanly. */
    async disconnectSensor(): Promise<void> {
      await downloads.cancelDownload();
      await connections.disconnectSensor();
    },

    /** Disconnects as soon as no download is running. */
    async releaseConnection(): Promise<void> {
      isReleaseRequested = true;
      await downloads.waitUntilIdle();
      if (isReleaseRequested && !isBatchRunning())
        await connections.disconnectSensor();
    },

    /** Withdraws a pending release, when the user returns to the connected sensor. */
    retainConnection(deviceId: string): void {
      if (connections.state.getValue().deviceId === deviceId)
        isReleaseRequested = false;
    },
  };
}
