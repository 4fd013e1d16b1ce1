import { Pressable } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";

type FilledName<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

/** An icon that has an outline variant for the unselected state. */
export type TabIconName = FilledName<IconName>;

type TabItemProps = {
  icon: TabIconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

export function TabItem({ icon, label, isSelected, onPress }: TabItemProps) {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={mergeClasses(
        "h-12 flex-row items-center justify-center gap-1.5 rounded-full active:opacity-70",
        isSelected
          ? "bg-brand-foreground px-3"
          : "w-[52px] min-w-11 shrink bg-transparent",
      )}
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        color={isSelected ? "brand" : "brand-foreground"}
      />
      {isSelected && (
        <Text
          variant="label"
          className="text-brand"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
