import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { EMPTY_CREDENTIALS } from "@/constants/password";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useSelection } from "@/hooks/common/useSelection";
import { useContinuousScan } from "@/hooks/sensor/useContinuousScan";
import { useAppSelector } from "@/store/appStore";
import { selectCandidates, type Candidate } from "@/store/candidateSelectors";
import {
  createAddSensorsSchema,
  getNameKey,
  type AddSensorsValues,
} from "@/utils/validation/addSensorsForm";
import type { LimitPreset } from "@/utils/validation/limitForm";

export function useAddSensors(site: string | undefined) {
  const { t } = useLocalization();
  const { round, scanner } = useFacade();
  useContinuousScan();
  // The rows stay as they are while their sensors are being added.
  const [submittedChoices, setSubmittedChoices] =
    useState<ReturnType<typeof selectCandidates>>();
  const choices = useAppSelector(
    (state) => submittedChoices ?? selectCandidates(state),
  );
  const candidates = choices.map(({ candidate }) => candidate);
  const selection = useSelection(candidates.map(({ deviceId }) => deviceId));
  const selected = candidates.filter(({ deviceId }) =>
    selection.isSelected(deviceId),
  );
  const [presets, setPresets] = useState<Partial<Record<string, LimitPreset>>>(
    {},
  );
  const form = useForm<AddSensorsValues>({
    resolver: valibotResolver(createAddSensorsSchema(selection.selectedIds)),
    defaultValues: { ...EMPTY_CREDENTIALS, names: {} },
  });
  const leaveGuard = useLeaveGuard(selected.length > 0);

  async function addSensors({
    names,
    ...credentials
  }: AddSensorsValues): Promise<void> {
    const sensors = scanner.nearbySensors
      .getValue()
      .filter(({ deviceId }) => selection.selectedIds.includes(deviceId));
    const setups = Object.fromEntries(
      sensors.map(({ deviceId }) => [
        deviceId,
        { name: names[getNameKey(deviceId)], preset: presets[deviceId] },
      ]),
    );
    setSubmittedChoices(choices);
    await round
      .addSensors(sensors, credentials, { site, setups })
      .finally(() => setSubmittedChoices(undefined));
    showSuccessToast(t("addSensors.done", { count: sensors.length }));
    leaveGuard.leaveAfterSave();
  }
  const addAction = useAction(addSensors);

  return {
    choices,
    selection,
    selected,
    presets,
    leaveGuard,
    control: form.control,
    hasErrors: form.formState.errors.names !== undefined,
    /** The one password field stands in this sensor's row. */
    passwordOwner: selected.find(({ needsPassword }) => needsPassword),
    isAdding: addAction.isPending,
    error: addAction.error,
    submitForm: () => void form.handleSubmit(addAction.runAction)(),
    assignPreset: (targets: Candidate[], preset: LimitPreset | undefined) =>
      setPresets((current) => ({
        ...current,
        ...Object.fromEntries(
          targets.map(({ deviceId }) => [deviceId, preset]),
        ),
      })),
  };
}
