import type { ErrorInfo } from "@/types/common/error.types";
import type { Localization } from "@/types/common/localization.types";
import type { LogRefusal } from "@/types/import/logFile.types";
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

function describeRefusal(
  { cause, line }: LogRefusal,
  { t }: Localization,
): string {
  const text = t(`logFile.refusal.${cause}`);
  return line === null
    ? text
    : t("logFile.refusalAtLine", { line, cause: text });
}

export function describeError(
  { code, actualSettings = {}, refusal }: ErrorInfo,
  localization: Localization,
): string {
  if (code === "logRefused")
    return refusal
      ? describeRefusal(refusal, localization)
      : localization.t("error.unexpected");
  return localization.t(`error.${code}`, {
    actual: describeSettings(actualSettings, localization),
  });
}
