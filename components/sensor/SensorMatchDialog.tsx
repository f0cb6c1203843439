import { Dialog } from "@/components/common/Dialog";
import { Checkbox } from "@/components/ui/Checkbox";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useSelection } from "@/hooks/common/useSelection";
import type { SensorMatch } from "@/types/sensor/sensor.types";

interface SensorMatchDialogProps {
  matches: SensorMatch[];
  onClose(): void;
}

export function SensorMatchDialog({
  matches,
  onClose,
}: SensorMatchDialogProps) {
  const { t, formatter } = useLocalization();
  const { sensors } = useFacade();
  const sensorIds = matches.map(({ restored }) => restored.id);
  const { selectedIds, isSelected, toggleId } = useSelection(
    sensorIds,
    sensorIds,
  );

  async function confirmMatches(): Promise<void> {
    await sensors.confirmMatches(
      matches.filter(({ restored }) => isSelected(restored.id)),
    );
    showSuccessToast(t("sensorMatch.done"));
    onClose();
  }

  return (
    <Dialog
      title={t("sensorMatch.title")}
      message={t("sensorMatch.message")}
      confirmLabel={t("sensorMatch.confirm")}
      isConfirmDisabled={selectedIds.length === 0}
      onConfirm={confirmMatches}
      onCancel={onClose}
    >
      {matches.map(({ restored, nearby }) => (
        <Checkbox
          key={restored.id}
          label={restored.name}
          hint={t("sensorMatch.hint", {
            reading: formatter.formatQuantity(
              "temperature",
              nearby.temperature,
            ),
            records: t("common.records", {
              count: restored.history.recordCount,
            }),
          })}
          isChecked={isSelected(restored.id)}
          onChange={() => toggleId(restored.id)}
        />
      ))}
    </Dialog>
  );
}
