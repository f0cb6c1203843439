import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { useCore } from "@/contexts/CoreContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";

export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { openSystemSettings } = useCore();
  const showError = useErrorToast();
  return (
    <Button
      label={t("list.openSettings")}
      onPress={() => void openSystemSettings().catch(showError)}
    />
  );
}
