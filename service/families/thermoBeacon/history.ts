import { RESPONSE_TIMEOUT_MS } from "@/constants/bluetooth";
import { writeEvenSamples } from "@/service/families/shared/evenLog";
import { ignoreTimeout } from "@/service/families/shared/ignoreTimeout";
import type { RequestChannel } from "@/types/bluetooth/gatt.types";
import type { LogRequest } from "@/types/sensor/history.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { getCurrentTime } from "@/utils/time/timeSpan";
import {
  COUNT_REQUEST,
  encodePageRequest,
  LOG_INTERVAL_SECONDS,
  parseCount,
  parsePage,
  SAMPLES_PER_PAGE,
} from "./protocol";
import { createSlideDetector } from "./slideDetector";

const MAX_PAGE_ATTEMPTS = 4;
/** Allows for the unknown phase of the first sample, and for the advert's age. */
const MAX_UPTIME_EXCESS_INTERVALS = 2;

/** A lost response shows only as a timeout. All attempts together take the usual response timeout. */
async function requestPage(
  channel: RequestChannel,
  firstIndex: number,
  signal: AbortSignal,
) {
  function parseSamples(value: DataView) {
    const page = parsePage(value);
    return page?.firstIndex === firstIndex ? page.samples : undefined;
  }
  const options = {
    signal,
    timeoutMs: RESPONSE_TIMEOUT_MS / MAX_PAGE_ATTEMPTS,
  };
  const sendRequest = () =>
    channel.sendRequest(encodePageRequest(firstIndex), parseSamples, options);
  for (let attempt = 1; attempt < MAX_PAGE_ATTEMPTS; attempt++) {
    const samples = await sendRequest().catch(ignoreTimeout);
    if (samples) return samples;
  }
  return sendRequest();
}

/** A log begins at power-up, so a count that lags the uptime has stopped growing. */
function isLogFull(
  sampleCount: number,
  { uptimeSeconds = 0, measuredAt }: NearbySensor,
): boolean {
  const advertAgeSeconds = getCurrentTime() - measuredAt.temperature;
  const intervalCount =
    (uptimeSeconds + advertAgeSeconds) / LOG_INTERVAL_SECONDS;
  return intervalCount >= sampleCount + MAX_UPTIME_EXCESS_INTERVALS;
}

export async function requestRecords(
  channel: RequestChannel,
  request: LogRequest,
  advert: NearbySensor,
): Promise<void> {
  const { signal } = request;
  const sampleCount = await channel.sendRequest(COUNT_REQUEST, parseCount, {
    signal,
  });
  const sensorTime = (sampleCount - 1) * LOG_INTERVAL_SECONDS;
  const state = {
    sensorTime,
    precisionSeconds: LOG_INTERVAL_SECONDS,
    firstPosition: 0,
    endPosition: sensorTime + 1,
  };
  const range = request.selectRange(state);
  const from = Math.max(0, Math.floor(range.from / LOG_INTERVAL_SECONDS));
  const to = Math.min(sampleCount, Math.ceil(range.to / LOG_INTERVAL_SECONDS));
  request.beginTransfer(state, Math.max(0, to - from));

  // Whether a full log slides, wraps or stops is unknown, so its times cannot be verified.
  const isFull = isLogFull(sampleCount, advert);
  if (isFull) request.reportFailedCheck();
  const readPage = (index: number) => requestPage(channel, index, signal);
  const detectSlide = createSlideDetector(readPage);
  // No source says how a read beyond the last index is answered.
  const lastPageIndex = Math.max(0, sampleCount - SAMPLES_PER_PAGE);
  for (let index = from; index < to;) {
    const pageIndex = Math.min(index, lastPageIndex);
    const page = await readPage(pageIndex);
    if (isFull && (await detectSlide(pageIndex, page))) return;
    const samples = page.slice(index - pageIndex, to - pageIndex);
    if (samples.length === 0) return;
    await writeEvenSamples(
      request,
      samples,
      index * LOG_INTERVAL_SECONDS,
      LOG_INTERVAL_SECONDS,
    );
    index += samples.length;
  }
}
