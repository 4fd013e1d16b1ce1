import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

type MistakeCardProps = { mistake: Schemas["QuizMistake"] };

export function MistakeCard({ mistake }: MistakeCardProps) {
  const { t } = useTranslation();
  return (
    <Section title={mistake.question}>
      <View className="flex-row gap-2">
        <Icon name="close-circle" color="destructive" size={20} />
        <Text className="flex-1 text-muted-foreground">
          {t("academy.quiz.chosenOption", { option: mistake.chosen_option })}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Icon name="checkmark-circle" color="success" size={20} />
        <Text variant="strong" className="flex-1 text-success">
          {t("academy.quiz.correctOption", { option: mistake.correct_option })}
        </Text>
      </View>
      <Notice icon="bulb-outline" message={mistake.explanation} />
    </Section>
  );
}
