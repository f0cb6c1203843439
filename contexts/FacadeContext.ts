import { createContext, use } from "react";
import type { Facade } from "@/service/facade";

export const FacadeContext = createContext<Facade | null>(null);

export function useFacade(): Facade {
  const facade = use(FacadeContext);
  if (!facade) throw new Error("useFacade was called outside FacadeContext");
  return facade;
}
