import { useStore } from "react-redux";
import { useClock } from "@/hooks/common/useClock";
import type { RootState } from "@/store/appStore";
import { selectNearbySensor } from "@/store/selectors";
import { isReadingOutdated } from "@/utils/sensor/latestMeasurement";

/** Reads the store without subscribing to it, so that a new advert time alone causes no render. */
export function useIsReadingOutdated(deviceId: string): boolean {
  const store = useStore<RootState>();
  return useClock((nowMs) => {
    const sensor = selectNearbySensor(store.getState(), deviceId);
    return sensor !== undefined && isReadingOutdated(sensor, nowMs / 1000);
  });
}
