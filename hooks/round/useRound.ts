import { useEffect, useEffectEvent } from "react";
import { shallowEqual } from "react-redux";
import { useFacade } from "@/contexts/FacadeContext";
import { useCurrentMinute } from "@/hooks/common/useCurrentMinute";
import { useDialog } from "@/hooks/common/useDialog";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useAppSelector } from "@/store/appStore";
import { selectRound, selectRoundSites } from "@/store/roundSelectors";
import type { RoundEntry } from "@/types/round/round.types";

export type RoundDialogRequest =
  | { type: "sign" }
  | { type: "restart" }
  | { type: "needsPassword" | "needsConsent" | "remove"; entry: RoundEntry };

/** Returns the dialog that has to be answered before the place can be read. */
export function findRequiredInput(entry: RoundEntry) {
  const type = entry.visit?.cause;
  return type === "needsPassword" || type === "needsConsent"
    ? { type, entry }
    : null;
}

export function useRound(requestedSite: string | undefined) {
  const commands = useFacade().round;
  const showError = useErrorToast();
  const dialog = useDialog<RoundDialogRequest>();
  const now = useCurrentMinute();
  const round = useAppSelector((state) =>
    selectRound(state, requestedSite, now),
  );
  const sites = useAppSelector(selectRoundSites, shallowEqual);
  // The scan goes on into the round, since another start would count against Android's rate limit.
  const isScanning = round.status === "idle" || round.status === "running";
  useContinuousScan(isScanning && round.entries.length > 0);

  const resumeRound = () =>
    void commands.continueRound(round.site).catch(showError);
  const resumeAfterRestart = useEffectEvent(resumeRound);
  const wasInterrupted = round.status === "interrupted";
  useEffect(() => {
    if (wasInterrupted) resumeAfterRestart();
  }, [wasInterrupted]);

  function continueRound(): void {
    const inputs = round.unreadEntries.map(findRequiredInput);
    if (inputs[0] && inputs.every(Boolean)) dialog.openDialog(inputs[0]);
    else resumeRound();
  }

  const startRound = () =>
    void commands.startRound(round.site).catch(showError);
  const hasUnsignedResults = round.unsignedEntries.some(
    ({ visit }) => visit?.status === "read",
  );

  return {
    round,
    sites,
    dialog,
    continueRound,
    startRound,
    restartRound: () =>
      hasUnsignedResults
        ? dialog.openDialog({ type: "restart" })
        : startRound(),
    stopRound: () => void commands.stopRound().catch(showError),
  };
}
