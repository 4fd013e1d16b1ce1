import { useTranslation } from "react-i18next";

import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

/** Every text that a certificate shows, translated and formatted. */
export type CertificateTexts = {
  heading: string;
  introduction: string;
  holderName: string;
  achievement: string;
  courseTitle: string;
  scoreLabel: string;
  score: string;
  dateLabel: string;
  date: string;
  disclaimer: string;
};

export function useCertificateTexts(
  holderName: string,
  courseTitle: string,
  result: Schemas["BestQuizResult"],
): CertificateTexts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    ...t("academy.certificate.document", { returnObjects: true }),
    holderName,
    courseTitle,
    score: formatter.formatPercent(result.score),
    date: formatter.formatDate(result.scored_on),
  };
}
