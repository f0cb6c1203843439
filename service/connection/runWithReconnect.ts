import { hasErrorCode } from "@/utils/async/appError";
import type { ConnectionService } from "./ConnectionService";
import { connectUnlessAborted } from "./connectUnlessAborted";
import type { ActiveConnection } from "./establishConnection";

interface ResumableOperation<Result> {
  signal: AbortSignal;
  /** Grows when an attempt has stored something. */
  getProgress(): number;
  runAttempt(active: ActiveConnection): Promise<Result>;
}

/** Runs an operation on the active connection, and again on a new link after each drop that followed progress. */
export async function runWithReconnect<Result>(
  connections: ConnectionService,
  { signal, getProgress, runAttempt }: ResumableOperation<Result>,
): Promise<Result> {
  const { deviceId, connection } = connections.getActiveConnection();
  // Consent is required where a drop erases the log, so that nothing is left to resume.
  const canResume =
    !connection.driver.requiresManualRetry &&
    !connections.state.getValue().requiresDownloadConsent;
  for (;;) {
    const progressBefore = getProgress();
    try {
      return await connections.runExclusive(deviceId, runAttempt);
    } catch (error) {
      const isDropAfterProgress =
        hasErrorCode(error, "disconnected") && getProgress() > progressBefore;
      if (!canResume || !isDropAfterProgress || signal.aborted) throw error;
    }
    await connectUnlessAborted(connections, signal, () =>
      connections.reconnectSensor(connection.advert),
    );
  }
}
