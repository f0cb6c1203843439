import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { MAX_HEADER_FONT_SCALE } from "@/constants/typography";
import { createStyleHook } from "@/contexts/PaletteContext";

/** Replaces the native header, which truncates a long title. */
export function ScreenHeader({
  back,
  navigation,
  options: { title, headerRight },
}: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const canGoBack = back !== undefined;
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.bar}>
        {canGoBack && (
          <IconButton
            icon="chevron-back-outline"
            label={t("common.back")}
            onPress={navigation.goBack}
          />
        )}
        <Heading
          level={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          isCentered={canGoBack}
          style={[styles.title, !canGoBack && styles.leadingTitle]}
        >
          {title}
        </Heading>
        <View style={styles.actions}>{headerRight?.({ canGoBack })}</View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    header: { backgroundColor: palette.cardFill },
    bar: {
      flexDirection: "row",
      alignItems: "center",
      minHeight: 56,
      padding: 4,
    },
    title: { flex: 1 },
    leadingTitle: { marginLeft: 12 },
    actions: { minWidth: MIN_TOUCH_SIZE },
  }),
);
