import { valibotResolver } from "@hookform/resolvers/valibot";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { FormDialog } from "@/components/form/FormDialog";
import { FormTextField } from "@/components/form/FormTextField";
import { MAX_INITIALS_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import type { NoteContent } from "@/types/history/excursion.types";
import { REQUIRED_TEXT_SCHEMA } from "@/utils/validation/formSchemas";

const NOTE_SCHEMA = v.object({
  text: REQUIRED_TEXT_SCHEMA,
  initials: REQUIRED_TEXT_SCHEMA,
});

export interface NoteRequest {
  /** The number of excursions. */
  count: number;
  saveNote(content: NoteContent): Promise<void>;
}

interface NoteDialogProps {
  request: NoteRequest;
  onClose(): void;
}

export function NoteDialog({ request, onClose }: NoteDialogProps) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = useStoredPreferences();
  const form = useForm({
    resolver: valibotResolver(NOTE_SCHEMA),
    defaultValues: { text: "", initials: preferences.initials },
  });

  async function saveNote(
    content: v.InferOutput<typeof NOTE_SCHEMA>,
  ): Promise<void> {
    await request.saveNote(content);
    updatePreferences({ initials: content.initials });
    showSuccessToast(t("notes.saved"));
  }

  return (
    <FormDialog
      title={t("notes.title", { count: request.count })}
      message={t("notes.message")}
      confirmLabel={t("common.save")}
      form={form}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        label={t("notes.text")}
        control={form.control}
        name="text"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormTextField
        label={t("notes.initials")}
        control={form.control}
        name="initials"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_INITIALS_LENGTH}
      />
    </FormDialog>
  );
}
