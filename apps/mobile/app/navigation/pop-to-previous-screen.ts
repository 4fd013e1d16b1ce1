import {
  type NavigationAction,
  type NavigationState,
  StackActions,
} from "@react-navigation/native";

/** Builds the action that closes a saved form. Unlike `goBack`, DiscardGuard lets it through. */
export function popToPreviousScreen({
  routes,
  index,
}: NavigationState): NavigationAction {
  return StackActions.popTo(routes[index - 1]?.name ?? "Main", undefined, {
    merge: true,
  });
}
