import { useEffect, useEffectEvent } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showErrorToast } from "@/hooks/common/feedback";
import { hasDoubt } from "@/utils/format/outcomeText";

/** Announces each download that ends with doubtful times, since the user may have left its screen. */
export function useDoubtToast(): void {
  const { t } = useLocalization();
  const { downloads, sensors } = useFacade();
  const showToast = useEffectEvent((name: string) =>
    showErrorToast(t("doubt.toast", { name })),
  );

  useEffect(() => {
    let previousJobs = downloads.jobs.getValue();
    return downloads.jobs.addListener((jobs) => {
      for (const { id, name } of sensors.storedSensors.getValue()) {
        const outcome = jobs[id]?.outcome;
        if (
          outcome &&
          outcome !== previousJobs[id]?.outcome &&
          hasDoubt(outcome)
        )
          showToast(name);
      }
      previousJobs = jobs;
    });
  }, [downloads, sensors]);
}
