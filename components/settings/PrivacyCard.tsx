import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconBadge } from "@/components/ui/IconBadge";
import { RowLabel } from "@/components/ui/RowLabel";
import { Row } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import { useAppSelector } from "@/store/appStore";

interface PrivacyCardProps {
  onForgetPasswords(): void;
}

export function PrivacyCard({ onForgetPasswords }: PrivacyCardProps) {
  const { t } = useLocalization();
  const rememberedCount =
    useStoredPreferences().preferences.rememberedPasswordIds.length;
  const hasPasswordInMemory = useAppSelector(
    (state) => Object.keys(state.passwordStatuses).length > 0,
  );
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
        onPress={onForgetPasswords}
        isDisabled={rememberedCount === 0 && !hasPasswordInMemory}
      />
    </AppCard>
  );
}
