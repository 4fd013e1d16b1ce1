import { useTranslation } from "react-i18next";

import { resetToSupply } from "@/app/navigation/reset-to-supply";
import type { ScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/screen/screen";
import { Notice } from "@/components/ui/notice";

import { BillForm } from "./_/bill-form";
import { DraftNotices } from "./_/draft-notices";
import { RecognitionProgress } from "./_/recognition-progress";
import { SupplyBillForm } from "./_/supply-bill-form";

export function BillReviewScreen({
  navigation,
  route,
}: ScreenProps<"BillReview">) {
  const { t } = useTranslation();
  const { draft, supplyId: openSupplyId } = route.params;
  const supplyId = draft ? draft.supply_id : openSupplyId;

  function leaveToSupply(savedSupplyId: string): void {
    if (savedSupplyId === openSupplyId)
      navigation.popTo("Supply", { supplyId: savedSupplyId });
    else navigation.dispatch(resetToSupply(savedSupplyId));
  }

  if (draft?.is_recognizing) {
    return (
      <Screen title={t("bills.add")}>
        <RecognitionProgress
          initialDraft={draft}
          onFinish={finished => navigation.setParams({ draft: finished })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(draft ? "billImport.review.title" : "bills.add")}
      subtitle={supplyId ? undefined : t("billImport.step", { step: 1 })}
    >
      {supplyId && (
        <SupplyBillForm
          supplyId={supplyId}
          draft={draft}
          isOtherSupply={supplyId !== openSupplyId}
          onSaved={() => leaveToSupply(supplyId)}
        />
      )}
      {!supplyId && draft && (
        <BillForm
          source={draft}
          isGas={draft.kind === "gas"}
          submitLabel={t("common.continue")}
          onSave={bill =>
            navigation.navigate("AddSupplyFromBill", { draft, bill })
          }
          header={
            <>
              {openSupplyId && (
                <Notice
                  tone="warning"
                  message={t("billImport.review.unknownSupply")}
                />
              )}
              <DraftNotices draft={draft} />
            </>
          }
        />
      )}
    </Screen>
  );
}
