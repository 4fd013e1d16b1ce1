import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import type { Lesson } from "@/lib/academy";
import { useApi } from "@/lib/runtime";
import { useIsOnline } from "@/lib/use-is-online";

type NextStepProps = { lesson: Lesson; label: string; onContinue: () => void };

/** Marks the lesson as read, then continues. Offline, it only continues. */
export function NextStep({ lesson, label, onContinue }: NextStepProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const completion = useApi().useMutation(
    "put",
    "/lessons/{lesson_id}/completion",
  );

  function completeLesson(): void {
    completion.mutate(
      { params: { path: { lesson_id: lesson.id } } },
      { onSuccess: onContinue },
    );
  }

  return (
    <>
      {!isOnline && !lesson.is_completed && (
        <Notice message={t("academy.lesson.offline")} />
      )}
      <ErrorNotice error={completion.error} />
      <Button
        label={label}
        onPress={isOnline && !lesson.is_completed ? completeLesson : onContinue}
        isLoading={completion.isPending}
      />
    </>
  );
}
