import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useMeterQuery } from "@/lib/meter";
import { useSupply } from "@/lib/supply";

import { ImportFileButton } from "./import-file-button";

/** The two ways to get hourly readings, for a tab of a supply that has too few. */
export function ReadingSourceButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supplyId = useSupply().id;
  const meter = useMeterQuery(supplyId).data;
  const isUnconfigured = meter?.operator === null;
  const hasLink = meter?.status === "pending" || meter?.status === "linked";
  return (
    <>
      {isUnconfigured ? (
        <Notice message={t("meter.unconfigured.message")} />
      ) : (
        <Button
          icon="link-outline"
          label={t(hasLink ? "meter.seeLink" : "meter.connect")}
          onPress={() => navigation.navigate("MeterLink", { supplyId })}
        />
      )}
      <ImportFileButton supplyId={supplyId} isPrimary={isUnconfigured} />
    </>
  );
}
