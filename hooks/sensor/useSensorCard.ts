import { shallowEqual } from "react-redux";
import { WEAK_SIGNAL_DBM } from "@/constants/bluetooth";
import { formatModel, hasUnreadLimits } from "@/service/facade/sensor.facade";
import { useAppSelector, type RootState } from "@/store/appStore";
import { selectPlaceOfSensor } from "@/store/placeSelectors";
import {
  selectDisplayName,
  selectDownloadJob,
  selectNameCounts,
  selectNearbySensor,
  selectSensorLookup,
} from "@/store/selectors";
import { isBatteryLow } from "@/utils/sensor/battery";
import { classifySensorStatus } from "@/utils/sensor/sensorStatus";
import { useIsReadingOutdated } from "./useIsReadingOutdated";

function selectCardValues(
  state: RootState,
  deviceId: string,
  isOutdated: boolean,
) {
  const nearby = selectNearbySensor(state, deviceId);
  if (!nearby) return null;
  const stored = selectSensorLookup(state)(nearby);
  const limits = selectPlaceOfSensor(state, stored?.id)?.limits;
  const name = selectDisplayName(state, nearby);
  return {
    ...classifySensorStatus(nearby, limits, {
      isOutdated,
      hasUnreadLimits: hasUnreadLimits(nearby, stored),
    }),
    limits,
    hasAlarmFlag: nearby.hasAlarmFlag,
    name,
    isNameShared: selectNameCounts(state).get(name) !== 1,
    modelLabel: formatModel(nearby.familyId, nearby.model.name),
    temperature: nearby.temperature,
    humidity: nearby.humidity,
    batteryPercent: nearby.battery?.percent,
    isBatteryEstimate: nearby.battery?.isEstimate ?? false,
    hasLowBattery: isBatteryLow(nearby),
    hasWeakSignal:
      nearby.rssi !== null && Math.round(nearby.rssi) < WEAK_SIGNAL_DBM,
    downloadState: selectDownloadJob(state, stored)?.state,
  };
}

/** Selects only what a card shows, so that an advert that changes none of them causes no render. */
export function useSensorCard(deviceId: string) {
  const isOutdated = useIsReadingOutdated(deviceId);
  return useAppSelector(
    (state) => selectCardValues(state, deviceId, isOutdated),
    shallowEqual,
  );
}
