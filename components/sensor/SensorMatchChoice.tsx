import { skipToken } from "@reduxjs/toolkit/query";
import { shallowEqual } from "react-redux";
import { ChoiceList } from "@/components/common/ChoiceList";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { chartApi } from "@/store/api/chart.api";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceLabels, selectPlaceOfSensor } from "@/store/placeSelectors";
import { selectNearbySensor } from "@/store/selectors";
import type { Choice } from "@/types/common/choice.types";
import type { Place } from "@/types/place/place.types";
import type { NearbySensor, StoredSensor } from "@/types/sensor/sensor.types";
import { labelSensors } from "@/utils/place/distinctNames";

const NO_SENSOR_ID = "";

function useLastRecord(place: Place | undefined) {
  const { data } = chartApi.useReadNearestRecordsQuery(
    place?.span
      ? { placeIds: [place.id], span: place.span, time: place.span.to }
      : skipToken,
  );
  return data?.records[0];
}

/** False when another signal is as strong or unknown, or there is no other. */
function hasStrongestSignal(
  sensor: NearbySensor,
  sensors: NearbySensor[],
): boolean {
  const others = sensors.filter((other) => other !== sensor);
  const ownRssi = sensor.rssi ?? -Infinity;
  return (
    others.length > 0 &&
    others.every(({ rssi }) => rssi !== null && rssi < ownRssi)
  );
}

/** Follows the adverts, so that the user can find a sensor by walking up to it. */
function useCandidateChoices(candidates: NearbySensor[]): Choice[] {
  const { t, formatter } = useLocalization();
  const sensors = useAppSelector(
    (state) =>
      candidates.map(
        (sensor) => selectNearbySensor(state, sensor.deviceId) ?? sensor,
      ),
    shallowEqual,
  );
  return [...labelSensors(sensors)].map(([sensor, label]) => {
    const reading = formatter.formatQuantity("temperature", sensor.temperature);
    return {
      id: sensor.deviceId,
      label,
      hint: hasStrongestSignal(sensor, sensors)
        ? `${reading} · ${t("sensorMatch.strongest")}`
        : reading,
    };
  });
}

interface SensorMatchChoiceProps {
  restored: StoredSensor;
  candidates: NearbySensor[];
  value: NearbySensor | undefined;
  onChange(nearby: NearbySensor | undefined): void;
}

/** Lets the user say which of the nearby sensors of one name is a restored one. */
export function SensorMatchChoice({
  restored,
  candidates,
  value,
  onChange,
}: SensorMatchChoiceProps) {
  const { t, formatter } = useLocalization();
  const place = useAppSelector((state) =>
    selectPlaceOfSensor(state, restored.id),
  );
  const placeLabels = useAppSelector(selectPlaceLabels);
  const label = (place && placeLabels.get(place.id)) ?? restored.name;
  const lastRecord = useLastRecord(place);
  const choices = useCandidateChoices(candidates);
  return (
    <Column gap={8}>
      <Column gap={2}>
        <AppText variant="strong">{label}</AppText>
        {lastRecord && (
          <AppText variant="caption" isMuted>
            {t("sensorMatch.lastReading", {
              reading: formatter.formatQuantity(
                "temperature",
                lastRecord.temperature,
              ),
              time: formatter.formatDateTime(lastRecord.timestamp),
            })}
          </AppText>
        )}
      </Column>
      <ChoiceList
        label={label}
        choices={[
          ...choices,
          { id: NO_SENSOR_ID, label: t("sensorMatch.none") },
        ]}
        value={value?.deviceId ?? NO_SENSOR_ID}
        onChange={(id) =>
          onChange(candidates.find(({ deviceId }) => deviceId === id))
        }
      />
    </Column>
  );
}
