import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NO_LIMITS, PHONE_ALARM_RULE } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { Device } from "@/hooks/sensor/useDevice";
import { useSensorWrite } from "@/hooks/sensor/useSensorWrite";
import { useWriteLeaveGuard } from "@/hooks/sensor/useWaitingWrite";
import { useBackdateForm } from "./useBackdateForm";
import { useLimitForm } from "./useLimitForm";

export function useAlarmSettings({
  nearby,
  stored,
  place,
  capabilities,
}: Device) {
  const { t } = useTranslation();
  const { session, sensors } = useFacade();
  const sensorRule = capabilities?.alarms;
  const rule = sensorRule ?? PHONE_ALARM_RULE;
  const wasLowBatteryEnabled =
    stored?.settings?.alarms?.lowBatteryEnabled ?? false;
  const [lowBatteryEnabled, setLowBatteryEnabled] =
    useState(wasLowBatteryEnabled);
  const limitForm = useLimitForm(place?.limits ?? NO_LIMITS, rule);
  const backdateForm = useBackdateForm();
  const write = { deviceId: nearby.deviceId, kind: "alarms" } as const;
  const leaveGuard = useWriteLeaveGuard(
    write,
    [limitForm.fields, lowBatteryEnabled, backdateForm],
    limitForm.isChanged ||
      backdateForm.isEnabled ||
      lowBatteryEnabled !== wasLowBatteryEnabled,
  );

  const saveAction = useSensorWrite(write, async () => {
    const limits = limitForm.submitLimits();
    const { isValid, backdate } = backdateForm.submitBackdate();
    if (!limits || !isValid) return;
    if (sensorRule)
      await session.writeSettings(
        nearby.deviceId,
        { alarms: { ...limits, lowBatteryEnabled } },
        backdate,
      );
    else await sensors.saveLimits(nearby, limits, backdate);
    showSuccessToast(t("limits.saved"));
    leaveGuard.leaveAfterSave();
  });

  return {
    rule,
    isStoredOnPhone: !sensorRule,
    limitForm,
    backdateForm,
    lowBatteryEnabled,
    setLowBatteryEnabled,
    leaveGuard,
    write,
    saveAction,
  };
}
