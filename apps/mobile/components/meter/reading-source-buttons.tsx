import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useMeterQuery } from "@/lib/meter";

import { ImportFileButton } from "./import-file-button";
import { LinkMeterButton } from "./link-meter-button";

type ReadingSourceButtonsProps = { supplyId: string };

/** The two ways to get hourly readings, for a supply that has too few. */
export function ReadingSourceButtons({ supplyId }: ReadingSourceButtonsProps) {
  const { t } = useTranslation();
  const isUnconfigured = useMeterQuery(supplyId).data?.operator === null;
  return (
    <>
      {isUnconfigured && <Notice message={t("meter.unconfigured.message")} />}
      <LinkMeterButton supplyId={supplyId} isPrimary />
      <ImportFileButton supplyId={supplyId} isPrimary={isUnconfigured} />
    </>
  );
}
