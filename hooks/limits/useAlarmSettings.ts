import { NO_DELAYS } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { Device } from "@/hooks/sensor/useDevice";
import { useSensorWrite } from "@/hooks/sensor/useSensorWrite";
import { useWriteLeaveGuard } from "@/hooks/sensor/useWaitingWrite";
import { getLimitStorage } from "@/service/facade/sensor.facade";
import type { Signature } from "@/types/place/logbook.types";
import { getEditableLimits } from "@/utils/place/editableLimits";
import type { LimitSettings } from "@/utils/validation/limitFormValues";
import { useLimitForm } from "./useLimitForm";
import { useLimitOutcome } from "./useLimitOutcome";

export function useAlarmSettings({ nearby, stored, place }: Device) {
  const { t } = useLocalization();
  const { sensorSettings } = useFacade();
  const describeOutcome = useLimitOutcome();
  const { rule, isOnSensor } = getLimitStorage(nearby, stored);
  const form = useLimitForm(
    {
      limits: getEditableLimits(place, stored),
      delays: place?.delays ?? NO_DELAYS,
      lowBatteryEnabled: stored?.settings?.alarms?.lowBatteryEnabled,
    },
    rule,
  );
  const write = { deviceId: nearby.deviceId, kind: "alarms" } as const;
  const leaveGuard = useWriteLeaveGuard(write, form.values, form.isChanged);

  const saveAction = useSensorWrite(
    write,
    async (settings: LimitSettings, signature?: Signature) => {
      const { limits, lowBatteryEnabled = false, ...options } = settings;
      const outcome = place && (await describeOutcome(place.id, settings));
      await sensorSettings.saveAlarms(
        nearby,
        { ...limits, lowBatteryEnabled },
        { ...signature, ...options },
      );
      showSuccessToast(t("limits.saved"), outcome);
      leaveGuard.leaveAfterSave();
    },
  );

  return { rule, isOnSensor, form, leaveGuard, write, saveAction };
}
