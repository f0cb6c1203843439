import { MINUTE_SECONDS } from "@/constants/time";
import {
  AGE_LOG_STATE,
  AGE_LOG_TRAITS,
  writeEvenSamples,
} from "@/service/families/shared/evenLog";
import type { Driver } from "@/types/sensor/family.types";
import type { LogRequest } from "@/types/sensor/history.types";
import { readDay } from "./tp357";
import { createSampleReader } from "./tp357s";

const [SERVICE_UUID, REQUEST_UUID, RESPONSE_UUID] = [
  "1910",
  "2b11",
  "2b10",
].map((suffix) => `00010203-0405-0607-0809-0a0b0c0d${suffix}`);
/** The newest sample is taken as now, and may be up to a minute old. */
const LOG_STATE = { ...AGE_LOG_STATE, precisionSeconds: MINUTE_SECONDS };

export const thermoProDriver: Driver = {
  id: "thermopro",
  serviceUuid: SERVICE_UUID,
  capabilities: {},
  hasAmbiguousAdvert: true,
  async openSession({ gatt, advert }) {
    const channel = gatt.openChannel(
      {
        serviceUuid: SERVICE_UUID,
        characteristicUuid: REQUEST_UUID,
        withResponse: false,
      },
      { serviceUuid: SERVICE_UUID, characteristicUuid: RESPONSE_UUID },
    );
    // Two unrelated protocols share these UUIDs.
    const readSamples =
      advert.model.name === "TP357S"
        ? createSampleReader(channel)
        : (request: LogRequest) => readDay(channel, request);
    return {
      readIdentity: async () => ({ hardwareKey: null, firmware: null }),
      history: {
        traits: AGE_LOG_TRAITS,
        stopsOnlyOnDisconnect: true,
        // No complete response of either protocol is published.
        isUnconfirmed: true,
        async requestRecords(request) {
          const { from } = request.selectRange(LOG_STATE);
          request.beginTransfer(LOG_STATE);
          const samples = await readSamples(
            request,
            1 + Math.ceil(-from / MINUTE_SECONDS),
          );
          if (!samples) return;
          await writeEvenSamples(
            request,
            samples,
            (1 - samples.length) * MINUTE_SECONDS,
            MINUTE_SECONDS,
          );
          request.confirmRange({ from, to: LOG_STATE.endPosition });
        },
      },
    };
  },
};
