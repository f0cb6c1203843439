import { useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { PresetPicker } from "@/components/limits/PresetPicker";
import { Checkbox } from "@/components/ui/Checkbox";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { Candidate } from "@/store/candidateSelectors";
import {
  canStoreLimits,
  listFittingPresets,
  type LimitPreset,
} from "@/utils/validation/limitForm";

interface PresetDialogProps {
  candidate: Candidate;
  /** Every ticked sensor. */
  selected: Candidate[];
  initialPreset: LimitPreset | undefined;
  onAssign(targets: Candidate[], preset: LimitPreset | undefined): void;
  onClose(): void;
}

/** Tapping the chosen preset again clears it. */
export function PresetDialog({
  candidate,
  selected,
  initialPreset,
  onAssign,
  onClose,
}: PresetDialogProps) {
  const { t } = useLocalization();
  const [preset, setPreset] = useState(initialPreset);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const fitting = selected.filter(({ limitRule }) =>
    canStoreLimits(preset ?? {}, limitRule),
  );
  return (
    <Dialog
      title={t("addSensors.choosePreset")}
      confirmLabel={t("common.done")}
      onConfirm={() => {
        onAssign(appliesToAll ? fitting : [candidate], preset);
        onClose();
      }}
      onCancel={onClose}
    >
      {fitting.length > 1 && (
        <Checkbox
          label={t("addSensors.presetForAll", { total: fitting.length })}
          isChecked={appliesToAll}
          onChange={setAppliesToAll}
        />
      )}
      <PresetPicker
        presets={listFittingPresets(candidate.limitRule)}
        value={preset ?? null}
        onChange={(chosen) => setPreset(chosen === preset ? undefined : chosen)}
      />
    </Dialog>
  );
}
