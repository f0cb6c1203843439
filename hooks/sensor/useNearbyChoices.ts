import { useAppSelector } from "@/store/appStore";
import { selectNearbySensors, selectSensorLookup } from "@/store/selectors";
import { getDisplayName, sortByName } from "@/utils/sensor/sensorLookup";
import { useContinuousScan } from "./useContinuousScan";

/** Keeps scanning, and lists the sensors by name so that rows do not move while the user picks. */
export function useNearbyChoices() {
  useContinuousScan();
  const findStoredSensor = useAppSelector(selectSensorLookup);
  const choices = useAppSelector(selectNearbySensors).map((nearby) => {
    const stored = findStoredSensor(nearby);
    return {
      nearby,
      stored,
      deviceId: nearby.deviceId,
      name: getDisplayName(nearby, stored),
    };
  });
  return sortByName(choices);
}
