import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ContinueButton } from "@/components/academy/continue-button";
import { CourseProgress } from "@/components/academy/course-progress";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { type Course, countCompletedLessons } from "@/lib/academy";

type NextCourseCardProps = { courses: Course[] };

export function NextCourseCard({ courses }: NextCourseCardProps) {
  const { t } = useTranslation();
  const pendingCourses = courses.filter(
    course => !course.best_result?.is_passed,
  );
  const startedCourse = pendingCourses.find(
    course => countCompletedLessons(course) > 0,
  );
  const course = startedCourse ?? pendingCourses[0];
  if (!course) return null;
  return (
    <Card variant="brand">
      <View className="gap-0.5">
        <Text variant="caption" className="text-brand-muted">
          {t(startedCourse ? "academy.resume" : "academy.suggestion")}
        </Text>
        <Text variant="heading" className="text-brand-foreground">
          {course.title}
        </Text>
      </View>
      {startedCourse ? (
        <CourseProgress course={course} variant="brand" />
      ) : (
        <Text className="text-brand-foreground">{course.summary}</Text>
      )}
      <ContinueButton course={course} />
    </Card>
  );
}
