import { createContext, createRef } from "react";
import type { View } from "react-native";

/** The view that the enclosing `AutoScrollView` scrolls to when the keyboard opens. */
export const FocusedViewContext = createContext(createRef<View>());
