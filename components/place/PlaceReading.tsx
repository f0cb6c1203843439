import type { ReactNode } from "react";
import { ReadingAgeText } from "@/components/sensor/ReadingAgeText";
import { ReadingPair } from "@/components/sensor/ReadingPair";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useLiveTemperature } from "@/hooks/sensor/useLiveTemperature";
import { useSensorCard } from "@/hooks/sensor/useSensorCard";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import type { Place } from "@/types/place/place.types";
import { NewestRecord } from "./NewestRecord";
import { ReadingSummary } from "./ReadingSummary";

interface LiveReadingProps {
  deviceId: string;
  fallback: ReactNode;
}

function LiveReading({ deviceId, fallback }: LiveReadingProps) {
  const { t } = useLocalization();
  const card = useSensorCard(deviceId);
  const temperature = useLiveTemperature(deviceId);
  if (!card || temperature === null) return fallback;
  return (
    <ReadingSummary
      status={{ label: t(`sensor.status.${card.status}`), tone: card.tone }}
      caption={<ReadingAgeText deviceId={deviceId} />}
    >
      <ReadingPair
        temperature={temperature}
        humidity={card.humidity ?? undefined}
        alarmContext={card}
      />
    </ReadingSummary>
  );
}

interface PlaceReadingProps {
  place: Place;
}

/** The sensor's present reading, or else the place's newest record. */
export function PlaceReading({ place }: PlaceReadingProps) {
  const sensor = useStoredSensor(place.sensorId);
  const newestRecord = place.span && (
    <NewestRecord placeId={place.id} time={place.span.to} />
  );
  if (!sensor) return newestRecord;
  return <LiveReading deviceId={sensor.deviceId} fallback={newestRecord} />;
}
