import { useAction } from "@/hooks/common/useAction";
import { ControlledDialog } from "./ControlledDialog";
import type { DialogContent } from "./DialogCard";

interface DialogProps extends DialogContent {
  /** Cancelling then asks for confirmation. */
  hasUnsavedChanges?: boolean;
}

/** A `ControlledDialog` that is busy while `onConfirm` is pending, and shows its rejection. */
export function Dialog({ onConfirm, ...dialogProps }: DialogProps) {
  const { runAction, isPending, error } = useAction(async () => onConfirm());
  return (
    <ControlledDialog
      {...dialogProps}
      isPending={isPending}
      error={error}
      onConfirm={runAction}
    />
  );
}
