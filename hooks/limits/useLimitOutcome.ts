import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { PlaceId } from "@/types/place/place.types";
import { describeLimitOutcomes } from "@/utils/format/limitOutcomeText";
import { getCurrentTime } from "@/utils/time/timeSpan";
import type { LimitSettings } from "@/utils/validation/limitFormValues";

/** Returns a function that says from when limits would apply. Call it before they are saved. */
export function useLimitOutcome() {
  const localization = useLocalization();
  const { logbook } = useFacade();
  return async (placeId: PlaceId, settings: LimitSettings): Promise<string> =>
    describeLimitOutcomes(
      await logbook.previewLimits({ ...settings, placeId }),
      getCurrentTime(),
      localization,
    );
}
