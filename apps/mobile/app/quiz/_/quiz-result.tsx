import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MainFigure } from "@/components/ui/main-figure";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import type { Course } from "@/lib/academy";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

import { MistakeCard } from "./mistake-card";

type QuizResultProps = {
  course: Course;
  result: Schemas["QuizResult"];
  onRetry: () => void;
};

export function QuizResult({ course, result, onRetry }: QuizResultProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const hasMistakes = result.mistakes.length > 0;
  return (
    <ScrollContent>
      <Card variant="brand">
        <MainFigure
          label={t("academy.quiz.correctCount", {
            correct: result.correct_count,
            total: result.question_count,
          })}
          value={formatter.formatPercent(result.score)}
        />
        <Text className="text-brand-foreground">
          {result.is_passed
            ? t("academy.quiz.passed")
            : t("academy.quiz.failed", {
                passingScore: formatter.formatPercent(course.passing_score),
              })}
        </Text>
        {result.is_passed && (
          <Button
            variant="accent"
            label={t("academy.certificate.open")}
            onPress={() =>
              navigation.navigate("Certificate", { courseId: course.id })
            }
          />
        )}
      </Card>
      {hasMistakes && (
        <>
          <SectionHeading title={t("academy.quiz.review")} />
          {result.mistakes.map(mistake => (
            <MistakeCard key={mistake.question_id} mistake={mistake} />
          ))}
          <Button
            variant={result.is_passed ? "outline" : "primary"}
            icon="refresh"
            label={t("academy.quiz.retry")}
            onPress={onRetry}
          />
        </>
      )}
    </ScrollContent>
  );
}
