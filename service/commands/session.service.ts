import type { RadioContext } from "@/service/radioContext";
import type { Credentials } from "@/types/sensor/password.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { AppError } from "@/utils/async/appError";

/** The connection as the screens use it: it yields to a running download or round. */
export function createSessionService({
  connections,
  downloads,
  isBatchRunning,
}: RadioContext) {
  let retainedDeviceId: string | null = null;

  async function releaseConnection(deviceId: string): Promise<void> {
    if (retainedDeviceId === deviceId) retainedDeviceId = null;
    await downloads.waitUntilIdle();
    await connections.waitForPendingWrites();
    const isUnused =
      connections.state.getValue().deviceId === deviceId &&
      retainedDeviceId !== deviceId;
    if (isUnused && !isBatchRunning()) await connections.disconnectSensor();
  }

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
      await connections.connectSensor(sensor, credentials);
    },

    /** Cancels a running download first, so that its records are stored and the transfer ends cleanly. */
    async disconnectSensor(): Promise<void> {
      await downloads.cancelDownload();
      await connections.disconnectSensor();
    },

    /** Keeps the sensor's connection open. The returned function closes it once no download or write is running. */
    retainConnection(deviceId: string): () => void {
      retainedDeviceId = deviceId;
      return () => void releaseConnection(deviceId);
    },
  };
}
