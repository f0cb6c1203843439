import { useAppSelector } from "@/store/appStore";
import { selectNearbySensor } from "@/store/selectors";
import type { Hundredths } from "@/types/sensor/measurement.types";
import { useIsReadingOutdated } from "./useIsReadingOutdated";

/** Returns the advertised temperature, or null when there is none or it is old. */
export function useLiveTemperature(deviceId: string): Hundredths | null {
  const isOutdated = useIsReadingOutdated(deviceId);
  const temperature = useAppSelector(
    (state) => selectNearbySensor(state, deviceId)?.temperature ?? null,
  );
  return isOutdated ? null : temperature;
}
