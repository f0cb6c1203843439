import { CALIBRATION_WARNING_SECONDS } from "@/constants/places";
import type { Calibration } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

/** True from 30 days before the due date, and after it. */
export function isCalibrationDue(
  calibration: Calibration | null,
  now: UnixSeconds,
): boolean {
  return (calibration?.dueAt ?? Infinity) - now <= CALIBRATION_WARNING_SECONDS;
}
