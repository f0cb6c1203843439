import { Pressable, StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import { Checkbox } from "@/components/ui/Checkbox";
import { IconBadge } from "@/components/ui/IconBadge";
import { Pill } from "@/components/ui/Pill";
import { Column, Row } from "@/components/ui/Stack";
import { PRESSED_OPACITY } from "@/constants/layout";
import { LIMIT_DEFINITIONS } from "@/constants/limits";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import type { Excursion } from "@/types/history/excursion.types";
import { describeExcursion } from "@/utils/format/limitText";

const ICONS = {
  temperatureHigh: "thermometer-chevron-up",
  temperatureLow: "thermometer-chevron-down",
  humidityHigh: "water-plus",
  humidityLow: "water-minus",
} as const;

interface ExcursionRowProps {
  excursion: Excursion;
  isSelected: boolean;
  onToggle(): void;
  onZoom(): void;
  onAddNote(): void;
}

export function ExcursionRow({
  excursion,
  isSelected,
  onToggle,
  onZoom,
  onAddNote,
}: ExcursionRowProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const styles = useStyles();
  const { kind, firstAt, endAt, isOpen, peakValue, notes } = excursion;
  const hasNote = !excursion.needsNote;
  const title = describeExcursion(excursion, localization);
  const period = isOpen
    ? t("excursions.since", { time: formatter.formatDateTime(firstAt) })
    : formatter.formatSpan({ from: firstAt, to: endAt });
  const facts = t("excursions.facts", {
    duration: formatter.formatDuration(excursion.durationSeconds),
    peak: formatter.formatQuantity(
      LIMIT_DEFINITIONS[kind].quantity,
      peakValue,
      2,
    ),
  });

  return (
    <View style={[styles.row, hasNote && styles.noted]}>
      <Row gap={0}>
        <Pressable
          role="button"
          aria-label={[title, period, facts].join(", ")}
          onPress={onZoom}
          style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
        >
          <IconBadge icon={ICONS[kind]} tone={hasNote ? "neutral" : "alarm"} />
          <Column gap={2} isFlexible>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="detail">{facts}</AppText>
            <AppText variant="caption" isMuted>
              {period}
            </AppText>
          </Column>
        </Pressable>
        <Checkbox
          isLabelHidden
          label={t("excursions.select", { excursion: `${title}, ${period}` })}
          isChecked={isSelected}
          onChange={onToggle}
        />
      </Row>
      {notes.map((note) => (
        <View key={note.id} style={styles.note}>
          <AppText variant="detail">{note.text}</AppText>
          <AppText variant="caption" isMuted>
            {note.initials} · {formatter.formatDateTime(note.enteredAt)}
          </AppText>
        </View>
      ))}
      <Row isSpread isWrapping gap={0}>
        <Row isWrapping gap={4} style={styles.pills}>
          {isOpen && <Pill tone="warning" label={t("excursions.open")} />}
          {!hasNote && <Pill tone="alarm" label={t("excursions.noNote")} />}
        </Row>
        <AppButton variant="text" label={t("notes.add")} onPress={onAddNote} />
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: {
      paddingTop: 12,
      paddingLeft: 10,
      borderRadius: 12,
      borderLeftWidth: 4,
      borderLeftColor: palette.tones.alarm.mark,
      backgroundColor: palette.field,
    },
    noted: { borderLeftColor: palette.tones.neutral.mark },
    summary: { flex: 1, flexDirection: "row", gap: 10 },
    pills: { paddingVertical: 6 },
    pressed: { opacity: PRESSED_OPACITY },
    note: {
      gap: 2,
      marginTop: 8,
      marginRight: 12,
      padding: 10,
      borderRadius: 8,
      backgroundColor: palette.cardFill,
    },
  }),
);
