import { useState } from "react";
import { NO_LIMITS, PHONE_ALARM_RULE } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useSelection } from "@/hooks/common/useSelection";
import { useTask } from "@/hooks/common/useTask";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useAppSelector } from "@/store/appStore";
import { selectRoundMembers } from "@/store/selectors";
import type { LimitWriteResult } from "@/types/round/round.types";
import type { Limits } from "@/types/sensor/measurement.types";
import { useLimitForm } from "./useLimitForm";

/** A quantity with neither limit is omitted, so that each sensor keeps its own. */
function omitUnsetQuantities({
  temperatureLow,
  temperatureHigh,
  humidityLow,
  humidityHigh,
}: Limits): Partial<Limits> {
  return {
    ...((temperatureLow !== null || temperatureHigh !== null) && {
      temperatureLow,
      temperatureHigh,
    }),
    ...((humidityLow !== null || humidityHigh !== null) && {
      humidityLow,
      humidityHigh,
    }),
  };
}

export type BulkLimitsForm = ReturnType<typeof useBulkLimits>;

export function useBulkLimits() {
  const facade = useFacade();
  const sensors = useAppSelector(selectRoundMembers);
  const selection = useSelection(sensors.map((sensor) => sensor.id));
  const limitForm = useLimitForm(NO_LIMITS, PHONE_ALARM_RULE);
  const [password, setPassword] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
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

  function applyLimits(): void {
    const limits = limitForm.submitLimits();
    setWasSubmitted(true);
    if (!limits || findFormError()) return;
    setResults({});
    task.runTask(({ signal }) =>
      facade.round.applyLimits({
        sensorIds: selection.selectedIds,
        limits: omitUnsetQuantities(limits),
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
    formErrorKey: wasSubmitted ? findFormError() : null,
    results,
    clearResults: () => setResults(null),
    task,
    leaveGuard,
    applyLimits,
  } as const;
}
