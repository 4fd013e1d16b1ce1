import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { CourseFrame } from "@/components/academy/course-frame";
import { QueryState } from "@/components/query-state";
import { useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";

import { QuestionPager } from "./_/question-pager";
import { QuizResult } from "./_/quiz-result";
import { useQuizDraft } from "./_/use-quiz-draft";

export function QuizScreen({ route }: ScreenProps<"Quiz">) {
  const { t } = useTranslation();
  const api = useApi();
  const locale = useLanguage();
  const { courseId } = route.params;
  const path = { course_id: courseId };
  const draft = useQuizDraft(courseId);
  const questionsQuery = api.useQuery("get", "/courses/{course_id}/questions", {
    params: { path, query: { locale } },
  });
  const attempt = api.useMutation("post", "/courses/{course_id}/attempts", {
    onSuccess: draft.clearAnswers,
    // The administrator may have edited the quiz.
    onError: () => void questionsQuery.refetch(),
  });
  return (
    <CourseFrame courseId={courseId} label={t("academy.quiz.label")}>
      {course =>
        attempt.data ? (
          <QuizResult
            course={course}
            result={attempt.data}
            onRetry={attempt.reset}
          />
        ) : (
          <QueryState query={questionsQuery}>
            {questions => (
              <QuestionPager
                key={questions.map(({ id }) => id).join()}
                questions={questions}
                draft={draft}
                onSubmit={answers =>
                  attempt.mutate({
                    params: { path },
                    body: { locale, answers },
                  })
                }
                isSubmitting={attempt.isPending}
                error={attempt.error}
              />
            )}
          </QueryState>
        )
      }
    </CourseFrame>
  );
}
