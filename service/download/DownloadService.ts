import type { ConnectionService } from "@/service/connection/ConnectionService";
import type { ActiveConnection } from "@/service/connection/establishConnection";
import { runWithReconnect } from "@/service/connection/runWithReconnect";
import type { StorageContext } from "@/service/storageContext";
import type {
  DownloadJob,
  DownloadOutcome,
} from "@/types/history/download.types";
import type { LifecycleService } from "@/types/platform/services.types";
import {
  AppError,
  getErrorInfo,
  hasErrorCode,
  ignoreError,
} from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";
import { NEW_JOB } from "./newJob";
import { runDownload } from "./runDownload";

type JobsBySensorId = Partial<Record<number, DownloadJob>>;

/** Stored when a job starts, so that it is what the user sees if the app is killed. */
const INTERRUPTED_JOB: DownloadJob = {
  ...NEW_JOB,
  state: "failed",
  error: { code: "interrupted" },
};

interface RunningDownload {
  sensorId: number;
  abortController: AbortController;
  completion: Promise<DownloadJob>;
}

/** Runs the download of the connected sensor, independently of any screen. */
export class DownloadService {
  /** The jobs of this launch. Earlier unfinished ones are in the sensor's profile. */
  readonly jobs = createObservable<JobsBySensorId>({});
  private running: RunningDownload | null = null;

  constructor(
    private readonly storage: StorageContext,
    private readonly connections: ConnectionService,
    private readonly lifecycle: LifecycleService,
  ) {}

  getRunningSensorId(): number | null {
    return this.running?.sensorId ?? null;
  }

  /** Resolves to the finished job, whatever its state. A second call joins the running job. */
  async downloadHistory({ hasConsent = false } = {}): Promise<DownloadJob> {
    if (this.running) return this.running.completion;
    const active = this.connections.getActiveConnection();
    if (
      this.connections.state.getValue().requiresDownloadConsent &&
      !hasConsent
    ) {
      throw new AppError(
        "consentRequired",
        "hasConsent is false and the firmware erases its log on disconnect",
      );
    }
    const abortController = new AbortController();
    const completion = this.executeJob(active, abortController.signal);
    this.running = { sensorId: active.sensorId, abortController, completion };
    return completion;
  }

  /** Resolves once the transfer has stopped and the received records are stored. */
  async cancelDownload(): Promise<void> {
    if (!this.running) return;
    this.updateJob(this.running.sensorId, { isCancelling: true });
    this.running.abortController.abort();
    await this.running.completion;
  }

  async waitUntilIdle(): Promise<void> {
    await this.running?.completion;
  }

  clearJob(sensorId: number): void {
    this.jobs.setValue({ ...this.jobs.getValue(), [sensorId]: undefined });
  }

  private async executeJob(
    { sensorId, connection }: ActiveConnection,
    signal: AbortSignal,
  ): Promise<DownloadJob> {
    const releaseWakeLock = this.lifecycle.acquireWakeLock("download");

    let result: Partial<DownloadJob>;
    this.updateJob(sensorId, NEW_JOB);
    try {
      const outcome = await runWithReconnect(this.connections, {
        signal,
        getProgress: () => this.getReceivedCount(sensorId),
        runAttempt: (active) => this.runAttempt(active, signal),
      });
      result = { state: "done", outcome };
    } catch (error) {
      result = this.describeFailure(error, signal);
      const unfinishedJob = {
        ...NEW_JOB,
        ...this.jobs.getValue()[sensorId],
        ...result,
        isCancelling: false,
      };
      // With a full disk this write fails too, and the job stays stored as interrupted.
      await this.storage.registry
        .updateProfile(sensorId, { unfinishedJob })
        .catch(ignoreError);
      if (
        connection.history.stopsOnlyOnDisconnect &&
        this.connections.state.getValue().status === "connected"
      ) {
        await this.connections.disconnectSensor();
      }
    }
    releaseWakeLock();
    this.running = null;
    return this.updateJob(sensorId, { ...result, isCancelling: false });
  }

  /** Downloads over one link. Its progress continues from that of the job's earlier links. */
  private async runAttempt(
    { sensorId, connection }: ActiveConnection,
    signal: AbortSignal,
  ): Promise<DownloadOutcome> {
    const earlierCount = this.getReceivedCount(sensorId);
    // A deletion that is still running ends by clearing the stored job.
    await this.storage.registry.finishJobs([sensorId]);
    await this.storage.registry.updateProfile(sensorId, {
      unfinishedJob: INTERRUPTED_JOB,
    });
    return runDownload(this.storage, {
      sensorId,
      connection,
      signal,
      onProgress: ({ receivedCount, expectedCount, isChecking }) =>
        this.updateJob(sensorId, {
          receivedCount: earlierCount + receivedCount,
          expectedCount:
            expectedCount === null ? null : earlierCount + expectedCount,
          isChecking,
        }),
    });
  }

  private getReceivedCount(sensorId: number): number {
    return this.jobs.getValue()[sensorId]?.receivedCount ?? 0;
  }

  private describeFailure(
    error: unknown,
    signal: AbortSignal,
  ): Partial<DownloadJob> {
    const errorInfo = getErrorInfo(error);
    if (signal.aborted && errorInfo.code === "cancelled")
      return { state: "cancelled" };
    // The connection may know why the link closed, for example that Bluetooth was switched off.
    const isLinkError = hasErrorCode(
      error,
      "disconnected",
      "notConnected",
      "cancelled",
    );
    const linkError = this.connections.state.getValue().error ?? {
      code: "disconnected",
    };
    return { state: "failed", error: isLinkError ? linkError : errorInfo };
  }

  private updateJob(
    sensorId: number,
    changes: Partial<DownloadJob>,
  ): DownloadJob {
    const jobs = this.jobs.getValue();
    const job = { ...NEW_JOB, ...jobs[sensorId], ...changes };
    this.jobs.setValue({ ...jobs, [sensorId]: job });
    return job;
  }
}
