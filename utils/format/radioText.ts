import type { Localization } from "@/types/common/localization.types";
import type { RadioConfig } from "@/types/sensor/config.types";

export function describeInterval(
  intervalMs: number,
  { t }: Localization,
): string {
  return t("radio.milliseconds", { value: Math.round(intervalMs) });
}

export function describeDecibels(
  dbm: number,
  { t, formatter }: Localization,
): string {
  return t("radio.decibels", {
    value: (dbm > 0 ? "+" : "") + formatter.formatNumber(dbm * 100, 0),
  });
}

export function describeRadio(
  { intervalMs, txPowerDbm }: RadioConfig,
  localization: Localization,
): string {
  return `${describeInterval(intervalMs, localization)} · ${describeDecibels(txPowerDbm, localization)}`;
}
