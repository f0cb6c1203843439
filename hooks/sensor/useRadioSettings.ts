import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import type { RadioConfig } from "@/types/sensor/config.types";

export function useRadioSettings(deviceId: string, storedRadio: RadioConfig) {
  const { t } = useTranslation();
  const { session } = useFacade();
  const [radio, setRadio] = useState(storedRadio);
  const leaveGuard = useLeaveGuard(!shallowEqual(radio, storedRadio));

  const saveAction = useAction(async () => {
    await session.writeSettings(deviceId, { radio });
    showSuccessToast(t("radio.saved"));
    leaveGuard.leaveAfterSave();
  });

  return { radio, setRadio, leaveGuard, saveAction };
}
