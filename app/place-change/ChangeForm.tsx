import type { ParseKeys } from "i18next";
import type { ReactNode } from "react";
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { ScrollScreen } from "@/components/common/Screen";
import { UnsavedChangesDialog } from "@/components/common/UnsavedChangesDialog";
import { ConfirmChangeDialog } from "@/components/logbook/ConfirmChangeDialog";
import { AppButton } from "@/components/ui/AppButton";
import { ErrorText } from "@/components/ui/ErrorText";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useAction } from "@/hooks/common/useAction";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useDialog } from "@/hooks/common/useDialog";
import { useLeaveGuard } from "@/hooks/common/useLeaveGuard";
import type { PlaceChange } from "@/types/place/change.types";
import type { Signature } from "@/types/place/logbook.types";
import type { Place } from "@/types/place/place.types";
import type { UnixSeconds } from "@/types/sensor/measurement.types";
import { getNewPlace } from "@/utils/place/newPlace";

export type DatedChange = Extract<PlaceChange, { from: UnixSeconds }>;

export interface PlaceFormProps {
  place: Place;
  title: string;
}

interface ChangeFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  createChange(values: Output): DatedChange | Promise<DatedChange>;
  children: ReactNode;
}

/** A form screen whose Continue button previews the change, asks for its reason and applies it. */
export function ChangeForm<Values extends FieldValues, Output>({
  title,
  form: { control, handleSubmit },
  createChange,
  children,
}: ChangeFormProps<Values, Output>) {
  const { t, formatter } = useLocalization();
  const { logbook } = useFacade();
  const navigation = useAppNavigation();
  const { isDirty, errors } = useFormState({ control });
  const leaveGuard = useLeaveGuard(isDirty);
  const { item: change, openDialog, closeDialog } = useDialog<DatedChange>();
  const continueAction = useAction(async (values: Output) =>
    openDialog(await createChange(values)),
  );
  const errorKey = Object.values(errors).at(0)?.message as
    ParseKeys | undefined;

  function describeTime(dated: DatedChange): string {
    return dated.type === "notInUse" && dated.to !== null
      ? formatter.formatSpan({ from: dated.from, to: dated.to + 1 })
      : t("logbook.from", { time: formatter.formatDateTime(dated.from) });
  }

  async function applyChange(
    confirmed: DatedChange,
    signature: Signature,
  ): Promise<void> {
    const placeId = await logbook.applyChange(confirmed, signature);
    showSuccessToast(t("logbook.saved"));
    // A new place has no limits yet, so it is shown next.
    if (getNewPlace(confirmed))
      leaveGuard.leaveAfterSave(() => navigation.popTo("Place", { placeId }));
    else leaveGuard.leaveAfterSave();
  }

  return (
    <ScrollScreen
      footerError={continueAction.error}
      footer={
        <>
          {errorKey && <ErrorText message={t(errorKey)} isInFooter />}
          <AppButton
            label={t("placeChange.continue")}
            onPress={() => void handleSubmit(continueAction.runAction)()}
          />
        </>
      }
    >
      {children}
      {change && (
        <ConfirmChangeDialog
          title={title}
          message={describeTime(change)}
          confirmLabel={t("common.save")}
          change={change}
          onConfirm={(signature) => applyChange(change, signature)}
          onClose={closeDialog}
        />
      )}
      <UnsavedChangesDialog guard={leaveGuard} />
    </ScrollScreen>
  );
}
