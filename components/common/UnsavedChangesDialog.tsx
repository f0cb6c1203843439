import { useDiscardPrompt } from "@/hooks/common/useDiscardPrompt";
import type { LeaveGuard } from "@/hooks/common/useLeaveGuard";
import { Dialog } from "./Dialog";

interface UnsavedChangesDialogProps {
  guard: LeaveGuard;
}

export function UnsavedChangesDialog({ guard }: UnsavedChangesDialogProps) {
  const discardPrompt = useDiscardPrompt();
  if (!guard.isConfirming) return null;
  return (
    <Dialog
      {...discardPrompt}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
