import { createContext, type ComponentType, type ReactNode } from "react";
import ContentLoader from "react-content-loader/native";

export interface ContentLoaderProps {
  width: string;
  height: number;
  backgroundColor: string;
  foregroundColor: string;
  children: ReactNode;
}

/** The library has one build for each platform. An entry point can provide another. */
export const ContentLoaderContext =
  createContext<ComponentType<ContentLoaderProps>>(ContentLoader);
