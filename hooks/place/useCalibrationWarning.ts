import { useLocalization } from "@/contexts/LocalizationContext";
import { useClock } from "@/hooks/common/useClock";
import type { Calibration } from "@/types/place/place.types";
import { isCalibrationDue } from "@/utils/place/calibration";

/** Returns null unless the calibration is due within 30 days, or overdue. */
export function useCalibrationWarning(
  calibration: Calibration | null,
): string | null {
  const { t, formatter } = useLocalization();
  const dueAt = calibration?.dueAt ?? Infinity;
  const isDue = useClock((nowMs) =>
    isCalibrationDue(calibration, nowMs / 1000),
  );
  const isOverdue = useClock((nowMs) => nowMs / 1000 > dueAt);
  if (!isDue) return null;
  return t(isOverdue ? "calibration.overdue" : "calibration.due", {
    date: formatter.formatDate(dueAt),
  });
}
