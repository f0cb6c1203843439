import type { ReactNode } from "react";
import { Notice } from "@/components/common/Notice";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { SaveToSensorButton } from "@/components/details/SaveToSensorButton";
import { FormOptionalDateField } from "@/components/form/FormOptionalDateField";
import { FormSwitchRow } from "@/components/form/FormSwitchRow";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { ErrorText } from "@/components/ui/ErrorText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useDialog } from "@/hooks/common/useDialog";
import type { LeaveGuard } from "@/hooks/common/useLeaveGuard";
import type { LimitForm } from "@/hooks/limits/useLimitForm";
import type { ErrorInfo } from "@/types/common/error.types";
import type { Signature } from "@/types/place/logbook.types";
import type { PlaceId } from "@/types/place/place.types";
import type { SensorWrite } from "@/types/sensor/write.types";
import type { LimitSettings } from "@/utils/validation/limitFormValues";
import { BackdateLimitsDialog } from "./BackdateLimitsDialog";
import { LimitFormCards } from "./LimitFormCards";

interface LimitEditorProps {
  form: LimitForm;
  /** Undefined for a sensor that is not stored yet, which has no records to backdate over. */
  placeId: PlaceId | undefined;
  leaveGuard: LeaveGuard;
  saveAction: {
    runAction(settings: LimitSettings, signature?: Signature): void;
    isPending: boolean;
    error: ErrorInfo | null;
  };
  /** Given when saving may wait for a sensor. */
  write?: SensorWrite;
  hasLowBatteryAlarm?: boolean;
  temperatureHint?: string;
  /** Shown above the form. */
  children: ReactNode;
}

/** The screen that edits the limits of a sensor or a place. */
export function LimitEditor({
  form,
  placeId,
  leaveGuard,
  saveAction,
  write,
  hasLowBatteryAlarm,
  temperatureHint,
  children,
}: LimitEditorProps) {
  const { t } = useLocalization();
  const backdateDialog = useDialog<LimitSettings>();
  const { runAction: saveLimits, isPending } = saveAction;
  const submitForm = form.handleSubmit((settings) =>
    settings.from === undefined
      ? saveLimits(settings)
      : backdateDialog.openDialog(settings),
  );

  return (
    <ScrollScreen
      footerError={saveAction.error}
      footer={
        <>
          {form.isRejected && (
            <ErrorText message={t("limits.rejected")} isInFooter />
          )}
          {write ? (
            <SaveToSensorButton
              write={write}
              action={{ runAction: submitForm, isPending }}
            />
          ) : (
            <AppButton
              label={t("common.save")}
              onPress={submitForm}
              isBusy={isPending}
            />
          )}
        </>
      }
    >
      {children}
      <LimitFormCards form={form} temperatureHint={temperatureHint} />
      {hasLowBatteryAlarm && (
        <AppCard>
          <FormSwitchRow
            label={t("limits.lowBattery")}
            control={form.control}
            name="lowBatteryEnabled"
          />
        </AppCard>
      )}
      {placeId && (
        <AppCard>
          <FormOptionalDateField
            switchLabel={t("limits.backdate")}
            hint={t("limits.backdateHint")}
            label={t("limits.backdateFrom")}
            control={form.control}
            name="backdateDay"
          />
        </AppCard>
      )}
      <Notice tone="neutral" message={t("common.noAlarmNotice")} />
      {placeId && (
        <BackdateLimitsDialog
          placeId={placeId}
          settings={backdateDialog.item}
          onConfirm={saveLimits}
          onClose={backdateDialog.closeDialog}
        />
      )}
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}
