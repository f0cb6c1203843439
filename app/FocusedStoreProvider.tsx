import { useMemo, type ReactNode } from "react";
import { Provider, useStore } from "react-redux";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";

interface FocusedStoreProviderProps {
  children: ReactNode;
}

/** Holds back store updates while the screen is covered, and delivers them when it is focused again. */
export function FocusedStoreProvider({ children }: FocusedStoreProviderProps) {
  const store = useStore();
  const navigation = useAppNavigation();
  const focusedStore = useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void) {
        const removeFocusListener = navigation.addListener("focus", listener);
        const removeStoreListener = store.subscribe(() => {
          if (navigation.isFocused()) listener();
        });
        return () => {
          removeFocusListener();
          removeStoreListener();
        };
      },
    }),
    [store, navigation],
  );
  return <Provider store={focusedStore}>{children}</Provider>;
}
