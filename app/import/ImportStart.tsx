import { EmptyState } from "@/components/common/EmptyState";
import { ScrollScreen } from "@/components/common/Screen";
import { AppButton } from "@/components/ui/AppButton";
import { useLocalization } from "@/contexts/LocalizationContext";
import type { LogFileState } from "@/hooks/import/useLogFile";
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
        title={t("fileImport.emptyTitle")}
        message={t("fileImport.emptyMessage")}
      />
    </ScrollScreen>
  );
}
