import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ActionIcon } from "@/components/ui/Icon";
import {
  CONTROL_RADIUS,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
} from "@/constants/layout";
import { MAX_HEADER_FONT_SCALE } from "@/constants/typography";
import { useLocalization } from "@/contexts/LocalizationContext";
import { usePalette } from "@/contexts/PaletteContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { useCurrentMinute } from "@/hooks/common/useCurrentMinute";
import { useAppSelector } from "@/store/appStore";
import { selectAttention } from "@/store/roundSelectors";
import { getIssueTone } from "./entryAppearance";

/** Opens the round of the site with the most urgent issue. Renders nothing when all is well. */
export const AttentionLine = memo(function AttentionLine() {
  const { t } = useLocalization();
  const { tones } = usePalette();
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const items = useAppSelector((state) =>
    selectAttention(state, undefined, now),
  );
  if (items.length === 0) return null;

  const [{ alert: mainAlert, site }] = items;
  const tone = getIssueTone(mainAlert);
  const { text: color, tint } = tones[tone];
  const label = items
    .map(({ alert, count }) => t(`attention.${alert}`, { count }))
    .join(" · ");
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate("Round", { site })}
      style={({ pressed }) => [
        styles.line,
        { backgroundColor: tint },
        pressed && styles.pressed,
      ]}
    >
      <ActionIcon name="alert-circle-outline" color={color} />
      <AppText
        variant="strongLabel"
        tone={tone}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <ActionIcon name="chevron-forward" color={color} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: CONTROL_RADIUS,
  },
  label: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
