import { createProgressGuard } from "@/service/families/shared/progressGuard";
import type {
  NotificationReader,
  RequestChannel,
} from "@/types/bluetooth/gatt.types";
import type {
  HistorySource,
  SensorClock,
  TransferRequest,
} from "@/types/sensor/family.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { hasErrorCode, ignoreError } from "@/utils/async/appError";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  encodeCommand,
  OPCODES,
  parseHistoryFrame,
  parseTransferHeader,
} from "./protocol";

const SEQUENCE_MASK = 0xffff;
const MAX_SEQUENCE_DISTANCE = 0x7fff;

interface Checkpoint {
  afterTimestamp: UnixSeconds;
  /** How many records the `afterTimestamp` filter skips if it hides no unreceived one. */
  skippedCount: number;
}

const INITIAL_CHECKPOINT: Checkpoint = { afterTimestamp: 0, skippedCount: 0 };

interface HistoryDependencies {
  getControlChannel(): RequestChannel;
  getFrameReader(): NotificationReader;
  clock: SensorClock;
}

interface TransferPosition {
  checkpoint: Checkpoint;
  remainingCount: number;
}

/** Skips truncated and repeated frames. A frame ahead of `expectedNumber` is returned. */
function parseUnseenFrame(value: DataView, expectedNumber: number) {
  const frame = parseHistoryFrame(value);
  if (!frame) return undefined;
  const distance = (frame.sequenceNumber - expectedNumber) & SEQUENCE_MASK;
  return distance <= MAX_SEQUENCE_DISTANCE ? frame : undefined;
}

/** Passes frames to the sink until all records have arrived or the sequence has a gap. */
async function receiveFrames(
  reader: NotificationReader,
  { sink, signal }: TransferRequest<Checkpoint>,
  start: TransferPosition,
  maxTimestamp: UnixSeconds,
): Promise<TransferPosition> {
  let { afterTimestamp, skippedCount } = start.checkpoint;
  let { remainingCount } = start;
  for (let frameIndex = 0; remainingCount > 0; frameIndex++) {
    const expectedNumber = frameIndex & SEQUENCE_MASK;
    const frame = await reader.readNext(
      (value) => parseUnseenFrame(value, expectedNumber),
      { signal },
    );
    if (frame.sequenceNumber !== expectedNumber || frame.records.length === 0)
      break;
    for (const { timestamp } of frame.records) {
      // A record dated in the future must not hide the records logged after it.
      if (timestamp > maxTimestamp) continue;
      afterTimestamp = Math.max(afterTimestamp, timestamp);
      skippedCount++;
    }
    remainingCount -= frame.records.length;
    await sink.writeRecords(frame.records, { afterTimestamp, skippedCount });
  }
  return { checkpoint: { afterTimestamp, skippedCount }, remainingCount };
}

export function createHistorySource({
  getControlChannel,
  getFrameReader,
  clock,
}: HistoryDependencies): HistorySource<Checkpoint> {
  const stopTransfer = () =>
    getControlChannel().writeValue(Uint8Array.of(OPCODES.stopTransfer));

  async function requestUntilComplete(request: TransferRequest<Checkpoint>) {
    const reader = getFrameReader();
    const assertProgress = createProgressGuard();
    let checkpoint = request.checkpoint ?? INITIAL_CHECKPOINT;
    for (;;) {
      // This round trip also drains the frames still queued from an earlier request.
      const maxTimestamp = Math.max(await clock.readTime(), getCurrentTime());
      reader.discardBuffered();
      const { afterTimestamp } = checkpoint;
      const command = encodeCommand(OPCODES.startTransfer, afterTimestamp);
      const header = await getControlChannel().sendRequest(
        command,
        parseTransferHeader,
        { signal: request.signal },
      );
      const skippedCount = header.lifetimeCount - header.recordCount;

      if (afterTimestamp > 0 && skippedCount !== checkpoint.skippedCount) {
        // The filter hides records that were logged while the clock was behind.
        checkpoint = INITIAL_CHECKPOINT;
      } else {
        request.sink.setRemainingCount(header.recordCount);
        const start = {
          checkpoint: { afterTimestamp, skippedCount },
          remainingCount: header.recordCount,
        };
        const end = await receiveFrames(reader, request, start, maxTimestamp);
        if (end.remainingCount <= 0) return;
        assertProgress(header.lifetimeCount - end.remainingCount);
        checkpoint = end.checkpoint;
      }
      await stopTransfer();
    }
  }

  return {
    async transferRecords(request) {
      try {
        await requestUntilComplete(request);
      } catch (error) {
        if (!hasErrorCode(error, "responseTimeout"))
          await stopTransfer().catch(ignoreError);
        throw error;
      }
    },
  };
}
