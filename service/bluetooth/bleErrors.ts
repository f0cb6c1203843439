import type { ErrorCode } from "@/types/common/error.types";
import type { BleFailure } from "@/types/platform/services.types";
import { AppError } from "@/utils/async/appError";

/** Keyed by `BleErrorCode`. The enum is not imported, because that loads the native module. */
const ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  2: "disconnected",
  3: "responseTimeout",
  100: "bluetoothUnsupported",
  101: "permissionDenied",
  102: "bluetoothOff",
  103: "bluetoothOff",
  104: "bluetoothOff",
  200: "connectFailed",
  // Also with ATT status 8, which the library labels "insufficient authorization".
  201: "disconnected",
  203: "connectFailed",
  204: "connectFailed",
  205: "disconnected",
  300: "connectFailed",
  302: "characteristicMissing",
  401: "requestRefused",
  402: "requestRefused",
  403: "requestRefused",
  404: "characteristicMissing",
  601: "locationOff",
};

/** Maps by error code only. The native message is dropped, since it can contain written bytes. */
export function convertBleError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const errorCode = (error as Partial<BleFailure> | null)?.errorCode ?? 0;
  return new AppError(
    ERROR_CODES[errorCode] ?? "unexpected",
    `BleManager failed with errorCode=${errorCode}`,
  );
}
