import {
  formatModel,
  getCapabilities,
  getLogRestriction,
} from "@/service/facade/sensor.facade";
import { useAppSelector } from "@/store/appStore";
import { selectPlaceOfSensor } from "@/store/placeSelectors";
import {
  selectConnection,
  selectNearbySensor,
  selectSensorLookup,
} from "@/store/selectors";
import { getDisplayName } from "@/utils/sensor/sensorLookup";

export type Device = NonNullable<ReturnType<typeof useDevice>>;

/** Combines what the scan, the database and the connection know about a listed sensor. */
export function useDevice(deviceId: string) {
  const nearby = useAppSelector((state) => selectNearbySensor(state, deviceId));
  const stored = useAppSelector(
    (state) => nearby && selectSensorLookup(state)(nearby),
  );
  const place = useAppSelector((state) =>
    selectPlaceOfSensor(state, stored?.id),
  );
  const connection = useAppSelector((state) =>
    selectConnection(state, deviceId),
  );
  if (!nearby) return null;
  return {
    nearby,
    stored,
    place,
    connection,
    isConnected: connection.status === "connected",
    name: getDisplayName(nearby, stored),
    modelLabel: formatModel(nearby.familyId, nearby.model.name),
    logRestriction: getLogRestriction(nearby, stored),
    /** Null for a sensor that only broadcasts. */
    capabilities: getCapabilities(nearby, stored),
  };
}
