import type { WritableCharacteristic } from "@/types/bluetooth/gatt.types";

const buildUuid = (shortId: string) =>
  `0000${shortId}-b38d-4985-720e-0f993a68ee41`;
const buildCharacteristicId = (shortId: string) => ({
  serviceUuid: SERVICE_UUID,
  characteristicUuid: buildUuid(shortId),
});

export const SERVICE_UUID = buildUuid("8000");
/** Deliberately not writable: a write erases the log. */
export const INTERVAL = buildCharacteristicId("8001");
export const AVAILABLE_COUNT = buildCharacteristicId("8002");
export const REQUESTED_COUNT: WritableCharacteristic = {
  ...buildCharacteristicId("8003"),
  withResponse: true,
};
export const HISTORY = buildCharacteristicId("8004");
