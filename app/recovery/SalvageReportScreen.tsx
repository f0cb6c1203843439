import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { BackupCard } from "@/components/settings/BackupCard";
import { BackupDialogs } from "@/components/settings/BackupDialogs";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAction } from "@/hooks/common/useAction";
import { useBackup } from "@/hooks/settings/useBackup";
import { useRestore } from "@/hooks/settings/useRestore";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { SalvageReport } from "@/types/common/recovery.types";

const OUTCOME_TONES = {
  all: "info",
  part: "warning",
  nothing: "alarm",
} as const;

function classifyOutcome({ incompleteCategories }: SalvageReport) {
  if (incompleteCategories === null) return "nothing";
  return incompleteCategories.length > 0 ? "part" : "all";
}

export function SalvageReportScreen({
  route: { params: report },
  navigation,
}: ScreenProps<"SalvageReport">) {
  const { t } = useLocalization();
  const { dismissReport } = useFacade().recovery;
  const dismissal = useAction(() => dismissReport().then(navigation.goBack));
  const backup = useBackup();
  const restore = useRestore();
  const outcome = classifyOutcome(report);
  return (
    <ScrollScreen
      footerError={dismissal.error}
      footer={
        <AppButton
          variant="outlined"
          label={t("common.done")}
          onPress={dismissal.runAction}
        />
      }
    >
      <AppCard
        tone={OUTCOME_TONES[outcome]}
        title={t(`recovery.${outcome}.title`)}
      >
        <AppText>
          {t(`recovery.${outcome}.message`, {
            records: t("common.records", { count: report.recordCount }),
          })}
        </AppText>
        {report.sensorLosses.map(({ name, lostCount }, index) => (
          <AppText key={index} variant="strongLabel">
            {t("recovery.lost", { name, count: lostCount })}
          </AppText>
        ))}
        {report.incompleteCategories?.map((category) => (
          <Notice
            key={category}
            tone="warning"
            message={t(`recovery.unread.${category}`)}
          />
        ))}
        <AppText variant="detail" isMuted>
          {t("recovery.fileKept")}
        </AppText>
      </AppCard>
      <BackupCard backup={backup} restore={restore} />
      <BackupDialogs backup={backup} restore={restore} />
    </ScrollScreen>
  );
}
