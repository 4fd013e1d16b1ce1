import { View } from "react-native";

import { Icon, type IconName } from "./icon";

type IconDiscProps = { name: IconName };

export function IconDisc({ name }: IconDiscProps) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full bg-secondary">
      <Icon name={name} />
    </View>
  );
}
