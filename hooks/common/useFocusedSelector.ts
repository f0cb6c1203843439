import { useIsFocused } from "@react-navigation/native";
import { useAppSelector, type RootState } from "@/store/appStore";

/** Like `useAppSelector`, but keeps its last value while the screen is covered. */
export function useFocusedSelector<Value>(
  selectValue: (state: RootState) => Value,
  isEqual: (first: Value, second: Value) => boolean = Object.is,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selectValue,
    (first, second) => !isFocused || isEqual(first, second),
  );
}
