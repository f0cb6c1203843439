import { useState } from "react";
import { ConfirmChangeDialog } from "@/components/logbook/ConfirmChangeDialog";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Signature } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import { describeLimits } from "@/utils/format/limitText";
import type { LimitSettings } from "@/utils/validation/limitFormValues";

interface BackdateLimitsDialogProps {
  placeId: PlaceId;
  settings: LimitSettings | null;
  onConfirm(settings: LimitSettings, signature: Signature): void;
  onClose(): void;
}

/** Renders nothing without backdated `settings`. */
export function BackdateLimitsDialog({
  placeId,
  settings,
  onConfirm,
  onClose,
}: BackdateLimitsDialogProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  // The dialog closes before the save, which can wait for a download and then fail.
  const [lastReason, setLastReason] = useState<string>();
  if (settings?.from === undefined) return null;

  return (
    <ConfirmChangeDialog
      title={t("limits.backdateTitle", {
        date: formatter.formatDate(settings.from),
      })}
      message={describeLimits(settings.limits, localization, settings.delays)}
      confirmLabel={t("common.save")}
      change={{ ...settings, type: "limits", placeId }}
      initialReason={lastReason}
      onConfirm={(signature) => {
        setLastReason(signature.reason);
        onConfirm(settings, signature);
      }}
      onClose={onClose}
    />
  );
}
