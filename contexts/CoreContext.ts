import { createContext, use } from "react";
import type { AppCore } from "@/service/appCore";

export const CoreContext = createContext<AppCore | null>(null);

export function useCore(): AppCore {
  const core = use(CoreContext);
  if (!core) throw new Error("useCore was called outside CoreContext");
  return core;
}
