import { useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { RowLabel } from "@/components/ui/RowLabel";
import { Row } from "@/components/ui/Stack";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import { useAppSelector } from "@/store/appStore";

export function PrivacyCard() {
  const { t } = useLocalization();
  const { passwords } = useFacade();
  const rememberedCount =
    useStoredPreferences().preferences.rememberedPasswordIds.length;
  const hasPasswordInMemory = useAppSelector(
    (state) => Object.keys(state.passwordStatuses).length > 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  async function forgetPasswords(): Promise<void> {
    await passwords.forgetAllPasswords();
    setIsConfirming(false);
    showSuccessToast(t("settings.forgotten"));
  }

  return (
    <AppCard title={t("settings.privacy")}>
      <AppText variant="detail" isMuted>
        {t("settings.privacyPromise")}
      </AppText>
      <Row gap={12}>
        <IconBadge icon="key-outline" tone="info" />
        <RowLabel
          label={t("settings.passwords")}
          hint={t("settings.rememberedCount", { count: rememberedCount })}
        />
      </Row>
      <AppButton
        variant="outlined"
        label={t("settings.forgetAll")}
        onPress={() => setIsConfirming(true)}
        isDisabled={rememberedCount === 0 && !hasPasswordInMemory}
      />
      {isConfirming && (
        <Dialog
          title={t("settings.forgetTitle")}
          message={t("settings.forgetMessage")}
          confirmLabel={t("settings.forgetConfirm")}
          isDestructive
          onConfirm={forgetPasswords}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </AppCard>
  );
}
