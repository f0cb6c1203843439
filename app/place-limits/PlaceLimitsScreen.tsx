import { Notice } from "@/components/common/Notice";
import { LimitEditor } from "@/components/limits/LimitEditor";
import { PlaceGuard } from "@/components/place/PlaceGuard";
import {
  FixedUnitProvider,
  useLocalization,
} from "@/contexts/LocalizationContext";
import { usePlaceLimits } from "@/hooks/limits/usePlaceLimits";
import { useStoredSensor } from "@/hooks/sensor/useStoredSensor";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { Place } from "@/types/place/place.types";

interface PlaceLimitsFormProps {
  place: Place;
}

function PlaceLimitsForm({ place }: PlaceLimitsFormProps) {
  const { t } = useLocalization();
  const editorProps = usePlaceLimits(place);
  const hasSensorAlarms = Boolean(
    useStoredSensor(place.sensorId)?.settings?.alarms,
  );
  return (
    <LimitEditor {...editorProps} placeId={place.id}>
      <Notice
        tone="info"
        title={place.name}
        message={t(
          hasSensorAlarms ? "limits.onPlaceWithAlarms" : "limits.onPlace",
        )}
      />
    </LimitEditor>
  );
}

export function PlaceLimitsScreen({ route }: ScreenProps<"PlaceLimits">) {
  return (
    <PlaceGuard placeId={route.params.placeId}>
      {(place) => (
        <FixedUnitProvider>
          <PlaceLimitsForm place={place} />
        </FixedUnitProvider>
      )}
    </PlaceGuard>
  );
}
