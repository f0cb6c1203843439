import type { Mutex } from "async-mutex";
import type { SensorWrite } from "@/types/sensor/write.types";
import { AppError, createAbortError } from "@/utils/async/appError";
import { createObservable } from "@/utils/async/observable";

/** Orders the writes to a sensor behind whatever holds the connection. A waiting write can be cancelled. */
export class WriteQueue {
  readonly waitingWrites = createObservable<SensorWrite[]>([]);
  private readonly rejectersByWrite = new Map<
    SensorWrite,
    (error: Error) => void
  >();

  constructor(private readonly connectionMutex: Mutex) {}

  enqueueWrite<Result>(
    write: SensorWrite,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (!this.connectionMutex.isLocked())
      return this.connectionMutex.runExclusive(operation);
    return new Promise((resolve, reject) => {
      this.rejectersByWrite.set(write, reject);
      this.publishWrites();
      void this.connectionMutex.runExclusive(async () => {
        if (!this.rejectersByWrite.delete(write)) return;
        this.publishWrites();
        await operation().then(resolve, reject);
      });
    });
  }

  /** Has no effect on a write that has started. */
  cancelWrite({ deviceId, kind }: SensorWrite): void {
    for (const write of this.waitingWrites.getValue()) {
      if (write.deviceId === deviceId && write.kind === kind)
        this.rejectWrite(write, createAbortError());
    }
  }

  /** Rejects every waiting write with `writeLost`. */
  dropWaitingWrites(): void {
    for (const write of this.waitingWrites.getValue())
      this.rejectWrite(
        write,
        new AppError(
          "writeLost",
          `The link closed before the write of kind=${write.kind}`,
        ),
      );
  }

  private rejectWrite(write: SensorWrite, error: Error): void {
    this.rejectersByWrite.get(write)?.(error);
    this.rejectersByWrite.delete(write);
    this.publishWrites();
  }

  private publishWrites(): void {
    this.waitingWrites.setValue([...this.rejectersByWrite.keys()]);
  }
}
