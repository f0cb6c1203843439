import type { ConnectionState } from "@/types/bluetooth/link.types";

export const SCAN_DURATION_MS = 15_000;
export const CONNECT_TIMEOUT_MS = 10_000;
export const DISCOVERY_TIMEOUT_MS = 15_000;
export const AUTH_TIMEOUT_MS = 5000;
/** Applies to one GATT operation, and to silence during a transfer. */
export const RESPONSE_TIMEOUT_MS = 10_000;

/** The ATT MTU of a link that has negotiated none. */
export const DEFAULT_MTU = 23;

export const MAX_FAILED_AUTH_COUNT = 3;
export const LOCKOUT_DURATION_MS = 30_000;

export const STALE_SENSOR_SECONDS = 60;
export const WEAK_SIGNAL_DBM = -85;
export const LOW_BATTERY_PERCENT = 20;

export const DEFAULT_INTERVALS_MS = [100, 250, 500, 1000, 2000, 5000];
export const DEFAULT_TX_POWERS_DBM = [-20, -12, -8, -4, 0, 4];

export const DISCONNECTED_STATE: ConnectionState = {
  deviceId: null,
  status: "disconnected",
  error: null,
  config: null,
  requiresDownloadConsent: false,
};
