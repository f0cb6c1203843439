import { useRelativeTime } from "@/hooks/common/useRelativeTime";
import type { UnixSeconds } from "@/types/sensor/measurement.types";

interface RelativeTimeProps {
  time: UnixSeconds | null;
}

/** A component of its own, so that the passing of time does not render the enclosing card. */
export function RelativeTime({ time }: RelativeTimeProps) {
  return useRelativeTime(time);
}
