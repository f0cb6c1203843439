import { useState } from "react";
import { DOWNLOAD_GRACE_SECONDS } from "@/constants/places";
import { useFacade } from "@/contexts/FacadeContext";
import { useClock } from "@/hooks/common/useClock";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectConnection, selectDownloadJob } from "@/store/selectors";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { hasErrorCode } from "@/utils/async/appError";

export type Download = ReturnType<typeof useDownload>;

export function useDownload(sensor: StoredSensor | undefined) {
  const { downloads } = useFacade();
  const showError = useErrorToast();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const latestJob = useAppSelector((state) => selectDownloadJob(state, sensor));
  const isOutcomeOutdated = useClock(
    (nowMs) =>
      Math.abs(nowMs / 1000 - (sensor?.lastDownloadAt ?? 0)) >
      DOWNLOAD_GRACE_SECONDS,
  );
  // The app can stay in memory for weeks, and an old "Download complete" would pass for today's.
  const job = latestJob?.outcome && isOutcomeOutdated ? null : latestJob;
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
