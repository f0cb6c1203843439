import type { ScanState } from "@/types/bluetooth/link.types";

/** Only then does the absence of adverts say anything about a sensor. */
export function isReceivingAdverts({ status, cause }: ScanState): boolean {
  return status === "scanning" && cause !== "deferred";
}
