import { Notice } from "@/components/common/Notice";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppSelector } from "@/store/appStore";
import { selectStoredSensors } from "@/store/selectors";
import type { ExportPreview } from "@/types/export/export.types";
import { isDownloadUnfinished } from "@/utils/place/period";

interface PartialLogNoticeProps {
  sourceSpans?: ExportPreview["sourceSpans"];
}

/** Warns while a download of one of the export's sensors is running or was left unfinished. */
export function PartialLogNotice({ sourceSpans = [] }: PartialLogNoticeProps) {
  const { t } = useLocalization();
  const names = useAppSelector((state) =>
    selectStoredSensors(state)
      .filter((sensor) =>
        sourceSpans.some(
          (span) =>
            span.sensorId === sensor.id && isDownloadUnfinished(sensor, span),
        ),
      )
      .map(({ name }) => name)
      .join(", "),
  );
  if (!names) return null;
  return (
    <Notice
      tone="warning"
      title={t("export.partialTitle", { names })}
      message={t("export.partialMessage")}
    />
  );
}
