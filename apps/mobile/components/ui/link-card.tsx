import { Card } from "./card";
import { Chevron } from "./chevron";
import type { IconName } from "./icon";
import { IconDisc } from "./icon-disc";
import { ListItem } from "./list-item";

type LinkCardProps = {
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
};

export function LinkCard({ icon, title, description, onPress }: LinkCardProps) {
  return (
    <Card onPress={onPress}>
      <ListItem
        leading={<IconDisc name={icon} />}
        title={title}
        description={description}
        trailing={<Chevron />}
      />
    </Card>
  );
}
