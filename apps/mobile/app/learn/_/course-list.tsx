import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CourseProgress } from "@/components/academy/course-progress";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";
import type { Course } from "@/lib/academy";

type CourseListProps = { courses: Course[] };

export function CourseList({ courses }: CourseListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (courses.length === 0) return null;
  return (
    <>
      <Text variant="heading" role="heading" className="pt-1">
        {t("academy.courses")}
      </Text>
      {courses.map(course => (
        <Card
          key={course.id}
          onPress={() => navigation.navigate("Course", { courseId: course.id })}
        >
          <ListItem
            leading={<IconDisc name={course.icon} />}
            title={course.title}
            description={course.summary}
            trailing={<Icon name="chevron-forward" color="muted-foreground" />}
          />
          <CourseProgress course={course} />
        </Card>
      ))}
    </>
  );
}
