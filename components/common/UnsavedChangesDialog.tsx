import { useTranslation } from "react-i18next";
import type { LeaveGuard } from "@/hooks/common/useLeaveGuard";
import { Dialog } from "./Dialog";

interface UnsavedChangesDialogProps {
  guard: Omit<LeaveGuard, "leaveAfterSave">;
}

export function UnsavedChangesDialog({ guard }: UnsavedChangesDialogProps) {
  const { t } = useTranslation();
  if (!guard.isConfirming) return null;
  return (
    <Dialog
      title={t("unsaved.title")}
      message={t("unsaved.message")}
      confirmLabel={t("unsaved.discard")}
      cancelLabel={t("unsaved.keep")}
      isDestructive
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
