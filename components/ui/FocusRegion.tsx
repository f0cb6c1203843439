import { use, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { FocusedViewContext } from "@/contexts/FocusedViewContext";

interface FocusRegionProps {
  children: ReactNode;
  gap: number;
}

/** Stays above the keyboard while a field inside it has focus. Of nested regions, the outermost applies. */
export function FocusRegion({ children, gap }: FocusRegionProps) {
  const focusedViewRef = use(FocusedViewContext);
  const viewRef = useRef<View>(null);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onFocus={() => {
        focusedViewRef.current = viewRef.current;
      }}
      onBlur={() => {
        focusedViewRef.current = null;
      }}
      style={{ gap }}
    >
      {children}
    </View>
  );
}
