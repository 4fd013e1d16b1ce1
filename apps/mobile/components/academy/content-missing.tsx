import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { ScrollContent } from "@/components/screen/scroll-content";

/** Replaces content that the administrator removed while it was open. */
export function ContentMissing() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="school-outline"
        title={t("academy.missing.title")}
        message={t("academy.missing.message")}
      />
    </ScrollContent>
  );
}
