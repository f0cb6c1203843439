import type {
  NotificationReader,
  RequestChannel,
} from "@/types/bluetooth/gatt.types";
import type { HistorySource, LogRequest } from "@/types/sensor/history.types";
import { hasErrorCode, ignoreError } from "@/utils/async/appError";
import {
  encodeCommand,
  OPCODES,
  parseClockResponse,
  parseHistoryFrame,
  parseTransferHeader,
} from "./protocol";

const SEQUENCE_MASK = 0xffff;
const MAX_SEQUENCE_DISTANCE = 0x7fff;
/** As the `after` argument, this asks for every record. */
const WHOLE_LOG = 0;

interface HistoryDependencies {
  getControlChannel(): RequestChannel;
  getFrameReader(): NotificationReader;
}

/** Writes frames until the record before `endPosition` has arrived, or the sequence has a gap. */
async function receiveFrames(
  reader: NotificationReader,
  request: LogRequest,
  firstPosition: number,
  endPosition: number,
): Promise<void> {
  let position = firstPosition;
  for (let frameIndex = 0; position < endPosition; frameIndex++) {
    const getDistance = (sequenceNumber: number) =>
      (sequenceNumber - frameIndex) & SEQUENCE_MASK;
    // Truncated and repeated frames are skipped.
    const { sequenceNumber, records } = await reader.readNext((value) => {
      const frame = parseHistoryFrame(value, position);
      return frame && getDistance(frame.sequenceNumber) <= MAX_SEQUENCE_DISTANCE
        ? frame
        : undefined;
    }, request);
    if (getDistance(sequenceNumber) > 0 || records.length === 0) return;
    await request.writeRecords(records);
    position += records.length;
  }
}

export function createHistorySource({
  getControlChannel,
  getFrameReader,
}: HistoryDependencies): HistorySource {
  const stopTransfer = () =>
    getControlChannel().writeValue(Uint8Array.of(OPCODES.stopTransfer));

  async function startTransfer(afterTime: number, { signal }: LogRequest) {
    const reader = getFrameReader();
    // This round trip also drains the frames still queued from an earlier request.
    const sensorTime = await getControlChannel().sendRequest(
      Uint8Array.of(OPCODES.clock),
      parseClockResponse,
    );
    const readAtMs = Date.now();
    reader.discardBuffered();
    const { recordCount, lifetimeCount } =
      await getControlChannel().sendRequest(
        encodeCommand(OPCODES.startTransfer, afterTime),
        parseTransferHeader,
        { signal },
      );
    const state = { sensorTime, readAtMs, endPosition: lifetimeCount };
    return { state, recordCount, firstPosition: lifetimeCount - recordCount };
  }

  async function transferRecords(request: LogRequest): Promise<void> {
    const { resumePoint } = request;
    if (resumePoint && resumePoint.sensorTime > WHOLE_LOG + 1) {
      const { state, recordCount, firstPosition } = await startTransfer(
        resumePoint.sensorTime - 1,
        request,
      );
      if (firstPosition === resumePoint.position && recordCount > 0) {
        request.beginTransfer(state, recordCount - 1);
        return receiveFrames(
          getFrameReader(),
          request,
          firstPosition,
          state.endPosition,
        );
      }
      // The time filter hides records that were logged while the clock was behind.
      await stopTransfer();
    }
    const { state, recordCount, firstPosition } = await startTransfer(
      WHOLE_LOG,
      request,
    );
    request.beginTransfer({ ...state, firstPosition }, recordCount);
    return receiveFrames(
      getFrameReader(),
      request,
      firstPosition,
      state.endPosition,
    );
  }

  return {
    traits: { powerLoss: "clockRestarts", numbering: "counter" },
    async requestRecords(request) {
      try {
        await transferRecords(request);
      } catch (error) {
        if (!hasErrorCode(error, "responseTimeout"))
          await stopTransfer().catch(ignoreError);
        throw error;
      }
      await stopTransfer().catch(ignoreError);
    },
  };
}
