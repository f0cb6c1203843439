import { RESPONSE_TIMEOUT_MS } from "@/constants/bluetooth";
import type {
  NotificationParser,
  NotificationReader,
  WaitOptions,
} from "@/types/bluetooth/gatt.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { awaitWithTimeout } from "@/utils/async/timeout";

/** Buffers one characteristic's notifications for a single reader. */
export class NotificationQueue implements NotificationReader {
  private values: DataView[] = [];
  private readIndex = 0;
  private closeError: Error | null = null;
  private notifyReader: (() => void) | null = null;

  pushValue(value: DataView): void {
    if (this.closeError) return;
    this.values.push(value);
    this.notifyReader?.();
  }

  /** Buffered values stay readable. After them, reads reject with `error`. */
  closeQueue(error: Error): void {
    this.closeError ??= error;
    this.notifyReader?.();
  }

  discardBuffered(): void {
    this.values = [];
    this.readIndex = 0;
  }

  async readNext<Result>(
    parse: NotificationParser<Result>,
    { timeoutMs = RESPONSE_TIMEOUT_MS, signal }: WaitOptions = {},
  ): Promise<Result> {
    assertNotAborted(signal);
    const bufferedResult = this.consumeBuffered(parse);
    if (bufferedResult !== undefined) return bufferedResult;
    if (this.closeError) throw this.closeError;

    const nextResult = new Promise<Result>((resolve, reject) => {
      this.notifyReader = () => {
        const result = this.consumeBuffered(parse);
        if (result !== undefined) {
          // Later values must stay buffered for the next read.
          this.notifyReader = null;
          resolve(result);
        } else if (this.closeError) {
          reject(this.closeError);
        }
      };
    });
    const createTimeoutError = () =>
      new AppError(
        "responseTimeout",
        `No notification within timeoutMs=${timeoutMs}`,
      );
    try {
      return await awaitWithTimeout(nextResult, {
        timeoutMs,
        signal,
        createTimeoutError,
      });
    } finally {
      this.notifyReader = null;
    }
  }

  private consumeBuffered<Result>(
    parse: NotificationParser<Result>,
  ): Result | undefined {
    let result: Result | undefined;
    while (result === undefined && this.readIndex < this.values.length) {
      result = parse(this.values[this.readIndex++]);
    }
    if (this.readIndex === this.values.length) this.discardBuffered();
    return result;
  }
}
