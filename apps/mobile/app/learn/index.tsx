import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { IconButton } from "@/components/ui/icon-button";
import { useCoursesQuery, useGuidesQuery } from "@/lib/academy";

import { CourseList } from "./_/course-list";
import { GuideCarousel } from "./_/guide-carousel";
import { HelpSection } from "./_/help-section";
import { NextCourseCard } from "./_/next-course-card";

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coursesQuery = useCoursesQuery();
  const guidesQuery = useGuidesQuery();
  return (
    <Screen
      isMainTab
      title={t("academy.tab")}
      action={
        <IconButton
          icon="search"
          label={t("support.faq.search")}
          onPress={() => navigation.navigate("Faq")}
        />
      }
    >
      <ScrollContent isRefreshable>
        {/* One loading or error state stands for both queries. */}
        <QueryState<unknown>
          isInline
          query={guidesQuery.data ? coursesQuery : guidesQuery}
        >
          {() => (
            <>
              <NextCourseCard courses={coursesQuery.data ?? []} />
              <GuideCarousel guides={guidesQuery.data ?? []} />
              <CourseList courses={coursesQuery.data ?? []} />
            </>
          )}
        </QueryState>
        <HelpSection />
      </ScrollContent>
    </Screen>
  );
}
