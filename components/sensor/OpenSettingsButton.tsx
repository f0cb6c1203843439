import { useTranslation } from "react-i18next";
import { AppButton } from "@/components/ui/AppButton";
import { useFacade } from "@/contexts/FacadeContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";

export function OpenSettingsButton() {
  const { t } = useTranslation();
  const { openSystemSettings } = useFacade().system;
  const showError = useErrorToast();
  return (
    <AppButton
      label={t("list.openSettings")}
      onPress={() => void openSystemSettings().catch(showError)}
    />
  );
}
