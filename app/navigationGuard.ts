import type {
  NavigationAction,
  NavigationState,
  Router,
} from "@react-navigation/native";

function isFromInactiveScreen(
  { source, target, type }: NavigationAction,
  { routes, index }: NavigationState,
): boolean {
  // The native stack sets `target` when it reports a screen that the system has already removed.
  if (source === undefined || target !== undefined) return false;
  return type !== "SET_PARAMS" && source !== routes[index].key;
}

/** Lets only the top screen navigate, so that a second tap or a late callback opens and closes nothing. */
export function guardRouter<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      isFromInactiveScreen(action, state)
        ? state
        : router.getStateForAction(state, action, options),
  };
}
