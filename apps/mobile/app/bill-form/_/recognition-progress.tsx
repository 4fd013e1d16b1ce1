import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ReadingCard } from "@/components/bills/reading-card";
import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Notice } from "@/components/ui/notice";
import { Progress } from "@/components/ui/progress";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";

const POLL_INTERVAL_MS = 1000;
const SLOW_PAGE_MS = 30_000;

type RecognitionProgressProps = {
  initialDraft: Schemas["BillDraftResult"];
  onFinish: (draft: Schemas["BillDraftResult"]) => void;
};

export function RecognitionProgress({
  initialDraft,
  onFinish,
}: RecognitionProgressProps) {
  const { t } = useTranslation();
  const { data: draft = initialDraft, error } = useApi().useQuery(
    "get",
    "/bills/drafts/{draft_id}",
    { params: { path: { draft_id: initialDraft.id } } },
    { gcTime: 0, refetchInterval: POLL_INTERVAL_MS },
  );
  useEffect(() => {
    if (!draft.is_recognizing) onFinish(draft);
  }, [draft, onFinish]);

  const pageCount = draft.scanned_page_count;
  const pageNumber = Math.min(draft.recognized_page_count + 1, pageCount);
  const [slowPageNumber, setSlowPageNumber] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSlowPageNumber(pageNumber), SLOW_PAGE_MS);
    return () => clearTimeout(timer);
  }, [pageNumber]);

  const message = t("billImport.reading.page", { pageNumber, pageCount });
  return (
    <ScrollContent>
      <ReadingCard message={message}>
        {/* The upload is the first of the steps. */}
        <Progress
          label={message}
          value={draft.recognized_page_count + 1}
          max={pageCount + 1}
        />
      </ReadingCard>
      {slowPageNumber === pageNumber && (
        <Notice tone="warning" message={t("billImport.reading.slow")} />
      )}
      <ErrorNotice error={error} />
      <Button
        variant="ghost"
        label={t("billImport.sources.manual")}
        onPress={() => onFinish({ ...draft, is_recognizing: false })}
      />
    </ScrollContent>
  );
}
