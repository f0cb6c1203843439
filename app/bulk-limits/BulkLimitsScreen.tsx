import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { PasswordField } from "@/components/common/PasswordField";
import { ScrollScreen } from "@/components/common/Screen";
import { TaskProgress } from "@/components/common/TaskProgress";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { LimitFormCards } from "@/components/limits/LimitFormCards";
import { LimitResultRow } from "@/components/limits/LimitResultRow";
import { SensorChecklist } from "@/components/sensor/SensorChecklist";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/ErrorText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useBulkLimits } from "@/hooks/limits/useBulkLimits";
import { describeLimits } from "@/utils/format/limitText";

export function BulkLimitsScreen() {
  const localization = useLocalization();
  const { t } = localization;
  const form = useBulkLimits();
  const { sensors, selection, results, task, formErrorKey } = form;

  if (results) {
    const progress = {
      done: Object.keys(results).length,
      total: selection.selectedIds.length,
    };
    return (
      <ScrollScreen key="results">
        <Card title={t("bulkLimits.results")}>
          {task.isRunning && (
            <TaskProgress
              label={t("round.progress", progress)}
              fraction={progress.done / progress.total}
              onCancel={task.cancelTask}
            />
          )}
          <ErrorNotice error={task.error} />
          {sensors
            .filter(({ id }) => selection.isSelected(id))
            .map(({ id, name }) => (
              <LimitResultRow
                key={id}
                name={name}
                result={results[id]}
                isRunning={task.isRunning}
              />
            ))}
        </Card>
        {!task.isRunning && (
          <Button
            variant="outlined"
            label={t("bulkLimits.edit")}
            onPress={form.clearResults}
          />
        )}
        <UnsavedChangesDialog guard={form.leaveGuard} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <>
          {formErrorKey && <ErrorText message={t(formErrorKey)} />}
          <Button label={t("bulkLimits.apply")} onPress={form.applyLimits} />
        </>
      }
    >
      <Notice tone="info" message={t("bulkLimits.hint")} />
      <LimitFormCards form={form.limitForm} />
      <SensorChecklist
        items={sensors.map(({ id, name, limits }) => ({
          id,
          name,
          hint: describeLimits(limits, localization),
        }))}
        selection={selection}
      />
      <Card>
        <PasswordField
          value={form.password}
          onChangeText={form.setPassword}
          hint={t("bulkLimits.passwordHint")}
        />
      </Card>
      <UnsavedChangesDialog guard={form.leaveGuard} />
    </ScrollScreen>
  );
}
