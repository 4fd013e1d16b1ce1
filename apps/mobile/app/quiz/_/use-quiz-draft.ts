import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

/** The chosen option's index, by question id. */
type OptionIndexes = Record<string, number>;

export type QuizDraft = {
  optionIndexes: OptionIndexes;
  saveAnswer(questionId: string, optionIndex: number): void;
  clearAnswers(): void;
};

/** Keeps unsent answers in the query cache, which survives a restart and is cleared on sign-out. */
export function useQuizDraft(courseId: string): QuizDraft {
  const queryClient = useQueryClient();
  const queryKey = ["quiz-draft", courseId];
  const [optionIndexes, setOptionIndexes] = useState(
    () => queryClient.getQueryData<OptionIndexes>(queryKey) ?? {},
  );

  function saveDraft(indexes: OptionIndexes): void {
    setOptionIndexes(indexes);
    queryClient.setQueryData(queryKey, indexes);
  }

  return {
    optionIndexes,
    saveAnswer: (questionId, optionIndex) =>
      saveDraft({ ...optionIndexes, [questionId]: optionIndex }),
    clearAnswers: () => saveDraft({}),
  };
}
