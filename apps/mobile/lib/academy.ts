import type { UseQueryResult } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/types";
import { useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";

export type Course = Schemas["CourseDetail"];
export type Guide = Schemas["GuideDetail"];
export type Lesson = Schemas["LessonDetail"];

// Both lists carry the full texts, so every article opens offline.
export function useCoursesQuery(): UseQueryResult<Course[], unknown> {
  const locale = useLanguage();
  return useApi().useQuery("get", "/courses", {
    params: { query: { locale } },
  });
}

export function useGuidesQuery(): UseQueryResult<Guide[], unknown> {
  const locale = useLanguage();
  return useApi().useQuery("get", "/guides", { params: { query: { locale } } });
}

export function countCompletedLessons(course: Course): number {
  return course.lessons.filter(lesson => lesson.is_completed).length;
}
