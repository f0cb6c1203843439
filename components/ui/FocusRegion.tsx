import { use, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { AutoScrollContext } from "@/contexts/AutoScrollContext";

interface FocusRegionProps {
  children: ReactNode;
  gap: number;
}

/** Stays above the keyboard while a field inside it has focus. Of nested regions, the outermost applies. */
export function FocusRegion({ children, gap }: FocusRegionProps) {
  const autoScroll = use(AutoScrollContext);
  const viewRef = useRef<View>(null);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onFocus={() => autoScroll?.setFocusedView(viewRef.current)}
      onBlur={() => autoScroll?.setFocusedView(null)}
      style={{ gap }}
    >
      {children}
    </View>
  );
}
