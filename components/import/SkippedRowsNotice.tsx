import { sum } from "d3-array";
import { Notice } from "@/components/common/Notice";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LogChannel, SkipCause } from "@/types/import/logFile.types";

/** Skipping such a row loses no reading. */
const HARMLESS_CAUSES: SkipCause[] = ["notData", "noReading", "duplicate"];

interface SkippedRowsNoticeProps {
  channel: LogChannel;
}

export function SkippedRowsNotice({
  channel: { skipped, invalidHumidityCount },
}: SkippedRowsNoticeProps) {
  const { t } = useLocalization();
  const descriptions = skipped.map(({ cause, count, lines }) =>
    t("fileImport.skippedCause", {
      cause: t(`logFile.skipped.${cause}`),
      count,
      lines: lines.join(", ") + (count > lines.length ? ", …" : ""),
    }),
  );
  const isHarmless = skipped.every(({ cause }) =>
    HARMLESS_CAUSES.includes(cause),
  );
  return (
    <>
      {skipped.length > 0 && (
        <Notice
          tone={isHarmless ? "neutral" : "warning"}
          title={t("fileImport.skipped", {
            count: sum(skipped, ({ count }) => count),
          })}
          message={descriptions.join("\n")}
        />
      )}
      {invalidHumidityCount > 0 && (
        <Notice
          tone="warning"
          message={t("fileImport.invalidHumidity", {
            count: invalidHumidityCount,
          })}
        />
      )}
    </>
  );
}
