import {
  AGE_LOG_TRAITS,
  writeEvenSamples,
} from "@/service/families/shared/evenLog";
import type { DriverContext } from "@/types/sensor/family.types";
import type { HistorySource, LogRequest } from "@/types/sensor/history.types";
import { AppError } from "@/utils/async/appError";
import { TEMPO_DISC_T } from "./family";
import type { Transfer } from "./protocol";
import { receiveTransfer } from "./receiveTransfer";

/** Compares the records that both transfers hold. */
function doTransfersAgree(earlier: Transfer, later: Transfer): boolean {
  const countOverwritten = ({ overallCount, recordCount }: Transfer) =>
    overallCount - recordCount;
  const offset = countOverwritten(later) - countOverwritten(earlier);
  return (
    offset >= 0 &&
    earlier.series.every((values, seriesIndex) =>
      values
        .slice(offset)
        .every((value, index) => value === later.series[seriesIndex][index]),
    )
  );
}

async function writeTransfer(
  request: LogRequest,
  { overallCount, recordCount, series }: Transfer,
  intervalSeconds: number,
  readAtMs: number,
): Promise<void> {
  const firstPosition = (overallCount - recordCount) * intervalSeconds;
  // At the request, the newest record was up to one interval old.
  const sensorTime = (overallCount - 1) * intervalSeconds;
  request.beginTransfer(
    {
      sensorTime,
      readAtMs,
      precisionSeconds: intervalSeconds,
      firstPosition,
      endPosition: sensorTime + 1,
    },
    recordCount,
  );
  const [temperatures, humidities] = series;
  const samples = temperatures.map((tenths, index) => ({
    temperature: tenths * 10,
    humidity: humidities ? humidities[index] * 10 : null,
  }));
  await writeEvenSamples(request, samples, firstPosition, intervalSeconds);
}

/** Lengths cannot reveal notifications that changed places, so nothing is stored until two transfers agree. */
export function createHistorySource({
  gatt: firstGatt,
  advert,
  reconnect,
}: DriverContext): HistorySource {
  const seriesCount = advert.model.name === TEMPO_DISC_T.name ? 1 : 3;
  let gatt = firstGatt;
  let uncheckedTransfer: Transfer | undefined;
  return {
    traits: AGE_LOG_TRAITS,
    stopsOnlyOnDisconnect: true,
    // No source says whether the log stays in °C when the sensor is set to °F.
    isUnconfirmed: true,
    async requestRecords(request) {
      const { logIntervalSeconds } = advert;
      if (!logIntervalSeconds)
        throw new AppError(
          "invalidResponse",
          `The advert has logIntervalSeconds=${logIntervalSeconds}`,
        );
      const requestedAtMs = Date.now();
      const transfer = await receiveTransfer(
        gatt,
        request,
        seriesCount,
        uncheckedTransfer !== undefined,
      );
      // The sensor drops the link after each response.
      gatt = await reconnect();
      if (!transfer) return;
      const isChecked =
        uncheckedTransfer && doTransfersAgree(uncheckedTransfer, transfer);
      uncheckedTransfer = isChecked ? undefined : transfer;
      if (isChecked)
        await writeTransfer(
          request,
          transfer,
          logIntervalSeconds,
          requestedAtMs,
        );
    },
  };
}
