import { useImperativeHandle, useRef, type Ref } from "react";
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { FocusedViewContext } from "@/contexts/FocusedViewContext";

const EDGE_MARGIN = 8;

interface AutoScrollViewProps extends ScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** A scroll view that keeps the focused `FocusRegion` in view when the keyboard shrinks it. */
export function AutoScrollView({
  children,
  contentStyle,
  ref,
  onLayout,
  onScroll,
  ...scrollProps
}: AutoScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  function scrollToRange(top: number, bottom: number): void {
    const viewport = viewportRef.current;
    const offsetShowingTop = Math.min(viewport.top, top - EDGE_MARGIN);
    const offsetShowingBottom = bottom + EDGE_MARGIN - viewport.height;
    // A range taller than the viewport shows its top.
    scrollRef.current?.scrollTo({
      y: Math.min(top, Math.max(0, offsetShowingTop, offsetShowingBottom)),
    });
  }

  function scrollToFocusedView(): void {
    if (!contentRef.current) return;
    focusedViewRef.current?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => scrollToRange(y, y + height),
    );
  }

  function handleLayout(event: LayoutChangeEvent): void {
    onLayout?.(event);
    viewportRef.current.height = event.nativeEvent.layout.height;
    // The native scroll view gets its new size a frame after the commit.
    if (focusedViewRef.current) requestAnimationFrame(scrollToFocusedView);
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={(event) => {
        onScroll?.(event);
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedViewContext value={focusedViewRef}>
          {children}
        </FocusedViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
