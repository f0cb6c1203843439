import { ErrorNotice } from "@/components/common/ErrorNotice";
import { ScrollScreen } from "@/components/common/Screen";
import { TaskProgress } from "@/components/common/TaskProgress";
import { LimitResultRow } from "@/components/limits/LimitResultRow";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { DelayedButton } from "@/components/ui/DelayedButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { BulkLimitsForm } from "@/hooks/limits/useBulkLimits";

interface LimitResultsProps {
  form: BulkLimitsForm;
  results: NonNullable<BulkLimitsForm["results"]>;
}

export function LimitResults({
  form: { sensors, selection, task, clearResults },
  results,
}: LimitResultsProps) {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const selected = sensors.filter(({ id }) => selection.isSelected(id));
  const done = Object.keys(results).length;
  return (
    <ScrollScreen
      footer={
        task.isRunning ? (
          <TaskProgress
            label={t("round.progress", { done, total: selected.length })}
            fraction={done / selected.length}
            onCancel={task.cancelTask}
          />
        ) : (
          <DelayedButton label={t("common.done")} onPress={navigation.goBack} />
        )
      }
    >
      <ErrorNotice error={task.error} />
      <AppCard title={t("bulkLimits.results")}>
        {selected.map(({ id, name }) => (
          <LimitResultRow
            key={id}
            name={name}
            result={results[id]}
            isRunning={task.isRunning}
          />
        ))}
      </AppCard>
      {!task.isRunning && (
        <AppButton
          variant="outlined"
          label={t("bulkLimits.edit")}
          onPress={clearResults}
        />
      )}
    </ScrollScreen>
  );
}
