import { createContext, type ComponentType } from "react";
import type { DateInputProps } from "@/types/platform/dateInput.types";

/** The platform's date picker, which the entry point provides. */
export const DateInputContext = createContext<ComponentType<DateInputProps>>(
  () => null,
);
