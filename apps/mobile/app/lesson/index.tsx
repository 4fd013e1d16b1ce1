import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Article } from "@/components/academy/article";
import { ContentMissing } from "@/components/academy/content-missing";
import { CourseFrame } from "@/components/academy/course-frame";
import { CourseProgress } from "@/components/academy/course-progress";
import { ScrollContent } from "@/components/screen/scroll-content";

import { NextStep } from "./_/next-step";

export function LessonScreen({ navigation, route }: ScreenProps<"Lesson">) {
  const { t } = useTranslation();
  const { courseId, lessonId } = route.params;
  return (
    <CourseFrame courseId={courseId} label={t("academy.lesson.label")}>
      {course => {
        const lesson = course.lessons.find(({ id }) => id === lessonId);
        if (!lesson) return <ContentMissing />;
        const nextLesson = course.lessons[course.lessons.indexOf(lesson) + 1];
        return (
          <ScrollContent>
            <CourseProgress course={course} />
            <Article article={lesson} />
            <NextStep
              lesson={lesson}
              label={t(
                nextLesson ? "academy.lesson.next" : "academy.quiz.start",
              )}
              onContinue={() =>
                nextLesson
                  ? navigation.replace("Lesson", {
                      courseId,
                      lessonId: nextLesson.id,
                    })
                  : navigation.replace("Quiz", { courseId })
              }
            />
          </ScrollContent>
        );
      }}
    </CourseFrame>
  );
}
