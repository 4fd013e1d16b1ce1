import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ContentMissing } from "@/components/academy/content-missing";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Progress } from "@/components/ui/progress";
import { RadioList } from "@/components/ui/radio-list";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

import type { QuizDraft } from "./use-quiz-draft";

type QuestionPagerProps = {
  questions: Schemas["QuizQuestion"][];
  draft: QuizDraft;
  onSubmit: (answers: Schemas["QuizAnswerRequest"][]) => void;
  isSubmitting: boolean;
  error: unknown;
};

export function QuestionPager({
  questions,
  draft: { optionIndexes, saveAnswer },
  onSubmit,
  isSubmitting,
  error,
}: QuestionPagerProps) {
  const { t } = useTranslation();
  const lastIndex = questions.length - 1;
  const [index, setIndex] = useState(() => {
    const unansweredIndex = questions.findIndex(
      ({ id }) => !(id in optionIndexes),
    );
    return unansweredIndex === -1 ? lastIndex : unansweredIndex;
  });
  const question = questions[index];
  if (!question) return <ContentMissing />;

  const selectedIndex = optionIndexes[question.id];
  const answers = questions.flatMap(({ id }) =>
    optionIndexes[id] === undefined
      ? []
      : [{ question_id: id, option_index: optionIndexes[id] }],
  );
  return (
    <ScrollContent key={question.id}>
      <Card variant="brand">
        <Text variant="caption" className="text-brand-muted">
          {t("academy.quiz.position", {
            number: index + 1,
            total: questions.length,
          })}
        </Text>
        <Progress
          variant="brand"
          label={t("academy.quiz.progress")}
          value={answers.length}
          max={questions.length}
        />
        <Text
          variant="heading"
          role="heading"
          className="text-brand-foreground"
        >
          {question.text}
        </Text>
      </Card>
      <RadioList
        label={question.text}
        options={question.options.map((label, value) => ({ value, label }))}
        value={selectedIndex}
        onChange={optionIndex => saveAnswer(question.id, optionIndex)}
      />
      <ErrorNotice error={error} />
      {index === lastIndex ? (
        <Button
          needsServer
          label={t("academy.quiz.submit")}
          onPress={() => onSubmit(answers)}
          disabled={selectedIndex === undefined}
          isLoading={isSubmitting}
        />
      ) : (
        <Button
          label={t("academy.quiz.next")}
          onPress={() => setIndex(index + 1)}
          disabled={selectedIndex === undefined}
        />
      )}
      {index > 0 && (
        <Button
          variant="ghost"
          label={t("academy.quiz.previous")}
          onPress={() => setIndex(index - 1)}
        />
      )}
    </ScrollContent>
  );
}
