import { useEffect, useEffectEvent } from "react";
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

/** A leave guard for a form that writes to a sensor. Editing `values` or leaving cancels its waiting write. */
export function useWriteLeaveGuard(
  write: SensorWrite,
  values: object,
  hasUnsavedChanges: boolean,
): LeaveGuard {
  const { isWaiting, cancelWrite } = useWaitingWrite(write);
  const cancelOutdatedWrite = useEffectEvent(cancelWrite);
  const serializedValues = JSON.stringify(values);
  useEffect(() => () => cancelOutdatedWrite(), [serializedValues]);
  return useLeaveGuard(hasUnsavedChanges || isWaiting);
}
