import { PHONE_ALARM_RULE } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import type { Signature } from "@/types/place/logbook.types";
import type { Place } from "@/types/place/place.types";
import type { LimitSettings } from "@/utils/validation/limitFormValues";
import { useLimitForm } from "./useLimitForm";
import { useLimitOutcome } from "./useLimitOutcome";

/** Edits a place's limits on the phone alone, so it needs no sensor. */
export function usePlaceLimits({ id: placeId, limits, delays }: Place) {
  const { t } = useLocalization();
  const { logbook } = useFacade();
  const describeOutcome = useLimitOutcome();
  const form = useLimitForm({ limits, delays }, PHONE_ALARM_RULE);
  const leaveGuard = useLeaveGuard(form.isChanged);

  const saveAction = useAction(
    async (settings: LimitSettings, signature?: Signature) => {
      const outcome = await describeOutcome(placeId, settings);
      await logbook.applyChange(
        { ...settings, type: "limits", placeId },
        signature,
      );
      showSuccessToast(t("limits.savedOnPlace"), outcome);
      leaveGuard.leaveAfterSave();
    },
  );

  return { form, leaveGuard, saveAction };
}
