import type { TFunction } from "i18next";
import { AppText } from "@/components/ui/AppText";
import {
  MeasurementIcon,
  type MeasurementIconName,
} from "@/components/ui/Icon";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import type { BatteryLevel } from "@/types/sensor/measurement.types";
import { MISSING_VALUE } from "@/utils/format/formatter";

const LEVEL_ICONS: MeasurementIconName[] = [
  "battery-outline",
  "battery-20",
  "battery-40",
  "battery-60",
  "battery-80",
  "battery",
];

export function formatBattery(battery: BatteryLevel | null): string {
  return battery
    ? `${battery.isEstimate ? "≈" : ""}${battery.percent} %`
    : MISSING_VALUE;
}

export function describeBattery(
  battery: BatteryLevel | null,
  t: TFunction,
): string {
  if (!battery) return t("sensor.batteryUnknown");
  return t(
    battery.isEstimate ? "sensor.batteryEstimate" : "sensor.batteryLevel",
    { percent: battery.percent },
  );
}

interface BatteryIndicatorProps {
  battery: BatteryLevel | null;
}

export function BatteryIndicator({ battery }: BatteryIndicatorProps) {
  const { t } = useLocalization();
  const { mutedText } = usePalette();
  return (
    <Row gap={2} accessible role="img" aria-label={describeBattery(battery, t)}>
      <MeasurementIcon
        name={
          battery
            ? LEVEL_ICONS[Math.round(battery.percent / 20)]
            : "battery-unknown"
        }
        color={mutedText}
        size={17}
      />
      <AppText variant="caption" isMuted>
        {formatBattery(battery)}
      </AppText>
    </Row>
  );
}
