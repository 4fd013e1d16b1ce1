import { Pressable } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useIsOnline } from "@/lib/use-is-online";

type SourceTileProps = { icon: IconName; label: string; onPress: () => void };

export function SourceTile({ icon, label, onPress }: SourceTileProps) {
  const isOnline = useIsOnline();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!isOnline}
      onPress={onPress}
      className={mergeClasses(
        "flex-1 items-center gap-2 rounded-2xl bg-card px-2 py-3 active:opacity-70",
        !isOnline && "opacity-50",
      )}
    >
      <IconDisc name={icon} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
