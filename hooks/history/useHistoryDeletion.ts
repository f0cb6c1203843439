import { useState } from "react";
import { useFacade } from "@/contexts/FacadeContext";
import { useSelection } from "@/hooks/common/useSelection";
import { logbookApi } from "@/store/api/logbook.api";
import type { PlaceId } from "@/types/place/place.types";

/** A history is deleted as a whole. Where a place draws on several, the user picks among them. */
export function useHistoryDeletion(placeId: PlaceId) {
  const { sensors } = useFacade();
  const {
    data: histories = [],
    error,
    refetch,
  } = logbookApi.useReadDeletableHistoriesQuery(placeId);
  const selection = useSelection(histories.map(({ sensorId }) => sensorId));
  const [forgetsSensor, setForgetsSensor] = useState(false);
  const chosenHistories = histories.filter(
    ({ sensorId }) => histories.length === 1 || selection.isSelected(sensorId),
  );

  async function deleteHistories(): Promise<void> {
    for (const { sensorId, isFile } of chosenHistories) {
      if (isFile || forgetsSensor) await sensors.forgetSensor(sensorId);
      else await sensors.deleteHistory(sensorId);
    }
  }

  return {
    histories,
    error,
    refetch,
    selection,
    forgetsSensor,
    setForgetsSensor,
    canDelete: chosenHistories.length > 0,
    deleteHistories,
  };
}
