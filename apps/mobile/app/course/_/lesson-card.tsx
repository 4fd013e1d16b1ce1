import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Chevron } from "@/components/ui/chevron";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import type { Lesson } from "@/lib/academy";
import { mergeClasses } from "@/lib/class-names";

type LessonCardProps = { lesson: Lesson; number: number; onPress: () => void };

export function LessonCard({ lesson, number, onPress }: LessonCardProps) {
  const { t } = useTranslation();
  const { title, summary, is_completed } = lesson;
  return (
    <Card
      aria-label={is_completed ? t("academy.lesson.read", { title }) : title}
      onPress={onPress}
    >
      <ListItem
        leading={
          <View
            className={mergeClasses(
              "h-11 w-11 items-center justify-center rounded-full",
              is_completed ? "bg-success-surface" : "bg-secondary",
            )}
          >
            {is_completed ? (
              <Icon name="checkmark" color="success" />
            ) : (
              <Text variant="value" className="text-primary">
                {number}
              </Text>
            )}
          </View>
        }
        title={title}
        description={summary}
        trailing={<Chevron />}
      />
    </Card>
  );
}
