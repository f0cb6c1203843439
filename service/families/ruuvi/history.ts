import { MAX_ATTEMPTS_WITHOUT_PROGRESS } from "@/constants/history";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type {
  HistorySource,
  TransferRequest,
} from "@/types/sensor/family.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { AppError, assertNotAborted } from "@/utils/async/appError";
import { getCurrentTime } from "@/utils/time/timeSpan";
import { encodeLogRequest, parseLogMessage } from "./protocol";
import { SampleAssembler } from "./SampleAssembler";

/** Far above the 11,250 messages of a full tag. */
const MAX_MESSAGES_PER_RESPONSE = 1_000_000;

export function createHistorySource(
  channel: RequestChannel,
  erasesLogOnDisconnect: boolean,
): HistorySource<UnixSeconds> {
  /** Requests the log and reads to the end marker. */
  async function receiveResponse(
    earliestTime: UnixSeconds,
    { sink, signal }: TransferRequest<UnixSeconds>,
    isRepeat: boolean,
  ) {
    const assembler = new SampleAssembler();
    // On affected firmware nothing may end the response early: neither Cancel nor a storage error.
    const waitOptions = erasesLogOnDisconnect ? {} : { signal };
    let storageError: unknown;

    channel.discardBuffered();
    await channel.writeValue(encodeLogRequest(getCurrentTime(), earliestTime));
    for (let messageCount = 0; ; messageCount++) {
      const message = await channel.readNext(parseLogMessage, waitOptions);
      if (message === "end") break;
      if (message === "timeout")
        throw new AppError(
          "transferIncomplete",
          "The tag sent operation 0xF0 (timeout)",
        );
      if (messageCount >= MAX_MESSAGES_PER_RESPONSE) {
        throw new AppError(
          "tooManyRecords",
          `messageCount exceeds ${MAX_MESSAGES_PER_RESPONSE}`,
        );
      }
      const record = assembler.addValue(message);
      if (!record || storageError) continue;
      try {
        await sink.writeRecords([record], undefined, isRepeat);
      } catch (error) {
        if (!erasesLogOnDisconnect) throw error;
        storageError = error;
      }
    }
    if (storageError) throw storageError;

    await sink.writeRecords(
      assembler.getIncompleteRecords(),
      undefined,
      isRepeat,
    );
    // Timestamps differ between responses, so two responses must not share a batch.
    await sink.flushRecords();
    return assembler;
  }

  return {
    stopsOnlyOnDisconnect: !erasesLogOnDisconnect,
    async transferRecords(request) {
      const { checkpoint, sink, signal } = request;
      // The tag ignores a request whose earliest time is not in the past.
      const earliestTime =
        checkpoint !== null && checkpoint < getCurrentTime() ? checkpoint : 0;

      // There is no total and no sequence number, so a lost message is undetectable in one
      // response. The request is repeated until a response has as many values as the fullest one.
      let maxValueCount = -1;
      for (
        let attempt = 0;
        attempt < MAX_ATTEMPTS_WITHOUT_PROGRESS;
        attempt++
      ) {
        assertNotAborted(signal);
        const response = await receiveResponse(
          earliestTime,
          request,
          attempt > 0,
        );
        if (response.valueCount === maxValueCount) {
          // A full log arrives out of order, so the checkpoint moves only here.
          return sink.writeRecords(
            [],
            response.getResumeTime(getCurrentTime()),
          );
        }
        maxValueCount = Math.max(maxValueCount, response.valueCount);
      }
      throw new AppError(
        "transferIncomplete",
        `No two of ${MAX_ATTEMPTS_WITHOUT_PROGRESS} responses had equal valueCount`,
      );
    },
  };
}
