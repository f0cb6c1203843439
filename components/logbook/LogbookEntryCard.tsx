import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppButton } from "@/components/ui/AppButton";
import { AppText } from "@/components/ui/AppText";
import type { MeasurementIconName } from "@/components/ui/Icon";
import { IconBadge } from "@/components/ui/IconBadge";
import { Column, Row } from "@/components/ui/Stack";
import { CARD_RADIUS, MIN_TOUCH_SIZE, PAGE_PADDING } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook, usePalette } from "@/contexts/PaletteContext";
import type { LogbookRow } from "@/hooks/place/useLogbook";
import type { LogbookItem } from "@/types/place/logbookItem.types";

const DOT_SIZE = 10;
/** Centres the dot on the card's icon. */
const DOT_OFFSET = 25;

/** None is green, which would read as "in range". */
const APPEARANCES: Record<
  LogbookItem["entry"]["type"],
  { icon: MeasurementIconName; tone: Tone }
> = {
  name: { icon: "tag-outline", tone: "neutral" },
  site: { icon: "office-building-outline", tone: "neutral" },
  limit: { icon: "bell-outline", tone: "info" },
  limitsKept: { icon: "bell-alert-outline", tone: "warning" },
  move: { icon: "swap-horizontal", tone: "info" },
  removal: { icon: "export", tone: "info" },
  notInUse: { icon: "pause", tone: "warning" },
  backInUse: { icon: "play-outline", tone: "info" },
  note: { icon: "note-text-outline", tone: "warning" },
  calibration: { icon: "certificate-outline", tone: "info" },
  check: { icon: "clipboard-text-outline", tone: "info" },
  review: { icon: "clipboard-text-outline", tone: "warning" },
  import: { icon: "file-import-outline", tone: "info" },
};

interface LogbookEntryCardProps {
  row: LogbookRow;
  isLast: boolean;
  onWithdraw(row: LogbookRow): void;
}

/** One entry of the timeline: a dot, the line to the next dot, and a card. */
export const LogbookEntryCard = memo(function LogbookEntryCard({
  row,
  isLast,
  onWithdraw,
}: LogbookEntryCardProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const { tones } = usePalette();
  const {
    item: { entry, isWithdrawn, isIgnored },
    text,
  } = row;
  const { icon, tone: activeTone } = APPEARANCES[entry.type];
  const isInactive = isWithdrawn || isIgnored;
  const tone = isInactive ? "neutral" : activeTone;
  const textProps = {
    isMuted: isInactive,
    style: isWithdrawn && styles.struckOut,
  };
  const action = isWithdrawn ? "reinstate" : "withdraw";
  // Withdrawing a copy that has no effect would withdraw the limit in force.
  const hasAction = !isIgnored;
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        {!isLast && <View style={styles.line} />}
        <View style={[styles.dot, { backgroundColor: tones[tone].mark }]} />
      </View>
      <Column isFlexible style={styles.card}>
        <Row gap={10}>
          <IconBadge icon={icon} tone={tone} />
          <AppText variant="strong" {...textProps}>
            {text.title}
          </AppText>
        </Row>
        {text.details.length > 0 && (
          <Column gap={3}>
            {text.details.map((line, index) => (
              <AppText key={index} variant="detail" {...textProps}>
                {line}
              </AppText>
            ))}
          </Column>
        )}
        {text.withdrawals.map((line, index) => (
          <AppText key={index} variant="label" tone="warning">
            {line}
          </AppText>
        ))}
        <Row gap={0} isSpread isWrapping style={styles.footer}>
          <AppText variant="pill" isMuted style={styles.timeBadge}>
            {text.signature}
          </AppText>
          {hasAction && (
            <AppButton
              variant="text"
              label={t(`logbook.${action}.action`)}
              accessibilityLabel={t(`logbook.${action}.label`, {
                entry: text.title,
              })}
              onPress={() => onWithdraw(row)}
            />
          )}
        </Row>
      </Column>
    </View>
  );
});

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    entry: { flexDirection: "row", gap: 8 },
    rail: { width: DOT_SIZE, alignItems: "center", paddingTop: DOT_OFFSET },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
    line: {
      position: "absolute",
      top: DOT_OFFSET,
      bottom: -(PAGE_PADDING + DOT_OFFSET),
      width: 2,
      backgroundColor: palette.separator,
    },
    card: {
      paddingTop: 12,
      paddingHorizontal: 12,
      paddingBottom: 4,
      borderRadius: CARD_RADIUS,
      backgroundColor: palette.cardFill,
      boxShadow: `0 4px 12px ${palette.cardShadow}`,
    },
    footer: { minHeight: MIN_TOUCH_SIZE, alignContent: "center" },
    timeBadge: {
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: 10,
      backgroundColor: palette.field,
    },
    struckOut: { textDecorationLine: "line-through" },
  }),
);
