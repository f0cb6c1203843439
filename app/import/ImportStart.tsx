import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LogFileState } from "@/hooks/import/useLogFile";
import { useAppSelector } from "@/store/appStore";
import { ImportFooter } from "./ImportFooter";

interface ImportStartProps {
  logFile: LogFileState;
  onPickFile(): void;
}

export function ImportStart({
  logFile: { inspectionTask, pickAction },
  onPickFile,
}: ImportStartProps) {
  const { t } = useLocalization();
  const isImporting = useAppSelector(
    (state) => state.tasks.import?.status === "running",
  );
  return (
    <ScrollScreen
      footer={
        <ImportFooter inspectionTask={inspectionTask} error={pickAction.error}>
          <AppButton
            icon="folder-open-outline"
            label={t("fileImport.chooseFile")}
            isBusy={pickAction.isPending}
            onPress={onPickFile}
          />
        </ImportFooter>
      }
    >
      <EmptyState
        icon="document-text-outline"
        title={t(
          isImporting ? "fileImport.runningTitle" : "fileImport.emptyTitle",
        )}
        message={t(
          isImporting ? "fileImport.runningMessage" : "fileImport.emptyMessage",
        )}
      />
    </ScrollScreen>
  );
}
