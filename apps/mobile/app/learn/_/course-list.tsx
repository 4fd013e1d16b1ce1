import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CourseProgress } from "@/components/academy/course-progress";
import { Card } from "@/components/ui/card";
import { Chevron } from "@/components/ui/chevron";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { SectionHeading } from "@/components/ui/section-heading";
import type { Course } from "@/lib/academy";

type CourseListProps = { courses: Course[] };

export function CourseList({ courses }: CourseListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (courses.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("academy.courses")} />
      {courses.map(course => (
        <Card
          key={course.id}
          onPress={() => navigation.navigate("Course", { courseId: course.id })}
        >
          <ListItem
            leading={<IconDisc name={course.icon} />}
            title={course.title}
            description={course.summary}
            trailing={<Chevron />}
          />
          <CourseProgress course={course} />
        </Card>
      ))}
    </>
  );
}
