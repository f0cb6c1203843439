import { useState } from "react";
import { Keyboard } from "react-native";
import { useFacade } from "@/contexts/FacadeContext";
import { useAction } from "@/hooks/common/useAction";
import { useClock } from "@/hooks/common/useClock";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { hasErrorCode } from "@/utils/async/appError";
import { getLockoutSeconds } from "@/utils/sensor/lockout";
import type { Device } from "./useDevice";
import { useErrorUntilReconnect } from "./useErrorUntilReconnect";

export type ConnectForm = ReturnType<typeof useConnectForm>;

export function useConnectForm({ nearby, stored, connection }: Device) {
  const { deviceId } = nearby;
  const { session, passwords } = useFacade();
  const showError = useErrorToast();
  const [password, setPassword] = useState("");
  const [shouldRemember, setShouldRemember] = useState(false);
  const lockoutSeconds = useClock((nowMs) =>
    getLockoutSeconds(stored?.lockedUntilMs ?? 0, nowMs),
  );

  const { runAction, error } = useAction(async (onConnected?: () => void) => {
    if (lockoutSeconds > 0) return;
    Keyboard.dismiss();
    try {
      await session.connectSensor(nearby, { password, shouldRemember });
    } catch (thrown) {
      if (hasErrorCode(thrown, "wrongPassword")) setPassword("");
      throw thrown;
    }
    // From here on, the password service holds the only copy.
    setPassword("");
    setShouldRemember(false);
    onConnected?.();
  });
  const currentError = useErrorUntilReconnect(deviceId, error);

  return {
    password,
    setPassword,
    shouldRemember,
    setShouldRemember,
    passwordStatus: useAppSelector((state) => state.passwordStatuses[deviceId]),
    isRemembered: useAppSelector((state) =>
      state.preferences.rememberedPasswordIds.includes(deviceId),
    ),
    lockoutSeconds,
    error: currentError ?? connection.error,
    connectSensor: runAction,
    forgetPassword: () =>
      void passwords.forgetPassword(deviceId).catch(showError),
    /** Also cancels an attempt. */
    disconnectSensor: () => void session.disconnectSensor().catch(showError),
  };
}
