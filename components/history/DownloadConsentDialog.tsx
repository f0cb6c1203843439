import { Dialog } from "@/components/common/Dialog";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Download } from "@/hooks/history/useDownload";

interface DownloadConsentDialogProps {
  download: Download;
}

/** Renders nothing unless a download waits for the user's consent. */
export function DownloadConsentDialog({
  download,
}: DownloadConsentDialogProps) {
  const { t } = useLocalization();
  if (!download.isAskingConsent) return null;
  return (
    <Dialog
      title={t("download.consentTitle")}
      message={t("download.consentMessage")}
      confirmLabel={t("download.consentConfirm")}
      isConfirmDelayed
      onConfirm={download.grantConsent}
      onCancel={download.declineConsent}
    />
  );
}
