import { DoubtNotice } from "@/components/history/DoubtNotice";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useCalibrationWarning } from "@/hooks/place/useCalibrationWarning";
import type { RoundEntry } from "@/types/round/round.types";
import { describeUnmeasuredHumidity } from "@/utils/format/logbook/observationText";
import { describeUnreadCause, listAlarmLines } from "@/utils/format/roundText";
import { describeShortRuns } from "@/utils/format/verdictText";

interface EntryFindingsProps {
  entry: RoundEntry;
}

/** Says in words what needs attention at a place. */
export function EntryFindings({ entry }: EntryFindingsProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { place, status, alerts, downloadDueAt } = entry;
  const check = status === "reading" ? null : entry.visit?.check;
  const calibrationWarning = useCalibrationWarning(place.calibration);
  const alarms = listAlarmLines(entry, localization);

  const warnings: string[] = [];
  const cause =
    status !== "reading" && describeUnreadCause(entry, localization);
  if (cause) warnings.push(cause);
  if (check && !check.figures.presentReading)
    warnings.push(t("round.noPresentReading"));
  if (check?.hasLimits && check.unknownSeconds > 0)
    warnings.push(
      t("round.unknownTime", {
        duration: formatter.formatDuration(check.unknownSeconds),
      }),
    );
  const unmeasuredText =
    check && describeUnmeasuredHumidity(check.figures, localization);
  if (unmeasuredText) warnings.push(unmeasuredText);
  if (alerts.includes("downloadDue") && downloadDueAt !== null)
    warnings.push(
      t("round.downloadDue", { time: formatter.formatDateTime(downloadDueAt) }),
    );
  if (alerts.includes("calibrationDue") && calibrationWarning)
    warnings.push(calibrationWarning);
  if (alerts.includes("lowBattery")) warnings.push(t("sensor.lowBattery"));
  if (check && place.conflictingSensorLimits)
    warnings.push(t("round.limitConflict"));

  const shortRuns =
    check && describeShortRuns(check.excursionTotals, localization);

  const renderLines = (lines: string[], tone: "alarm" | "warning") =>
    lines.map((line) => (
      <AppText key={line} variant="label" tone={tone}>
        {line}
      </AppText>
    ));
  return (
    <>
      {alarms.length + warnings.length > 0 && (
        <Column gap={4}>
          {renderLines(alarms, "alarm")}
          {renderLines(warnings, "warning")}
        </Column>
      )}
      {shortRuns && (
        <AppText variant="label" isMuted>
          {shortRuns}
        </AppText>
      )}
      {check && <DoubtNotice {...check.doubts} />}
    </>
  );
}
