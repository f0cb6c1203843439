import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { useAction } from "@/hooks/common/useAction";

/** Asks before salvaging, which stops a download and closes every screen. */
export function DamageScreen() {
  const { t } = useLocalization();
  const { runAction } = useAction(usePlatform().launcher.salvageData);
  return (
    <ScrollScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={t("recovery.damagedTitle")}
        message={t("recovery.damagedMessage")}
      >
        <AppButton
          icon="construct-outline"
          label={t("recovery.start")}
          onPress={runAction}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
