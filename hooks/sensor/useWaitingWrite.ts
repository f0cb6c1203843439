import { shallowEqual } from "react-redux";
import { useFacade } from "@/contexts/FacadeContext";
import { useLeaveGuard, type LeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useAppSelector } from "@/store/appStore";
import type { SensorWrite } from "@/types/sensor/write.types";

export function useWaitingWrite(write: SensorWrite) {
  const { sensorSettings } = useFacade();
  return {
    isWaiting: useAppSelector((state) =>
      state.waitingWrites.some((waiting) => shallowEqual(waiting, write)),
    ),
    cancelWrite: () => sensorSettings.cancelWrite(write),
  };
}

/** A leave guard for which a waiting write is an unsaved change, which Discard cancels. */
export function useWriteLeaveGuard(write: SensorWrite, hasUnsavedChanges: boolean): LeaveGuard {
  const { isWaiting, cancelWrite } = useWaitingWrite(write);
  const guard = useLeaveGuard(hasUnsavedChanges || isWaiting);
  return {
    ...guard,
    confirmLeave() {
      cancelWrite();
      guard.confirmLeave();
    },
  };
}
