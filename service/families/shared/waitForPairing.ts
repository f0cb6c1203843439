import type {
  CharacteristicId,
  GattClient,
} from "@/types/bluetooth/gatt.types";
import { AppError, getErrorInfo, hasErrorCode } from "@/utils/async/appError";

const PIN_ENTRY_TIMEOUT_MS = 60_000;

/** Where pairing is required, the first access blocks until the system's dialog is answered. */
export async function waitForPairing(
  gatt: GattClient,
  characteristic: CharacteristicId,
): Promise<void> {
  try {
    await gatt.readValue(characteristic, PIN_ENTRY_TIMEOUT_MS);
  } catch (error) {
    if (!hasErrorCode(error, "requestRefused", "responseTimeout")) throw error;
    throw new AppError(
      "pairingFailed",
      `The first read failed with code=${getErrorInfo(error).code}`,
    );
  }
}
