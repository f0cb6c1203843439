import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { ErrorNotice } from "@/components/common/ErrorNotice";
import { Notice } from "@/components/common/Notice";
import { FormDialog } from "@/components/form/FormDialog";
import { FormInitialsField } from "@/components/form/FormInitialsField";
import { FormTextField } from "@/components/form/FormTextField";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import { logbookApi } from "@/store/api/logbook.api";
import type { PlaceChange } from "@/types/place/change.types";
import type { Signature } from "@/types/place/logbook.types";
import { requiresReason } from "@/utils/place/requiresReason";
import {
  OPTIONAL_TEXT_SCHEMA,
  REQUIRED_TEXT_SCHEMA,
} from "@/utils/validation/formSchemas";
import { ChangeEffects } from "./ChangeEffects";

interface ConfirmChangeDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  change: PlaceChange;
  initialReason?: string;
  /** Names what is being changed. */
  children?: ReactNode;
  onConfirm(signature: Signature): Promise<void> | void;
  onClose(): void;
}

/** Previews a change and asks for its reason. It cannot be confirmed before the preview is in view. */
export function ConfirmChangeDialog({
  change,
  initialReason = "",
  children,
  onConfirm,
  ...dialogProps
}: ConfirmChangeDialogProps) {
  const { t } = useLocalization();
  const { preferences, updatePreferences } = useStoredPreferences();
  const { preview, error, refetch } = logbookApi.usePreviewChangeQuery(change, {
    selectFromResult: (result) => ({
      preview: result.currentData,
      error: result.error,
    }),
  });
  const isReasonRequired = requiresReason(change);
  const form = useForm({
    resolver: valibotResolver(
      v.object({
        reason: isReasonRequired ? REQUIRED_TEXT_SCHEMA : OPTIONAL_TEXT_SCHEMA,
        initials: OPTIONAL_TEXT_SCHEMA,
      }),
    ),
    defaultValues: { reason: initialReason, initials: preferences.initials },
  });
  const movesNothing =
    "sensorId" in change && preview?.relocations.length === 0;

  async function confirmChange(signature: Required<Signature>): Promise<void> {
    await onConfirm(signature);
    if (signature.initials !== preferences.initials)
      updatePreferences({ initials: signature.initials });
  }

  function renderPreview(): ReactNode {
    if (error) return <ErrorNotice error={error} onRetry={refetch} />;
    if (!preview)
      return (
        <Notice tone="neutral" message={t("placeChange.preview.running")} />
      );
    if (movesNothing)
      return (
        <Notice
          tone="warning"
          message={t("placeChange.preview.noRelocation")}
        />
      );
    return <ChangeEffects change={change} preview={preview} />;
  }

  return (
    <FormDialog
      {...dialogProps}
      form={form}
      isConfirmDisabled={!preview || movesNothing}
      onSubmit={confirmChange}
    >
      {children}
      {renderPreview()}
      <FormTextField
        label={t(
          isReasonRequired
            ? "placeChange.reason"
            : "placeChange.optionalReason",
        )}
        hint={t("placeChange.reasonHint")}
        control={form.control}
        name="reason"
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormInitialsField control={form.control} name="initials" isOptional />
    </FormDialog>
  );
}
