import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

interface LastDownloadTextProps {
  time: UnixSeconds | null;
}

/** Renders nothing before the first complete download. */
export function LastDownloadText({ time }: LastDownloadTextProps) {
  const { t, formatter } = useLocalization();
  if (time === null) return null;
  return (
    <AppText variant="caption" isMuted>
      {t("download.lastDownload")} · {formatter.formatDateTime(time)}
    </AppText>
  );
}
