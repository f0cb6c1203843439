import { useHeaderHeight } from "@react-navigation/elements";
import { memo, type ReactNode, type Ref } from "react";
import {
  FlatList,
  KeyboardAvoidingView,
  type ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AutoScrollView } from "@/components/ui/AutoScrollView";
import { ErrorText } from "@/components/ui/ErrorText";
import { MAX_CONTENT_WIDTH, PAGE_PADDING } from "@/constants/layout";
import { useLocalization } from "@/contexts/LocalizationContext";
import { createStyleHook } from "@/contexts/PaletteContext";
import { useFooterLayout } from "@/hooks/common/useFooterHeight";
import type { ErrorInfo } from "@/types/common/error.types";
import { describeError } from "@/utils/format/errorText";

interface ScreenFrameProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Why the footer's action failed. It is shown in the footer, which is always in view. */
  footerError?: ErrorInfo | null;
  /** False, for a screen without a text field, saves a commit on opening. */
  avoidsKeyboard?: boolean;
}

function ScreenFrame({
  children,
  header,
  footer,
  footerError,
  avoidsKeyboard,
}: ScreenFrameProps) {
  const localization = useLocalization();
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const handleFooterLayout = useFooterLayout(Boolean(footer));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={useHeaderHeight()}
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      {header && (
        <View style={styles.header}>
          <View style={[styles.column, styles.headerContent]}>{header}</View>
        </View>
      )}
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View
            style={[styles.column, styles.footerContent]}
            onLayout={handleFooterLayout}
          >
            {footerError && (
              <ErrorText
                message={describeError(footerError, localization)}
                isInFooter
              />
            )}
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function useContentStyle(hasFooter: boolean) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return [
    styles.column,
    styles.content,
    { paddingBottom: PAGE_PADDING + (hasFooter ? 0 : bottom) },
  ];
}

interface ScrollScreenProps extends ScreenFrameProps {
  scrollRef?: Ref<ScrollView>;
}

export function ScrollScreen({
  children,
  scrollRef,
  ...frameProps
}: ScrollScreenProps) {
  const styles = useStyles();
  const contentStyle = useContentStyle(Boolean(frameProps.footer));
  return (
    <ScreenFrame {...frameProps}>
      <AutoScrollView
        contentStyle={[contentStyle, styles.spaced]}
        ref={scrollRef}
      >
        {children}
      </AutoScrollView>
    </ScreenFrame>
  );
}

/** With `gap` in its place, FlatList mounts every row whenever its window ends between two cells. */
const ItemSeparator = memo(
  function ItemSeparator() {
    return <View style={useStyles().separator} />;
  },
  // It uses none of the props that FlatList passes.
  () => true,
);

type ListScreenProps<Item> = FlatListProps<Item> &
  Partial<Omit<ScreenFrameProps, "avoidsKeyboard">>;

/** `children` are the screen's dialogs, which stand outside the list. */
export function ListScreen<Item>({
  children,
  header,
  footer,
  footerError,
  ...listProps
}: ListScreenProps<Item>) {
  const styles = useStyles();
  const contentStyle = useContentStyle(Boolean(footer));
  return (
    <ScreenFrame header={header} footer={footer} footerError={footerError}>
      <FlatList
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponentStyle={styles.separator}
        {...listProps}
      />
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.page },
    column: {
      width: "100%",
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: "center",
      paddingHorizontal: PAGE_PADDING,
    },
    content: { flexGrow: 1, paddingTop: PAGE_PADDING },
    spaced: { gap: PAGE_PADDING },
    separator: { paddingBottom: PAGE_PADDING },
    header: {
      backgroundColor: palette.cardFill,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: palette.separator,
    },
    headerContent: { paddingTop: 4 },
    footer: {
      backgroundColor: palette.cardFill,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: palette.separator,
    },
    footerContent: { gap: 8, paddingVertical: 12 },
  }),
);
