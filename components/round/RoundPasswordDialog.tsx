import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { Checkbox } from "@/components/ui/Checkbox";
import { EMPTY_CREDENTIALS } from "@/constants/password";
import { useFacade } from "@/contexts/FacadeContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectRoundMembers } from "@/store/selectors";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { getVisitStatus } from "@/utils/sensor/roundStatus";
import { CredentialFields } from "./CredentialFields";

interface RoundPasswordDialogProps {
  sensor: StoredSensor;
  onClose(): void;
}

export function RoundPasswordDialog({
  sensor,
  onClose,
}: RoundPasswordDialogProps) {
  const { t } = useTranslation();
  const { round } = useFacade();
  const showError = useErrorToast();
  const [credentials, setCredentials] = useState(EMPTY_CREDENTIALS);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const roundState = useAppSelector((state) => state.round);
  const waitingIds = useAppSelector(selectRoundMembers)
    .filter((member) => getVisitStatus(member, roundState) === "needsPassword")
    .map(({ id }) => id);

  function submitPassword(): void {
    round
      .retryWithPassword(appliesToAll ? waitingIds : [sensor.id], credentials)
      .catch(showError);
    onClose();
  }

  return (
    <Dialog
      title={sensor.name}
      confirmLabel={t("round.tryPassword")}
      isConfirmDisabled={!credentials.password}
      onConfirm={submitPassword}
      onCancel={onClose}
      hasUnsavedChanges={credentials.password !== ""}
    >
      <CredentialFields value={credentials} onChange={setCredentials} />
      {waitingIds.length > 1 && (
        <Checkbox
          label={t("round.passwordForAll", { total: waitingIds.length })}
          isChecked={appliesToAll}
          onChange={setAppliesToAll}
        />
      )}
    </Dialog>
  );
}
