import { useEffect, useEffectEvent } from "react";
import { caughtErrors, getErrorCode } from "@/utils/async/appError";

/** A background write can meet the same damage every few seconds. */
const MIN_ALERT_INTERVAL_MS = 60_000;

/** Calls `onDamage` when any read or write finds the database damaged. */
export function useDamageAlert(onDamage: () => void): void {
  const showAlert = useEffectEvent(onDamage);
  useEffect(() => {
    let lastAlertAtMs = -Infinity;
    return caughtErrors.addListener((error) => {
      if (getErrorCode(error) !== "databaseDamaged") return;
      if (Date.now() - lastAlertAtMs < MIN_ALERT_INTERVAL_MS) return;
      lastAlertAtMs = Date.now();
      showAlert();
    });
  }, []);
}
