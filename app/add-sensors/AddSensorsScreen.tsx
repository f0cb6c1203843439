import type { ScrollViewProps } from "react-native";
import { EmptyState } from "@/components/common/EmptyState";
import { ListScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { CandidateCard } from "@/components/round/CandidateCard";
import { PresetDialog } from "@/components/round/PresetDialog";
import { DeferredScanNotice } from "@/components/sensor/DeferredScanNotice";
import { ScanNotice } from "@/components/sensor/ScanNotice";
import { AppButton } from "@/components/ui/AppButton";
import { AutoScrollView } from "@/components/ui/AutoScrollView";
import { Checkbox } from "@/components/ui/Checkbox";
import { ErrorText } from "@/components/ui/ErrorText";
import { Column } from "@/components/ui/Stack";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import { useAddSensors } from "@/hooks/round/useAddSensors";
import type { Candidate } from "@/store/candidateSelectors";
import type { ScreenProps } from "@/types/common/navigation.types";

/** The rows hold text fields, which must stay above the keyboard. */
function renderScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  return <AutoScrollView {...props} contentStyle={contentContainerStyle} />;
}

export function AddSensorsScreen({
  navigation,
  route,
}: ScreenProps<"AddSensors">) {
  const { t } = useLocalization();
  const form = useAddSensors(route.params?.site);
  const { choices, selection, selected, presets } = form;
  const presetDialog = useDialog<Candidate>();
  return (
    <ListScreen
      data={choices}
      keyExtractor={({ candidate }) => candidate.deviceId}
      initialNumToRender={7}
      removeClippedSubviews={false}
      renderScrollComponent={renderScrollView}
      renderItem={({ item }) => (
        <CandidateCard
          {...item}
          isSelected={selection.isSelected(item.candidate.deviceId)}
          showsPassword={item.candidate === form.passwordOwner}
          preset={presets[item.candidate.deviceId]}
          control={form.control}
          onToggle={selection.toggleId}
          onChoosePreset={presetDialog.openDialog}
        />
      )}
      ListHeaderComponent={
        <Column>
          <ScanNotice />
          {choices.length === 0 && <DeferredScanNotice />}
          {choices.length > 0 && (
            <Checkbox
              label={t("common.selectAll")}
              hint={t("round.progress", {
                done: selected.length,
                total: choices.length,
              })}
              isChecked={selection.isAllSelected}
              onChange={selection.setAllSelected}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="bluetooth-outline"
          title={t("addSensors.emptyTitle")}
          message={t("addSensors.emptyMessage")}
        >
          <AppButton
            variant="tinted"
            label={t("common.done")}
            onPress={navigation.goBack}
          />
        </EmptyState>
      }
      footerError={form.error}
      footer={
        <>
          {form.hasErrors && (
            <ErrorText message={t("limits.rejected")} isInFooter />
          )}
          <AppButton
            label={t("addSensors.add")}
            onPress={form.submitForm}
            isBusy={form.isAdding}
            isDisabled={selected.length === 0}
          />
        </>
      }
    >
      {presetDialog.item && (
        <PresetDialog
          candidate={presetDialog.item}
          selected={selected}
          initialPreset={presets[presetDialog.item.deviceId]}
          onAssign={form.assignPreset}
          onClose={presetDialog.closeDialog}
        />
      )}
      <UnsavedChangesDialog guard={form.leaveGuard} />
    </ListScreen>
  );
}
