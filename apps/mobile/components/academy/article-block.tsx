import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { StepList } from "@/components/ui/step-list";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

import { PeriodTimetable } from "./period-timetable";

type ArticleBlockProps = { block: Schemas["ArticleBlock"] };

export function ArticleBlock({ block: { kind, lines } }: ArticleBlockProps) {
  switch (kind) {
    case "paragraph":
      return lines.map(line => <Text key={line}>{line}</Text>);
    case "heading":
      return (
        <Text variant="value" role="heading" className="pt-2">
          {lines.join("\n")}
        </Text>
      );
    case "bullets":
      return lines.map(line => (
        <View key={line} className="flex-row gap-3 pl-1">
          <View className="mt-2 h-1.5 w-1.5 rounded-full bg-primary" />
          <Text className="flex-1">{line}</Text>
        </View>
      ));
    case "steps":
      return <StepList steps={lines} />;
    case "tip":
      return <Notice icon="bulb-outline" message={lines.join("\n")} />;
    case "example":
      return (
        <View className="rounded-xl bg-background p-3">
          <Text variant="strong" className="text-center text-primary">
            {lines.join("\n")}
          </Text>
        </View>
      );
    case "periods":
      return <PeriodTimetable caption={lines.join("\n")} />;
  }
}
