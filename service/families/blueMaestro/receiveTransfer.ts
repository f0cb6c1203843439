import type { GattClient } from "@/types/bluetooth/gatt.types";
import type { LogRequest } from "@/types/sensor/history.types";
import { LOG_REQUEST, TransferAssembler, type Transfer } from "./protocol";

const buildUuid = (index: number) =>
  `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`;

export const SERVICE_UUID = buildUuid(1);

/** Requests the whole log. Resolves to undefined as soon as the response proves damaged. */
export async function receiveTransfer(
  gatt: GattClient,
  request: LogRequest,
  seriesCount: number,
  isChecking: boolean,
): Promise<Transfer | undefined> {
  const channel = gatt.openChannel(
    {
      serviceUuid: SERVICE_UUID,
      characteristicUuid: buildUuid(2),
      withResponse: false,
    },
    { serviceUuid: SERVICE_UUID, characteristicUuid: buildUuid(3) },
  );
  const assembler = new TransferAssembler(seriesCount);
  await channel.writeValue(LOG_REQUEST);
  for (;;) {
    const status = await channel.readNext(
      (value) => assembler.addNotification(value),
      { signal: request.signal },
    );
    if (status !== "partial")
      return status === "complete" ? assembler.transfer : undefined;
    request.reportProgress({
      receivedCount: assembler.countReceivedRecords(),
      expectedCount: assembler.transfer?.recordCount,
      isChecking,
    });
  }
}
