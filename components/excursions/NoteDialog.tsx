import { valibotResolver } from "@hookform/resolvers/valibot";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import * as v from "valibot";
import { FormDialog } from "@/components/form/FormDialog";
import { FormInitialsField } from "@/components/form/FormInitialsField";
import { FormTextField } from "@/components/form/FormTextField";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { useFacade } from "@/contexts/FacadeContext";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import { showSuccessToast } from "@/hooks/common/feedback";
import { useStoredPreferences } from "@/hooks/common/useStoredPreferences";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import { describeNoteRequest } from "@/utils/format/excursionText";
import { REQUIRED_TEXT_SCHEMA } from "@/utils/validation/formSchemas";
import { EventSummary } from "./EventSummary";

const NOTE_SCHEMA = v.object({
  text: REQUIRED_TEXT_SCHEMA,
  initials: REQUIRED_TEXT_SCHEMA,
});

interface NoteDialogProps {
  request: NoteRequest;
  onSaved?(): void;
  onClose(): void;
}

export function NoteDialog({ request, onSaved, onClose }: NoteDialogProps) {
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const { logbook } = useFacade();
  const [progress, setProgress] = useState<number | null>(null);
  const { preferences, updatePreferences } = useStoredPreferences();
  const form = useForm({
    resolver: valibotResolver(NOTE_SCHEMA),
    defaultValues: { text: "", initials: preferences.initials },
  });
  const { title, events } = describeNoteRequest(request, localization);

  async function saveNote(
    content: v.InferOutput<typeof NOTE_SCHEMA>,
  ): Promise<void> {
    const { placeId } = request;
    if ("unnoted" in request) {
      await logbook
        .noteAllExcursions(placeId, request.unnoted, content, setProgress)
        .finally(() => setProgress(null));
    } else {
      const subjects =
        "reason" in request ? [request.reason] : request.excursions;
      await logbook.addNote(placeId, subjects, content);
    }
    updatePreferences({ initials: content.initials });
    showSuccessToast(t("notes.saved"));
    onSaved?.();
  }

  return (
    <FormDialog
      title={title}
      confirmLabel={t("common.save")}
      form={form}
      onSubmit={saveNote}
      onClose={onClose}
    >
      {events.map(({ rank, ...text }, index) => (
        <View key={index} accessible style={styles.event}>
          {rank !== undefined && (
            <AppText variant="pill" tone="alarm">
              {rank}
            </AppText>
          )}
          <EventSummary {...text} />
        </View>
      ))}
      <FormTextField
        label={t("notes.text")}
        control={form.control}
        name="text"
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <FormInitialsField control={form.control} name="initials" />
      {progress === null ? (
        <AppText variant="caption" isMuted>
          {t("notes.message")}
        </AppText>
      ) : (
        <ProgressBar label={t("notes.saving")} fraction={progress} />
      )}
    </FormDialog>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    event: {
      gap: 2,
      padding: 12,
      borderRadius: 12,
      backgroundColor: palette.track,
    },
  }),
);
