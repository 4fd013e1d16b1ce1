import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { useFormatter } from "@/lib/format";

type StationMarkerProps = {
  text: string;
  stationCount: number;
  isCheapest: boolean;
};

/** A price or a power. A cluster shows its best one, and its size in a badge. */
export function StationMarker({
  text,
  stationCount,
  isCheapest,
}: StationMarkerProps) {
  const formatter = useFormatter();
  return (
    // Android snapshots this view, so it must not be flattened and must contain the badge.
    <View collapsable={false} className="px-2 py-3.5">
      <View
        className={mergeClasses(
          "rounded-full border px-2 py-0.5",
          isCheapest ? "border-accent bg-accent" : "border-primary bg-card",
        )}
      >
        <Text
          variant="label"
          allowFontScaling={false}
          className={isCheapest ? "text-accent-foreground" : "text-foreground"}
        >
          {text}
        </Text>
      </View>
      {stationCount > 1 && (
        <View className="absolute top-0 right-0 min-w-[18px] items-center rounded-full bg-primary px-1">
          <Text
            variant="label"
            allowFontScaling={false}
            className="text-[11px] text-primary-foreground leading-[18px]"
          >
            {formatter.formatNumber(stationCount)}
          </Text>
        </View>
      )}
    </View>
  );
}
