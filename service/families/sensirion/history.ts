import {
  AGE_LOG_STATE,
  AGE_LOG_TRAITS,
} from "@/service/families/shared/evenLog";
import { ignoreTimeout } from "@/service/families/shared/ignoreTimeout";
import type {
  CharacteristicId,
  GattClient,
  NotificationReader,
} from "@/types/bluetooth/gatt.types";
import type { HistorySource, LogRequest } from "@/types/sensor/history.types";
import { waitForDelay } from "@/utils/async/timeout";
import { buildBytes, readUnsignedLittleEndian } from "@/utils/binary/bytes";
import {
  AVAILABLE_COUNT,
  HISTORY,
  INTERVAL,
  REQUESTED_COUNT,
} from "./characteristics";
import {
  decodeHeader,
  decodeSamples,
  getAgeSeconds,
  parseFrame,
  planDemoBoardRequest,
  type TransferHeader,
} from "./protocol";

const MAX_REQUESTED_COUNT = 0xffff;
/** Allows for samples that are logged between reading the count and the transfer. */
const COUNT_MARGIN = 2;
/** Frames that were already buffered still arrive after unsubscribing. */
const DRAIN_DELAY_MS = 200;

/** There is no end marker: the transfer ends with the frame that holds the header's last sample. */
async function receiveSamples(
  reader: NotificationReader,
  request: LogRequest,
  header: TransferHeader,
): Promise<void> {
  const { samplesPerFrame } = header.format;
  const frameCount = Math.ceil(header.sampleCount / samplesPerFrame);
  const getPosition = (index: number) =>
    index < header.sampleCount
      ? 0 - getAgeSeconds(header, index)
      : AGE_LOG_STATE.endPosition;

  for (let frameNumber = 0; frameNumber < frameCount;) {
    const nextFrame = reader.readNext(parseFrame, { signal: request.signal });
    const isLastFrame: boolean = frameNumber === frameCount - 1;
    const frame = await (isLastFrame
      ? nextFrame.catch(ignoreTimeout)
      : nextFrame);
    if (!frame) return;
    if (frame.number === 0 || frame.number > frameCount) continue;
    frameNumber = frame.number;
    const firstIndex = (frameNumber - 1) * samplesPerFrame;
    const records = decodeSamples(frame, header).map((sample, slot) => {
      const position = getPosition(firstIndex + slot);
      return {
        ...sample,
        position,
        sensorTime: position,
        batteryPercent: null,
      };
    });
    await request.writeRecords(records, {
      from: getPosition(firstIndex),
      to: getPosition(firstIndex + samplesPerFrame),
    });
  }
}

export function createHistorySource(
  gatt: GattClient,
  mayBeDemoBoard: boolean,
): HistorySource {
  const readNumber = async (characteristic: CharacteristicId) =>
    readUnsignedLittleEndian(await gatt.readValue(characteristic));

  async function planRequest(from: number): Promise<number> {
    const intervalMs = await readNumber(INTERVAL);
    const availableCount = await readNumber(AVAILABLE_COUNT);
    const missingCount = Math.min(
      MAX_REQUESTED_COUNT,
      Math.ceil((-from * 1000) / intervalMs) + COUNT_MARGIN,
    );
    return mayBeDemoBoard
      ? planDemoBoardRequest(availableCount, missingCount)
      : Math.min(missingCount, availableCount + COUNT_MARGIN);
  }

  return {
    traits: AGE_LOG_TRAITS,
    // No capture exists, and the advert does not tell the open firmwares from the closed ones.
    isUnconfirmed: true,
    async requestRecords(request) {
      const { from } = request.selectRange(AGE_LOG_STATE);
      const requestedCount = await planRequest(from);
      await gatt.writeValue(
        REQUESTED_COUNT,
        buildBytes(2, (view) => view.setUint16(0, requestedCount, true)),
      );
      // Subscribing starts the transfer, and unsubscribing stops it.
      const subscription = gatt.openSubscription(HISTORY);
      try {
        const firstFrame = await subscription.readNext(parseFrame, {
          signal: request.signal,
        });
        if (firstFrame.number !== 0) return;
        const header = decodeHeader(firstFrame);
        // A page was just recycled, so the transfer may start on a page boundary.
        if (mayBeDemoBoard && header.sampleCount < requestedCount) return;
        request.beginTransfer(AGE_LOG_STATE, header.sampleCount);
        request.confirmRange({
          from,
          to:
            header.sampleCount > 0
              ? -getAgeSeconds(header, 0)
              : AGE_LOG_STATE.endPosition,
        });
        await receiveSamples(subscription, request, header);
      } finally {
        subscription.closeSubscription();
        await waitForDelay(DRAIN_DELAY_MS);
      }
    },
  };
}
