import { Icon } from "./icon";

/** Marks a card that opens another screen. */
export function Chevron() {
  return <Icon name="chevron-forward" color="muted-foreground" />;
}
