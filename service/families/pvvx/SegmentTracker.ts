import type { SensorRecord } from "@/types/history/record.types";
import { getRecordKey } from "@/utils/sensor/recordKey";

/** A contiguous part of the sensor's log that has been received. */
export interface Segment {
  newestKey: string;
  oldestKey: string;
  recordCount: number;
  /** True when the sensor holds nothing older. */
  includesOldest: boolean;
}

/**
 * Tracks the received parts of a newest-first log. Record numbers shift whenever the
 * sensor logs, so segments are identified by their first and last record instead.
 */
export class SegmentTracker {
  /** The segment that starts at the newest record of this transfer. */
  private head: Segment = {
    newestKey: "",
    oldestKey: "",
    recordCount: 0,
    includesOldest: false,
  };
  private isAwaitingOverlap = false;

  constructor(private olderSegments: Segment[]) {}

  /** Returns the number of records to skip, so that the response overlaps the head segment. */
  beginRequest(): number {
    this.isAwaitingOverlap = this.head.recordCount > 0;
    return Math.max(0, this.head.recordCount - 1);
  }

  /** Returns true when `record` starts a known segment, which the next request can skip. */
  addRecord(record: SensorRecord): boolean {
    const key = getRecordKey(record);
    if (this.isAwaitingOverlap) {
      this.isAwaitingOverlap = key !== this.head.oldestKey;
      return false;
    }
    const knownIndex = this.olderSegments.findIndex(
      (segment) => segment.newestKey === key,
    );
    const isKnown = knownIndex >= 0;
    const appended = isKnown
      ? this.olderSegments[knownIndex]
      : { oldestKey: key, recordCount: 1, includesOldest: false };
    if (isKnown) this.olderSegments = this.olderSegments.slice(knownIndex + 1);
    this.head = {
      newestKey: this.head.newestKey || key,
      oldestKey: appended.oldestKey,
      recordCount: this.head.recordCount + appended.recordCount,
      includesOldest: appended.includesOldest,
    };
    return isKnown;
  }

  markComplete(): void {
    this.head = { ...this.head, includesOldest: true };
    this.olderSegments = [];
  }

  isComplete(): boolean {
    return this.head.includesOldest;
  }

  getContiguousCount(): number {
    return this.head.recordCount;
  }

  /** Returns the checkpoint: all segments, newest first. */
  getSegments(): Segment[] {
    return [this.head, ...this.olderSegments];
  }
}
