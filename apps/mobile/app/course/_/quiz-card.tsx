import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/ui/link-card";
import type { Course } from "@/lib/academy";
import { useFormatter } from "@/lib/format";

type QuizCardProps = { course: Course };

export function QuizCard({ course }: QuizCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const passingScore = formatter.formatPercent(course.passing_score);
  const description = course.best_result
    ? t("academy.quiz.bestScore", {
        score: formatter.formatPercent(course.best_result.score),
        passingScore,
      })
    : t("academy.quiz.teaser", { count: course.question_count, passingScore });
  return (
    <LinkCard
      icon="ribbon"
      title={t("academy.quiz.label")}
      description={description}
      onPress={() => navigation.navigate("Quiz", { courseId: course.id })}
    />
  );
}
