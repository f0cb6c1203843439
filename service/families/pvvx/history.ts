import { createProgressGuard } from "@/service/families/shared/progressGuard";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type {
  HistorySource,
  TransferRequest,
} from "@/types/sensor/family.types";
import { hasErrorCode, ignoreError } from "@/utils/async/appError";
import { buildBytes } from "@/utils/binary/bytes";
import { OPCODES, parseHistoryFrame, sendCommand } from "./protocol";
import { SegmentTracker, type Segment } from "./SegmentTracker";

const STOP_COMMAND = Uint8Array.of(OPCODES.history, 0, 0);

function encodeHistoryRequest(skipCount: number): Uint8Array {
  return buildBytes(5, (view) => {
    view.setUint8(0, OPCODES.history);
    view.setUint16(1, 0xffff, true);
    view.setUint16(3, skipCount, true);
  });
}

/** Skips live, truncated and repeated frames. */
function parseUnseenFrame(value: DataView, expectedNumber: number) {
  const frame = parseHistoryFrame(value);
  return typeof frame === "object" && frame.recordNumber < expectedNumber
    ? undefined
    : frame;
}

export function createHistorySource(
  channel: RequestChannel,
): HistorySource<Segment[]> {
  /** Runs one request. Resolves to true when it reached the end marker without a gap. */
  async function receiveRecords(
    tracker: SegmentTracker,
    { sink, signal }: TransferRequest<Segment[]>,
  ) {
    // This round trip drains the records still queued from an earlier request.
    await sendCommand(channel, "clock");
    const skipCount = tracker.beginRequest();
    await channel.writeValue(encodeHistoryRequest(skipCount));

    for (let expectedNumber = skipCount + 1; ; expectedNumber++) {
      const frame = await channel.readNext(
        (value) => parseUnseenFrame(value, expectedNumber),
        { signal },
      );
      if (frame === "end") return true;
      if (frame.recordNumber !== expectedNumber) break;
      const previousCount = tracker.getContiguousCount();
      const hasReachedKnownSegment = tracker.addRecord(frame.record);
      const isRepeat =
        hasReachedKnownSegment ||
        tracker.getContiguousCount() === previousCount;
      await sink.writeRecords([frame.record], tracker.getSegments(), isRepeat);
      if (hasReachedKnownSegment) break;
    }
    await channel.writeValue(STOP_COMMAND);
    return false;
  }

  async function requestUntilComplete(request: TransferRequest<Segment[]>) {
    const tracker = new SegmentTracker(request.checkpoint ?? []);
    const assertProgress = createProgressGuard();
    let countAtPreviousEnd: number | null = null;
    while (!tracker.isComplete()) {
      const hasReachedEnd = await receiveRecords(tracker, request);
      const recordCount = tracker.getContiguousCount();
      assertProgress(recordCount);
      if (!hasReachedEnd) continue;
      // The end marker has no number, so only a second request reveals a lost last record.
      if (recordCount === countAtPreviousEnd) tracker.markComplete();
      countAtPreviousEnd = recordCount;
    }
    await request.sink.writeRecords([], tracker.getSegments());
  }

  return {
    async transferRecords(request) {
      try {
        await requestUntilComplete(request);
      } catch (error) {
        if (!hasErrorCode(error, "responseTimeout"))
          await channel.writeValue(STOP_COMMAND).catch(ignoreError);
        throw error;
      }
    },
  };
}
