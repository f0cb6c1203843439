import { ErrorNotice } from "@/components/common/ErrorNotice";
import { AppCard } from "@/components/ui/AppCard";
import { IconBadge } from "@/components/ui/IconBadge";
import { LinkRow } from "@/components/ui/LinkRow";
import { RowLabel } from "@/components/ui/RowLabel";
import { Row } from "@/components/ui/Stack";
import { APP_VERSION } from "@/constants/appVersion";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePlatform } from "@/contexts/PlatformContext";
import { useAction } from "@/hooks/common/useAction";

export function AboutCard() {
  const { t } = useLocalization();
  const sharing = useAction(usePlatform().diagnostics.shareDiagnostics);
  return (
    <AppCard title={t("settings.about")}>
      <Row gap={12} accessible>
        <IconBadge icon="information-outline" tone="info" />
        <RowLabel label={t("settings.version")} hint={APP_VERSION} />
      </Row>
      <LinkRow
        icon="text-box-search-outline"
        tone="info"
        label={t("settings.shareDiagnostics")}
        value={t("settings.diagnosticsHint")}
        onPress={sharing.runAction}
      />
      <ErrorNotice error={sharing.error} />
    </AppCard>
  );
}
