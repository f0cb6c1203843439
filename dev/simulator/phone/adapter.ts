import type { PhoneSpec } from "@/dev/simulator/scenario";
import type { Simulation } from "@/dev/simulator/Simulation";
import type {
  BleAdapterState,
  BleFailure,
  PermissionService,
} from "@/types/platform/services.types";

const ERROR_CODES = {
  unknown: 0,
  cancelled: 2,
  unauthorized: 101,
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  notConnected: 205,
  serviceNotFound: 302,
  writeFailed: 401,
  readFailed: 402,
  subscribeFailed: 403,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationDisabled: 601,
};

export type BleErrorName = keyof typeof ERROR_CODES;

export function createBleError(name: BleErrorName): BleFailure {
  return Object.assign(new Error(`Simulated BleError: ${name}`), {
    errorCode: ERROR_CODES[name],
  });
}

/** Android reports `PoweredOn` even when permission is denied. */
export function getAdapterState({
  platform,
  permission,
  bluetooth,
}: PhoneSpec): BleAdapterState {
  if (platform === "ios" && permission === "denied") return "Unauthorized";
  return bluetooth === "on" ? "PoweredOn" : "PoweredOff";
}

export function findAdapterError({
  permission,
  bluetooth,
}: PhoneSpec): BleFailure | null {
  if (permission === "denied") return createBleError("unauthorized");
  return bluetooth === "off" ? createBleError("poweredOff") : null;
}

export function createSimulatedPermissions(
  simulation: Simulation,
): PermissionService {
  // iOS reports a denial only through the adapter state.
  const checkPermission = async () =>
    simulation.phone.platform === "ios" ||
    simulation.phone.permission === "granted";
  return {
    isLocationRequired: simulation.phone.platform === "android",
    checkPermission,
    requestPermission: checkPermission,
    openSettings: async () => simulation.openSystemSettings(),
  };
}
