import { use, useLayoutEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { AutoScrollContext } from "@/contexts/AutoScrollContext";

interface StatusRegionProps {
  children: ReactNode;
}

/** Scrolls into view when it appears on a screen that is already open. */
export function StatusRegion({ children }: StatusRegionProps) {
  const autoScroll = use(AutoScrollContext);
  const viewRef = useRef<View>(null);
  useLayoutEffect(
    () => autoScroll?.scrollIntoView(viewRef.current),
    [autoScroll],
  );
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
