import type { ConnectionService } from "./ConnectionService";

/** Cancels the attempt that `connect` makes when `signal` aborts. */
export async function connectUnlessAborted(
  connections: ConnectionService,
  signal: AbortSignal,
  connect: () => Promise<void>,
): Promise<void> {
  const cancelAttempt = () => void connections.disconnectSensor();
  signal.addEventListener("abort", cancelAttempt);
  try {
    await connect();
  } finally {
    signal.removeEventListener("abort", cancelAttempt);
  }
}
