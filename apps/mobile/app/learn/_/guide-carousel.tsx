import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon-disc";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import type { Guide } from "@/lib/academy";

type GuideCarouselProps = { guides: Guide[] };

export function GuideCarousel({ guides }: GuideCarouselProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (guides.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("academy.guides")} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 grow-0"
        contentContainerClassName="gap-3 px-4"
      >
        {guides.map(guide => (
          <Card
            key={guide.id}
            className="w-52"
            onPress={() => navigation.navigate("Guide", { guideId: guide.id })}
          >
            <IconDisc name={guide.icon} />
            <View className="gap-0.5">
              <Text variant="strong">{guide.title}</Text>
              <Text variant="caption">{guide.summary}</Text>
            </View>
          </Card>
        ))}
      </ScrollView>
    </>
  );
}
