import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { AppText } from "@/components/ui/AppText";
import { ActionIcon, type ActionIconName } from "@/components/ui/Icon";
import { PAGE_PADDING } from "@/constants/layout";
import { MAX_FOOTER_ERROR_FONT_SCALE } from "@/constants/typography";
import { createStyleHook, usePalette } from "@/contexts/PaletteContext";
import { useFooterHeight } from "@/hooks/common/useFooterHeight";

interface ToastBodyProps {
  icon: ActionIconName;
  message: string | undefined;
}

function ToastBody({ icon, message }: ToastBodyProps) {
  const styles = useStyles();
  const { cardFill } = usePalette();
  // The library reads `bottomOffset` once, but the footer can change while a toast shows.
  const marginBottom = useFooterHeight();
  return (
    <View role="alert" style={[styles.toast, { marginBottom }]}>
      <ActionIcon name={icon} color={cardFill} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FOOTER_ERROR_FONT_SCALE}
        style={{ color: cardFill }}
      >
        {message}
      </AppText>
    </View>
  );
}

// A hidden toast is unmounted, so that screen readers cannot reach it off screen.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && <ToastBody icon="checkmark-circle" message={text1} />,
  error: ({ text1, isVisible }) =>
    isVisible && <ToastBody icon="alert-circle" message={text1} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + PAGE_PADDING}
      swipeable={false}
    />
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      marginHorizontal: PAGE_PADDING,
      paddingHorizontal: 18,
      paddingVertical: 12,
      borderRadius: 24,
      backgroundColor: palette.bodyText,
      pointerEvents: "none",
    },
  }),
);
