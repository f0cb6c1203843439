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

export type ConnectForm = ReturnType<typeof useConnectForm>;

/** The typed password stays in component state only, so that Retry can reconnect after a dropped link. */
export function useConnectForm({ nearby, stored, connection }: Device) {
  const { session, passwords } = useFacade();
  const showError = useErrorToast();
  const [password, setPassword] = useState("");
  const [shouldRemember, setShouldRemember] = useState(false);
  const isRemembered = useAppSelector((state) =>
    state.preferences.rememberedPasswordIds.includes(nearby.deviceId),
  );
  const lockoutSeconds = useClock((nowMs) =>
    getLockoutSeconds(stored?.lockedUntilMs ?? 0, nowMs),
  );

  const { runAction, error } = useAction(async (onConnected?: () => void) => {
    Keyboard.dismiss();
    try {
      await session.connectSensor(nearby, {
        password,
        shouldRemember: shouldRemember || isRemembered,
      });
    } catch (thrown) {
      if (hasErrorCode(thrown, "wrongPassword")) setPassword("");
      throw thrown;
    }
    onConnected?.();
  });

  return {
    password,
    setPassword,
    shouldRemember,
    setShouldRemember,
    isRemembered,
    lockoutSeconds,
    error: connection.error ?? error,
    connectSensor: runAction,
    forgetPassword: () =>
      void passwords.forgetPassword(nearby.deviceId).catch(showError),
    disconnectSensor() {
      setPassword("");
      session.disconnectSensor().catch(showError);
    },
  };
}
