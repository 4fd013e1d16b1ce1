import { useTranslation } from "react-i18next";

import { ScrollContent } from "@/components/screen/scroll-content";
import { EmptyState } from "@/components/ui/empty-state";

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
