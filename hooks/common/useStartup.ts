import { useEffect, useMemo, useSyncExternalStore } from "react";
import { createPlatformFacade } from "@/service/facade/platform.facade";
import type { Services } from "@/types/platform/services.types";

/** Runs the services for as long as the component is mounted. */
export function useStartup(services: Services) {
  const platform = useMemo(() => createPlatformFacade(services), [services]);
  const { diagnostics, launcher } = platform;

  useEffect(() => diagnostics.startLogging(), [diagnostics]);
  useEffect(() => {
    void launcher.startApp();
    return () => void launcher.stopApp();
  }, [launcher]);

  const { addListener, getValue } = launcher.state;
  return { platform, launch: useSyncExternalStore(addListener, getValue) };
}
