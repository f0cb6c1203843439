import { useState } from "react";
import {
  LIMIT_DEFINITIONS,
  LIMIT_KINDS,
  NO_DELAYS,
  NO_LIMITS,
  PHONE_ALARM_RULE,
} from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useSelection } from "@/hooks/common/useSelection";
import { useTask } from "@/hooks/common/useTask";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useAppSelector } from "@/store/appStore";
import { selectRoundMembers } from "@/store/roundSelectors";
import type { LimitWriteResult } from "@/types/round/round.types";
import type { LimitSettings } from "@/utils/validation/limitFormValues";
import { useLimitForm } from "./useLimitForm";

/** A quantity with neither limit is omitted, so that each sensor keeps its own. */
function omitUnsetQuantities({ limits, delays }: LimitSettings) {
  const kinds = LIMIT_KINDS.filter((kind) => {
    const { quantity } = LIMIT_DEFINITIONS[kind];
    return (
      limits[`${quantity}Low`] !== null || limits[`${quantity}High`] !== null
    );
  });
  return {
    limits: Object.fromEntries(kinds.map((kind) => [kind, limits[kind]])),
    delays: Object.fromEntries(kinds.map((kind) => [kind, delays[kind]])),
  };
}

export type BulkLimitsForm = ReturnType<typeof useBulkLimits>;

export function useBulkLimits(site: string) {
  const facade = useFacade();
  const sensors = useAppSelector((state) =>
    selectRoundMembers(state, site),
  ).flatMap(({ place, label }) =>
    place.sensorId === null ? [] : { id: place.sensorId, name: label, place },
  );
  const selection = useSelection(sensors.map((sensor) => sensor.id));
  const limitForm = useLimitForm(
    { limits: NO_LIMITS, delays: NO_DELAYS },
    PHONE_ALARM_RULE,
  );
  const [password, setPassword] = useState("");

  const [results, setResults] = useState<Partial<
    Record<number, LimitWriteResult>
  > | null>(null);
  const task = useTask();
  const isChanged =
    limitForm.isChanged || selection.selectedIds.length > 0 || password !== "";
  const leaveGuard = useLeaveGuard(task.isRunning || (isChanged && !results));
  useContinuousScan();

  function findFormError() {
    if (limitForm.isRejected) return "limits.rejected";
    if (!limitForm.isChanged) return "bulkLimits.noLimits";
    return selection.selectedIds.length === 0
      ? "addSensors.noneSelected"
      : null;
  }

  function applyLimits(settings: LimitSettings): void {
    if (!limitForm.isChanged || selection.selectedIds.length === 0) return;
    setResults({});
    task.runTask(({ signal }) =>
      facade.round.applyLimits({
        sensorIds: selection.selectedIds,
        ...omitUnsetQuantities(settings),
        password,
        signal,
        onResult: (sensorId, result) =>
          setResults((current) => ({ ...current, [sensorId]: result })),
      }),
    );
  }

  return {
    sensors,
    selection,
    limitForm,
    password,
    setPassword,
    formErrorKey: limitForm.isSubmitted ? findFormError() : null,
    results,
    clearResults: () => setResults(null),
    task,
    leaveGuard,
    applyLimits: limitForm.handleSubmit(applyLimits),
  } as const;
}
