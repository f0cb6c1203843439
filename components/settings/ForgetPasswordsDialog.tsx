import { Dialog } from "@/components/common/Dialog";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";

interface ForgetPasswordsDialogProps {
  onClose(): void;
}

export function ForgetPasswordsDialog({ onClose }: ForgetPasswordsDialogProps) {
  const { t } = useLocalization();
  const { passwords } = useFacade();

  async function forgetPasswords(): Promise<void> {
    await passwords.forgetAllPasswords();
    onClose();
    showSuccessToast(t("settings.forgotten"));
  }

  return (
    <Dialog
      title={t("settings.forgetTitle")}
      message={t("settings.forgetMessage")}
      confirmLabel={t("settings.forgetConfirm")}
      isDestructive
      onConfirm={forgetPasswords}
      onCancel={onClose}
    />
  );
}
