import { useEffect, useEffectEvent } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showErrorToast } from "@/hooks/common/feedback";
import type { ScreenRoute } from "@/types/common/navigation.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { hasDoubt } from "@/utils/format/outcomeText";

/** Announces a download that ends with doubtful times, unless `getRoute`'s screen or a round's card shows them. */
export function useDoubtToast(getRoute: () => ScreenRoute | undefined): void {
  const { t } = useLocalization();
  const { downloads, sensors, places, round } = useFacade();

  function isOutcomeShown({ id, keys }: StoredSensor): boolean {
    const route = getRoute();
    const place = places.current
      .getValue()
      .find(({ sensorId }) => sensorId === id);
    if (place && place.id === round.state.getValue().run?.activePlaceId)
      return true;
    if (route?.name === "Chart") return route.params.placeId === place?.id;
    return (
      route?.name === "DeviceDetails" && keys.includes(route.params.deviceId)
    );
  }

  const announceDoubt = useEffectEvent((sensor: StoredSensor) => {
    if (!isOutcomeShown(sensor))
      showErrorToast(t("doubt.toast", { name: sensor.name }));
  });

  useEffect(() => {
    let previousJobs = downloads.jobs.getValue();
    return downloads.jobs.addListener((jobs) => {
      for (const sensor of sensors.storedSensors.getValue()) {
        const outcome = jobs[sensor.id]?.outcome;
        if (
          outcome &&
          outcome !== previousJobs[sensor.id]?.outcome &&
          hasDoubt(outcome)
        )
          announceDoubt(sensor);
      }
      previousJobs = jobs;
    });
  }, [downloads, sensors]);
}
