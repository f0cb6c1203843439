import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useCore } from "@/contexts/CoreContext";

/** Scans for as long as the screen is focused. */
export function useContinuousScan(isEnabled = true): void {
  const { scanner } = useCore();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? scanner.startContinuousScan() : undefined),
      [scanner, isEnabled],
    ),
  );
}
