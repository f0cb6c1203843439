import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { UnnotedExcursionsRow } from "@/components/excursions/UnnotedExcursionsRow";
import { LiveTemperature } from "@/components/sensor/LiveTemperature";
import { SensorHeading } from "@/components/sensor/SensorHeading";
import { AppButton } from "@/components/ui/AppButton";
import { AppCard } from "@/components/ui/AppCard";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Stack";
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import {
  findRequiredInput,
  type RoundDialogRequest,
} from "@/hooks/round/useRound";
import type { RoundEntry } from "@/types/round/round.types";
import { describePlaceLimits } from "@/utils/format/limitText";
import { describeCheckEntry } from "@/utils/format/logbook/observationText";
import { describeReadout } from "@/utils/format/roundText";
import { CheckFigureColumns } from "./CheckFigureColumns";
import { describeEntryStatus } from "./entryAppearance";
import { EntryFindings } from "./EntryFindings";

interface RoundCardProps extends RoundEntry {
  onOpenDialog(request: RoundDialogRequest): void;
}

export const RoundCard = memo(function RoundCard({
  onOpenDialog,
  ...entry
}: RoundCardProps) {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useAppNavigation();
  const { place, label, deviceId, status, visit } = entry;
  const { edgeTone, ...appearance } = describeEntryStatus(entry, localization);
  const figures = status === "reading" ? null : (visit?.check?.figures ?? null);
  // A signed check keeps the limits that judged it.
  const { limits } = figures ?? place;
  const limitText = describePlaceLimits({ ...place, limits }, localization);
  const requiredInput = status === "notRead" && findRequiredInput(entry);
  // Beside "Not read", a temperature would seem to be signed for.
  const showsLiveReading = !figures && status !== "notRead";
  const spokenParts = [
    label,
    appearance.statusLabel,
    ...describeCheckEntry(figures, localization).details,
  ];

  return (
    <AppCard tone={edgeTone}>
      <Pressable
        role="button"
        aria-label={spokenParts.join(", ")}
        onPress={() => navigation.navigate("Place", { placeId: place.id })}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <SensorHeading
          name={label}
          caption={limitText === appearance.statusLabel ? null : limitText}
          {...appearance}
        />
        {figures && <CheckFigureColumns figures={figures} />}
        {showsLiveReading && deviceId !== null && (
          <LiveTemperature
            deviceId={deviceId}
            limits={limits}
            variant="reading"
          />
        )}
      </Pressable>
      <EntryFindings entry={entry} />
      <UnnotedExcursionsRow place={place} />
      {requiredInput && (
        <AppButton
          variant="tinted"
          label={t(`round.input.${requiredInput.type}`)}
          onPress={() => onOpenDialog(requiredInput)}
        />
      )}
      {status === "noLimits" && !visit?.signature && (
        <AppButton
          variant="tinted"
          label={t("bulkLimits.title")}
          accessibilityLabel={`${t("bulkLimits.title")}: ${label}`}
          onPress={() =>
            navigation.navigate("PlaceLimits", { placeId: place.id })
          }
        />
      )}
      <Row style={styles.captionRow}>
        <Column gap={2} isFlexible>
          {figures && (
            <AppText variant="caption" isMuted>
              {t("round.since", {
                time: formatter.formatDateTime(figures.span.from),
              })}
            </AppText>
          )}
          <AppText variant="caption" isMuted>
            {describeReadout(entry, localization)}
          </AppText>
        </Column>
        {deviceId !== null && (
          <IconButton
            icon="remove-circle-outline"
            tone="neutral"
            label={t("round.removeLabel", { name: label })}
            onPress={() => onOpenDialog({ type: "remove", entry })}
          />
        )}
      </Row>
    </AppCard>
  );
});

const styles = StyleSheet.create({
  link: { gap: 8, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  captionRow: { marginVertical: -4, marginRight: -8 },
});
