import { memo } from "react";
import { RelativeTime } from "@/components/common/RelativeTime";
import { UnnotedExcursionsRow } from "@/components/excursions/UnnotedExcursionsRow";
import { DoubtNotice } from "@/components/history/DoubtNotice";
import { BatteryIndicator } from "@/components/sensor/BatteryIndicator";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import type { MeasurementIconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";
import { useLocalization } from "@/contexts/LocalizationContext";
import { formatModel } from "@/service/facade/sensor.facade";
import { useAppSelector } from "@/store/appStore";
import type { RoundEntry, VisitStatus } from "@/types/round/round.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { describeError } from "@/utils/format/errorText";
import { hasDoubt } from "@/utils/format/outcomeText";
import { isBatteryLow } from "@/utils/sensor/battery";
import { getLastCollectionTime } from "@/utils/sensor/roundStatus";
import { RoundSensorActions } from "./RoundSensorActions";

const STATUS_APPEARANCES: Record<
  VisitStatus,
  { tone: Tone; icon: MeasurementIconName }
> = {
  active: { tone: "info", icon: "download" },
  waiting: { tone: "neutral", icon: "clock-outline" },
  retrying: { tone: "warning", icon: "refresh" },
  done: { tone: "good", icon: "check" },
  undiscovered: { tone: "alarm", icon: "signal-off" },
  failed: { tone: "alarm", icon: "alert-outline" },
  needsPassword: { tone: "warning", icon: "key-outline" },
  needsConsent: { tone: "warning", icon: "alert-outline" },
};

interface RoundSensorCardProps extends RoundEntry {
  onRemove(sensor: StoredSensor): void;
  onEnterPassword(sensor: StoredSensor): void;
}

export const RoundSensorCard = memo(function RoundSensorCard({
  sensor,
  place,
  status,
  result,
  isOverdue,
  onRemove,
  onEnterPassword,
}: RoundSensorCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { name } = sensor;
  const outcome = useAppSelector(
    (state) => state.downloads[sensor.id]?.outcome,
  );

  const warnings: string[] = [];
  if (isOverdue) warnings.push(t("round.overdue"));
  if (sensor.unfinishedJob && status !== "active")
    warnings.push(t("round.unfinished"));
  if (isBatteryLow(sensor)) warnings.push(t("sensor.lowBattery"));
  const appearance = status
    ? STATUS_APPEARANCES[status]
    : ({ tone: "neutral", icon: "thermometer" } as const);

  function getEdgeTone(): Tone {
    if (place?.unnotedExcursionCount) return "alarm";
    if (outcome && hasDoubt(outcome)) return "warning";
    return warnings.length > 0 ? "warning" : appearance.tone;
  }

  return (
    <AppCard tone={getEdgeTone()}>
      <SensorHeading
        name={name}
        caption={formatModel(sensor.familyId, sensor.modelName)}
        {...appearance}
        statusLabel={status && t(`round.status.${status}`)}
      />
      {result?.errorCode && status !== "done" && status !== "active" && (
        <AppText variant="label" tone={appearance.tone}>
          {describeError({ code: result.errorCode }, localization)}
        </AppText>
      )}
      {outcome && <DoubtNotice {...outcome} />}
      {warnings.length > 0 && (
        <Row isWrapping>
          {warnings.map((warning) => (
            <Pill key={warning} tone="warning" label={warning} />
          ))}
        </Row>
      )}
      <Row>
        <Column gap={3} isFlexible>
          <AppText variant="caption" isMuted>
            {t("download.lastDownload")} ·{" "}
            <RelativeTime time={getLastCollectionTime(sensor)} />
          </AppText>
          <Row isWrapping>
            <AppText variant="caption" isMuted>
              {t("round.lastSeen")} · <RelativeTime time={sensor.lastSeenAt} />
            </AppText>
            <BatteryIndicator battery={sensor.battery} />
          </Row>
        </Column>
        <IconButton
          icon="remove-circle-outline"
          tone="neutral"
          label={t("round.removeLabel", { name })}
          onPress={() => onRemove(sensor)}
        />
      </Row>
      {place && <UnnotedExcursionsRow place={place} />}
      <RoundSensorActions
        sensor={sensor}
        status={status}
        onEnterPassword={() => onEnterPassword(sensor)}
      />
    </AppCard>
  );
});
