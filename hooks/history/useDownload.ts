import { useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectConnection } from "@/store/selectors";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { hasErrorCode } from "@/utils/async/appError";

export type Download = ReturnType<typeof useDownload>;

export function useDownload(sensor: StoredSensor | undefined) {
  const { downloads } = useFacade();
  const showError = useErrorToast();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const job = useAppSelector((state) =>
    sensor ? (state.downloads[sensor.id] ?? sensor.unfinishedJob) : null,
  );
  const { status } = useAppSelector((state) =>
    selectConnection(state, sensor?.deviceId),
  );
  // The question belongs to one connection, and must not return with the next.
  if (isAskingConsent && status !== "connected") setIsAskingConsent(false);

  function requestDownload(hasConsent: boolean): void {
    setIsAskingConsent(false);
    downloads.downloadHistory({ hasConsent }).catch((error: unknown) => {
      if (hasErrorCode(error, "consentRequired")) setIsAskingConsent(true);
      else showError(error);
    });
  }

  return {
    job,
    isRunning: job?.state === "running",
    isReconnecting:
      job?.state === "running" &&
      (status === "connecting" || status === "authenticating"),
    isAskingConsent,
    startDownload: () => requestDownload(false),
    grantConsent: () => requestDownload(true),
    declineConsent: () => setIsAskingConsent(false),
    cancelDownload: () => void downloads.cancelDownload(),
  };
}
