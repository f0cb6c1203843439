import { Dialog } from "@/components/common/Dialog";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import type { RoundDialogRequest } from "@/hooks/round/useRound";
import type { Round } from "@/types/round/round.types";
import { RoundPasswordDialog } from "./RoundPasswordDialog";
import { SignCheckDialog } from "./SignCheckDialog";

interface RoundDialogProps {
  round: Round;
  request: RoundDialogRequest;
  onStart(): void;
  onClose(): void;
}

export function RoundDialog({
  round,
  request,
  onStart,
  onClose,
}: RoundDialogProps) {
  const { t } = useLocalization();
  const { retryWithConsent, removeSensor } = useFacade().round;
  const showError = useErrorToast();
  if (request.type === "sign")
    return <SignCheckDialog round={round} onClose={onClose} />;
  if (request.type === "restart")
    return (
      <Dialog
        title={t("round.restartTitle")}
        message={t("round.restartMessage")}
        confirmLabel={t("unsaved.discard")}
        isDestructive
        onConfirm={() => {
          onStart();
          onClose();
        }}
        onCancel={onClose}
      />
    );

  const { type, entry } = request;
  const { place, label } = entry;
  if (type === "needsPassword")
    return (
      <RoundPasswordDialog round={round} entry={entry} onClose={onClose} />
    );
  if (type === "needsConsent")
    return (
      <Dialog
        title={t("download.consentTitle")}
        message={`${label}\n${t("download.consentMessage")}`}
        confirmLabel={t("download.consentConfirm")}
        isConfirmDelayed
        onConfirm={() => {
          retryWithConsent(place.id).catch(showError);
          onClose();
        }}
        onCancel={onClose}
      />
    );
  return (
    <Dialog
      title={t("round.removeTitle")}
      message={t("round.removeMessage", { name: label })}
      confirmLabel={t("round.remove")}
      onConfirm={async () => {
        if (place.sensorId !== null) await removeSensor(place.sensorId);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
