import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { type Course, countCompletedLessons } from "@/lib/academy";

type ContinueButtonProps = { course: Course };

/** Opens a course's next step: the first unread lesson, the quiz or the certificate. */
export function ContinueButton({ course }: ContinueButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courseId = course.id;
  const lesson = course.lessons.find(({ is_completed }) => !is_completed);

  function getNextStep(): { label: string; onPress: () => void } {
    if (course.best_result?.is_passed) {
      return {
        label: t("academy.certificate.open"),
        onPress: () => navigation.navigate("Certificate", { courseId }),
      };
    }
    if (!lesson) {
      return {
        label: t("academy.quiz.start"),
        onPress: () => navigation.navigate("Quiz", { courseId }),
      };
    }
    const isStarted = countCompletedLessons(course) > 0;
    return {
      label: t(isStarted ? "academy.course.continue" : "academy.course.start"),
      onPress: () =>
        navigation.navigate("Lesson", { courseId, lessonId: lesson.id }),
    };
  }

  return <Button variant="accent" {...getNextStep()} />;
}
