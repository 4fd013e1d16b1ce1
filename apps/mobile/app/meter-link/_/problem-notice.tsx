import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";

type ProblemNoticeProps = { link: Schemas["MeterLinkState"] | null };

export function ProblemNotice({ link }: ProblemNoticeProps) {
  const { t } = useTranslation();
  if (!link?.problem || link.is_running) return null;
  return (
    <Notice
      tone={link.problem === "authorization_lost" ? "error" : "warning"}
      message={t(`meter.problems.${link.problem}`, {
        suffix: link.holder_nif_suffix,
      })}
    />
  );
}
