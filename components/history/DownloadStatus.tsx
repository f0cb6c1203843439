import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { TaskProgress } from "@/components/common/TaskProgress";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Download } from "@/hooks/history/useDownload";
import type { Localization } from "@/types/common/localization.types";
import type { DownloadJob } from "@/types/history/download.types";
import { describeOutcome, hasDoubt } from "@/utils/format/outcomeText";

function describeProgress(
  { receivedCount, expectedCount, isChecking, isCancelling }: DownloadJob,
  { t }: Localization,
): string {
  if (isCancelling) return t("download.cancelling");
  if (isChecking) return t("download.checking", { count: receivedCount });
  if (expectedCount === null)
    return t("common.records", { count: receivedCount });
  return t("download.progress", {
    received: receivedCount,
    expected: expectedCount,
  });
}

interface DownloadStatusProps {
  download: Download;
  onRetry?(): void;
}

export function DownloadStatus({ download, onRetry }: DownloadStatusProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { job } = download;
  return (
    <>
      {job?.state === "running" && (
        <TaskProgress
          label={
            download.isReconnecting
              ? t("connection.reconnecting")
              : describeProgress(job, localization)
          }
          fraction={
            job.expectedCount ? job.receivedCount / job.expectedCount : null
          }
          onCancel={download.cancelDownload}
        />
      )}
      {job?.state === "failed" && (
        <ErrorNotice
          title={t("download.failed")}
          error={job.error}
          onRetry={onRetry}
        />
      )}
      {job?.state === "cancelled" && (
        <Notice
          tone="warning"
          title={t("download.cancelled")}
          message={t("download.kept")}
        />
      )}
      {job?.outcome && (
        <Notice
          tone={hasDoubt(job.outcome) ? "warning" : "good"}
          title={t("download.done")}
          message={describeOutcome(job.outcome, localization)}
        />
      )}
    </>
  );
}
