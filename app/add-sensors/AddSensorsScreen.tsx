import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { CredentialFields } from "@/components/round/CredentialFields";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useAddSensors } from "@/hooks/round/useAddSensors";
import { getBrand } from "@/service/families/familyRegistry";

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
    hint: `${getBrand(nearby.familyId)} · ${deviceId}`,
  }));
  return (
    <ScrollScreen
      footer={
        <Button
          label={t("addSensors.add")}
          onPress={addAction.runAction}
          isBusy={addAction.isPending}
          isDisabled={selection.selectedIds.length === 0}
        />
      }
    >
      <ErrorNotice error={addAction.error} />
      <ScanNotice />
      {items.length === 0 ? (
        <EmptyState
          icon="bluetooth-outline"
          title={t("addSensors.emptyTitle")}
          message={t("addSensors.emptyMessage")}
        />
      ) : (
        <>
          <Card>
            <CredentialFields
              value={credentials}
              onChange={setCredentials}
              hint={t("addSensors.passwordHint")}
            />
          </Card>
          <SensorChecklist items={items} selection={selection} />
        </>
      )}
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}
