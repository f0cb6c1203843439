import { sort } from "d3-array";
import { useEffect, useEffectEvent } from "react";
import { MINUTE_SECONDS } from "@/constants/time";
import { useFacade } from "@/contexts/FacadeContext";
import { useClock } from "@/hooks/common/useClock";
import { useErrorToast } from "@/hooks/common/useErrorToast";
import { useAppSelector } from "@/store/appStore";
import { selectPlacesBySensor } from "@/store/placeSelectors";
import { selectRoundMembers } from "@/store/selectors";
import type { RoundEntry } from "@/types/round/round.types";
import {
  getAttentionRank,
  getVisitStatus,
  isOverdue,
} from "@/utils/sensor/roundStatus";
import { floorTime } from "@/utils/time/timeSpan";

export type Round = ReturnType<typeof useRound>;

export function useRound() {
  const { round } = useFacade();
  const showError = useErrorToast();
  const state = useAppSelector((rootState) => rootState.round);
  const members = useAppSelector(selectRoundMembers);
  const placesBySensor = useAppSelector(selectPlacesBySensor);
  const now = useClock((nowMs) => floorTime(nowMs / 1000, MINUTE_SECONDS));

  const continueRound = () => void round.continueRound().catch(showError);
  const resumeAfterRestart = useEffectEvent(continueRound);
  const wasInterrupted = state?.status === "interrupted";
  useEffect(() => {
    if (wasInterrupted) resumeAfterRestart();
  }, [wasInterrupted]);

  const entries = members.map((sensor): RoundEntry => ({
    sensor,
    place: placesBySensor.get(sensor.id),
    result: state?.results[sensor.id],
    status: getVisitStatus(sensor, state),
    isOverdue: isOverdue(sensor, now),
  }));

  return {
    state,
    entries: sort(entries, getAttentionRank),
    startRound: () => void round.startRound().catch(showError),
    stopRound: () => void round.stopRound().catch(showError),
    continueRound,
  };
}
