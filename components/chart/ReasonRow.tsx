import { StyleSheet, View } from "react-native";
import { EventSummary } from "@/components/excursions/EventSummary";
import { NoteList } from "@/components/excursions/NoteList";
import { AppButton } from "@/components/ui/AppButton";
import { NOTABLE_REASON_TYPES } from "@/constants/places";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { Verdict } from "@/types/place/verdict.types";
import { describeReasonEvent } from "@/utils/format/excursionText";

interface ReasonRowProps {
  reason: Verdict["reasons"][number];
  onAddNote(): void;
}

export function ReasonRow({ reason, onAddNote }: ReasonRowProps) {
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const text = describeReasonEvent(reason, localization);
  return (
    <View style={styles.row}>
      <EventSummary {...text} />
      <NoteList notes={reason.notes} />
      {NOTABLE_REASON_TYPES.includes(reason.type) && (
        <View style={styles.action}>
          <AppButton
            variant="text"
            label={t("notes.add")}
            accessibilityLabel={`${t("notes.add")}, ${text.period}`}
            onPress={onAddNote}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: {
      padding: 12,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: palette.separator,
    },
    // The button has padding of its own.
    action: { alignItems: "flex-end", marginRight: -12, marginBottom: -12 },
  }),
);
