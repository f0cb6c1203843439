import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { PasswordField } from "@/components/common/PasswordField";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type { TextRule } from "@/types/sensor/config.types";
import { validateText } from "@/utils/validation/textValidation";

interface ChangePasswordDialogProps {
  deviceId: string;
  rule: TextRule;
  onChanged(password: string): void;
  onClose(): void;
}

export function ChangePasswordDialog({
  deviceId,
  rule,
  onChanged,
  onClose,
}: ChangePasswordDialogProps) {
  const { t } = useTranslation();
  const { session } = useFacade();
  const [password, setPassword] = useState("");
  const [repetition, setRepetition] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validationError = validateText(password, rule);
  const isMismatch = password !== repetition;

  async function submitPassword(): Promise<void> {
    setWasSubmitted(true);
    if (validationError || isMismatch) return;
    await session.changePassword(deviceId, password);
    onChanged(password);
    showSuccessToast(t("changePassword.done"));
    onClose();
  }

  return (
    <Dialog
      title={t("changePassword.title")}
      message={t("changePassword.message")}
      confirmLabel={t("changePassword.confirm")}
      onConfirm={submitPassword}
      onCancel={onClose}
      hasUnsavedChanges={password !== "" || repetition !== ""}
    >
      <PasswordField
        label={t("changePassword.newPassword")}
        value={password}
        onChangeText={setPassword}
        errorMessage={
          wasSubmitted && validationError
            ? t(`textError.${validationError}`, { ...rule })
            : null
        }
      />
      <PasswordField
        label={t("changePassword.repeat")}
        value={repetition}
        onChangeText={setRepetition}
        errorMessage={
          wasSubmitted && isMismatch ? t("changePassword.mismatch") : null
        }
      />
    </Dialog>
  );
}
