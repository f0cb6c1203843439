import type { Localization } from "@/types/common/localization.types";
import type { Calibration } from "@/types/place/place.types";

const FIELDS = [
  "serialNumber",
  "certificateNumber",
  "calibratedAt",
  "dueAt",
] as const;

/** Returns one line for each field that was given. */
export function describeCalibration(
  calibration: Calibration,
  { t, formatter }: Localization,
): string[] {
  return FIELDS.flatMap((field) => {
    const value = calibration[field];
    if (!value) return [];
    return t("calibration.fact", {
      label: t(`calibration.${field}`),
      value: typeof value === "number" ? formatter.formatDate(value) : value,
    });
  });
}
