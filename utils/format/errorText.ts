import type { ErrorInfo } from "@/types/common/error.types";
import type { Localization } from "@/types/common/localization.types";
import type { DeviceSettings } from "@/types/sensor/config.types";
import { describeLimits } from "./limitText";
import { describeRadio } from "./radioText";

function describeSettings(
  { name, unit, alarms, radio }: DeviceSettings,
  localization: Localization,
): string {
  const parts = [
    name,
    unit && `°${unit}`,
    alarms && describeLimits(alarms, localization),
    alarms?.lowBatteryEnabled && localization.t("limits.lowBattery"),
    radio && describeRadio(radio, localization),
  ];
  return parts.filter(Boolean).join(" · ");
}

export function describeError(
  { code, actualSettings = {} }: ErrorInfo,
  localization: Localization,
): string {
  return localization.t(`error.${code}`, {
    actual: describeSettings(actualSettings, localization),
  });
}
