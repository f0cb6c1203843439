import { useAppSelector } from "@/store/appStore";
import { selectStoredSensor } from "@/store/selectors";

export function useStoredSensor(sensorId: number | null) {
  return useAppSelector((state) => selectStoredSensor(state, sensorId));
}
