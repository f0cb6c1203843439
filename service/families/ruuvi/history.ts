import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { HistorySource, LogRequest } from "@/types/sensor/history.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { encodeLogRequest, parseLogMessage, type LogValue } from "./protocol";
import { MAX_JITTER_SECONDS, SampleAssembler } from "./SampleAssembler";

/** Far above the 11,250 messages of a full tag. */
const MAX_MESSAGES_PER_RESPONSE = 1_000_000;

const STATE = { sensorTime: 0, endPosition: 1 };

export function createHistorySource(
  channel: RequestChannel,
  erasesLogOnDisconnect: boolean,
): HistorySource {
  /** Sends a log request, and passes each value to `handleValue` until the end marker. */
  async function receiveResponse(
    command: Uint8Array,
    signal: AbortSignal,
    handleValue: (value: LogValue) => unknown,
  ): Promise<void> {
    // On affected firmware nothing may end the response early: neither Cancel nor a storage error.
    const waitOptions = erasesLogOnDisconnect ? {} : { signal };
    let storageError: unknown;

    channel.discardBuffered();
    await channel.writeValue(command);
    for (let messageCount = 0; ; messageCount++) {
      const message = await channel.readNext(parseLogMessage, waitOptions);
      if (message === "end") break;
      if (message === "timeout")
        throw new AppError(
          "transferIncomplete",
          "The tag sent operation 0xF0 (timeout)",
        );
      if (messageCount >= MAX_MESSAGES_PER_RESPONSE)
        throw new AppError(
          "tooManyRecords",
          `messageCount exceeds ${MAX_MESSAGES_PER_RESPONSE}`,
        );
      try {
        if (!storageError) await handleValue(message);
      } catch (error) {
        if (!erasesLogOnDisconnect) throw error;
        storageError = error;
      }
    }
    if (storageError) throw storageError;
  }

  async function transferSamples(
    earliestTime: UnixSeconds,
    request: LogRequest,
  ) {
    const readAtMs = Date.now();
    const samples = new SampleAssembler(getCurrentTime());
    request.beginTransfer({ ...STATE, readAtMs });
    try {
      await receiveResponse(
        encodeLogRequest(getCurrentTime(), earliestTime),
        request.signal,
        (value) => request.writeRecords(samples.addValue(value)),
      );
    } finally {
      await request.writeRecords(samples.takeOpenSample());
    }
    return samples;
  }

  /** There is no total and no sequence number, so only a second response reveals a lost message. */
  async function repeatRequest(
    earliestTime: UnixSeconds,
    { signal }: LogRequest,
  ) {
    assertNotAborted(signal);
    const samples = new SampleAssembler(getCurrentTime());
    // It starts a little later, so that jitter brings in no older sample.
    const command = encodeLogRequest(
      getCurrentTime(),
      earliestTime && earliestTime + 2 * MAX_JITTER_SECONDS,
    );
    await receiveResponse(command, signal, (value) => samples.addValue(value));
    return samples;
  }

  return {
    traits: { powerLoss: "logErased", numbering: "seconds" },
    stopsOnlyOnDisconnect: !erasesLogOnDisconnect,
    async requestRecords(request) {
      const { from } = request.selectRange(STATE);
      const earliestTime = Math.max(0, getCurrentTime() + from);
      const samples = await transferSamples(earliestTime, request);
      request.reportProgress({ isChecking: true });
      // A full log arrives out of order, so no range counts as received before this point.
      if (samples.includesResponse(await repeatRequest(earliestTime, request)))
        request.confirmRange({ from, to: STATE.endPosition });
    },
  };
}
