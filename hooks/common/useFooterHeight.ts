import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useSyncExternalStore } from "react";
import type { LayoutChangeEvent } from "react-native";
import { createObservable } from "@/utils/async/observable";
import { useAppNavigation } from "./useAppNavigation";

const focusedFooterHeight = createObservable(0);

/** Returns the height of the focused screen's footer, without the safe area. */
export function useFooterHeight(): number {
  const { addListener, getValue } = focusedFooterHeight;
  return useSyncExternalStore(addListener, getValue);
}

/** Returns the `onLayout` handler for a screen's footer. Measuring renders nothing in the screen. */
export function useFooterLayout(hasFooter: boolean) {
  const navigation = useAppNavigation();
  const heightRef = useRef(0);
  useFocusEffect(
    useCallback(
      () => focusedFooterHeight.setValue(hasFooter ? heightRef.current : 0),
      [hasFooter],
    ),
  );
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    heightRef.current = layout.height;
    if (navigation.isFocused()) focusedFooterHeight.setValue(layout.height);
  };
}
