import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { ContinueButton } from "@/components/academy/continue-button";
import { CourseFrame } from "@/components/academy/course-frame";
import { CourseProgress } from "@/components/academy/course-progress";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

import { LessonCard } from "./_/lesson-card";
import { QuizCard } from "./_/quiz-card";

export function CourseScreen({ navigation, route }: ScreenProps<"Course">) {
  const { t } = useTranslation();
  const { courseId } = route.params;
  return (
    <CourseFrame courseId={courseId} label={t("academy.course.label")}>
      {course => (
        <ScrollContent isRefreshable>
          <Card variant="brand">
            <Text variant="value" className="text-brand-foreground">
              {course.summary}
            </Text>
            <CourseProgress course={course} variant="brand" />
            <ContinueButton course={course} />
          </Card>
          {course.lessons.map((lesson, index) => (
            <LessonCard
              key={lesson.id}
              lesson={lesson}
              number={index + 1}
              onPress={() =>
                navigation.navigate("Lesson", { courseId, lessonId: lesson.id })
              }
            />
          ))}
          <QuizCard course={course} />
        </ScrollContent>
      )}
    </CourseFrame>
  );
}
