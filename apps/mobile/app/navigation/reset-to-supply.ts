import { CommonActions, type NavigationAction } from "@react-navigation/native";

/** Builds the action that ends a flow of several screens, leaving a supply over Home. */
export function resetToSupply(supplyId: string): NavigationAction {
  return CommonActions.reset({
    index: 1,
    routes: [{ name: "Main" }, { name: "Supply", params: { supplyId } }],
  });
}
