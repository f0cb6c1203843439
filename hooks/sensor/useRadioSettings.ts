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
  // A reconnection can change `storedRadio`. Saving must not revert a value that the user left alone.
  const [edits, setEdits] = useState<Partial<RadioConfig>>({});
  const radio = { ...storedRadio, ...edits };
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

  const editRadio = (edit: Partial<RadioConfig>) =>
    setEdits({ ...edits, ...edit });

  return { radio, editRadio, leaveGuard, write, saveAction };
}
