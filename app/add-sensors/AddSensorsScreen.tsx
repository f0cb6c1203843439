import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { CredentialFields } from "@/components/round/CredentialFields";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { useAddSensors } from "@/hooks/round/useAddSensors";
import { formatModel } from "@/service/facade/sensor.facade";

export function AddSensorsScreen() {
  const { t } = useTranslation();
  const {
    choices,
    selection,
    credentials,
    setCredentials,
    leaveGuard,
    addAction,
  } = useAddSensors();
  const items = choices.map(({ deviceId, name, nearby }) => ({
    id: deviceId,
    name,
    hint: `${formatModel(nearby.familyId, nearby.model.name)} · ${deviceId}`,
  }));
  return (
    <ScrollScreen
      footerError={addAction.error}
      footer={
        <AppButton
          label={t("addSensors.add")}
          onPress={addAction.runAction}
          isBusy={addAction.isPending}
          isDisabled={selection.selectedIds.length === 0}
        />
      }
    >
      <ScanNotice />
      {items.length === 0 ? (
        <EmptyState
          icon="bluetooth-outline"
          title={t("addSensors.emptyTitle")}
          message={t("addSensors.emptyMessage")}
        />
      ) : (
        <>
          <AppCard>
            <CredentialFields
              value={credentials}
              onChange={setCredentials}
              hint={t("addSensors.passwordHint")}
            />
          </AppCard>
          <SensorChecklist items={items} selection={selection} />
        </>
      )}
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}
