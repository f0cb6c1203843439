import type { RadioContext } from "@/service/radioContext";
import type { Credentials } from "@/types/sensor/password.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { AppError, ignoreError } from "@/utils/async/appError";

export type SessionService = ReturnType<typeof createSessionService>;

/** The connection as the screens use it: it yields to a running download or round. */
export function createSessionService({
  connections,
  downloads,
  passwords,
  isBatchRunning,
}: RadioContext) {
  let retainedDeviceId: string | null = null;

  async function releaseConnection(deviceId: string): Promise<void> {
    if (retainedDeviceId === deviceId) retainedDeviceId = null;
    await downloads.waitUntilIdle();
    await connections.waitForPendingWrites();
    if (retainedDeviceId === deviceId) return;
    if (connections.state.getValue().deviceId === deviceId && !isBatchRunning())
      await connections.disconnectSensor();
    await passwords.endSession(deviceId);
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
      await connections.waitForPendingWrites();
      await connections.connectSensor(sensor, credentials);
    },

    /** Cancels a running download first, so that its records are stored and the transfer ends cleanly. */
    async disconnectSensor(): Promise<void> {
      const { deviceId } = connections.state.getValue();
      // They would otherwise start as the download ends, and be cut off.
      connections.writeQueue.dropWaitingWrites();
      await downloads.cancelDownload();
      await connections.disconnectSensor();
      if (deviceId) await passwords.endSession(deviceId);
    },

    /** Keeps the sensor's connection open. The returned function closes it once no download or write is running. */
    retainConnection(deviceId: string): () => void {
      retainedDeviceId = deviceId;
      // Publishes the status of a remembered password.
      passwords.readCandidates(deviceId).catch(ignoreError);
      return () => void releaseConnection(deviceId);
    },
  };
}
