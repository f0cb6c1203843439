import { useState } from "react";
import { Dialog } from "@/components/common/Dialog";
import { AppText } from "@/components/ui/AppText";
import { Checkbox } from "@/components/ui/Checkbox";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import type {
  MatchProposal,
  NearbySensor,
  StoredSensor,
} from "@/types/sensor/sensor.types";
import { listDefaultMatches, replaceMatch } from "@/utils/sensor/sensorMatches";
import { SensorMatchChoice } from "./SensorMatchChoice";

interface SensorMatchDialogProps {
  matches: MatchProposal[];
  onClose(): void;
}

export function SensorMatchDialog({
  matches,
  onClose,
}: SensorMatchDialogProps) {
  const { t, formatter } = useLocalization();
  const { sensors } = useFacade();
  const [chosenMatches, setChosenMatches] = useState(() =>
    listDefaultMatches(matches),
  );
  const ambiguousMatches = matches.filter(({ isAmbiguous }) => isAmbiguous);

  function findChosenSensor(restored: StoredSensor) {
    return chosenMatches.find((match) => match.restored === restored)?.nearby;
  }

  function chooseSensor(restored: StoredSensor, nearby?: NearbySensor): void {
    setChosenMatches((current) => replaceMatch(current, restored, nearby));
  }

  async function confirmMatches(): Promise<void> {
    await sensors.confirmMatches(chosenMatches);
    showSuccessToast(t("sensorMatch.done"));
    onClose();
  }

  return (
    <Dialog
      title={t("sensorMatch.title")}
      message={t("sensorMatch.message")}
      confirmLabel={t("sensorMatch.confirm")}
      isConfirmDelayed
      isConfirmDisabled={chosenMatches.length === 0}
      onConfirm={confirmMatches}
      onCancel={onClose}
    >
      {listDefaultMatches(matches).map(({ restored, nearby }) => (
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
          isChecked={findChosenSensor(restored) !== undefined}
          onChange={(isChecked) =>
            chooseSensor(restored, isChecked ? nearby : undefined)
          }
        />
      ))}
      {ambiguousMatches.length > 0 && (
        <AppText isMuted>{t("sensorMatch.chooseHint")}</AppText>
      )}
      {ambiguousMatches.map(({ restored, candidates }) => (
        <SensorMatchChoice
          key={restored.id}
          restored={restored}
          candidates={candidates}
          value={findChosenSensor(restored)}
          onChange={(nearby) => chooseSensor(restored, nearby)}
        />
      ))}
    </Dialog>
  );
}
