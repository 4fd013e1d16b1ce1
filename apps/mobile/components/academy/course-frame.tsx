import type { ReactNode } from "react";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { type Course, useCoursesQuery } from "@/lib/academy";

import { ContentMissing } from "./content-missing";

type CourseFrameProps = {
  courseId: string;
  /** Names the part of the course that the screen shows. */
  label: string;
  children: (course: Course) => ReactNode;
};

/** The frame of a screen that belongs to a course. */
export function CourseFrame({ courseId, label, children }: CourseFrameProps) {
  const coursesQuery = useCoursesQuery();
  const course = coursesQuery.data?.find(({ id }) => id === courseId);
  return (
    <Screen title={course?.title ?? label} subtitle={course && label}>
      <QueryState query={coursesQuery}>
        {() => (course ? children(course) : <ContentMissing />)}
      </QueryState>
    </Screen>
  );
}
