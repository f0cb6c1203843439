import { createContext } from "react";

/** The title that the screen's header shows. */
export const HeaderTitleContext = createContext<string | undefined>(undefined);
