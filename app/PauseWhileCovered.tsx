import { useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { Provider, useStore } from "react-redux";
import { addTickListener, ClockContext } from "@/contexts/ClockContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";
import { createObservable } from "@/utils/async/observable";

type Subscribe = (listener: () => void) => () => void;

/**
 * Withholds store updates and clock ticks from a covered screen, which catches up as it is uncovered.
 * Its state and effects stay, and with them its connection and its leave guard.
 */
export function PauseWhileCovered({ children }: PropsWithChildren) {
  const store = useStore();
  const navigation = useAppNavigation();
  // On iOS, Back and the swipe gesture show a screen before it has the focus.
  const [isAppearing] = useState(() => createObservable(false));

  useEffect(() => {
    const endTransition = () => isAppearing.setValue(false);
    const unsubscribers = [
      navigation.addListener("transitionStart", ({ data }) =>
        isAppearing.setValue(!data.closing),
      ),
      navigation.addListener("transitionEnd", endTransition),
      navigation.addListener("focus", endTransition),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, isAppearing]);

  const sources = useMemo(() => {
    function gateSubscription(subscribe: Subscribe): Subscribe {
      return (listener) => {
        function notifyIfVisible(): void {
          if (navigation.isFocused() || isAppearing.getValue()) listener();
        }
        const removeSourceListener = subscribe(notifyIfVisible);
        const removeTransitionListener =
          isAppearing.addListener(notifyIfVisible);
        return () => {
          removeSourceListener();
          removeTransitionListener();
        };
      };
    }
    return {
      store: { ...store, subscribe: gateSubscription(store.subscribe) },
      addTickListener: gateSubscription(addTickListener),
    };
  }, [store, navigation, isAppearing]);

  return (
    <Provider store={sources.store}>
      <ClockContext value={sources.addTickListener}>{children}</ClockContext>
    </Provider>
  );
}
