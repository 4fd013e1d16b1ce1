import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Progress } from "@/components/ui/progress";
import { Text } from "@/components/ui/text";
import { type Course, countCompletedLessons } from "@/lib/academy";
import { useFormatter } from "@/lib/format";

type CourseProgressProps = { course: Course; variant?: "plain" | "brand" };

export function CourseProgress({ course, variant }: CourseProgressProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const completedCount = countCompletedLessons(course);
  const result = course.best_result;
  const isBrand = variant === "brand";
  return (
    <View className="gap-1.5">
      {/* The quiz is the last step. */}
      <Progress
        label={t("academy.course.progress")}
        value={completedCount + (result?.is_passed ? 1 : 0)}
        max={course.lessons.length + 1}
        variant={variant}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          variant="caption"
          className={isBrand ? "text-brand-muted" : undefined}
        >
          {t("academy.course.lessonsRead", {
            completed: completedCount,
            count: course.lessons.length,
          })}
        </Text>
        {result?.is_passed && (
          <Text
            variant="label"
            className={isBrand ? "text-accent" : "text-success"}
          >
            {t("academy.course.passed", {
              score: formatter.formatPercent(result.score),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
