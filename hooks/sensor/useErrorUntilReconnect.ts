import { useState } from "react";
import { useAppSelector } from "@/store/appStore";
import { selectIsConnected } from "@/store/selectors";
import type { ErrorInfo } from "@/types/common/error.types";

/** Returns null for an error that occurred before the sensor last connected. */
export function useErrorUntilReconnect(
  deviceId: string,
  error: ErrorInfo | null,
): ErrorInfo | null {
  const isConnected = useAppSelector((state) =>
    selectIsConnected(state, deviceId),
  );
  const [wasConnected, setWasConnected] = useState(isConnected);
  const [outdatedError, setOutdatedError] = useState<ErrorInfo | null>(null);
  if (isConnected !== wasConnected) {
    setWasConnected(isConnected);
    if (isConnected) setOutdatedError(error);
  }
  return error === outdatedError ? null : error;
}
