import { createContext, use } from "react";
import type { PlatformFacade } from "@/service/facade/platform.facade";

export const PlatformContext = createContext<PlatformFacade | null>(null);

export function usePlatform(): PlatformFacade {
  const platform = use(PlatformContext);
  if (!platform)
    throw new Error("usePlatform was called outside PlatformContext");
  return platform;
}
