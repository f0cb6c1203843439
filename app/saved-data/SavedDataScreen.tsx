import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen } from "@/components/common/Screen";
import { DeleteHistoryDialog } from "@/components/history/DeleteHistoryDialog";
import { SavedSensorCard } from "@/components/history/SavedSensorCard";
import { AppButton } from "@/components/ui/AppButton";
import { useDialog } from "@/hooks/common/useDialog";
import { useAppSelector } from "@/store/appStore";
import { selectSavedSensors } from "@/store/selectors";
import type { ScreenProps } from "@/types/common/navigation.types";
import type { StoredSensor } from "@/types/sensor/sensor.types";
import { ExportSelection } from "./ExportSelection";

export function SavedDataScreen({ navigation }: ScreenProps<"SavedData">) {
  const { t } = useTranslation();
  const sensors = useAppSelector(selectSavedSensors);
  const [isSelecting, setIsSelecting] = useState(false);
  const deleteDialog = useDialog<StoredSensor>();

  if (isSelecting)
    return (
      <ExportSelection
        sensors={sensors}
        onCancel={() => setIsSelecting(false)}
      />
    );
  return (
    <ListScreen
      data={sensors}
      initialNumToRender={3}
      keyExtractor={(sensor) => String(sensor.id)}
      renderItem={({ item }) => (
        <SavedSensorCard sensor={item} onDelete={deleteDialog.openDialog} />
      )}
      footer={
        sensors.length > 1 && (
          <AppButton
            variant="tinted"
            icon="checkbox-outline"
            label={t("saved.select")}
            onPress={() => setIsSelecting(true)}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="file-tray-outline"
          title={t("saved.emptyTitle")}
          message={t("saved.emptyMessage")}
        >
          <AppButton
            label={t("saved.findSensors")}
            onPress={navigation.goBack}
          />
        </EmptyState>
      }
    >
      {deleteDialog.item && (
        <DeleteHistoryDialog
          sensor={deleteDialog.item}
          onClose={deleteDialog.closeDialog}
        />
      )}
    </ListScreen>
  );
}
