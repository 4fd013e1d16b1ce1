import { Card } from "./card";
import { Icon } from "./icon";
import { ListItem } from "./list-item";

type WarningLinkProps = {
  title: string;
  description?: string;
  onPress: () => void;
};

/** A warning that opens the screen where the user resolves it. */
export function WarningLink({ title, description, onPress }: WarningLinkProps) {
  return (
    <Card className="bg-warning-surface" onPress={onPress}>
      <ListItem
        leading={<Icon name="alert-circle-outline" color="warning" />}
        title={title}
        description={description}
        trailing={<Icon name="chevron-forward" color="warning" />}
      />
    </Card>
  );
}
