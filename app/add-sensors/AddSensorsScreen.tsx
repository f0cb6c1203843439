import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/common/EmptyState";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import {
  CredentialFields,
  EMPTY_CREDENTIALS,
} from "@/components/round/CredentialFields";
import { getScanProblem, ScanNotice } from "@/components/sensor/ScanNotice";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { useCore } from "@/contexts/CoreContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useSelection } from "@/hooks/common/useSelection";
import { useNearbyChoices } from "@/hooks/sensor/useNearbyChoices";
import { getBrand } from "@/service/families/familyRegistry";
import { useAppSelector } from "@/store/appStore";
import { isRoundMember } from "@/utils/sensor/roundStatus";

export function AddSensorsScreen() {
  const { t } = useTranslation();
  const { round } = useCore();
  const scanProblem = useAppSelector(({ scan }) => getScanProblem(scan));
  const choices = useNearbyChoices().filter(
    ({ stored }) => !stored || !isRoundMember(stored),
  );
  const selection = useSelection(choices.map((choice) => choice.deviceId));
  const selected = choices
    .filter((choice) => selection.isSelected(choice.deviceId))
    .map((choice) => choice.nearby);
  const [credentials, setCredentials] = useState(EMPTY_CREDENTIALS);
  const leaveGuard = useLeaveGuard(selected.length > 0);

  const { runAction, isPending, error } = useAction(async () => {
    await round.addSensors(selected, credentials);
    showSuccessToast(t("addSensors.done", { count: selected.length }));
    leaveGuard.leaveAfterSave();
  });

  const items = choices.map(({ deviceId, name, nearby }) => ({
    id: deviceId,
    name,
    hint: `${getBrand(nearby.familyId)} · ${deviceId}`,
  }));
  return (
    <ScrollScreen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t("addSensors.add")}
            onPress={runAction}
            isBusy={isPending}
            isDisabled={selected.length === 0}
          />
        </>
      }
    >
      {scanProblem && <ScanNotice problem={scanProblem} />}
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
