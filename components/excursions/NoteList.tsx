import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { LogbookEntry } from "@/types/place/logbook.types";

interface NoteListProps {
  notes: LogbookEntry<"note">[];
}

export function NoteList({ notes }: NoteListProps) {
  const { formatter } = useLocalization();
  const styles = useStyles();
  return notes.map((note) => (
    <View key={note.id} style={styles.note}>
      <AppText variant="detail">{note.text}</AppText>
      <AppText variant="caption" isMuted>
        {`${note.initials} · ${formatter.formatDateTime(note.enteredAt)}`}
      </AppText>
    </View>
  ));
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    note: {
      gap: 2,
      marginTop: 8,
      padding: 10,
      borderRadius: 8,
      backgroundColor: palette.field,
    },
  }),
);
