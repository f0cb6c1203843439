import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { useAppNavigation } from "./useAppNavigation";

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;

/** Holds back navigation away from a form with unsaved changes until the user confirms. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    leaveAfterSave(leaveScreen: () => void = navigation.goBack) {
      isSavedRef.current = true;
      if (navigation.isFocused()) leaveScreen();
    },
  };
}
