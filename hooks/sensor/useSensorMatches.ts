import { useStore } from "react-redux";
import { useDialog } from "@/hooks/common/useDialog";
import { useAppSelector, type RootState } from "@/store/appStore";
import { selectSensorMatches } from "@/store/placeSelectors";
import type { MatchProposal } from "@/types/sensor/sensor.types";
import { useContinuousScan } from "./useContinuousScan";

/** Scans while a restored sensor is unrecognized. The dialog gets the matches as they were when it opened. */
export function useSensorMatches() {
  const store = useStore<RootState>();
  const matchDialog = useDialog<MatchProposal[]>();
  useContinuousScan(
    useAppSelector((state) =>
      state.storedSensors.some((sensor) => sensor.isFromBackup),
    ),
  );
  return {
    matchCount: useAppSelector((state) => selectSensorMatches(state).length),
    reviewMatches: () =>
      matchDialog.openDialog(selectSensorMatches(store.getState())),
    matchDialog,
  };
}
