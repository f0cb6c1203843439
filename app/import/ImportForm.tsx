import { StyleSheet } from "react-native";
import { Notice } from "@/components/common/Notice";
import { ListScreen } from "@/components/common/Screen";
import { SkeletonCard } from "@/components/common/SkeletonCard";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { ChannelCard } from "@/components/import/ChannelCard";
import { DestinationDialog } from "@/components/import/DestinationDialog";
import { FileCard } from "@/components/import/FileCard";
import {
  QuestionCard,
  SettledChoicesCard,
} from "@/components/import/OptionCards";
import { ZoneDialog } from "@/components/import/ZoneDialog";
import { AppButton } from "@/components/ui/AppButton";
import { Column } from "@/components/ui/Stack";
import { PAGE_PADDING } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import { useChannelRows, type ChannelRow } from "@/hooks/import/useChannelRows";
import { useImportAction } from "@/hooks/import/useImportAction";
import type { LogFileState } from "@/hooks/import/useLogFile";
import type { PickedLogFile } from "@/types/import/import.types";
import type { PlaceId } from "@/types/place/place.types";
import { ImportFooter } from "./ImportFooter";
import { StartImportButton } from "./StartImportButton";

interface ImportFormProps {
  file: PickedLogFile;
  logFile: LogFileState;
  originId: PlaceId | undefined;
  onPickFile(): void;
}

export function ImportForm({
  file,
  logFile,
  originId,
  onPickFile,
}: ImportFormProps) {
  const { t } = useLocalization();
  const { inspection, inspectionTask, pickAction, changeOptions } = logFile;
  const preview = inspection.error ? null : inspection.preview;
  const { rows, originSite, hasChoices, chooseDestination } = useChannelRows(
    file.name,
    preview,
    originId,
  );
  const importAction = useImportAction(file, logFile.closeFile);
  const isBusy = importAction.isPending || inspectionTask.isRunning;
  const leaveGuard = useLeaveGuard(hasChoices && !importAction.isPending);
  const destinationDialog = useDialog<ChannelRow>();
  const zoneDialog = useDialog<true>();
  const optionProps = {
    inspection,
    isDisabled: isBusy,
    onChange: changeOptions,
    onEnterZone: () => zoneDialog.openDialog(true),
  };

  return (
    <ListScreen
      data={rows}
      initialNumToRender={2}
      // With every control disabled, a keyboard could not scroll the list otherwise.
      tabIndex={isBusy ? 0 : undefined}
      keyExtractor={({ channel }) => channel.id}
      renderItem={({ item }) => (
        <ChannelCard
          row={item}
          isProvisional={
            inspectionTask.isRunning || preview?.questions.length !== 0
          }
          isDisabled={isBusy}
          onChooseDestination={destinationDialog.openDialog}
        />
      )}
      ListHeaderComponent={
        <Column gap={PAGE_PADDING}>
          <FileCard
            name={file.name}
            error={inspection.error}
            isDisabled={isBusy}
            onPickFile={onPickFile}
          />
          {preview?.isUnverified && (
            <Notice tone="warning" message={t("fileImport.unverified")} />
          )}
          <QuestionCard {...optionProps} />
        </Column>
      }
      ListEmptyComponent={
        inspection.error ? null : <SkeletonCard bodyHeight={160} />
      }
      ListFooterComponent={<SettledChoicesCard {...optionProps} />}
      ListFooterComponentStyle={preview ? styles.listFooter : undefined}
      footer={
        <ImportFooter
          inspectionTask={inspectionTask}
          error={pickAction.error ?? importAction.error}
        >
          {preview ? (
            <StartImportButton
              preview={preview}
              rows={rows}
              onImport={importAction.runAction}
            />
          ) : (
            <AppButton
              label={t("fileImport.chooseAnother")}
              onPress={onPickFile}
            />
          )}
        </ImportFooter>
      }
    >
      {destinationDialog.item && (
        <DestinationDialog
          row={destinationDialog.item}
          preferredSite={originSite}
          canLeaveOut={rows.length > 1}
          onChoose={chooseDestination}
          onClose={destinationDialog.closeDialog}
        />
      )}
      {zoneDialog.item && (
        <ZoneDialog
          onChoose={(timeZone) => changeOptions({ timeZone })}
          onClose={zoneDialog.closeDialog}
        />
      )}
      <UnsavedChangesDialog guard={leaveGuard} />
    </ListScreen>
  );
}

const styles = StyleSheet.create({ listFooter: { paddingTop: PAGE_PADDING } });
