import { useRelativeTime } from "@/hooks/common/useRelativeTime";
import { useAppSelector } from "@/store/appStore";
import { selectNearbySensor } from "@/store/selectors";
import { getReadingTime } from "@/utils/sensor/latestMeasurement";

interface ReadingAgeTextProps {
  deviceId: string;
}

/** Subscribes on its own, so that a new advert time does not render the enclosing card. */
export function ReadingAgeText({ deviceId }: ReadingAgeTextProps) {
  return useRelativeTime(
    useAppSelector((state) => {
      const sensor = selectNearbySensor(state, deviceId);
      return sensor ? getReadingTime(sensor) : null;
    }),
  );
}
