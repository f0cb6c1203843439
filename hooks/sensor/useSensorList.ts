import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { shallowEqual } from "react-redux";
import { useFacade } from "@/contexts/FacadeContext";
import { formatModel } from "@/service/facade/sensor.facade";
import { useAppSelector, type RootState } from "@/store/appStore";
import { selectDisplayName, selectScanProblem } from "@/store/selectors";
import { matchesSearch } from "@/utils/sensor/search";

function selectMatchingIds(state: RootState, query: string): string[] {
  return state.nearbySensors
    .filter(
      (sensor) =>
        !query ||
        matchesSearch(
          query,
          [
            selectDisplayName(state, sensor),
            formatModel(sensor.familyId, sensor.model.name),
          ],
          [sensor.deviceId],
        ),
    )
    .map((sensor) => sensor.deviceId);
}

export type SensorList = ReturnType<typeof useSensorList>;

export function useSensorList() {
  const { scanner } = useFacade();
  const [query, setQuery] = useState("");

  useFocusEffect(
    useCallback(() => {
      scanner.setOrderLocked(false);
      scanner.startScan();
      return scanner.stopScan;
    }, [scanner]),
  );

  return {
    query,
    setQuery,
    scanStatus: useAppSelector((state) => state.scan.status),
    scanProblem: useAppSelector(selectScanProblem),
    sensorCount: useAppSelector((state) => state.nearbySensors.length),
    deviceIds: useAppSelector(
      (state) => selectMatchingIds(state, query),
      shallowEqual,
    ),
    refreshScan: scanner.refreshScan,
    lockOrder: () => scanner.setOrderLocked(true),
    unlockOrder: () => scanner.setOrderLocked(false),
  };
}
