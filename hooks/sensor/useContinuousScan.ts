import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useFacade } from "@/contexts/FacadeContext";

/** Scans for as long as the screen is focused. */
export function useContinuousScan(isEnabled = true): void {
  const { scanner } = useFacade();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? scanner.startContinuousScan() : undefined),
      [scanner, isEnabled],
    ),
  );
}
