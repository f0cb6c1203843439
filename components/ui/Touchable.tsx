import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from "react-native";
import { DOUBLE_TAP } from "@/constants/layout";

interface Tap {
  timeMs: number;
  x: number;
  y: number;
}

// Shared by all controls, because the first tap can put another control under the finger.
let previousTap: Tap | null = null;

function isSecondTap({ timeMs, x, y }: Tap): boolean {
  return (
    previousTap !== null &&
    timeMs - previousTap.timeMs < DOUBLE_TAP.maxIntervalMs &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP.maxDistance
  );
}

interface TouchableProps extends PressableProps {
  onPress(): void;
  /** For a control that is meant to be tapped in quick succession. */
  isRepeatable?: boolean;
}

/** A `Pressable` that ignores the second tap of a double tap. */
export function Touchable({
  onPress,
  isRepeatable,
  ...pressableProps
}: TouchableProps) {
  function handlePress({ timeStamp, nativeEvent }: GestureResponderEvent) {
    const tap = {
      timeMs: timeStamp,
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
    };
    if (isSecondTap(tap)) return;
    previousTap = isRepeatable ? null : tap;
    onPress();
  }

  return <Pressable {...pressableProps} onPress={handlePress} />;
}
