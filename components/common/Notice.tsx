import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ActionIcon, type ActionIconName } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Stack";
import type { Tone } from "@/constants/palette";
import { usePalette } from "@/contexts/PaletteContext";
import { useAnnouncement } from "@/hooks/common/useAnnouncement";

const ICONS: Record<Tone, ActionIconName> = {
  good: "checkmark-circle-outline",
  info: "information-circle-outline",
  neutral: "information-circle-outline",
  warning: "warning-outline",
  alarm: "alert-circle-outline",
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  /** Usually a button. */
  children?: ReactNode;
}

/** It never scrolls the page, so place it beside the control whose result it shows. */
export function Notice({ tone, title, message, children }: NoticeProps) {
  const { tint, text } = usePalette().tones[tone];
  const isAnnounced = tone !== "info" && tone !== "neutral";
  useAnnouncement(isAnnounced ? [title, message].join(" ") : null);
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View role={isAnnounced ? "alert" : undefined} style={styles.row}>
        <ActionIcon name={ICONS[tone]} color={text} />
        <Column gap={4} isFlexible>
          {title !== undefined && (
            <AppText variant="strongLabel" tone={tone}>
              {title}
            </AppText>
          )}
          {message.split("\n").map((line, index) => (
            <AppText key={index} variant="detail">
              {line}
            </AppText>
          ))}
        </Column>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12, padding: 12, borderRadius: 16 },
  row: { flexDirection: "row", gap: 10 },
});
