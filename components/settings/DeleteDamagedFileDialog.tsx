import { Dialog } from "@/components/common/Dialog";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { showSuccessToast } from "@/hooks/common/feedback";

interface DeleteDamagedFileDialogProps {
  onDeleted(): void;
  onClose(): void;
}

export function DeleteDamagedFileDialog({
  onDeleted,
  onClose,
}: DeleteDamagedFileDialogProps) {
  const { t } = useLocalization();
  const platform = usePlatform();

  async function deleteFiles(): Promise<void> {
    await platform.deleteDamagedFiles();
    onDeleted();
    onClose();
    showSuccessToast(t("damagedFile.deleted"));
  }

  return (
    <Dialog
      title={t("damagedFile.confirmTitle")}
      message={t("damagedFile.confirmMessage")}
      confirmLabel={t("saved.delete")}
      isDestructive
      onConfirm={deleteFiles}
      onCancel={onClose}
    />
  );
}
