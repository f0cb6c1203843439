import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { PHONE_NAME_RULE } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { normalizeName, validateText } from "@/utils/validation/textValidation";
import type { Device } from "./useDevice";

export type NameForm = ReturnType<typeof useNameForm>;

export function useNameForm(device: Device) {
  const { t } = useTranslation();
  const { session, sensors } = useFacade();
  const [draft, setDraft] = useState<string | null>(null);
  const sensorRule = device.capabilities?.name;
  const rule = sensorRule ?? PHONE_NAME_RULE;
  const text = draft ?? device.name;
  const name = normalizeName(text);
  const validationError = validateText(name, rule);

  const { runAction, isPending, error } = useAction(async () => {
    if (validationError) return setDraft(text);
    Keyboard.dismiss();
    await (sensorRule
      ? session.writeSettings(device.nearby.deviceId, { name })
      : sensors.saveCustomName(device.nearby, name));
    setDraft(null);
    showSuccessToast(t("details.nameSaved"));
  });

  return {
    text,
    setText: setDraft,
    isStoredOnPhone: !sensorRule,
    isChanged: draft !== null && name !== device.name,
    remainingByteCount: rule.maxBytes - encodeUtf8(name).length,
    validationMessage:
      draft !== null && validationError
        ? t(`textError.${validationError}`, { ...rule })
        : null,
    saveName: runAction,
    isSaving: isPending,
    error,
  };
}
