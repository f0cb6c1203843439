import { MAX_RECORDS_PER_DOWNLOAD } from "@/constants/history";
import type { TransferProgress } from "@/types/sensor/history.types";
import { AppError } from "@/utils/async/appError";

const REPORT_INTERVAL_MS = 250;

const NO_PROGRESS: TransferProgress = {
  receivedCount: 0,
  expectedCount: null,
  isChecking: false,
};

function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORDS_PER_DOWNLOAD) {
    throw new AppError(
      "tooManyRecords",
      `recordCount=${recordCount} exceeds ${MAX_RECORDS_PER_DOWNLOAD}`,
    );
  }
}

/** Adds up the progress of a download's requests, leaving out the records that they repeat. */
export class DownloadProgress {
  /** About how many records of the present request are stored already. */
  overlapCount = 0;
  private addedCount = 0;
  private request = NO_PROGRESS;
  private reported = NO_PROGRESS;
  private reportedAtMs = 0;

  constructor(
    private readonly onProgress: (progress: TransferProgress) => void,
  ) {}

  countRecords(recordCount: number): void {
    const receivedCount = this.request.receivedCount + recordCount;
    assertRecordCount(this.addedCount + receivedCount);
    this.request = { ...this.request, receivedCount };
    if (Date.now() - this.reportedAtMs >= REPORT_INTERVAL_MS)
      this.updateRequest({});
  }

  updateRequest(changes: Partial<TransferProgress>): void {
    assertRecordCount(changes.expectedCount ?? 0);
    this.request = { ...this.request, ...changes };
    const { receivedCount, expectedCount, isChecking } = this.request;
    const getTotal = (count: number) =>
      this.addedCount + Math.max(0, count - this.overlapCount);
    this.publishProgress({
      receivedCount: getTotal(
        Math.min(receivedCount, expectedCount ?? Infinity),
      ),
      expectedCount: expectedCount === null ? null : getTotal(expectedCount),
      isChecking,
    });
  }

  /** `addedCount` is the number of records that the download has stored so far. */
  finishRequest(addedCount: number): void {
    const { expectedCount } = this.reported;
    this.addedCount = Math.max(0, addedCount);
    this.overlapCount = 0;
    this.request = NO_PROGRESS;
    this.publishProgress({
      receivedCount: this.addedCount,
      expectedCount:
        expectedCount === null ? null : Math.max(expectedCount, addedCount),
      isChecking: false,
    });
  }

  private publishProgress(progress: TransferProgress): void {
    this.reported = progress;
    this.reportedAtMs = Date.now();
    this.onProgress(progress);
  }
}
