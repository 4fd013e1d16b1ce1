import { useTranslation } from "react-i18next";

import { resetToSupply } from "@/app/navigation/reset-to-supply";
import type { ScreenProps } from "@/app/navigation/routes";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { useFormatter } from "@/lib/format";
import { useApi } from "@/lib/runtime";

import { DraftSections } from "./_/draft-sections";
import { buildDraftValues } from "./_/draft-values";
import { buildCreateBody } from "./_/request-body";
import { SupplyForm } from "./_/supply-form";

export function AddSupplyFromBillScreen({
  navigation,
  route,
}: ScreenProps<"AddSupplyFromBill">) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, bill } = route.params;
  const tariffsQuery = useApi().useQuery("get", "/tariffs", {
    params: { query: { kind: draft.kind ?? "electricity" } },
  });
  const createBill = useApi().useMutation("post", "/bills", {
    onSuccess: saved => navigation.dispatch(resetToSupply(saved.supply_id)),
  });
  return (
    <Screen
      title={t("supply.add")}
      subtitle={t("billImport.step", { step: 2 })}
    >
      <QueryState query={tariffsQuery}>
        {tariffs => (
          <SupplyForm
            initialValues={buildDraftValues(draft, tariffs, formatter)}
            submitLabel={t("billImport.newSupply.save")}
            onSave={values =>
              createBill.mutateAsync({
                body: {
                  ...bill,
                  draft_id: draft.id,
                  new_supply: buildCreateBody(values),
                },
              })
            }
          >
            <DraftSections draft={draft} />
          </SupplyForm>
        )}
      </QueryState>
    </Screen>
  );
}
