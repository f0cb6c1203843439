import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EMPTY_CREDENTIALS } from "@/constants/password";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useSelection } from "@/hooks/common/useSelection";
import { useNearbyChoices } from "@/hooks/sensor/useNearbyChoices";
import { isRoundMember } from "@/utils/sensor/roundStatus";

export function useAddSensors() {
  const { t } = useTranslation();
  const { round } = useFacade();
  const choices = useNearbyChoices().filter(
    ({ stored }) => !stored || !isRoundMember(stored),
  );
  const selection = useSelection(choices.map((choice) => choice.deviceId));
  const selected = choices
    .filter((choice) => selection.isSelected(choice.deviceId))
    .map((choice) => choice.nearby);
  const [credentials, setCredentials] = useState(EMPTY_CREDENTIALS);
  const leaveGuard = useLeaveGuard(
    selected.length > 0 || credentials.password !== "",
  );

  const addAction = useAction(async () => {
    await round.addSensors(selected, credentials);
    showSuccessToast(t("addSensors.done", { count: selected.length }));
    leaveGuard.leaveAfterSave();
  });

  return {
    choices,
    selection,
    credentials,
    setCredentials,
    leaveGuard,
    addAction,
  };
}
