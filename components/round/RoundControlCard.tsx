import { ScanNotice } from "@/components/sensor/ScanNotice";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { Round } from "@/hooks/round/useRound";
import { RoundSummary } from "./RoundSummary";

interface RoundControlCardProps {
  round: Round;
}

export function RoundControlCard({
  round: { state, entries, continueRound },
}: RoundControlCardProps) {
  const { t, formatter } = useLocalization();
  const navigation = useAppNavigation();
  const title = state
    ? t(`round.heading.${state.status}`)
    : t("common.sensors", { count: entries.length });
  useAnnouncement(state && title);

  if (!state) {
    return (
      <AppCard title={title}>
        <AppText variant="detail" isMuted>
          {t("round.intro")}
        </AppText>
      </AppCard>
    );
  }

  const doneCount = entries.filter(({ status }) => status === "done").length;
  const placeIds = entries.flatMap(({ place }) => place?.id ?? []);
  return (
    <AppCard title={title}>
      <AppText variant="detail" isMuted>
        {t("round.started", {
          time: formatter.formatDateTime(state.startedAt),
        })}
      </AppText>
      <ProgressBar
        label={t("round.progress", { done: doneCount, total: entries.length })}
        fraction={doneCount / entries.length}
      />
      {state.status === "running" ? (
        <ScanNotice />
      ) : (
        <>
          <RoundSummary entries={entries} />
          {doneCount < entries.length && (
            <AppButton
              variant="tinted"
              icon="play-outline"
              label={t("round.continue")}
              onPress={continueRound}
            />
          )}
          <AppButton
            variant="tinted"
            icon="share-outline"
            label={t("round.exportSite")}
            onPress={() => navigation.navigate("Export", { placeIds })}
          />
        </>
      )}
    </AppCard>
  );
}
