import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { TextField } from "@/components/ui/TextField";
import { MAX_INITIALS_LENGTH, MAX_NOTE_LENGTH } from "@/constants/limits";
import { useCore } from "@/contexts/CoreContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import type { ExcursionRange } from "@/types/history/excursion.types";

interface NoteDialogProps {
  sensorId: number;
  excursions: ExcursionRange[];
  onClose(): void;
}

export function NoteDialog({ sensorId, excursions, onClose }: NoteDialogProps) {
  const { t } = useTranslation();
  const { history } = useCore();
  const { preferences, updatePreferences } = useStoredPreferences();
  const [text, setText] = useState("");
  const [initials, setInitials] = useState(preferences.initials);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const content = { text: text.trim(), initials: initials.trim() };
  const getErrorMessage = (value: string) =>
    wasSubmitted && !value ? t("textError.required") : null;

  async function saveNote(): Promise<void> {
    setWasSubmitted(true);
    if (!content.text || !content.initials) return;
    await history.addNote(sensorId, excursions, content);
    updatePreferences({ initials: content.initials });
    showSuccessToast(t("notes.saved"));
    onClose();
  }

  return (
    <Dialog
      title={t("notes.title", { count: excursions.length })}
      message={t("notes.message")}
      confirmLabel={t("common.save")}
      onConfirm={saveNote}
      onCancel={onClose}
      hasUnsavedChanges={content.text !== ""}
    >
      <TextField
        label={t("notes.text")}
        value={text}
        onChangeText={setText}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        errorMessage={getErrorMessage(content.text)}
      />
      <TextField
        label={t("notes.initials")}
        value={initials}
        onChangeText={setInitials}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_INITIALS_LENGTH}
        errorMessage={getErrorMessage(content.initials)}
      />
    </Dialog>
  );
}
