import { useRef } from "react";
import { useAppNavigation } from "./useAppNavigation";

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** The state of a form's `UnsavedChangesDialog`, which must always be rendered with it. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);
  return {
    hasUnsavedChanges,
    isSaved: () => isSavedRef.current,
    leaveAfterSave(leaveScreen: () => void = navigation.goBack) {
      isSavedRef.current = true;
      if (navigation.isFocused()) leaveScreen();
    },
  };
}
