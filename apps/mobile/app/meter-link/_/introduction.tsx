import { useTranslation } from "react-i18next";

import { ImportFileButton } from "@/components/meter/import-file-button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

import { HolderForm } from "./holder-form";
import { ProblemNotice } from "./problem-notice";

type IntroductionProps = {
  supplyId: string;
  /** An earlier link that has closed. */
  link: Schemas["MeterLinkState"] | null;
};

export function Introduction({ supplyId, link }: IntroductionProps) {
  const { t } = useTranslation();
  return (
    <>
      <ProblemNotice link={link} />
      <Card variant="brand" className="gap-2">
        <Text variant="heading" role="heading" className="text-accent">
          {t("meter.introduction.title")}
        </Text>
        <Text className="text-brand-foreground">
          {t("meter.introduction.message")}
        </Text>
      </Card>
      <Card>
        <HolderForm
          supplyId={supplyId}
          submitLabel={t(link ? "meter.authorizeAgain" : "common.continue")}
        />
      </Card>
      <Notice
        icon="lock-closed-outline"
        message={t("meter.introduction.privacy")}
      />
      <ImportFileButton supplyId={supplyId} />
    </>
  );
}
