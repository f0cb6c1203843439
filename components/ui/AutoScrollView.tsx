import {
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  AutoScrollContext,
  type AutoScroll,
} from "@/contexts/AutoScrollContext";

const EDGE_MARGIN = 8;

interface AutoScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** A scroll view that brings the focused `FocusRegion`, and each new `StatusRegion`, into view. */
export function AutoScrollView({
  children,
  contentStyle,
  ref,
}: AutoScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  const autoScroll = useMemo((): AutoScroll => {
    function scrollToRange(top: number, bottom: number): void {
      const viewport = viewportRef.current;
      const offsetShowingTop = Math.min(viewport.top, top - EDGE_MARGIN);
      const offsetShowingBottom = bottom + EDGE_MARGIN - viewport.height;
      // A range taller than the viewport shows its top.
      scrollRef.current?.scrollTo({
        y: Math.min(top, Math.max(0, offsetShowingTop, offsetShowingBottom)),
      });
    }

    function scrollToView(view: View | null): void {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        scrollToRange(y, y + height),
      );
    }

    return {
      scrollIntoView(view) {
        // The native scroll view gets its new content size a frame after the commit.
        if (viewportRef.current.height > 0)
          requestAnimationFrame(() => scrollToView(view));
      },
      setFocusedView(view) {
        focusedViewRef.current = view;
      },
    };
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    autoScroll.scrollIntoView(focusedViewRef.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <AutoScrollContext value={autoScroll}>{children}</AutoScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
