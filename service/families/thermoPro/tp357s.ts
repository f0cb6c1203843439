import { concatBytes } from "@noble/hashes/utils.js";
import { ignoreTimeout } from "@/service/families/shared/ignoreTimeout";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { LogRequest } from "@/types/sensor/history.types";
import { AppError } from "@/utils/async/appError";
import { waitForDelay } from "@/utils/async/timeout";
import { sliceBytes } from "@/utils/binary/bytes";
import { sanitizeMeasurement } from "@/utils/sensor/plausibility";
import { isLiveReading, type Sample } from "./samples";
import {
  countSamples,
  encodeHandshake,
  encodeHistoryRequest,
  endsLikeResponse,
  MAX_SAMPLE_COUNT,
  parseHandshakeAnswer,
  parseHistoryResponse,
  PREAMBLE_FRAMES,
  readResponseLength,
} from "./tp357sProtocol";

const HANDSHAKE_TIMEOUT_MS = 1000;
const PREAMBLE_DELAY_MS = 200;
const SILENCE_TIMEOUT_MS = 30_000;
/** Applies once the response appears to have ended with a piece missing. */
const END_TIMEOUT_MS = 3000;

function parsePiece(value: DataView): DataView | undefined {
  return isLiveReading(value) ? undefined : value;
}

/** Pieces have no numbers. A lost one shifts all that follow, and shows only in the length and checksum. */
async function receiveResponse(
  channel: RequestChannel,
  request: LogRequest,
): Promise<Sample[] | null> {
  const readPiece = (timeoutMs: number) =>
    channel.readNext(parsePiece, { signal: request.signal, timeoutMs });
  let piece: DataView | null = await readPiece(SILENCE_TIMEOUT_MS);
  const responseLength = readResponseLength(piece) ?? 0;
  const pieces: Uint8Array[] = [];
  let receivedLength = 0;

  while (piece) {
    pieces.push(sliceBytes(piece));
    receivedLength += piece.byteLength;
    const receivedCount = countSamples(receivedLength);
    if (receivedCount > 2 * MAX_SAMPLE_COUNT)
      throw new AppError(
        "invalidResponse",
        `receivedLength=${receivedLength} exceeds any response`,
      );
    const samples =
      receivedLength === responseLength &&
      parseHistoryResponse(concatBytes(...pieces));
    if (samples) return samples;
    request.reportProgress({
      receivedCount,
      expectedCount: countSamples(responseLength),
    });

    // A damaged response is read to its end, or its rest would start the next one.
    const mayHaveEnded: boolean =
      endsLikeResponse(piece) ||
      responseLength - receivedLength <= piece.byteLength;
    piece = await (mayHaveEnded
      ? readPiece(END_TIMEOUT_MS).catch(ignoreTimeout)
      : readPiece(SILENCE_TIMEOUT_MS));
  }
  return null;
}

function isAnomalous(sample: Sample): boolean {
  return sample === null || sanitizeMeasurement(sample).temperature === null;
}

/** The result resolves to at most `sampleCount` samples, oldest first, or to null when it must be called again. */
export function createSampleReader(channel: RequestChannel) {
  let previousAnomalies = "";

  return async (
    request: LogRequest,
    sampleCount: number,
  ): Promise<Sample[] | null> => {
    await channel
      .sendRequest(encodeHandshake(new Date()), parseHandshakeAnswer, {
        signal: request.signal,
        timeoutMs: HANDSHAKE_TIMEOUT_MS,
      })
      .catch(ignoreTimeout);
    for (const frame of PREAMBLE_FRAMES) {
      await channel.writeValue(frame);
      await waitForDelay(PREAMBLE_DELAY_MS);
    }
    channel.discardBuffered();
    await channel.writeValue(
      encodeHistoryRequest(new Date(), Math.min(sampleCount, MAX_SAMPLE_COUNT)),
    );
    const samples = (await receiveResponse(channel, request))?.reverse();
    if (!samples?.some(isAnomalous)) return samples ?? null;

    // Swapped pieces keep the checksum but give impossible samples, so a second response must repeat those.
    const anomalies = JSON.stringify(samples.filter(isAnomalous));
    const isConfirmed = anomalies === previousAnomalies;
    previousAnomalies = anomalies;
    return isConfirmed ? samples : null;
  };
}
