import ContentLoader from "react-content-loader";
import type { ContentLoaderProps } from "@/contexts/ContentLoaderContext";

/** The native build passes `collapsable` to a DOM element, which React logs as an error. */
export function BrowserContentLoader(props: ContentLoaderProps) {
  return <ContentLoader {...props} title="" aria-hidden />;
}
