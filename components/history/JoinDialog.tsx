import { useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { Notice } from "@/components/common/Notice";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { RadioGroup } from "@/components/ui/RadioGroup";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useNearbyChoices } from "@/hooks/sensor/useNearbyChoices";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { isJoinCandidate } from "@/utils/sensor/joinCandidate";

interface JoinDialogProps {
  /** A restored sensor that this phone has not recognized. */
  sensor: StoredSensor;
  onClose(): void;
}

export function JoinDialog({ sensor, onClose }: JoinDialogProps) {
  const { t, formatter } = useLocalization();
  const { sensors } = useFacade();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const choices = useNearbyChoices().filter((choice) =>
    isJoinCandidate(sensor, choice),
  );
  const selected =
    choices.find(({ nearby }) => nearby.deviceId === selectedId) ?? null;

  async function joinSelected(): Promise<void> {
    if (!selected) return;
    await sensors.joinSensors(sensor.id, selected.nearby);
    showSuccessToast(t("join.done"));
    onClose();
  }

  return (
    <Dialog
      title={t("join.title")}
      message={t("join.message", { name: sensor.name })}
      confirmLabel={t("join.confirm")}
      isConfirmDisabled={!selected}
      onConfirm={joinSelected}
      onCancel={onClose}
    >
      <ScanNotice />
      {choices.length === 0 ? (
        <Notice tone="info" message={t("addSensors.emptyMessage")} />
      ) : (
        <RadioGroup
          appearance="chips"
          label={t("bulkLimits.sensors")}
          options={choices}
          value={selected}
          getOptionLabel={({ name, nearby }) =>
            `${name} · ${formatter.formatQuantity("temperature", nearby.temperature)} · …${nearby.deviceId.slice(-5)}`
          }
          onChange={({ nearby }) => setSelectedId(nearby.deviceId)}
        />
      )}
    </Dialog>
  );
}
