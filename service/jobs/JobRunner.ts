import { Mutex } from "async-mutex";
import { sum } from "d3-array";
import {
  deleteJob,
  readFirstJob,
  readPendingQueues,
  updateJobPosition,
  type StoredJob,
} from "@/service/database/job.queries";
import type { Job } from "@/types/common/job.types";
import type { Database, SqlConnection } from "@/types/platform/database.types";
import { AppError } from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";

/** A transaction that has lasted this long takes no further step. */
const MAX_CHAINING_DELAY_MS = 10;

function computeJobFraction(
  { steps }: Job<unknown>,
  stepIndex: number,
  stepFraction: number,
): number {
  const weights = steps.map(({ weight = 1 }) => weight);
  const finishedWeight =
    sum(weights.slice(0, stepIndex)) + weights[stepIndex] * stepFraction;
  return finishedWeight / sum(weights);
}

/**
 * Runs stored jobs one slice per transaction. A slice commits together with the job's position,
 * so a job survives a kill or a failure, and two callers can run the same queue.
 */
export class JobRunner {
  /** The queues whose last run failed, as on a full disk. */
  readonly failedQueues = createObservable<string[]>([]);
  /** Keeps a second caller from finding the queue empty before `afterCommit` has run. */
  private readonly sliceMutex = new Mutex();

  constructor(
    private readonly database: Pick<Database, "runRead" | "runTransaction">,
    private readonly jobs: Job<unknown>[],
  ) {}

  /** Resolves when the queue is empty. `onProgress` receives the fraction of the current job. */
  async runQueue(
    queue: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    try {
      await this.runSlices(queue, onProgress);
      this.setQueueFailed(queue, false);
    } catch (error) {
      this.setQueueFailed(queue, true);
      throw error;
    }
  }

  /** A failing queue does not stop the others, one of which may free the space that it needs. */
  async runAllQueues(onProgress?: (fraction: number) => void): Promise<void> {
    const errors: unknown[] = [];
    for (const queue of await this.database.runRead(readPendingQueues))
      await this.runQueue(queue, onProgress).catch((error) =>
        errors.push(error),
      );
    if (errors.length > 0) throw errors[0];
  }

  private setQueueFailed(queue: string, hasFailed: boolean): void {
    const queues = this.failedQueues.getValue();
    if (queues.includes(queue) === hasFailed) return;
    this.failedQueues.setValue(
      hasFailed
        ? [...queues, queue]
        : queues.filter((other) => other !== queue),
    );
  }

  private async runSlices(
    queue: string,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    for (;;) {
      const fraction = await this.sliceMutex.runExclusive(() =>
        this.commitNextSlice(queue),
      );
      if (fraction === null) return;
      onProgress?.(fraction);
    }
  }

  /** Resolves to the job's progress, or to null when the queue is empty. */
  private async commitNextSlice(queue: string): Promise<number | null> {
    const { runRead, runTransaction } = this.database;
    const stored = await runRead((sql) => readFirstJob(sql, queue));
    if (!stored) return null;
    const step = this.getJob(stored.name).steps[stored.stepIndex];
    stored.cursor ??=
      (await step.prepareCursor?.(runRead, stored.input)) ?? null;

    const slice = await runTransaction(
      async (sql) => {
        const first = await readFirstJob(sql, queue);
        const isStillFirst =
          first?.id === stored.id && first.name === stored.name;
        return isStillFirst ? this.runSlice(sql, stored) : null;
      },
      { isDurable: false },
    );
    if (!slice) return this.commitNextSlice(queue);
    const { afterCommit } = slice.job;
    if (afterCommit) await runRead((sql) => afterCommit(sql, slice.isFinished));
    return slice.fraction;
  }

  private getJob(name: string): Job<unknown> {
    const job = this.jobs.find((candidate) => candidate.name === name);
    if (!job) throw new AppError("unexpected", `No job has name=${name}`);
    return job;
  }

  private async runSlice(
    sql: SqlConnection,
    stored: StoredJob,
    startedAtMs = Date.now(),
  ): Promise<{ job: Job<unknown>; isFinished: boolean; fraction: number }> {
    const { id, name, input, stepIndex, cursor } = stored;
    const job = this.getJob(name);
    const result = await job.steps[stepIndex].runSlice(sql, input, cursor);
    const nextStep = result ? undefined : job.steps.at(stepIndex + 1);
    const isFinished = !result && !nextStep;
    const canChain =
      job.chainsSteps && Date.now() - startedAtMs < MAX_CHAINING_DELAY_MS;
    if (canChain && nextStep && !nextStep.prepareCursor) {
      const next = { ...stored, stepIndex: stepIndex + 1, cursor: null };
      return this.runSlice(sql, next, startedAtMs);
    }
    if (isFinished) await deleteJob(sql, id);
    else if (result) await updateJobPosition(sql, id, stepIndex, result.cursor);
    else await updateJobPosition(sql, id, stepIndex + 1, null);
    const fraction = computeJobFraction(job, stepIndex, result?.fraction ?? 1);
    return { job, isFinished, fraction };
  }
}
