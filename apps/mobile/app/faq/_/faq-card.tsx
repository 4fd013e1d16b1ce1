import { Pressable, View } from "react-native";

import { ScreenLink } from "@/components/academy/screen-link";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

type FaqCardProps = {
  entry: Schemas["FaqAnswer"];
  isOpen: boolean;
  onToggle: () => void;
};

export function FaqCard({ entry, isOpen, onToggle }: FaqCardProps) {
  return (
    <Card className="gap-0 p-0">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={onToggle}
        className="p-4 active:opacity-70"
      >
        <ListItem
          title={entry.question}
          trailing={
            <Icon
              name={isOpen ? "chevron-up" : "chevron-down"}
              color="muted-foreground"
            />
          }
        />
      </Pressable>
      {isOpen && (
        <View className="-mt-1 gap-3 px-4 pb-4">
          <Text>{entry.answer}</Text>
          {entry.screen && <ScreenLink screen={entry.screen} />}
        </View>
      )}
    </Card>
  );
}
