import { greatest } from "d3-array";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";
import type { Localization } from "@/types/common/localization.types";
import type { Round } from "@/types/round/round.types";
import { RoundIssues } from "./RoundIssues";

function describeProgress(
  { status, startedAt, entries, readCount, totalCount }: Round,
  { t, formatter }: Localization,
): string {
  if (startedAt === null) return t("round.intro");
  const progress = t("round.readCount", { done: readCount, total: totalCount });
  const signature = greatest(
    entries.flatMap(({ visit }) => visit?.signature ?? []),
    ({ signedAt }) => signedAt,
  );
  if (status !== "signed" || !signature) return progress;
  return [
    signature.initials,
    formatter.formatTime(signature.signedAt),
    progress,
  ].join(" · ");
}

interface RoundSummaryProps {
  round: Round;
  onContinue(): void;
}

export function RoundSummary({ round, onContinue }: RoundSummaryProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { status, readCount, totalCount } = round;
  const isRunning = status === "running" || status === "interrupted";
  const title = t(`round.heading.${isRunning ? "running" : status}`);
  const progress = describeProgress(round, localization);
  useAnnouncement(status === "idle" ? null : title);
  return (
    <AppCard>
      <Column gap={isRunning ? 8 : 2}>
        <Heading level={2}>{title}</Heading>
        {isRunning ? (
          <ProgressBar
            label={progress}
            fraction={readCount / Math.max(1, totalCount)}
          />
        ) : (
          <AppText variant="detail" isMuted>
            {progress}
          </AppText>
        )}
      </Column>
      <RoundIssues round={round} />
      {!isRunning && round.unreadEntries.length > 0 && (
        <AppButton
          variant="tinted"
          icon="play-outline"
          label={t("round.continue")}
          onPress={onContinue}
        />
      )}
    </AppCard>
  );
}
