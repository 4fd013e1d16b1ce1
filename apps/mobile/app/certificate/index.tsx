import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { CourseFrame } from "@/components/academy/course-frame";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Skeleton } from "@/components/ui/skeleton";

import { CertificateForm } from "./_/certificate-form";

export function CertificateScreen({ route }: ScreenProps<"Certificate">) {
  const { t } = useTranslation();
  return (
    <CourseFrame
      courseId={route.params.courseId}
      label={t("academy.certificate.label")}
    >
      {course => (
        <ScrollContent isRefreshable>
          {/* Right after the quiz, the cached course lacks the result until it is refetched. */}
          {course.best_result?.is_passed ? (
            <CertificateForm course={course} result={course.best_result} />
          ) : (
            <Skeleton />
          )}
        </ScrollContent>
      )}
    </CourseFrame>
  );
}
