import { MINUTE_SECONDS } from "@/constants/time";
import {
  AGE_LOG_STATE,
  AGE_LOG_TRAITS,
  writeEvenSamples,
} from "@/service/families/shared/evenLog";
import type {
  NotificationReader,
  RequestChannel,
} from "@/types/bluetooth/gatt.types";
import type { PositionRange } from "@/types/history/log.types";
import type { HistorySource, LogRequest } from "@/types/sensor/history.types";
import { ignoreError } from "@/utils/async/appError";
import { clampValue } from "@/utils/number/rounding";
import {
  CODES,
  encodeMessage,
  isMessage,
  parseDataFrame,
  parseEndMessage,
} from "./protocol";

/** Ages are whole minutes of unknown phase. */
const LOG_STATE = { ...AGE_LOG_STATE, precisionSeconds: MINUTE_SECONDS };
/** What the maker's app requests. It exceeds every model's capacity. */
const MAX_AGE = 43_201;
const KEEP_ALIVE_INTERVAL_MS = 2000;
const TRANSFER_TIMEOUT_MS = 30 * MINUTE_SECONDS * 1000;

function encodeHistoryRequest({ from, to }: PositionRange): Uint8Array {
  const ages = [
    Math.ceil(-from / MINUTE_SECONDS),
    Math.floor(-to / MINUTE_SECONDS),
  ];
  return encodeMessage(
    CODES.history,
    ...ages.map((age) => clampValue(age, 1, MAX_AGE)),
  );
}

export function createHistorySource(
  control: RequestChannel,
  data: NotificationReader,
): HistorySource {
  /** Reads data frames until the end message, which arrives on the control characteristic. */
  async function receiveFrames(
    request: LogRequest,
    range: PositionRange,
    dataSignal: AbortSignal,
  ) {
    const { signal } = request;
    const endMessage = control.readNext(parseEndMessage, {
      signal,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    const readNext = () =>
      Promise.race([
        data.readNext(parseDataFrame, { signal: dataSignal }),
        endMessage,
      ]);
    const receivedAges = new Set<number>();
    const received = { from: range.to, to: range.from };

    let frame = await readNext();
    for (; typeof frame !== "number"; frame = await readNext()) {
      const { oldestAge, samples } = frame;
      const position = -oldestAge * MINUTE_SECONDS;
      if (receivedAges.size === 0)
        request.reportProgress({
          expectedCount: Math.floor((range.to - position) / MINUTE_SECONDS),
        });
      receivedAges.add(oldestAge);
      received.from = Math.min(received.from, position);
      received.to = Math.max(
        received.to,
        position + samples.length * MINUTE_SECONDS,
      );
      await writeEvenSamples(request, samples, position, MINUTE_SECONDS);
    }
    // Ages show a hole inside the transfer. Only the count shows one at either end.
    if (receivedAges.size !== frame) return;
    request.confirmRange({ from: range.from, to: received.from });
    request.confirmRange({ from: received.to, to: range.to });
  }

  return {
    traits: AGE_LOG_TRAITS,
    stopsOnlyOnDisconnect: true,
    async requestRecords(request) {
      const range = request.selectRange(LOG_STATE);
      data.discardBuffered();
      await control.writeValue(encodeMessage(CODES.prelude));
      await control.sendRequest(
        encodeHistoryRequest(range),
        (value) => isMessage(value, CODES.history) || undefined,
        { signal: request.signal },
      );
      const dataController = new AbortController();
      // A failed keep-alive shows as silence.
      const keepAliveTimer = setInterval(
        () =>
          void control
            .writeValue(encodeMessage(CODES.keepAlive))
            .catch(ignoreError),
        KEEP_ALIVE_INTERVAL_MS,
      );
      try {
        request.beginTransfer(LOG_STATE);
        await receiveFrames(request, range, dataController.signal);
      } finally {
        clearInterval(keepAliveTimer);
        dataController.abort();
      }
    },
  };
}
