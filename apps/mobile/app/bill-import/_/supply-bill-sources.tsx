import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BillSources } from "@/components/bills/bill-sources";
import { UploadOptions } from "@/components/bills/upload-options";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkCard } from "@/components/ui/link-card";
import { useSupplyQuery } from "@/lib/supply";

type SupplyBillSourcesProps = { supplyId: string };

export function SupplyBillSources({ supplyId }: SupplyBillSourcesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGas = useSupplyQuery(supplyId).data?.kind === "gas";
  return (
    <>
      {isGas ? (
        <>
          <EmptyState
            icon="flame-outline"
            title={t("billImport.sources.gasTitle")}
            message={t("billImport.sources.gasMessage")}
          />
          <UploadOptions
            supplyId={supplyId}
            onDraft={draft =>
              navigation.navigate("BillReview", { supplyId, draft })
            }
          />
        </>
      ) : (
        <BillSources supplyId={supplyId} />
      )}
      <LinkCard
        icon="create-outline"
        title={t("billImport.sources.manual")}
        description={t("billImport.sources.manualHint")}
        onPress={() => navigation.navigate("BillReview", { supplyId })}
      />
    </>
  );
}
