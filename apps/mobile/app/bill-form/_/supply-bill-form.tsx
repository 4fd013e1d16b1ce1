import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryState } from "@/components/query-state";
import { Notice } from "@/components/ui/notice";
import type { Schemas } from "@/lib/api/types";
import { useApi } from "@/lib/runtime";
import { useSupplyQuery } from "@/lib/supply";
import { showToast } from "@/lib/toast";

import { BillForm } from "./bill-form";
import { DraftNotices } from "./draft-notices";
import { SupplyUpdates } from "./supply-updates";

type SupplyBillFormProps = {
  supplyId: string;
  draft?: Schemas["BillDraftResult"];
  /** The user did not start from this supply. */
  isOtherSupply: boolean;
  onSaved: () => void;
};

/** Saves a new bill to a supply that the user already has. */
export function SupplyBillForm({
  supplyId,
  draft,
  isOtherSupply,
  onSaved,
}: SupplyBillFormProps) {
  const { t } = useTranslation();
  const supplyQuery = useSupplyQuery(supplyId);
  const [acceptedUpdates, setAcceptedUpdates] = useState(
    draft && !draft.has_newer_bill ? draft.supply_updates : [],
  );
  const createBill = useApi().useMutation("post", "/bills", {
    onSuccess: () => {
      showToast(t("bills.saved"));
      onSaved();
    },
  });
  return (
    <QueryState query={supplyQuery}>
      {supply => (
        <BillForm
          source={draft}
          isGas={supply.kind === "gas"}
          submitLabel={t(
            draft?.is_duplicate
              ? "billImport.review.replace"
              : "billImport.review.save",
          )}
          onSave={body =>
            createBill.mutateAsync({
              body: {
                ...body,
                supply_id: supplyId,
                draft_id: draft?.id,
                supply_updates: acceptedUpdates,
                replaces_duplicate: draft?.is_duplicate,
              },
            })
          }
          header={
            <>
              {isOtherSupply && (
                <Notice
                  tone="warning"
                  message={t("billImport.review.otherSupply", {
                    alias: supply.alias,
                  })}
                />
              )}
              {draft && <DraftNotices draft={draft} />}
            </>
          }
        >
          {draft && draft.supply_updates.length > 0 && (
            <SupplyUpdates
              draft={draft}
              accepted={acceptedUpdates}
              onChange={setAcceptedUpdates}
            />
          )}
        </BillForm>
      )}
    </QueryState>
  );
}
