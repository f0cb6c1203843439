import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH } from "@/constants/layout";

const WINDOW_POINTS_PER_COLUMN = 2;

export function useColumnCount(): number {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  return Math.ceil(width / WINDOW_POINTS_PER_COLUMN);
}
