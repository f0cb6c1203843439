import type {
  TaskControl,
  TaskKind,
  TaskResults,
  TaskState,
  TaskStates,
} from "@/types/common/task.types";
import type { LifecycleService } from "@/types/platform/services.types";
import { AppError, getErrorInfo, hasErrorCode } from "@/utils/async/appError";
import { createObservable, exposeReadOnly } from "@/utils/async/observable";
import { roundProgress } from "@/utils/async/progress";

export type TaskService = ReturnType<typeof createTaskService>;

interface RunningTask {
  kind: TaskKind;
  fraction: number;
  abortController: AbortController;
}

/** Runs long tasks independently of any screen, one at a time, with the screen on. */
export function createTaskService(
  lifecycle: Pick<LifecycleService, "acquireWakeLock">,
) {
  const states = createObservable<TaskStates>({});
  let running: RunningTask | null = null;

  function publishState(kind: TaskKind, state?: TaskState<unknown>): void {
    states.setValue({ ...states.getValue(), [kind]: state });
  }

  function publishProgress({ kind, fraction, abortController }: RunningTask) {
    const isCancelling = abortController.signal.aborted;
    publishState(kind, { status: "running", fraction, isCancelling });
  }

  function createControl(task: RunningTask): TaskControl {
    return {
      signal: task.abortController.signal,
      onProgress(exactFraction) {
        const fraction = roundProgress(exactFraction);
        if (running !== task || fraction === task.fraction) return;
        task.fraction = fraction;
        publishProgress(task);
      },
    };
  }

  return {
    states: exposeReadOnly(states),

    /**
     * Publishes the outcome and also settles with it. Rejects with `taskBusy` while another task runs.
     * An operation that has a partial result to report after an abort resolves with that result.
     */
    async runTask<Kind extends TaskKind, Result extends TaskResults[Kind]>(
      kind: Kind,
      operation: (control: TaskControl) => Promise<Result>,
    ): Promise<Result> {
      if (running)
        throw new AppError(
          "taskBusy",
          `Cannot start kind=${kind} while kind=${running.kind} is running`,
        );
      running = { kind, fraction: 0, abortController: new AbortController() };
      const releaseWakeLock = lifecycle.acquireWakeLock(kind);
      publishProgress(running);
      try {
        const result = await operation(createControl(running));
        publishState(kind, { status: "finished", result });
        return result;
      } catch (error) {
        publishState(
          kind,
          hasErrorCode(error, "cancelled")
            ? { status: "cancelled" }
            : { status: "failed", error: getErrorInfo(error) },
        );
        throw error;
      } finally {
        running = null;
        releaseWakeLock();
      }
    },

    cancelTask(kind: TaskKind): void {
      if (running?.kind !== kind) return;
      running.abortController.abort();
      publishProgress(running);
    },

    /** Clears the outcome of a task that has ended. */
    dismissTask(kind: TaskKind): void {
      if (running?.kind !== kind) publishState(kind, undefined);
    },
  };
}
