import { concatBytes } from "@noble/hashes/utils.js";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import {
  AppError,
  assertNotAborted,
  hasErrorCode,
} from "@/utils/async/appError";
import {
  encodeReceipt,
  encodeRequestFragment,
  parsePacket,
  POSITIONS,
  type MessageFormat,
} from "./packets";

const STATUS_CODES = {
  finished: 0,
  sendMore: 4,
  responseFollows: 5,
  executing: 6,
  noSuchRecord: 0x131,
};
/** Three silent attempts add up to the 15 s that KKM's libraries allow per request. */
const ATTEMPT_TIMEOUT_MS = 5000;
const MAX_TIMEOUT_COUNT = 3;
const MAX_ATTEMPT_COUNT = 8;
/** A 1,024-byte response takes 61 packets at the smallest MTU. */
const MAX_PACKETS_PER_MESSAGE = 500;

interface Message<Result> {
  format: MessageFormat;
  payload: Uint8Array;
  /** Returns undefined for a corrupt response, which repeats the request. */
  parseResponse(response: Uint8Array): Result | undefined;
  signal?: AbortSignal;
}

export type SendMessage = <Result>(message: Message<Result>) => Promise<Result>;

/** Returns a function that fragments, reassembles and retries messages. All requests are idempotent. */
export function createTransport(
  channel: RequestChannel,
  getMtu: () => number,
): SendMessage {
  /** Resolves to null when a fragment is missing. */
  async function exchangePackets({
    format,
    payload,
    signal,
  }: Message<unknown>): Promise<Uint8Array | null> {
    const sendFragment = (offset: number) =>
      channel.writeValue(
        encodeRequestFragment(format, payload, offset, getMtu()),
      );
    let response: Uint8Array = new Uint8Array(0);
    const sendReceipt = (isAccepted: boolean) =>
      channel.writeValue(encodeReceipt(format, response.length, isAccepted));

    channel.discardBuffered();
    await sendFragment(0);
    for (
      let packetCount = 0;
      packetCount < MAX_PACKETS_PER_MESSAGE;
      packetCount++
    ) {
      const packet = await channel.readNext(
        (value) => parsePacket(value, format),
        { timeoutMs: ATTEMPT_TIMEOUT_MS, signal },
      );
      if (packet.type === "fragment") {
        const isStart =
          packet.position === POSITIONS.first ||
          packet.position === POSITIONS.whole;
        const isRepeat =
          !isStart &&
          (packet.offset < response.length || response.length === 0);
        if (isRepeat) continue;
        const isAccepted = isStart || packet.offset === response.length;
        if (isAccepted)
          response = isStart ? packet.data : concatBytes(response, packet.data);
        await sendReceipt(isAccepted);
        if (!isAccepted) return null;
        if (
          packet.position === POSITIONS.last ||
          packet.position === POSITIONS.whole
        )
          return response;
      } else if (packet.statusCode === STATUS_CODES.finished) {
        return packet.data;
      } else if (packet.statusCode === STATUS_CODES.sendMore) {
        await sendFragment(packet.offset);
      } else if (packet.statusCode === STATUS_CODES.responseFollows) {
        if (packet.data.length === 0) continue;
        response = packet.data;
        await sendReceipt(true);
      } else if (packet.statusCode !== STATUS_CODES.executing) {
        const code =
          packet.statusCode === STATUS_CODES.noSuchRecord
            ? "transferIncomplete"
            : "requestRefused";
        throw new AppError(
          code,
          `The sensor sent statusCode=0x${packet.statusCode.toString(16)}`,
        );
      }
    }
    return null;
  }

  return async (message) => {
    let timeoutCount = 0;
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
      assertNotAborted(message.signal);
      try {
        const response = await exchangePackets(message);
        const result = response ? message.parseResponse(response) : undefined;
        if (result !== undefined) return result;
        timeoutCount = 0;
      } catch (error) {
        timeoutCount++;
        if (
          !hasErrorCode(error, "responseTimeout") ||
          timeoutCount >= MAX_TIMEOUT_COUNT
        )
          throw error;
      }
    }
    throw new AppError(
      "invalidResponse",
      `No valid ${message.format} response in ${MAX_ATTEMPT_COUNT} attempts`,
    );
  };
}
