import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useDialog } from "@/hooks/common/useDialog";
import { useDiscardPrompt } from "@/hooks/common/useDiscardPrompt";
import type { LeaveGuard } from "@/hooks/common/useLeaveGuard";
import { Dialog } from "./Dialog";

interface UnsavedChangesDialogProps {
  guard: LeaveGuard;
}

/** Holds back navigation away from a form with unsaved changes until the user confirms. */
export function UnsavedChangesDialog({ guard }: UnsavedChangesDialogProps) {
  const navigation = useAppNavigation();
  const discardPrompt = useDiscardPrompt();
  const {
    item: blockedAction,
    openDialog,
    closeDialog,
  } = useDialog<NavigationAction>();

  // This hook renders its caller whenever any screen's guard changes, so the form does not call it.
  usePreventRemove(guard.hasUnsavedChanges, ({ data }) => {
    if (guard.isSaved()) navigation.dispatch(data.action);
    else openDialog(data.action);
  });

  if (!blockedAction) return null;
  return (
    <Dialog
      {...discardPrompt}
      onConfirm={() => {
        closeDialog();
        navigation.dispatch(blockedAction);
      }}
      onCancel={closeDialog}
    />
  );
}
