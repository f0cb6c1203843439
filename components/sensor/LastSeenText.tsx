import { useRelativeTime } from "@/hooks/common/useRelativeTime";
import { useAppSelector } from "@/store/appStore";
import { selectNearbySensor } from "@/store/selectors";

interface LastSeenTextProps {
  deviceId: string;
}

/** Subscribes on its own, so that a new advert time does not render the enclosing card. */
export function LastSeenText({ deviceId }: LastSeenTextProps) {
  return useRelativeTime(
    useAppSelector(
      (state) => selectNearbySensor(state, deviceId)?.lastSeenAt ?? null,
    ),
  );
}
