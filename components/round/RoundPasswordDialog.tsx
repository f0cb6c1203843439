import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { useCore } from "@/contexts/CoreContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { CredentialFields, EMPTY_CREDENTIALS } from "./CredentialFields";

interface RoundPasswordDialogProps {
  sensor: StoredSensor;
  onClose(): void;
}

export function RoundPasswordDialog({
  sensor,
  onClose,
}: RoundPasswordDialogProps) {
  const { t } = useTranslation();
  const { round } = useCore();
  const showError = useErrorToast();
  const [credentials, setCredentials] = useState(EMPTY_CREDENTIALS);

  function submitPassword(): void {
    round.retryWithPassword(sensor.id, credentials).catch(showError);
    onClose();
  }

  return (
    <Dialog
      title={sensor.name}
      confirmLabel={t("round.tryPassword")}
      isConfirmDisabled={!credentials.password}
      onConfirm={submitPassword}
      onCancel={onClose}
    >
      <CredentialFields value={credentials} onChange={setCredentials} />
    </Dialog>
  );
}
