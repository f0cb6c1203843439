import { useAppSelector } from "@/store/appStore";
import { selectPlacesBySensor } from "@/store/placeSelectors";
import { useTranslation } from "react-i18next";
import { ScrollScreen } from "@/components/common/Screen";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { AppButton } from "@/components/ui/AppButton";
import { Row } from "@/components/ui/Stack";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useSelection } from "@/hooks/common/useSelection";
import type { StoredSensor } from "@/types/sensor/sensor.types";

interface ExportSelectionProps {
  sensors: StoredSensor[];
  onCancel(): void;
}

export function ExportSelection({ sensors, onCancel }: ExportSelectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selection = useSelection(sensors.map((sensor) => sensor.id));
  const placesBySensor = useAppSelector(selectPlacesBySensor);
  const placeIds = selection.selectedIds.flatMap(
    (id) => placesBySensor.get(id)?.id ?? [],
  );
  const items = sensors.map(({ id, name, history }) => ({
    id,
    name,
    hint: t("common.records", { count: history.recordCount }),
  }));
  return (
    <ScrollScreen
      footer={
        <Row isWrapping>
          <AppButton
            variant="outlined"
            label={t("common.cancel")}
            onPress={onCancel}
            isFlexible
          />
          <AppButton
            label={t("saved.exportSelected", { total: placeIds.length })}
            onPress={() => navigation.navigate("Export", { placeIds })}
            isDisabled={placeIds.length === 0}
            isFlexible
          />
        </Row>
      }
    >
      <SensorChecklist items={items} selection={selection} />
    </ScrollScreen>
  );
}
