import { ignoreTimeout } from "@/service/families/shared/ignoreTimeout";
import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { LogRequest } from "@/types/sensor/history.types";
import {
  encodeStartIndex,
  parseClock,
  parseIndexRange,
  parseRecord,
} from "./protocol";

const buildUuid = (id: string) => `ebe0cc${id}-7a0a-4b0c-8a1a-6ff2997da3a6`;

export const SERVICE_UUID = buildUuid("b0");
const [CLOCK, INDEX_RANGE, START_INDEX, RECORDS] = ["b7", "b9", "ba", "bc"].map(
  (id) => ({
    serviceUuid: SERVICE_UUID,
    characteristicUuid: buildUuid(id),
    withResponse: true,
  }),
);
/** The longest pause between records that other clients allow. */
const RECORD_TIMEOUT_MS = 15_000;

export async function requestRecords(
  gatt: GattClient,
  request: LogRequest,
  hundredthsPerStep: number,
): Promise<void> {
  const state = {
    ...parseIndexRange(await gatt.readValue(INDEX_RANGE)),
    sensorTime: parseClock(await gatt.readValue(CLOCK)),
  };
  const range = request.selectRange(state);
  const from = Math.max(range.from, state.firstPosition);
  const lastIndex = Math.min(range.to, state.endPosition) - 1;
  request.beginTransfer(state, Math.max(0, lastIndex + 1 - from));
  if (from > lastIndex) return;

  await gatt.writeValue(START_INDEX, encodeStartIndex(from));
  // Subscribing starts the transfer, and unsubscribing stops it.
  const subscription = gatt.openSubscription(RECORDS);
  let nextIndex = from;
  function parseNewRecord(value: DataView) {
    const record = parseRecord(value, hundredthsPerStep);
    return record && record.position >= nextIndex ? record : undefined;
  }
  const readRecord = () =>
    subscription.readNext(parseNewRecord, {
      signal: request.signal,
      timeoutMs: RECORD_TIMEOUT_MS,
    });
  try {
    while (nextIndex <= lastIndex) {
      // There is no end marker, so a lost last record shows only as a timeout.
      const record = await (nextIndex === lastIndex
        ? readRecord().catch(ignoreTimeout)
        : readRecord());
      if (!record || record.position > lastIndex) return;
      await request.writeRecords([record]);
      nextIndex = record.position + 1;
    }
  } finally {
    subscription.closeSubscription();
  }
}
