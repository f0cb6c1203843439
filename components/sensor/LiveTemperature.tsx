import { memo } from "react";
import { useLiveTemperature } from "@/hooks/sensor/useLiveTemperature";
import type { Limits } from "@/types/sensor/measurement.types";
import { ReadingValue } from "./ReadingValue";

interface LiveTemperatureProps {
  deviceId: string;
  limits?: Limits;
  variant: "reading" | "readingSmall";
}

/** Follows the adverts by itself, so that a new reading does not render its card. */
export const LiveTemperature = memo(function LiveTemperature({
  deviceId,
  limits,
  variant,
}: LiveTemperatureProps) {
  const temperature = useLiveTemperature(deviceId);
  return (
    temperature !== null && (
      <ReadingValue
        quantity="temperature"
        value={temperature}
        alarmContext={{ limits }}
        variant={variant}
      />
    )
  );
});
