import { useState } from "react";
import { shallowEqual } from "react-redux";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { RadioConfig } from "@/types/sensor/config.types";
import { useSensorWrite } from "./useSensorWrite";
import { useWriteLeaveGuard } from "./useWaitingWrite";

export function useRadioSettings(deviceId: string, storedRadio: RadioConfig) {
  const { t } = useLocalization();
  const { sensorSettings } = useFacade();
  const [radio, setRadio] = useState(storedRadio);
  const write = { deviceId, kind: "radio" } as const;
  const leaveGuard = useWriteLeaveGuard(
    write,
    radio,
    !shallowEqual(radio, storedRadio),
  );

  const saveAction = useSensorWrite(write, async () => {
    await sensorSettings.saveRadio(deviceId, radio);
    showSuccessToast(t("radio.saved"));
    leaveGuard.leaveAfterSave();
  });

  return { radio, setRadio, leaveGuard, write, saveAction };
}
