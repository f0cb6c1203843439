import { useState } from "react";
import { Keyboard } from "react-native";
import { PHONE_NAME_RULE } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { getSensorNameRule } from "@/service/facade/sensor.facade";
import { encodeUtf8 } from "@/utils/binary/bytes";
import { normalizeName, validateName } from "@/utils/validation/textValidation";
import type { Device } from "./useDevice";
import { useSensorWrite } from "./useSensorWrite";

/** The number of bytes left is shown from this count down. */
const BYTE_HINT_THRESHOLD = 5;

export type NameForm = ReturnType<typeof useNameForm>;

export function useNameForm({
  nearby,
  stored,
  capabilities,
  name: storedName,
}: Device) {
  const { t } = useLocalization();
  const { sensorSettings } = useFacade();
  const [draft, setDraft] = useState<string | null>(null);
  const sensorRule = getSensorNameRule(nearby, stored);
  const rule = sensorRule ?? PHONE_NAME_RULE;
  const text = draft ?? storedName;
  const name = normalizeName(text);
  const validationError = validateName(name, rule);

  const { runAction, isPending, error } = useSensorWrite(
    { deviceId: nearby.deviceId, kind: "name" },
    async () => {
      if (validationError) return setDraft(text);
      Keyboard.dismiss();
      await sensorSettings.saveName(nearby, name);
      setDraft(null);
      showSuccessToast(t("details.nameSaved"));
    },
  );

  function getHint(): string | undefined {
    const remainingByteCount = rule.maxBytes - encodeUtf8(name).length;
    if (draft !== null && remainingByteCount <= BYTE_HINT_THRESHOLD)
      return t("details.bytesLeft", { count: remainingByteCount });
    if (sensorRule) return undefined;
    return t(
      capabilities?.name ? "details.nameOnPhoneForNow" : "details.nameOnPhone",
    );
  }

  return {
    text,
    setText: setDraft,
    hint: getHint(),
    isStoredOnPhone: !sensorRule,
    isChanged: draft !== null && name !== storedName,
    validationMessage:
      draft !== null && validationError
        ? t(`textError.${validationError}`, { ...rule })
        : null,
    saveName: runAction,
    isSaving: isPending,
    error,
  };
}
