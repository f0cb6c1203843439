import { AppButton } from "@/components/ui/AppButton";
import { DelayedButton } from "@/components/ui/DelayedButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Round } from "@/types/round/round.types";

interface RoundFooterProps {
  round: Round;
  onStart(): void;
  onStop(): void;
  onSign(): void;
}

/** The round's next step. */
export function RoundFooter({
  round: { status, unsignedEntries, totalCount },
  onStart,
  onStop,
  onSign,
}: RoundFooterProps) {
  const { t } = useLocalization();
  if (status === "running" || status === "interrupted")
    return (
      <DelayedButton
        variant="outlined"
        icon="stop-outline"
        label={t("round.stop")}
        onPress={onStop}
      />
    );
  if (unsignedEntries.length > 0)
    return (
      <AppButton
        icon="create-outline"
        label={t("check.sign")}
        onPress={onSign}
        isBusy={unsignedEntries.some((entry) => entry.status === "reading")}
      />
    );
  return (
    <AppButton
      variant={status === "signed" ? "outlined" : "filled"}
      icon="walk-outline"
      label={t(status === "signed" ? "round.restart" : "round.start")}
      onPress={onStart}
      isDisabled={totalCount === 0}
    />
  );
}
