import { useLocalization } from "@/contexts/LocalizationContext";
import { showErrorToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { SettingName } from "@/types/sensor/write.types";
import { getErrorInfo, hasErrorCode } from "@/utils/async/appError";
import { describeError } from "@/utils/format/errorText";
import { useErrorUntilReconnect } from "./useErrorUntilReconnect";

/** `useAction` for a write to a sensor. A failure that its form may no longer show also gets a toast. */
export function useSensorWrite<Arguments extends unknown[]>(
  { deviceId, kind }: { deviceId: string; kind: SettingName },
  action: (...args: Arguments) => Promise<unknown>,
) {
  const localization = useLocalization();
  const navigation = useAppNavigation();

  function reportFailure(thrown: unknown): never {
    const isOutOfView =
      !navigation.isFocused() || hasErrorCode(thrown, "writeLost");
    if (isOutOfView && !hasErrorCode(thrown, "cancelled")) {
      const cause = describeError(getErrorInfo(thrown), localization);
      showErrorToast(`${localization.t(`write.notSaved.${kind}`)} ${cause}`);
    }
    throw thrown;
  }

  const { runAction, isPending, error } = useAction((...args: Arguments) =>
    action(...args).catch(reportFailure),
  );
  const currentError = useErrorUntilReconnect(deviceId, error);
  // Reconnecting does not send a lost write.
  return {
    runAction,
    isPending,
    error: error?.code === "writeLost" ? error : currentError,
  };
}
