import { useRef, useState } from "react";
import type { ErrorInfo } from "@/types/common/error.types";
import { getErrorInfo, hasErrorCode } from "@/utils/async/appError";

/** Wraps an async handler with pending and error state. A call while one is pending is ignored. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  // A ref, because a double tap can arrive before the state has rendered.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorInfo | null>(null);

  function runAction(...args: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    action(...args)
      .catch((thrown: unknown) =>
        setError(
          hasErrorCode(thrown, "cancelled") ? null : getErrorInfo(thrown),
        ),
      )
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { runAction, isPending, error };
}
