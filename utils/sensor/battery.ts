import { LOW_BATTERY_PERCENT } from "@/constants/bluetooth";
import type { RadioConfig } from "@/types/sensor/config.types";
import type { NearbySensor } from "@/types/sensor/sensor.types";
import { clampValue } from "@/utils/number/rounding";

/** A linear estimate for a 3 V lithium cell: 0 % at 2200 mV, 100 % at 3000 mV. */
export function estimateBatteryPercent(millivolts: number): number {
  return clampValue(Math.floor((millivolts - 2200) / 8), 0, 100);
}

export function isBatteryLow({
  battery,
  hasLowBatteryFlag,
}: Pick<NearbySensor, "battery" | "hasLowBatteryFlag">): boolean {
  return (
    hasLowBatteryFlag ||
    (battery !== null && battery.percent < LOW_BATTERY_PERCENT)
  );
}

export function estimateBatteryImpact({
  intervalMs,
  txPowerDbm,
}: RadioConfig): "low" | "medium" | "high" {
  if (intervalMs <= 250 || txPowerDbm > 0) return "high";
  if (intervalMs >= 2000 && txPowerDbm <= -8) return "low";
  return "medium";
}
