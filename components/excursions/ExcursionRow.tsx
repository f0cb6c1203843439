import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { AppButton } from "@/components/ui/AppButton";
import { Checkbox } from "@/components/ui/Checkbox";
import { IconBadge } from "@/components/ui/IconBadge";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Stack";
import { PRESSED_OPACITY } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { Excursion } from "@/types/history/excursion.types";
import type { TimeSpan } from "@/types/history/record.types";
import type { NoteRequest } from "@/types/place/noteRequest.types";
import type { PlaceId } from "@/types/place/place.types";
import { describeExcursionEvent } from "@/utils/format/excursionText";
import { EventSummary } from "./EventSummary";
import { NoteList } from "./NoteList";

const ICONS = {
  temperatureHigh: "thermometer-chevron-up",
  temperatureLow: "thermometer-chevron-down",
  humidityHigh: "water-plus",
  humidityLow: "water-minus",
} as const;

interface RowFooterProps extends Pick<Excursion, "isOpen" | "needsNote"> {
  hasNotes: boolean;
  onAddNote(): void;
}

const RowFooter = memo(function RowFooter({
  isOpen,
  needsNote,
  hasNotes,
  onAddNote,
}: RowFooterProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <Row isSpread isWrapping gap={0}>
      <Row isWrapping gap={4} style={styles.pills}>
        {isOpen && <Pill tone="warning" label={t("excursions.open")} />}
        {needsNote && (
          <Pill
            tone="alarm"
            label={t(hasNotes ? "report.excursion.grown" : "excursions.noNote")}
          />
        )}
      </Row>
      <AppButton variant="text" label={t("notes.add")} onPress={onAddNote} />
    </Row>
  );
});

interface ExcursionRowProps {
  placeId: PlaceId;
  excursion: Excursion;
  isSelected?: boolean;
  /** Adds a checkbox. */
  onToggle?(excursion: Excursion): void;
  onZoom(span: TimeSpan): void;
  onAddNote(request: NoteRequest): void;
}

export const ExcursionRow = memo(function ExcursionRow({
  placeId,
  excursion,
  isSelected = false,
  onToggle,
  onZoom,
  onAddNote,
}: ExcursionRowProps) {
  const localization = useLocalization();
  const styles = useStyles();
  const addNote = useLatestCallback(() =>
    onAddNote({ placeId, excursions: [excursion] }),
  );
  const { kind, firstAt, endAt, isOpen, needsNote, notes } = excursion;
  const { title, facts, period } = describeExcursionEvent(
    excursion,
    localization,
  );

  return (
    <View style={[styles.row, !needsNote && styles.noted]}>
      <Row gap={0}>
        <Pressable
          role="button"
          aria-label={[title, period, facts].join(", ")}
          onPress={() => onZoom({ from: firstAt, to: endAt })}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <IconBadge
            icon={ICONS[kind]}
            tone={needsNote ? "alarm" : "neutral"}
          />
          <EventSummary title={title} facts={facts} period={period} />
        </Pressable>
        {onToggle && (
          <Checkbox
            isLabelHidden
            label={localization.t("excursions.select", {
              excursion: `${title}, ${period}`,
            })}
            isChecked={isSelected}
            onChange={() => onToggle(excursion)}
          />
        )}
      </Row>
      {notes.length > 0 && (
        <View style={styles.notes}>
          <NoteList notes={notes} />
        </View>
      )}
      <RowFooter
        isOpen={isOpen}
        needsNote={needsNote}
        hasNotes={notes.length > 0}
        onAddNote={addNote}
      />
    </View>
  );
});

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: {
      paddingTop: 12,
      paddingLeft: 10,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: palette.separator,
      borderLeftWidth: 4,
      borderLeftColor: palette.tones.alarm.mark,
      backgroundColor: palette.cardFill,
    },
    noted: { borderLeftColor: palette.tones.neutral.mark },
    summary: { flex: 1, flexDirection: "row", gap: 10, paddingRight: 4 },
    notes: { paddingRight: 12 },
    pills: { paddingVertical: 6 },
    pressed: { opacity: PRESSED_OPACITY },
  }),
);
