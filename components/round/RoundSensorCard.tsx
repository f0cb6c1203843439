import { memo, useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { UnnotedExcursionsRow } from "@/components/excursions/UnnotedExcursionsRow";
import { BatteryIndicator } from "@/components/sensor/BatteryIndicator";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import type { MeasurementIconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";
import { useCore } from "@/contexts/CoreContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useRelativeTime } from "@/hooks/common/useRelativeTime";
import { getBrand } from "@/service/families/familyRegistry";
import type { RoundEntry, VisitStatus } from "@/types/round/round.types";
import { describeError } from "@/utils/format/errorText";
import { isBatteryLow } from "@/utils/sensor/battery";
import { getLastCollectionTime } from "@/utils/sensor/roundStatus";
import { RoundPasswordDialog } from "./RoundPasswordDialog";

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

export const RoundSensorCard = memo(function RoundSensorCard({
  sensor,
  status,
  result,
  isOverdue,
}: RoundEntry) {
  const localization = useLocalization();
  const { t } = localization;
  const { round } = useCore();
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<"remove" | "password" | null>(
    null,
  );
  const lastDownloadText = useRelativeTime(getLastCollectionTime(sensor));
  const lastSeenText = useRelativeTime(sensor.lastSeenAt);
  const { name, deviceId, history } = sensor;
  const closeDialog = () => setOpenDialog(null);

  const warnings: string[] = [];
  if (isOverdue) warnings.push(t("round.overdue"));
  if (sensor.unfinishedJob && status !== "active")
    warnings.push(t("round.unfinished"));
  if (isBatteryLow(sensor)) warnings.push(t("sensor.lowBattery"));
  const appearance = status
    ? STATUS_APPEARANCES[status]
    : ({ tone: "neutral", icon: "thermometer" } as const);

  function getEdgeTone(): Tone {
    if (history.unnotedExcursionCount > 0) return "alarm";
    return warnings.length > 0 ? "warning" : appearance.tone;
  }

  return (
    <AppCard tone={getEdgeTone()}>
      <SensorHeading
        name={name}
        caption={getBrand(sensor.familyId)}
        {...appearance}
        statusLabel={status && t(`round.status.${status}`)}
      />
      {result?.errorCode && status !== "done" && status !== "active" && (
        <AppText variant="label" tone={appearance.tone}>
          {describeError({ code: result.errorCode }, localization)}
        </AppText>
      )}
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
            {t("download.lastDownload")} · {lastDownloadText}
          </AppText>
          <Row isWrapping>
            <AppText variant="caption" isMuted>
              {t("round.lastSeen")} · {lastSeenText}
            </AppText>
            <BatteryIndicator battery={sensor.battery} />
          </Row>
        </Column>
        <IconButton
          icon="remove-circle-outline"
          tone="neutral"
          label={t("round.removeLabel", { name })}
          onPress={() => setOpenDialog("remove")}
        />
      </Row>
      <UnnotedExcursionsRow history={history} />
      {status === "needsPassword" && (
        <AppButton
          variant="tinted"
          label={t("round.enterPassword")}
          onPress={() => setOpenDialog("password")}
        />
      )}
      {status === "needsConsent" && (
        <AppButton
          variant="tinted"
          label={t("round.openDetails")}
          onPress={() => navigation.navigate("DeviceDetails", { deviceId })}
        />
      )}
      {openDialog === "password" && (
        <RoundPasswordDialog sensor={sensor} onClose={closeDialog} />
      )}
      {openDialog === "remove" && (
        <Dialog
          title={t("round.removeTitle")}
          message={t("round.removeMessage", { name })}
          confirmLabel={t("round.remove")}
          onConfirm={() => round.removeSensor(sensor.id)}
          onCancel={closeDialog}
        />
      )}
    </AppCard>
  );
});
