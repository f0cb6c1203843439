import { Notice } from "@/components/common/Notice";
import { WaitingWriteNotice } from "@/components/details/WaitingWriteNotice";
import { AppButton } from "@/components/ui/AppButton";
import { ErrorText } from "@/components/ui/ErrorText";
import { Column } from "@/components/ui/Stack";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useLimitOutcome } from "@/hooks/limits/useLimitOutcome";
import { useSensorWrite } from "@/hooks/sensor/useSensorWrite";
import type { Place } from "@/types/place/place.types";
import type { AlarmRule } from "@/types/sensor/config.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { describeError } from "@/utils/format/errorText";
import { describeLimitConflict } from "@/utils/format/limitText";
import { canStoreLimits } from "@/utils/validation/limitForm";

interface LimitConflictNoticeProps {
  /** The connected sensor. */
  deviceId: string;
  rule: AlarmRule;
  sensorLimits: Limits;
  place: Place;
}

/** Lets the user choose between the limits of a place and those that its sensor holds. */
export function LimitConflictNotice({
  deviceId,
  rule,
  sensorLimits,
  place: { id: placeId, limits, delays },
}: LimitConflictNoticeProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { places } = useFacade();
  const describeOutcome = useLimitOutcome();
  const write = { deviceId, kind: "alarms" } as const;
  const { runAction, isPending, error } = useSensorWrite(
    write,
    async (choice: "place" | "sensor") => {
      const outcome =
        choice === "sensor"
          ? await describeOutcome(placeId, { limits: sensorLimits, delays })
          : undefined;
      await places.resolveLimitConflict(placeId, choice);
      showSuccessToast(t("limits.savedOnPlace"), outcome);
    },
  );
  const lines = [
    ...describeLimitConflict(limits, sensorLimits, localization),
    t(
      canStoreLimits(limits, rule)
        ? "limitConflict.willWrite"
        : "limitConflict.cannotWrite",
    ),
  ];

  return (
    <Notice
      tone="warning"
      title={t("limitConflict.title")}
      message={lines.join("\n")}
    >
      <Column>
        {error && <ErrorText message={describeError(error, localization)} />}
        {isPending && <WaitingWriteNotice {...write} />}
        <AppButton
          label={t("limitConflict.keep")}
          onPress={() => runAction("place")}
          isDisabled={isPending}
        />
        <AppButton
          variant="outlined"
          label={t("limitConflict.adopt")}
          onPress={() => runAction("sensor")}
          isDisabled={isPending}
        />
      </Column>
    </Notice>
  );
}
