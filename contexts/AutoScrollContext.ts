import { createContext } from "react";
import type { View } from "react-native";

export interface AutoScroll {
  /** Scrolls as little as shows `view`. Does nothing while the screen is opening. */
  scrollIntoView(view: View | null): void;
  /** Sets the view to scroll to when the keyboard opens. */
  setFocusedView(view: View | null): void;
}

/** Null outside an `AutoScrollView`. */
export const AutoScrollContext = createContext<AutoScroll | null>(null);
