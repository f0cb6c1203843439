import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { UnitToggle } from "@/components/common/UnitToggle";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useSensorWrite } from "@/hooks/sensor/useSensorWrite";
import type { TemperatureUnit } from "@/types/sensor/measurement.types";
import { WaitingWriteNotice } from "./WaitingWriteNotice";

interface SensorUnitToggleProps {
  deviceId: string;
  sensorUnit: TemperatureUnit;
}

export function SensorUnitToggle({
  deviceId,
  sensorUnit,
}: SensorUnitToggleProps) {
  const { t, formatter } = useLocalization();
  const { sensorSettings } = useFacade();
  const { runAction, isPending, error } = useSensorWrite(
    { deviceId, kind: "unit" },
    async (unit: TemperatureUnit) => {
      await sensorSettings.saveUnit(deviceId, unit);
      showSuccessToast(t("details.unitSaved"));
    },
  );
  return (
    <>
      <UnitToggle
        label={t("common.unit")}
        value={sensorUnit}
        onChange={runAction}
        isDisabled={isPending}
      />
      {sensorUnit !== formatter.unit && !isPending && (
        <Notice
          tone="info"
          message={t("details.unitDiffers", {
            sensorUnit,
            displayUnit: formatter.unit,
          })}
        />
      )}
      <WaitingWriteNotice deviceId={deviceId} kind="unit" />
      <ErrorNotice error={error} />
    </>
  );
}
