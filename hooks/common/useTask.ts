import { useEffect, useRef, useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import type { TaskControl } from "@/types/common/task.types";
import { roundProgress } from "@/utils/async/progress";
import { useAction } from "./useAction";

export type Task = ReturnType<typeof useTask>;

/** Runs one long operation at a time, with progress and the screen on. Unmounting cancels it. */
export function useTask() {
  const { acquireWakeLock } = useFacade().system;
  const abortControllerRef = useRef<AbortController>(null);
  const [fraction, setFraction] = useState(0);

  const { runAction, isPending, error } = useAction(
    async (operation: (control: TaskControl) => Promise<unknown>) => {
      const releaseWakeLock = acquireWakeLock("task");
      abortControllerRef.current = new AbortController();
      setFraction(0);
      await operation({
        signal: abortControllerRef.current.signal,
        onProgress: (value) => setFraction(roundProgress(value)),
      }).finally(releaseWakeLock);
    },
  );

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    runTask: runAction,
    cancelTask: () => abortControllerRef.current?.abort(),
    isRunning: isPending,
    fraction,
    error,
  };
}
