import { useLayoutEffect } from "react";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import type { RootStackParams } from "@/types/common/navigation.types";

type ExportParams = RootStackParams["Export"];

/** A screen and its header share one navigation object. `setOptions` would render the navigator again. */
const paramsByNavigation = new WeakMap<object, ExportParams>();

/** Sets what the Export button in the screen's header opens. */
export function useExportParams(params: ExportParams): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    paramsByNavigation.set(navigation, params);
    return () => void paramsByNavigation.delete(navigation);
  }, [navigation, params]);
}

/** Returns a function that opens Export. `defaultParams` apply while the screen shows no chart. */
export function useOpenExport(defaultParams: ExportParams): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate(
      "Export",
      paramsByNavigation.get(navigation) ?? defaultParams,
    );
}
