import { useEffect, useRef, useState } from "react";
import { useCore } from "@/contexts/CoreContext";
import type { TaskControl } from "@/types/common/task.types";
import { useAction } from "./useAction";

export type Task = ReturnType<typeof useTask>;

/** Runs one long operation at a time, with progress and the screen on. Unmounting cancels it. */
export function useTask() {
  const { acquireWakeLock } = useCore();
  const abortControllerRef = useRef<AbortController>(null);
  const [fraction, setFraction] = useState(0);

  const { runAction, isPending, error } = useAction(
    async (operation: (control: TaskControl) => Promise<unknown>) => {
      const releaseWakeLock = acquireWakeLock("task");
      abortControllerRef.current = new AbortController();
      setFraction(0);
      // Rounded to whole percent, which bounds the number of renders.
      const onProgress = (value: number) =>
        setFraction(Math.min(1, Math.floor(value * 100) / 100));
      await operation({
        signal: abortControllerRef.current.signal,
        onProgress,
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
