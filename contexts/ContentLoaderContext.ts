import {
  createContext,
  createElement,
  type ComponentType,
  type ReactNode,
} from "react";
import ContentLoader from "react-content-loader/native";

export interface ContentLoaderProps {
  width: string;
  height: number;
  backgroundColor: string;
  foregroundColor: string;
  children: ReactNode;
}

/** Refers to the library only when it renders, so that start-up loads no SVG code. */
function NativeContentLoader(props: ContentLoaderProps) {
  return createElement(ContentLoader, props);
}

/** The library has one build for each platform. An entry point can provide another. */
export const ContentLoaderContext =
  createContext<ComponentType<ContentLoaderProps>>(NativeContentLoader);
